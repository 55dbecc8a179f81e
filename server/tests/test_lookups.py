from pergola.orgs.schemas import TIMEZONE_NAMES
from tests.factories import list_items


async def test_currencies_have_a_name_symbol_and_precision(owner):
    expected = {"code": "JPY", "name": "Japanese Yen", "symbol": "¥", "precision": 0}

    assert expected in await list_items(owner, "/currencies")


async def test_timezones_have_a_country_and_the_current_offset(owner):
    expected = {
        "name": "Asia/Kolkata",
        "country_name": "India",
        "region": "",
        "utc_offset": "+05:30",
    }

    assert expected in await list_items(owner, "/timezones")


async def test_a_timezone_names_its_region_of_a_country(owner):
    regions = {item["name"]: item["region"] for item in await list_items(owner, "/timezones")}

    assert "Bali" in regions["Asia/Makassar"]


async def test_every_listed_timezone_is_valid_for_an_org(owner):
    assert {item["name"] for item in await list_items(owner, "/timezones")} <= TIMEZONE_NAMES
