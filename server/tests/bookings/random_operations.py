"""Operations on one hotel's inventory, and the hypothesis strategy that generates them."""

from datetime import timedelta

from hypothesis import strategies

from tests.bookings.api_calls import (
    format_march_date,
    send_create,
    send_edit,
    send_move,
    send_transition,
    send_undo,
)
from tests.factories import build_block, list_bookings
from tests.inventory_helpers import patch_property, patch_unit

NEXT_STATUSES = {"pending": "confirmed", "confirmed": "in_house", "in_house": "completed"}


class HotelDriver:
    """Sends operations as an owner. An index selects an existing record, modulo their count."""

    def __init__(self, owner, hotel, units, clock):
        self.owner = owner
        self.hotel = hotel
        self.units = units
        self.clock = clock

    def select_unit(self, index):
        return self.units[index % len(self.units)]

    async def select_booking(self, index, action):
        """Prefer a booking that allows `action`, so that most operations are accepted."""
        bookings = sorted(await list_bookings(self.owner), key=lambda item: item["guest_name"])
        candidates = [item for item in bookings if action in item["allowed_actions"]] or bookings
        return candidates[index % len(candidates)]

    async def create_booking(self, unit_index, day, night_count, amount, status):
        booking_count = len(await list_bookings(self.owner))
        return await send_create(
            self.owner,
            self.select_unit(unit_index),
            guest_name=f"Guest {booking_count:03}",
            check_in=format_march_date(day),
            check_out=format_march_date(day + night_count),
            room_revenue=amount,
            status=status,
        )

    async def edit_dates(self, index, field, day):
        booking = await self.select_booking(index, "edit")
        return await send_edit(self.owner, booking, **{field: format_march_date(day)})

    async def edit_price(self, index, amount, channel):
        booking = await self.select_booking(index, "edit")
        return await send_edit(self.owner, booking, room_revenue=amount, channel=channel)

    async def edit_unit(self, index, unit_index):
        booking = await self.select_booking(index, "edit")
        return await send_edit(self.owner, booking, unit_id=self.select_unit(unit_index)["id"])

    async def advance_status(self, index, action, amount):
        booking = await self.select_booking(index, action)
        to_status = NEXT_STATUSES.get(booking["status"], "confirmed")
        final_amount = amount if to_status == "completed" else None
        return await send_transition(self.owner, booking, to_status, room_revenue=final_amount)

    async def cancel_booking(self, index, reason):
        booking = await self.select_booking(index, "cancel")
        return await send_transition(self.owner, booking, "cancelled", cancellation_reason=reason)

    async def undo_transition(self, index):
        return await send_undo(self.owner, await self.select_booking(index, "undo"))

    async def move_booking(self, index, unit_index, day):
        booking = await self.select_booking(index, "move")
        from_date = day and format_march_date(day)
        unit = self.select_unit(unit_index)
        return await send_move(self.owner, booking, unit, from_date=from_date)

    async def swap_bookings(self, index, other_index):
        booking = await self.select_booking(index, "move")
        other = await self.select_booking(other_index, "move")
        unit = {"id": other["unit_id"]}
        return await send_move(self.owner, booking, unit, swap_booking_id=other["id"])

    async def block_dates(self, unit_index, day, night_count):
        body = build_block(
            self.hotel,
            None if unit_index is None else [self.select_unit(unit_index)],
            start_date=format_march_date(day),
            end_date=format_march_date(day + night_count),
        )
        return await self.owner.post("/blocks", json=body)

    async def add_unit(self):
        body = {"property_id": self.hotel["id"], "name": f"Room {len(self.units)}", "max_guests": 4}
        response = await self.owner.post("/units", json=body)
        self.units.append(response.json())
        return response

    async def set_unit_active(self, unit_index, active):
        return await patch_unit(self.owner, self.select_unit(unit_index), active=active)

    async def set_property_active(self, active):
        return await patch_property(self.owner, self.hotel, active=active)

    async def correct_service_start(self, unit_index, day):
        unit = self.select_unit(unit_index)
        return await patch_unit(self.owner, unit, in_service_from=format_march_date(day))

    async def advance_day(self):
        self.clock.shift(timedelta(days=1))
        return await self.owner.get("/bookings/frontdesk")


def build_operation(method, *arguments):
    return strategies.tuples(strategies.just(method), *arguments)


INDEX = strategies.integers(0, 7)
DAY = strategies.integers(6, 16)
NIGHT_COUNT = strategies.integers(1, 7)
AMOUNT = strategies.decimals(0, 5000, places=2).map(str)

CREATE_OPERATION = build_operation(
    HotelDriver.create_booking,
    *(INDEX, DAY, NIGHT_COUNT, AMOUNT, strategies.sampled_from(["confirmed", "pending"])),
)
OPERATION = strategies.one_of(
    CREATE_OPERATION,
    build_operation(
        HotelDriver.edit_dates, INDEX, strategies.sampled_from(["check_in", "check_out"]), DAY
    ),
    build_operation(
        HotelDriver.edit_price, INDEX, AMOUNT, strategies.sampled_from(["operator", "other"])
    ),
    build_operation(HotelDriver.edit_unit, INDEX, INDEX),
    *(
        build_operation(HotelDriver.advance_status, INDEX, strategies.just(action), amount)
        for action, amount in [
            ("confirm", strategies.none()),
            ("check_in", strategies.none()),
            ("check_out", strategies.none() | AMOUNT),
        ]
    ),
    build_operation(HotelDriver.cancel_booking, INDEX, strategies.sampled_from([None, "no_show"])),
    build_operation(HotelDriver.undo_transition, INDEX),
    build_operation(HotelDriver.move_booking, INDEX, INDEX, strategies.none() | DAY),
    build_operation(HotelDriver.swap_bookings, INDEX, INDEX),
    build_operation(HotelDriver.block_dates, strategies.none() | INDEX, DAY, NIGHT_COUNT),
    build_operation(HotelDriver.add_unit),
    build_operation(HotelDriver.set_unit_active, INDEX, strategies.booleans()),
    build_operation(HotelDriver.set_property_active, strategies.booleans()),
    build_operation(HotelDriver.correct_service_start, INDEX, DAY),
    build_operation(HotelDriver.advance_day),
)
