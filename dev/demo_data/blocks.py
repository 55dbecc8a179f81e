from datetime import date, timedelta
from typing import NamedTuple

from dev.demo_data.portfolio import CASA_DO_FAROL, QUINTA_DAS_OLIVEIRAS, VILLA_AZUL, DemoProperty
from pergola.blocks.models import BlockReason
from pergola.dates import DateRange

# Annual blocks this close to today could overlap the featured stays and blocks.
FEATURED_MARGIN = timedelta(days=21)


class DemoBlock(NamedTuple):
    demo_property: DemoProperty
    # None blocks the whole property.
    unit_name: str | None
    dates: DateRange
    reason: BlockReason
    note: str

    def covers_unit(self, unit_name: str) -> bool:
        if self.unit_name is None:
            return any(unit.name == unit_name for unit in self.demo_property.units)
        return self.unit_name == unit_name


def get_relative_range(origin: date, start_offset: int, end_offset: int) -> DateRange:
    return DateRange(origin + timedelta(days=start_offset), origin + timedelta(days=end_offset))


def list_blocks(today: date) -> list[DemoBlock]:
    annual_blocks = [
        block
        for year in range(today.year - 1, today.year + 2)
        for block in list_annual_blocks(year)
        if abs(block.dates.start - today) > FEATURED_MARGIN
    ]
    return [*list_featured_blocks(today), *annual_blocks]


def list_featured_blocks(today: date) -> list[DemoBlock]:
    # Late in the month the pool work is in the past, so that this month always has a block.
    pool_dates = get_relative_range(today, 8, 11)
    if pool_dates.start.month != today.month:
        pool_dates = get_relative_range(today, -10, -7)
    loft_dates = get_relative_range(today, 1, 4)
    villa_dates = get_relative_range(today, 1, 8)
    return [
        DemoBlock(CASA_DO_FAROL, None, pool_dates, BlockReason.MAINTENANCE, "Pool resurfacing"),
        DemoBlock(CASA_DO_FAROL, "Loft", loft_dates, BlockReason.MAINTENANCE, "Shower repair"),
        DemoBlock(VILLA_AZUL, None, villa_dates, BlockReason.OWNER_STAY, "Family visit"),
    ]


def list_annual_blocks(year: int) -> list[DemoBlock]:
    spring = DateRange(date(year, 4, 12), date(year, 4, 19))
    autumn = DateRange(date(year, 11, 16), date(year, 11, 23))
    winter = DateRange(date(year, 2, 8), date(year, 2, 15))
    return [
        DemoBlock(VILLA_AZUL, None, spring, BlockReason.OWNER_STAY, "Spring holiday"),
        DemoBlock(QUINTA_DAS_OLIVEIRAS, None, autumn, BlockReason.MAINTENANCE, "Annual repainting"),
        DemoBlock(CASA_DO_FAROL, "Ocean", winter, BlockReason.ENHANCEMENT, "New furnishings"),
    ]
