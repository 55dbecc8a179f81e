from datetime import date

import pytest
from icalendar import Calendar

from pergola.properties.models import Unit
from tests.factories import create_blocks, create_booking, read_json, transition_booking
from tests.inventory_helpers import move_booking
from tests.stats.reports import create_stay, set_date


async def create_feed_url(client, unit):
    return read_json(await client.post(f"/units/{unit['id']}/calendar-feed"), 201)["url"]


@pytest.fixture
async def feed_url(owner, unit):
    return await create_feed_url(owner, unit)


@pytest.fixture
def anonymous(accounts):
    return accounts.create_anonymous()


async def get_events(client, feed_url):
    response = await client.get(feed_url)
    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    return Calendar.from_ical(response.content).events


def list_march_days(events):
    return [(event.start.day, event.end.day) for event in events]


async def test_stay_is_an_all_day_event_with_an_exclusive_end(owner, unit, anonymous, feed_url):
    await create_booking(owner, unit)

    [event] = await get_events(anonymous, feed_url)

    assert (event.start, event.end) == (date(2027, 3, 10), date(2027, 3, 13))


async def test_pending_bookings_and_blocks_are_listed(owner, hotel, unit, anonymous, feed_url):
    await create_booking(owner, unit, status="pending")
    await create_blocks(owner, hotel, start_date="2027-03-13", end_date="2027-03-15")

    assert list_march_days(await get_events(anonymous, feed_url)) == [(10, 13), (13, 15)]


async def test_nights_that_the_unit_does_not_hold_are_not_listed(
    owner, unit, other_unit, anonymous, feed_url
):
    await transition_booking(owner, await create_booking(owner, unit), "cancelled")
    await create_booking(owner, other_unit)

    assert await get_events(anonymous, feed_url) == []


async def test_only_stays_that_have_not_ended_are_listed(owner, unit, anonymous, feed_url):
    await create_stay(owner, unit, "2027-03-01", "2027-03-05")
    await create_stay(owner, unit, "2027-03-05", "2027-03-12")

    assert list_march_days(await get_events(anonymous, feed_url)) == [(5, 12)]


async def test_uid_is_stable_when_dates_change(owner, unit, anonymous, feed_url):
    booking = await create_booking(owner, unit)
    [original_event] = await get_events(anonymous, feed_url)
    body = {"version": booking["version"], "check_in": "2027-03-11", "check_out": "2027-03-15"}
    read_json(await owner.patch(f"/bookings/{booking['id']}", json=body))

    [event] = await get_events(anonymous, feed_url)

    assert event["uid"] == original_event["uid"]


async def test_move_out_and_back_leaves_the_gap_free(
    owner, unit, other_unit, anonymous, feed_url, clock
):
    booking = await create_booking(owner, unit)
    await transition_booking(owner, booking, "in_house")
    for target, day in ((other_unit, "2027-03-11"), (unit, "2027-03-12")):
        set_date(clock, day)
        await move_booking(owner, booking, target, day)

    assert list_march_days(await get_events(anonymous, feed_url)) == [(12, 13)]


async def test_events_carry_no_guest_data(owner, unit, anonymous, feed_url):
    await create_booking(owner, unit)

    [event] = await get_events(anonymous, feed_url)

    assert set(event) == {"UID", "DTSTAMP", "DTSTART", "DTEND", "SUMMARY"}
    assert event["summary"] == "Not available"


async def test_secret_is_not_stored(unit, feed_url, session):
    stored_unit = await session.get_one(Unit, unit["id"])

    assert stored_unit.calendar_feed_secret_hash not in feed_url


async def test_new_link_replaces_the_previous_one(owner, unit, anonymous, feed_url):
    new_url = await create_feed_url(owner, unit)

    assert (await anonymous.get(feed_url)).status_code == 404
    assert (await anonymous.get(new_url)).status_code == 200


async def test_deleted_link_is_not_found(owner, unit, anonymous, feed_url):
    await owner.delete(f"/units/{unit['id']}/calendar-feed")

    assert (await anonymous.get(feed_url)).status_code == 404


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_staff_cannot_change_the_link(accounts, owner, hotel, unit, method):
    staff = await accounts.create_staff(owner, [hotel])

    assert (await staff.request(method, f"/units/{unit['id']}/calendar-feed")).status_code == 403


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_unit_of_another_organisation_is_not_found(accounts, unit, method):
    other_owner = await accounts.create_owner()

    response = await other_owner.request(method, f"/units/{unit['id']}/calendar-feed")

    assert response.status_code == 404
