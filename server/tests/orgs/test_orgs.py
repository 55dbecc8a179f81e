import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.factories import read_json


def build_org(**fields):
    return {"name": "Bali Stays", "currency": "IDR", "timezone": "Asia/Makassar", **fields}


@pytest.fixture
async def user(accounts):
    return await accounts.create_user()


async def test_creator_becomes_the_owner(user):
    org = read_json(await user.post("/orgs", json=build_org()), 201)

    [membership] = read_json(await user.get("/me"))["memberships"]
    assert (membership["org"], membership["role"]) == (org, "owner")


async def test_org_reports_its_currency_precision(user):
    org = read_json(await user.post("/orgs", json=build_org(currency="KWD")), 201)

    assert org["currency_precision"] == 3


async def test_today_follows_the_org_timezone(user, clock):
    clock.move_to("2027-03-09T17:00:00Z")

    assert read_json(await user.post("/orgs", json=build_org()), 201)["today"] == "2027-03-10"


async def test_legacy_timezone_name_is_accepted(user):
    assert (await user.post("/orgs", json=build_org(timezone="Asia/Calcutta"))).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("currency", "XAU"), ("currency", "CLF"), ("timezone", "Europe"), ("name", " ")],
)
async def test_invalid_value_is_a_422_that_names_the_field(user, field, value):
    response = await user.post("/orgs", json=build_org(**{field: value}))

    assert field in read_json(response, 422)["fields"]


async def test_concurrent_creates_with_one_id_save_once(user):
    body = build_org(id=str(uuid4()))

    responses = await asyncio.gather(*(user.post("/orgs", json=body) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {201: 5}
    assert len(read_json(await user.get("/orgs"))["items"]) == 1


async def test_repeating_another_users_create_is_a_409(user, owner):
    body = build_org(id=str(uuid4()))
    await owner.post("/orgs", json=body)

    assert read_json(await user.post("/orgs", json=body), 409)["code"] == "id_in_use"


async def test_list_holds_only_the_users_orgs(user, owner):
    assert read_json(await user.get("/orgs"))["items"] == []


async def test_patch_changes_only_the_given_fields(owner):
    org = read_json(await owner.patch(f"/orgs/{owner.member.org_id}", json={"name": "Renamed"}))

    assert (org["name"], org["currency"]) == ("Renamed", "EUR")


async def test_staff_cannot_patch_the_org(accounts, owner):
    staff = await accounts.create_staff(owner)

    response = await staff.patch(f"/orgs/{owner.member.org_id}", json={"name": "Renamed"})

    assert response.status_code == 403


async def test_patching_another_org_is_a_404(user, owner):
    response = await user.patch(f"/orgs/{owner.member.org_id}", json={"name": "Renamed"})

    assert response.status_code == 404
