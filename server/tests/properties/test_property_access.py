import pytest

from tests.factories import create_property, create_unit, list_items, read_json
from tests.inventory_helpers import list_names


@pytest.fixture(
    params=["edit property", "delete property", "add unit", "add batch", "edit unit", "delete unit"]
)
def write_request(request, hotel, unit):
    """The method, path and body of each write to an existing property."""
    new_unit = {"name": "Loft", "max_guests": 2}
    return {
        "edit property": ("PATCH", f"/properties/{hotel['id']}", {"name": "Other"}),
        "delete property": ("DELETE", f"/properties/{hotel['id']}", None),
        "add unit": ("POST", "/units", {"property_id": hotel["id"], **new_unit}),
        "add batch": ("POST", "/units/batch", {"property_id": hotel["id"], "units": [new_unit]}),
        "edit unit": ("PATCH", f"/units/{unit['id']}", {"name": "Other"}),
        "delete unit": ("DELETE", f"/units/{unit['id']}", None),
    }[request.param]


async def test_assigned_staff_cannot_write(accounts, owner, hotel, write_request):
    staff = await accounts.create_staff(owner, [hotel])
    method, path, body = write_request

    assert read_json(await staff.request(method, path, json=body), 403)["code"] == "owner_only"


async def test_another_organisation_finds_nothing_to_write(accounts, write_request):
    other_owner = await accounts.create_owner()
    method, path, body = write_request

    assert read_json(await other_owner.request(method, path, json=body), 404)["code"] == "not_found"


async def test_staff_cannot_create_a_property(accounts, owner):
    staff = await accounts.create_staff(owner)

    assert (await staff.post("/properties", json={"name": "Quinta"})).status_code == 403


@pytest.mark.parametrize(
    ("path", "expected"), [("/properties", "Casa do Farol"), ("/units", "Garden")]
)
async def test_staff_read_only_assigned_properties(accounts, owner, hotel, unit, path, expected):
    await create_unit(owner, await create_property(owner))
    staff = await accounts.create_staff(owner, [hotel])

    assert list_names(await list_items(staff, path)) == [expected]
