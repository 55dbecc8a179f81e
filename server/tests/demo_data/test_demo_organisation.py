import pytest
import time_machine
from sqlalchemy import select

from dev.demo_data import add_demo_data
from dev.demo_data.organisation import DEMO_ORG_ID
from dev.logins import OWNER_EMAIL, STAFF_EMAIL
from pergola.auth.models import User
from pergola.members.models import Member
from tests.conftest import NOW
from tests.factories import read_json


@pytest.fixture(scope="module", autouse=True)
async def demo_data(app):
    with time_machine.travel(NOW):
        async with app.state.session_factory.begin() as session:
            await add_demo_data(session)


async def create_demo_client(accounts, session, email):
    result = await session.execute(
        select(User, Member).join(Member).where(Member.org_id == DEMO_ORG_ID, User.email == email)
    )
    return accounts.create_client(*result.one())


@pytest.fixture
async def owner(accounts, session):
    return await create_demo_client(accounts, session, OWNER_EMAIL)


@pytest.fixture
async def front_desk(owner):
    return read_json(await owner.get("/bookings/frontdesk"))


async def test_adding_again_changes_nothing(app, owner):
    expected = read_json(await owner.get("/properties"))

    async with app.state.session_factory.begin() as session:
        await add_demo_data(session)

    assert read_json(await owner.get("/properties")) == expected


async def test_staff_member_has_one_property(accounts, session):
    staff = await create_demo_client(accounts, session, STAFF_EMAIL)

    properties = read_json(await staff.get("/properties"))["items"]

    assert [item["name"] for item in properties] == ["Casa do Farol"]


def test_arrivals_include_an_overdue_and_a_pending_booking(front_desk):
    kinds = {(booking["status"], booking["overdue"]) for booking in front_desk["arrivals"]}

    assert kinds == {("confirmed", True), ("confirmed", False), ("pending", False)}


def test_every_other_front_desk_list_has_guests(front_desk):
    assert all(front_desk[name] for name in ("departures", "in_house", "tomorrow_arrivals"))


async def test_some_units_are_free_tonight(owner):
    units = read_json(await owner.get("/availability?from=2027-03-10&to=2027-03-11"))["items"]

    assert [unit["name"] for unit in units] == ["Loft", "Room 4", "Room 5"]


async def test_a_demo_booking_continues_its_history(owner, front_desk):
    booking = front_desk["departures"][0]

    response = await owner.post(
        f"/bookings/{booking['id']}/transition", json={"to_status": "completed"}
    )

    statuses = [event["to_status"] for event in read_json(response)["events"]]
    assert statuses[-3:] == ["confirmed", "in_house", "completed"]
