from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pergola.access import CallerDependency, ScopeParameter
from pergola.calendars.availability import load_available_units
from pergola.calendars.calendar import load_calendar
from pergola.calendars.schemas import AvailableUnit, CalendarResponse
from pergola.database import SessionDependency
from pergola.inventory.date_ranges import FromParameter, ToParameter, parse_date_range
from pergola.properties.schemas import MAX_GUESTS_PER_UNIT
from pergola.schemas import ItemList

MAX_AVAILABILITY_NIGHTS = 366
MAX_CALENDAR_NIGHTS = 100

router = APIRouter(tags=["calendars"])


@router.get("/availability")
async def list_available_units(
    *,
    session: SessionDependency,
    caller: CallerDependency,
    start: FromParameter,
    end: ToParameter,
    scope: ScopeParameter = "all",
    guest_count: Annotated[int, Query(ge=1, le=MAX_GUESTS_PER_UNIT)] = 1,
    exclude_booking_id: Annotated[
        UUID | None, Query(description="Treat this booking's nights as free.")
    ] = None,
) -> ItemList[AvailableUnit]:
    """List the units that are free on every night; inactive ones only for a range in the past."""
    units = await load_available_units(
        session,
        caller,
        scope=scope,
        dates=parse_date_range(start, end, end_field="to", max_night_count=MAX_AVAILABILITY_NIGHTS),
        guest_count=guest_count,
        exclude_booking_id=exclude_booking_id,
    )
    return ItemList(items=units)


@router.get("/calendar")
async def get_calendar(
    session: SessionDependency,
    caller: CallerDependency,
    start: FromParameter,
    end: ToParameter,
    scope: ScopeParameter = "all",
) -> CalendarResponse:
    """Return counts per night, and units with their stays and blocks, for at most 100 days.

    A unit's stays and blocks include those that end on `from`. An inactive unit is listed only
    when it was in service or booked in the range.
    """
    dates = parse_date_range(start, end, end_field="to", max_night_count=MAX_CALENDAR_NIGHTS)
    return await load_calendar(session, caller, scope=scope, dates=dates)
