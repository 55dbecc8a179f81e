"""Keeps `property_daily_totals` equal to the sums of `unit_nights`."""

from collections.abc import Collection
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Insert, Uuid, and_, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Channel
from pergola.inventory.models import PropertyDailyTotal, UnitNight, UnitServicePeriod

PropertyDate = tuple[UUID, date]

IS_BLOCKED_IN_SERVICE = and_(
    UnitNight.block_id.is_not(None),
    exists().where(
        UnitServicePeriod.unit_id == UnitNight.unit_id,
        UnitServicePeriod.start_date <= UnitNight.date,
        UnitServicePeriod.end_date > UnitNight.date,
    ),
)


def build_totals_upsert() -> Insert:
    keys = (
        func.unnest(
            bindparam("property_ids", type_=ARRAY(Uuid())), bindparam("dates", type_=ARRAY(Date()))
        )
        .table_valued("property_id", "date")
        .render_derived("keys")
    )
    sums: dict[str, ColumnElement[Any]] = {
        "nights_blocked": func.count().filter(IS_BLOCKED_IN_SERVICE),
        "gbv": func.coalesce(func.sum(UnitNight.gbv), 0),
    }
    for channel in Channel:
        is_sold = UnitNight.sold_channel == channel
        revenue = func.coalesce(func.sum(UnitNight.room_revenue).filter(is_sold), 0)
        sums[f"{channel}_nights"] = func.count().filter(is_sold)
        sums[f"{channel}_revenue"] = revenue

    totals = (
        select(keys.c.property_id, keys.c.date, *sums.values())
        .outerjoin_from(
            keys,
            UnitNight,
            and_(UnitNight.property_id == keys.c.property_id, UnitNight.date == keys.c.date),
        )
        .group_by(keys.c.property_id, keys.c.date)
    )
    statement = insert(PropertyDailyTotal).from_select(["property_id", "date", *sums], totals)
    return statement.on_conflict_do_update(
        index_elements=["property_id", "date"],
        set_={name: statement.excluded[name] for name in sums},
    )


TOTALS_UPSERT = build_totals_upsert()


async def recompute_totals(session: AsyncSession, keys: Collection[PropertyDate]) -> None:
    """Recompute the totals of the distinct `keys`."""
    if not keys:
        return
    property_ids, dates = zip(*keys, strict=True)
    connection = await session.connection()
    await connection.execute(TOTALS_UPSERT, {"property_ids": property_ids, "dates": dates})
