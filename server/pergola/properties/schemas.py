from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pergola.schemas import (
    CalendarDate,
    Name,
    RequestModel,
    ResponseModel,
    SingleLineText,
    create_omittable_field,
    create_read_only_field,
)

MAX_PROPERTIES_PER_ORG = 1000
MAX_UNITS_PER_PROPERTY = 500
MAX_GUESTS_PER_UNIT = 100

MaxGuests = Annotated[int, Field(ge=1, le=MAX_GUESTS_PER_UNIT)]


class NewUnit(RequestModel):
    id: UUID | None = None
    name: Name
    max_guests: MaxGuests
    active: bool = True
    in_service_from: CalendarDate | None = Field(default=None, description="Default: today.")


class UnitCreate(NewUnit):
    property_id: UUID


class UnitBatchCreate(RequestModel):
    property_id: UUID
    units: list[NewUnit] = Field(min_length=1, max_length=MAX_UNITS_PER_PROPERTY)


class UnitUpdate(RequestModel):
    property_id: UUID | None = create_read_only_field()
    name: Name = create_omittable_field()
    max_guests: MaxGuests = create_omittable_field()
    active: bool = create_omittable_field()
    in_service_from: CalendarDate = create_omittable_field()


class UnitResponse(ResponseModel):
    id: UUID
    property_id: UUID
    name: str
    max_guests: int
    active: bool
    in_service_from: date
    has_bookings: bool = Field(description="When true, the unit can be deactivated, not deleted.")
    has_calendar_feed: bool


class PropertyCreate(RequestModel):
    id: UUID | None = None
    name: Name
    locality: SingleLineText = ""
    active: bool = True
    units: list[NewUnit] = Field(default_factory=list, max_length=MAX_UNITS_PER_PROPERTY)


class PropertyUpdate(RequestModel):
    name: Name = create_omittable_field()
    locality: SingleLineText = create_omittable_field()
    active: bool = create_omittable_field()


class PropertyResponse(ResponseModel):
    id: UUID
    org_id: UUID
    name: str
    locality: str
    active: bool = Field(description="False while the property is archived.")
    created_at: datetime
    has_bookings: bool = Field(description="When true, the property can be archived, not deleted.")
    units: list[UnitResponse]
