"""The reads behind the booking form's unit list and the Calendar tab."""

from uuid import UUID

from fastapi import APIRouter

from dev.stand_in.blocks import list_overlapping_blocks
from dev.stand_in.booking_records import build_detail
from dev.stand_in.store import Org, OrgDependency
from pergola.access import ScopeParameter
from pergola.bookings.models import BookingStatus
from pergola.calendars.calendar import group_blocks
from pergola.calendars.days import count_units_by_day
from pergola.calendars.schemas import (
    AvailableUnit,
    CalendarRange,
    CalendarResponse,
    CalendarStay,
    CalendarUnit,
)
from pergola.dates import DateRange
from pergola.inventory.date_ranges import FromParameter, ToParameter
from pergola.properties.schemas import UnitResponse
from pergola.schemas import ItemList

router = APIRouter()


def describe_unit(org: Org, unit: UnitResponse) -> AvailableUnit:
    return AvailableUnit(property_name=org.get_property(unit.property_id).name, **dict(unit))


def list_stays(org: Org, unit: UnitResponse, dates: DateRange) -> list[CalendarStay]:
    return [
        CalendarStay(
            booking_id=booking.id,
            start_date=booking.check_in,
            end_date=booking.check_out,
            **dict(build_detail(org, booking)),
        )
        for booking in org.bookings
        if booking.unit_id == unit.id and booking.status != BookingStatus.CANCELLED
        if booking.check_in < dates.end and booking.check_out >= dates.start
    ]


def list_service_periods(org: Org, unit: UnitResponse, dates: DateRange) -> list[CalendarRange]:
    start = max(unit.in_service_from, dates.start)
    is_in_service = org.is_unit_active(unit) and start < dates.end
    return [CalendarRange(start_date=start, end_date=dates.end)] if is_in_service else []


@router.get("/availability")
async def list_available_units(
    org: OrgDependency,
    start: FromParameter,
    end: ToParameter,
    scope: ScopeParameter = "all",
    guest_count: int = 1,
    exclude_booking_id: UUID | None = None,
) -> ItemList[AvailableUnit]:
    held_unit_ids = {
        night.unit_id
        for night in org.list_nights(scope)
        if start <= night.date < end and (night.block_id or night.booking_id != exclude_booking_id)
    }
    units = [
        describe_unit(org, unit)
        for unit in org.list_units(scope)
        if org.is_unit_active(unit) and unit.max_guests >= guest_count
    ]
    return ItemList(items=[unit for unit in units if unit.id not in held_unit_ids])


@router.get("/calendar")
async def get_calendar(
    org: OrgDependency, start: FromParameter, end: ToParameter, scope: ScopeParameter = "all"
) -> CalendarResponse:
    dates = DateRange(start, end)
    blocks = list_overlapping_blocks(org, scope, dates)
    blocks_by_target_id = group_blocks(blocks)
    units = [
        CalendarUnit(
            active=org.is_unit_active(unit),
            service_periods=list_service_periods(org, unit, dates),
            stays=list_stays(org, unit, dates),
            blocks=blocks_by_target_id[unit.id] + blocks_by_target_id[unit.property_id],
            **dict(describe_unit(org, unit)),
        )
        for unit in org.list_units(scope)
    ]
    days = count_units_by_day(units, dates)
    return CalendarResponse(today=org.details.today, days=days, units=units, blocks=blocks)
