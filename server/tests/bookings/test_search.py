import pytest
from sqlalchemy import update

from pergola.bookings.models import Booking
from tests.bookings.api_calls import build_dates, create_cancelled, list_ids, send_edit
from tests.factories import create_booking, list_bookings, read_json


@pytest.fixture
async def booking(owner, unit, other_unit):
    await create_booking(owner, other_unit)
    return await create_cancelled(
        owner, unit, guest_name="José O’Neill", guest_phone="+447400123456", **build_dates(1, 3)
    )


async def suggest_guests(client, search_query):
    return read_json(await client.get("/guests", params={"search_query": search_query}))["items"]


@pytest.mark.parametrize(
    "search_query",
    [
        *["jose", "JOSÉ", "oneill", "o'neill jo"],
        *["400123", "07400 123456", "+44 (0)7400-123456", "0044 7400 123456"],
    ],
)
async def test_search_finds_a_name_or_phone_as_people_type_it(owner, booking, search_query):
    assert list_ids(await list_bookings(owner, search_query=search_query)) == [booking["id"]]


async def test_search_finds_a_reference_in_lower_case(owner, booking):
    items = await list_bookings(owner, search_query=booking["reference"].lower())

    assert list_ids(items) == [booking["id"]]


async def test_edited_booking_is_still_found_by_its_external_reference(owner, unit, session):
    booking = await create_booking(owner, unit)
    statement = update(Booking).filter_by(id=booking["id"]).values(external_reference="4021-558")
    await session.execute(statement)
    await session.commit()

    read_json(await send_edit(owner, booking, guest_name="Tom Baker"))

    assert list_ids(await list_bookings(owner, search_query="4021-558")) == [booking["id"]]


async def test_search_follows_an_edited_name(owner, unit):
    booking = await create_booking(owner, unit)

    read_json(await send_edit(owner, booking, guest_name="Tom Baker"))

    assert list_ids(await list_bookings(owner, search_query="baker")) == [booking["id"]]
    assert await list_bookings(owner, search_query="marta") == []


@pytest.mark.parametrize("search_query", ["%", "j_se", "\\", "'", "jose ruiz"])
async def test_search_takes_every_character_and_word_literally(owner, booking, search_query):
    assert await list_bookings(owner, search_query=search_query) == []


async def test_returning_guest_is_suggested_once_with_the_last_known_email(owner, unit):
    await create_booking(owner, unit, guest_email="marta@example.com", **build_dates(1, 3))
    await create_booking(owner, unit, **build_dates(5, 7))

    assert await suggest_guests(owner, "mar") == [
        {
            "guest_name": "Marta Ruiz",
            "guest_phone": "+34612345678",
            "guest_email": "marta@example.com",
            "last_check_in": "2027-03-05",
        }
    ]


async def test_namesakes_with_different_phones_are_both_suggested(owner, unit, other_unit):
    await create_booking(owner, unit)
    await create_booking(owner, other_unit, guest_phone="+34699999999")

    assert len(await suggest_guests(owner, "marta")) == 2


async def test_reference_suggests_no_guest(owner, booking):
    assert await suggest_guests(owner, booking["reference"]) == []
