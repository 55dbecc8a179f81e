import pytest

from tests.factories import create_booking, create_property
from tests.stats.reports import get_stats

each_analytics_path = pytest.mark.parametrize(
    "path",
    ["/stats", "/stats/performance", "/revenue/daily", "/revenue/monthly", "/exports/revenue.csv"],
)


@each_analytics_path
async def test_staff_with_two_properties_cannot_read_scope_all(accounts, owner, hotel, path):
    staff = await accounts.create_staff(owner, [hotel, await create_property(owner)])

    assert (await staff.get(path)).status_code == 403


@each_analytics_path
async def test_staff_can_read_each_assigned_property(accounts, owner, hotel, path):
    staff = await accounts.create_staff(owner, [hotel, await create_property(owner)])

    assert (await staff.get(path, params={"scope": hotel["id"]})).status_code == 200


@each_analytics_path
async def test_staff_cannot_read_an_unassigned_property(accounts, owner, hotel, path):
    staff = await accounts.create_staff(owner, [await create_property(owner)])

    assert (await staff.get(path, params={"scope": hotel["id"]})).status_code == 403


@each_analytics_path
async def test_property_of_another_organisation_is_not_found(accounts, hotel, path):
    other_owner = await accounts.create_owner()

    assert (await other_owner.get(path, params={"scope": hotel["id"]})).status_code == 404


async def test_scope_all_is_the_only_property_of_staff_with_one(accounts, owner, unit):
    await create_booking(owner, unit)
    staff = await accounts.create_staff(owner, [await create_property(owner)])

    assert (await get_stats(staff))["period"]["nights_sold"] == 0
