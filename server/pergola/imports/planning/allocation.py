"""Gives each new row the first of its units that is free."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingStatus
from pergola.bookings.reads.queries import TODAY_UNIT_ID
from pergola.bookings.rules.validation import validate_capacity
from pergola.database import match_any
from pergola.dates import DateRange
from pergola.errors import FieldError
from pergola.imports.parsing.rows import BookingValues, ParsedRow
from pergola.imports.planning.outcomes import AcceptedRow, Holder, Outcomes
from pergola.imports.planning.units import OrgUnit
from pergola.inventory.models import UnitNight

# A row and the units that it may take.
UnitRequest = tuple[ParsedRow, list[OrgUnit]]


@dataclass
class Occupancy:
    holders_by_unit_id: defaultdict[UUID, dict[date, Holder]]
    in_house_unit_ids: set[UUID]

    def find_holder(self, unit: OrgUnit, nights: Sequence[date]) -> Holder | None:
        holders = self.holders_by_unit_id[unit.id]
        return next(filter(None, map(holders.get, nights)), None)

    def hold_nights(self, holder: Holder, nights: Sequence[date]) -> None:
        self.holders_by_unit_id[holder.unit.id].update(dict.fromkeys(nights, holder))


async def load_occupancy(
    session: AsyncSession, requests: Sequence[UnitRequest], *, caller: Caller
) -> Occupancy:
    units_by_id = {unit.id: unit for _, units in requests for unit in units}
    holder_columns = (UnitNight.unit_id, UnitNight.booking_id, UnitNight.block_id)
    held_nights = await session.execute(
        select(*holder_columns, func.array_agg(UnitNight.date))
        .where(
            match_any(UnitNight.unit_id, units_by_id),
            UnitNight.date >= min(row.values.check_in for row, _ in requests),
            UnitNight.date < max(row.values.check_out for row, _ in requests),
        )
        .group_by(*holder_columns)
    )
    in_house_unit_ids = await session.scalars(
        select(TODAY_UNIT_ID).where(
            Booking.org_id == caller.org_id, Booking.status == BookingStatus.IN_HOUSE
        ),
        {"today": caller.today},
    )
    occupancy = Occupancy(defaultdict(dict), set(in_house_unit_ids))
    for unit_id, booking_id, block_id, nights in held_nights:
        occupancy.hold_nights(Holder(units_by_id[unit_id], booking_id, block_id), nights)
    return occupancy


def allocate_units(
    requests: Sequence[UnitRequest], occupancy: Occupancy, outcomes: Outcomes, *, today: date
) -> None:
    # Rows with one unit go first, in file order. Room types follow by date, which packs them best.
    fixed_requests = [request for request in requests if len(request[1]) == 1]
    flexible_requests = [request for request in requests if len(request[1]) > 1]
    flexible_requests.sort(key=lambda request: request[0].values.check_in)
    for row, units in fixed_requests + flexible_requests:
        try:
            suitable_units = select_suitable_units(row.values, units, today=today)
        except FieldError as error:
            outcomes.refuse_row(row.record, error)
        else:
            allocate_unit(row, suitable_units, occupancy, outcomes)
    outcomes.accepted_rows.sort(key=lambda accepted: accepted.row.number)
    limit_in_house_rows(outcomes.accepted_rows, occupancy.in_house_unit_ids)


def select_suitable_units(
    values: BookingValues, units: list[OrgUnit], *, today: date
) -> list[OrgUnit]:
    if values.status != BookingStatus.CANCELLED and values.check_out > today:
        units = [unit for unit in units if unit.is_active]
    if not units:
        raise FieldError(
            "unit", "unit_inactive", f"unit is inactive and cannot hold nights from {today}"
        )
    max_guests = max(unit.max_guests for unit in units)
    validate_capacity(adults=values.adults, children=values.children, max_guests=max_guests)
    return [unit for unit in units if unit.max_guests >= values.adults + values.children]


def allocate_unit(
    row: ParsedRow, units: list[OrgUnit], occupancy: Occupancy, outcomes: Outcomes
) -> None:
    dates = DateRange(row.values.check_in, row.values.check_out)
    nights = [] if row.values.status == BookingStatus.CANCELLED else dates.list_dates()
    holders = []
    for unit in units:
        holder = occupancy.find_holder(unit, nights)
        if holder is None:
            occupancy.hold_nights(Holder(unit, row_number=row.number), nights)
            outcomes.accepted_rows.append(AcceptedRow(row, unit))
            return
        holders.append(holder)
    message = f"unit ({holders[0].unit.name}) is not free from {dates.start} to {dates.end}"
    outcomes.refuse_row(
        row.record,
        FieldError("check_in", "overlap", message),
        holder=holders[0],
        conflicting_row_number=holders[0].row_number,
    )


def limit_in_house_rows(accepted_rows: Sequence[AcceptedRow], occupied_ids: set[UUID]) -> None:
    """Keep one in-house booking per unit: a later guest stays confirmed until checked in."""
    in_house_rows = [
        item for item in accepted_rows if item.row.values.status == BookingStatus.IN_HOUSE
    ]
    for row, unit in sorted(in_house_rows, key=lambda item: item.row.values.check_in):
        if unit.id in occupied_ids:
            row.values.status = BookingStatus.CONFIRMED
        occupied_ids.add(unit.id)
