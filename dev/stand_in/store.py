"""The lists that replace the database. Bookings and blocks are models that no session holds."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Annotated, Any, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request

from pergola.access import Caller, Scope
from pergola.blocks.models import Block
from pergola.blocks.nights import list_block_nights
from pergola.bookings.models import Booking
from pergola.bookings.responses import HistoryEvent
from pergola.bookings.rules.nights import derive_nights
from pergola.errors import NotFoundError
from pergola.inventory.nights import Night
from pergola.members.schemas import MemberResponse
from pergola.orgs.schemas import OrgResponse
from pergola.properties.schemas import PropertyResponse, UnitResponse


class Record(Protocol):
    @property
    def id(self) -> UUID: ...


RecordT = TypeVar("RecordT", bound=Record)


def find_record(records: Iterable[RecordT], record_id: UUID | None) -> RecordT | None:
    return next((record for record in records if record.id == record_id), None)


def get_record(records: Iterable[RecordT], record_id: UUID) -> RecordT:
    record = find_record(records, record_id)
    if record is None:
        raise NotFoundError("record", record_id)
    return record


def update_record(record: RecordT, values: Mapping[str, Any]) -> RecordT:
    for name, value in values.items():
        setattr(record, name, value)
    return record


def get_column_values(record: Booking | Block) -> dict[str, Any]:
    return {column.name: getattr(record, column.name) for column in record.__table__.columns}


@dataclass
class Org:
    details: OrgResponse
    owner: MemberResponse
    members: list[MemberResponse]
    properties: list[PropertyResponse] = field(default_factory=list)
    bookings: list[Booking] = field(default_factory=list)
    blocks: list[Block] = field(default_factory=list)
    events_by_booking_id: dict[UUID, list[HistoryEvent]] = field(default_factory=dict)

    @property
    def id(self) -> UUID:
        return self.details.id

    @property
    def caller(self) -> Caller:
        property_ids = frozenset(item.id for item in self.properties)
        return Caller(
            member_id=self.owner.id,
            user_subject=str(self.owner.id),
            org_id=self.id,
            is_owner=True,
            currency=self.details.currency,
            timezone=self.details.timezone,
            today=self.details.today,
            org_property_ids=property_ids,
            accessible_property_ids=property_ids,
        )

    def get_property(self, property_id: UUID) -> PropertyResponse:
        return get_record(self.properties, property_id)

    def get_unit(self, unit_id: UUID) -> UnitResponse:
        return get_record(self.list_units("all"), unit_id)

    def is_unit_active(self, unit: UnitResponse) -> bool:
        return unit.active and self.get_property(unit.property_id).active

    def list_units(self, scope: Scope) -> list[UnitResponse]:
        return [
            unit for item in self.properties if scope in ("all", item.id) for unit in item.units
        ]

    def list_bookings(self, scope: Scope) -> list[Booking]:
        return [booking for booking in self.bookings if scope in ("all", booking.property_id)]

    def list_blocks(self, scope: Scope) -> list[Block]:
        return [block for block in self.blocks if scope in ("all", block.property_id)]

    def list_nights(self, scope: Scope) -> list[Night]:
        """List the nights that bookings and blocks hold."""
        nights = []
        for booking in self.list_bookings(scope):
            nights += derive_nights(booking, precision=self.details.currency_precision)
        for block in self.list_blocks(scope):
            unit_ids = [unit.id for unit in self.list_units(block.property_id)]
            nights += list_block_nights(block, unit_ids)
        return nights


@dataclass
class Store:
    user: MemberResponse
    orgs: list[Org] = field(default_factory=list)
    # By the id of the sign-in request.
    redirect_urls: dict[UUID, str] = field(default_factory=dict)


async def get_store(request: Request) -> Store:
    store: Store = request.app.state.store
    return store


StoreDependency = Annotated[Store, Depends(get_store)]


async def get_org(store: StoreDependency, x_org_id: Annotated[UUID, Header()]) -> Org:
    return get_record(store.orgs, x_org_id)


OrgDependency = Annotated[Org, Depends(get_org)]
