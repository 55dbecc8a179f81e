from tests.factories import create_blocks, create_booking, create_property, create_unit, read_json
from tests.imports.uploads import (
    build_csv,
    build_row,
    get_only_booking,
    import_rows,
    list_errors,
    post_file,
)


def list_unit_names(report):
    return [row["unit_name"] for row in report["preview_rows"]]


async def test_an_unmatched_name_is_listed_with_what_creating_its_unit_needs(owner, hotel):
    report = await import_rows(
        owner,
        build_row(property="Casa do Farol", room="Loft", children="1"),
        build_row(property="casa do farol", room="LOFT", guest="Tom Becker"),
    )

    assert report["unmatched_units"] == [
        {
            "source_name": "Casa do Farol / Loft",
            "unit_name": "Loft",
            "property_name": "Casa do Farol",
            "property_id": hotel["id"],
            "candidate_unit_ids": [],
            "row_count": 2,
            "max_guest_count": 3,
        }
    ]


async def test_a_name_that_two_properties_share_is_not_guessed(owner, unit):
    namesake = await create_unit(owner, await create_property(owner), name="Garden")

    [unmatched] = (await import_rows(owner, build_row()))["unmatched_units"]

    assert set(unmatched["candidate_unit_ids"]) == {unit["id"], namesake["id"]}


async def test_a_property_column_selects_among_units_of_one_name(owner, unit):
    namesake = await create_unit(owner, await create_property(owner, name="Azul"), name="Garden")

    await import_rows(owner, build_row(property="Azul"))

    assert (await get_only_booking(owner))["unit_id"] == namesake["id"]


async def test_a_unit_of_another_property_is_not_matched(owner, unit):
    report = await import_rows(owner, build_row(property="Villa Roja"))

    assert list_errors(report) == [(2, "unit", "unmatched_unit")]


async def test_a_villa_is_matched_by_its_property_name(owner, unit):
    report = await import_rows(owner, build_row(room=None, villa="Casa do Farol"))

    assert list_unit_names(report) == ["Garden"]


async def test_a_file_without_units_goes_to_the_only_unit(owner, unit):
    assert list_unit_names(await import_rows(owner, build_row(room=None))) == ["Garden"]


async def test_a_file_without_units_asks_when_there_are_several(owner, unit, other_unit):
    report = await import_rows(owner, build_row(room=None))

    assert [item["source_name"] for item in report["unmatched_units"]] == [""]


async def test_an_empty_mapping_skips_the_rows(owner, unit):
    report = await import_rows(owner, build_row(), unit_mapping={"Garden": []})

    assert (report["imported_count"], report["skipped_count"]) == (0, 1)


async def test_another_organisations_unit_cannot_be_mapped(accounts, unit):
    other_owner = await accounts.create_owner()
    content = build_csv(build_row())

    response = await post_file(other_owner, content, unit_mapping={"Garden": [unit["id"]]})

    assert response.status_code == 404


async def test_a_room_type_takes_its_first_free_unit(owner, unit, other_unit):
    rows = [build_row(room="Double", guest=name) for name in ("Ana", "Ben", "Cleo")]

    report = await import_rows(
        owner, *rows, unit_mapping={"Double": [other_unit["id"], unit["id"]]}
    )

    assert list_unit_names(report) == ["Ocean", "Garden"]
    assert list_errors(report) == [(4, "check_in", "overlap")]


async def test_a_room_type_passes_over_a_unit_that_is_too_small(owner, hotel, unit):
    single = await create_unit(owner, hotel, name="Single", max_guests=1)

    mapping = {"Any": [single["id"], unit["id"]]}
    report = await import_rows(owner, build_row(room="Any"), unit_mapping=mapping)

    assert list_unit_names(report) == ["Garden"]


async def test_an_overlap_names_the_existing_booking(owner, unit):
    booking = await create_booking(owner, unit, check_in="2027-04-04", check_out="2027-04-08")

    [error] = (await import_rows(owner, build_row()))["errors"]

    assert (error["code"], error["conflict"]["id"]) == ("overlap", booking["id"])


async def test_an_overlap_names_the_block(owner, hotel, unit):
    await create_blocks(owner, hotel, start_date="2027-04-01", end_date="2027-04-03")

    [error] = (await import_rows(owner, build_row()))["errors"]

    assert error["conflict"]["reason"] == "maintenance"


async def test_an_overlap_within_the_file_names_the_earlier_row(owner, unit):
    [error] = (await import_rows(owner, build_row(), build_row(guest="Tom Becker")))["errors"]

    assert (error["row_number"], error["conflicting_row_number"]) == (3, 2)


async def test_a_stay_can_start_on_the_day_that_another_ends(owner, unit):
    next_row = build_row(arrival="2027-04-05", departure="2027-04-07")

    assert (await import_rows(owner, build_row(), next_row))["imported_count"] == 2


async def test_an_inactive_unit_takes_past_stays_only(owner, unit):
    read_json(await owner.patch(f"/units/{unit['id']}", json={"active": False}))
    past_row = build_row(arrival="2027-01-02", departure="2027-01-05")

    report = await import_rows(owner, past_row, build_row())

    assert list_errors(report) == [(3, "unit", "unit_inactive")]
