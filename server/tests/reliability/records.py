"""Records on dates relative to the real clock, which the live server uses."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from pergola.dates import get_today
from tests.accounts import UserClient
from tests.factories import (
    create_blocks,
    create_booking,
    create_property,
    create_unit,
    invite_member,
    transition_booking,
)

FREE_DAY_OFFSET = 20


@dataclass
class Tenant:
    client: UserClient
    ids: dict


def format_day(day_offset):
    return str(get_today("UTC") + timedelta(days=day_offset))


def build_stay(day_offset, night_count=1):
    return {"check_in": format_day(day_offset), "check_out": format_day(day_offset + night_count)}


def build_period(day_offset):
    return {"start_date": format_day(day_offset), "end_date": format_day(day_offset + 1)}


async def create_records(owner, *, label, room_revenue="100"):
    """Create one record of each type, with `label` in its texts, and return their ids by name."""
    hotel = await create_property(owner, name=f"{label} Villa")
    unit, other_unit, empty_unit = [
        await create_unit(owner, hotel, name=f"{label} Room {index}") for index in range(3)
    ]
    fields = {"guest_name": f"{label} Guest", "room_revenue": room_revenue, **build_stay(0)}
    pending_booking = await create_booking(owner, unit, **fields, status="pending")
    other_booking = await create_booking(owner, other_unit, **fields, status="pending")
    # A transition, so that the booking has something to undo.
    await transition_booking(owner, other_booking, "confirmed")
    [block] = await create_blocks(owner, hotel, [unit], note=label, **build_period(10))
    member = await invite_member(owner, email=f"{label}-{uuid4().hex}@example.com")
    return {
        "org_id": str(owner.member.org_id),
        "property_id": hotel["id"],
        "empty_property_id": (await create_property(owner, name=f"{label} Plot"))["id"],
        "unit_id": unit["id"],
        "other_unit_id": other_unit["id"],
        "empty_unit_id": empty_unit["id"],
        "booking_id": pending_booking["id"],
        "other_booking_id": other_booking["id"],
        "block_id": block["id"],
        "member_id": member["id"],
    }


async def create_tenant(accounts):
    owner = await accounts.create_owner()
    return Tenant(owner, await create_records(owner, label="own"))
