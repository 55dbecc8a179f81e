from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pergola.blocks.models import BlockReason
from pergola.properties.schemas import MAX_UNITS_PER_PROPERTY
from pergola.schemas import (
    CalendarDate,
    Note,
    RequestModel,
    ResponseModel,
    create_omittable_field,
    create_read_only_field,
)

UnitIds = Annotated[
    set[UUID] | None,
    Field(
        min_length=1,
        max_length=MAX_UNITS_PER_PROPERTY,
        description="Null is the whole property. Otherwise each unit gets a block of its own.",
    ),
]


class BlockCreate(RequestModel):
    id: UUID | None = None
    property_id: UUID
    unit_ids: UnitIds = None
    start_date: CalendarDate
    end_date: CalendarDate
    reason: BlockReason
    note: Note = ""


class BlockUpdate(RequestModel):
    property_id: UUID | None = create_read_only_field()
    unit_ids: UnitIds = create_omittable_field()
    start_date: CalendarDate = create_omittable_field()
    end_date: CalendarDate = create_omittable_field()
    reason: BlockReason = create_omittable_field()
    note: Note = create_omittable_field()


class BlockResponse(ResponseModel):
    id: UUID
    property_id: UUID
    property_name: str
    unit_id: UUID | None = Field(description="Null for a block of the whole property.")
    unit_name: str | None
    start_date: date
    end_date: date
    reason: BlockReason
    note: str
    created_by: UUID
