"""The one write path for held nights. The caller holds `lock_properties` on every property."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Insert, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Channel
from pergola.database import match_any
from pergola.dates import DateRange
from pergola.errors import ConflictError
from pergola.inventory.conflicts import describe_night_holder
from pergola.inventory.models import UnitNight, UnitServicePeriod
from pergola.inventory.service_periods import extend_service
from pergola.inventory.totals import PropertyDate, recompute_totals
from pergola.properties.models import Property, Unit


class Night(NamedTuple):
    """The values of one `UnitNight` row."""

    unit_id: UUID
    date: date
    property_id: UUID
    booking_id: UUID | None = None
    block_id: UUID | None = None
    sold_channel: Channel | None = None
    room_revenue: Decimal = Decimal(0)
    gbv: Decimal = Decimal(0)


def build_nights_insert() -> Insert:
    """Build an insert that takes one array per column and returns the rows it could insert."""
    columns = [UnitNight.__table__.c[name] for name in Night._fields]
    arrays = [bindparam(f"{column.name}_array", type_=ARRAY(column.type)) for column in columns]
    rows = func.unnest(*arrays).table_valued(*Night._fields).render_derived("nights")
    return (
        insert(UnitNight)
        .from_select(Night._fields, select(rows))
        .on_conflict_do_nothing()
        .returning(UnitNight.unit_id, UnitNight.date)
    )


NIGHTS_INSERT = build_nights_insert()


async def replace_nights(
    session: AsyncSession,
    nights: Sequence[Night],
    *,
    today: date,
    released: ColumnElement[bool] | None = None,
) -> None:
    """Free the `UnitNight` rows that match `released`, then hold `nights`.

    Raises a 409 when a night is already held, or when a booking takes an inactive unit for
    tonight or later. Service periods and daily totals are updated in the same transaction.
    """
    await session.flush()
    changed_dates = {(night.property_id, night.date) for night in nights}
    if released is not None:
        changed_dates |= await delete_nights(session, released)
    if nights:
        await insert_nights(session, nights)
    if booked_nights := [night for night in nights if night.booking_id is not None]:
        await ensure_units_in_service(session, booked_nights, today=today)
    await recompute_totals(session, changed_dates)


async def delete_nights(session: AsyncSession, released: ColumnElement[bool]) -> set[PropertyDate]:
    rows = await session.execute(
        delete(UnitNight).where(released).returning(UnitNight.property_id, UnitNight.date),
        execution_options={"synchronize_session": False},
    )
    return {(property_id, night) for property_id, night in rows}


async def insert_nights(session: AsyncSession, nights: Sequence[Night]) -> None:
    column_values = zip(Night._fields, zip(*nights, strict=True), strict=True)
    connection = await session.connection()
    result = await connection.execute(
        NIGHTS_INSERT, {f"{name}_array": values for name, values in column_values}
    )
    inserted_keys = {(unit_id, night) for unit_id, night in result}
    for night in nights:
        key = (night.unit_id, night.date)
        if key not in inserted_keys:
            conflict = await describe_night_holder(session, unit_id=night.unit_id, night=night.date)
            raise ConflictError(
                "overlap",
                f"unit {night.unit_id} is held on {night.date} by {conflict.type} {conflict.id}",
                conflict=conflict,
            )
        # A second entry in `nights` for the same key conflicts with the first.
        inserted_keys.remove(key)


async def ensure_units_in_service(
    session: AsyncSession, booked_nights: Sequence[Night], *, today: date
) -> None:
    inactive_unit_ids, periods_by_unit_id = await load_unit_states(
        session, {night.unit_id for night in booked_nights}
    )
    uncovered_dates: defaultdict[UUID, defaultdict[UUID, list[date]]] = defaultdict(
        lambda: defaultdict(list)
    )
    for night in booked_nights:
        if night.date >= today and night.unit_id in inactive_unit_ids:
            raise ConflictError(
                "unit_inactive", f"unit {night.unit_id} is inactive and cannot hold {night.date}"
            )
        periods = periods_by_unit_id[night.unit_id]
        if night.sold_channel and not any(period.contains_date(night.date) for period in periods):
            uncovered_dates[night.property_id][night.unit_id].append(night.date)

    for property_id, dates_by_unit_id in uncovered_dates.items():
        await extend_service(
            session, property_id=property_id, sold_dates_by_unit_id=dates_by_unit_id, today=today
        )


async def load_unit_states(
    session: AsyncSession, unit_ids: Collection[UUID]
) -> tuple[set[UUID], defaultdict[UUID, list[DateRange]]]:
    """Return the ids of the inactive units, and every unit's service periods."""
    rows = await session.execute(
        select(
            Unit.id,
            Unit.active & Property.active,
            UnitServicePeriod.start_date,
            UnitServicePeriod.end_date,
        )
        .join(Property, Property.id == Unit.property_id)
        .outerjoin(UnitServicePeriod, UnitServicePeriod.unit_id == Unit.id)
        .where(match_any(Unit.id, unit_ids))
    )
    inactive_unit_ids = set()
    periods_by_unit_id: defaultdict[UUID, list[DateRange]] = defaultdict(list)
    for unit_id, is_active, start_date, end_date in rows:
        if not is_active:
            inactive_unit_ids.add(unit_id)
        if start_date is not None:
            periods_by_unit_id[unit_id].append(DateRange(start_date, end_date))
    return inactive_unit_ids, periods_by_unit_id
