from uuid import uuid4

from tests.factories import create_blocks, read_json
from tests.imports.uploads import (
    build_csv,
    build_row,
    get_only_booking,
    import_rows,
    list_errors,
    post_file,
)

LOFT_ROW = build_row(room="Loft")


def build_options(**unit_values):
    """Map "Loft" to a new unit, by default of a new property."""
    unit = {
        "id": str(uuid4()),
        "name": "Loft",
        "max_guests": 2,
        "property_id": str(uuid4()),
        "property_name": "Quinta Velha",
        **unit_values,
    }
    return {"new_units": [unit], "unit_mapping": {"Loft": [unit["id"]]}}


async def list_unit_names_by_property(client):
    properties = read_json(await client.get("/properties"))["items"]
    return {item["name"]: [unit["name"] for unit in item["units"]] for item in properties}


async def test_a_row_is_imported_into_a_new_unit_of_a_new_property(owner):
    await import_rows(owner, LOFT_ROW, **build_options())

    booking = await get_only_booking(owner)
    assert (booking["property_name"], booking["unit_name"]) == ("Quinta Velha", "Loft")


async def test_a_new_unit_joins_a_saved_property(owner, hotel, unit):
    await import_rows(owner, LOFT_ROW, **build_options(property_id=hotel["id"]))

    assert await list_unit_names_by_property(owner) == {hotel["name"]: ["Garden", "Loft"]}


async def test_a_dry_run_counts_the_new_records(owner):
    report = await import_rows(owner, LOFT_ROW, dry_run=True, **build_options())

    assert (report["new_unit_count"], report["new_property_count"]) == (1, 1)


async def test_a_dry_run_saves_no_new_unit(owner):
    await import_rows(owner, LOFT_ROW, dry_run=True, **build_options())

    assert await list_unit_names_by_property(owner) == {}


async def test_a_dry_run_applies_a_whole_property_block_to_a_new_unit(owner, hotel, unit):
    await create_blocks(owner, hotel, start_date="2027-04-01", end_date="2027-04-03")

    options = build_options(property_id=hotel["id"])
    report = await import_rows(owner, LOFT_ROW, dry_run=True, **options)

    assert list_errors(report) == [(2, "check_in", "overlap")]


async def test_a_repeated_import_creates_its_units_once(owner):
    options = build_options()
    await import_rows(owner, LOFT_ROW, **options)

    report = await import_rows(owner, LOFT_ROW, **options)

    assert report["duplicate_count"] == 1
    assert await list_unit_names_by_property(owner) == {"Quinta Velha": ["Loft"]}


async def test_a_new_unit_that_no_row_maps_to_is_not_created(owner, hotel, unit):
    await import_rows(owner, build_row(), **build_options())

    assert await list_unit_names_by_property(owner) == {hotel["name"]: ["Garden"]}


async def test_a_new_unit_does_not_make_a_matched_name_ambiguous(owner, unit):
    report = await import_rows(owner, build_row(), LOFT_ROW, **build_options(name="Garden"))

    assert report["imported_count"] == 2


async def test_a_new_unit_cannot_join_another_organisations_property(accounts, hotel):
    other_owner = await accounts.create_owner()
    options = build_options(property_id=hotel["id"], property_name=hotel["name"])

    response = await post_file(other_owner, build_csv(LOFT_ROW), **options)

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")
