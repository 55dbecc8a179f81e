import pytest

from tests.factories import create_booking, read_json, transition_booking
from tests.imports.uploads import build_row, get_only_booking, import_rows, list_errors

pytestmark = pytest.mark.usefixtures("unit")


def get_counts(report):
    """Return the imported, duplicate and changed counts."""
    return report["imported_count"], report["duplicate_count"], report["changed_count"]


@pytest.mark.parametrize("reference", [None, "HMX42"])
async def test_importing_a_file_again_adds_nothing(owner, reference):
    await import_rows(owner, build_row(reference=reference))

    assert get_counts(await import_rows(owner, build_row(reference=reference))) == (0, 1, 0)


@pytest.mark.parametrize("reference", [None, "HMX42"])
async def test_a_row_that_the_file_repeats_is_imported_once(owner, reference):
    row = build_row(reference=reference)

    report = await import_rows(owner, row, row)

    assert get_counts(report) == (1, 1, 0)
    assert report["duplicate_rows"][0]["original_row_number"] == 2


async def test_one_reference_with_two_sets_of_values_is_refused(owner, other_unit):
    rows = [build_row(reference="HMX42"), build_row(reference="HMX42", room="Ocean")]

    assert list_errors(await import_rows(owner, *rows)) == [(3, "reference", "repeated_reference")]


async def test_a_known_reference_with_other_values_is_listed_as_changed(owner):
    await import_rows(owner, build_row(reference="HMX42"))
    changed_row = build_row(
        reference="HMX42", departure="2027-04-06", total="1200", status="No show"
    )

    [change] = (await import_rows(owner, changed_row))["changed_rows"]

    assert change["booking_id"] == (await get_only_booking(owner))["id"]
    assert [tuple(item.values()) for item in change["differences"]] == [
        ("check_out", "2027-04-05", "2027-04-06"),
        ("room_revenue", "900.00", "1200.00"),
        ("status", "confirmed", "cancelled"),
    ]


async def test_a_changed_row_leaves_its_booking_as_it_is(owner):
    await import_rows(owner, build_row(reference="HMX42"))

    await import_rows(owner, build_row(reference="HMX42", total="1200"))

    assert (await get_only_booking(owner))["room_revenue"] == "900.00"


async def test_checking_in_is_no_change(owner):
    row = build_row(arrival="2027-03-10", departure="2027-03-12")
    await import_rows(owner, row)
    await transition_booking(owner, await get_only_booking(owner), "in_house")

    assert get_counts(await import_rows(owner, row)) == (0, 1, 0)


async def test_a_known_reference_raises_no_question_again(owner, unit):
    row = build_row(reference="HMX42", room="Sunny flat", total=None)
    answers = {"unit_mapping": {"Sunny flat": [unit["id"]]}, "allow_missing_amount": True}
    await import_rows(owner, row, **answers)

    report = await import_rows(owner, row)

    assert (report["duplicate_count"], report["unmatched_units"], report["questions"]) == (
        1,
        [],
        [],
    )


async def test_a_booking_entered_by_hand_is_recognised_in_a_channels_file(owner, unit):
    await create_booking(owner, unit, check_in="2027-04-02", check_out="2027-04-05")

    assert get_counts(await import_rows(owner, build_row(reference="HMX42"))) == (0, 1, 0)


async def test_a_room_type_imported_again_does_not_fill_its_next_unit(owner, unit, other_unit):
    mapping = {"Double": [unit["id"], other_unit["id"]]}
    await import_rows(owner, build_row(room="Double"), unit_mapping=mapping)

    report = await import_rows(owner, build_row(room="Double"), unit_mapping=mapping)

    assert get_counts(report) == (0, 1, 0)


async def test_a_guests_second_room_is_no_duplicate(owner, other_unit):
    await import_rows(owner, build_row())

    assert get_counts(await import_rows(owner, build_row(room="Ocean"))) == (1, 0, 0)


async def test_a_booking_moved_since_is_still_recognised(owner, other_unit):
    await import_rows(owner, build_row())
    booking = await get_only_booking(owner)
    read_json(
        await owner.post(f"/bookings/{booking['id']}/move", json={"unit_id": other_unit["id"]})
    )

    assert get_counts(await import_rows(owner, build_row())) == (0, 1, 0)


async def test_a_booking_rescheduled_since_is_listed_as_changed(owner):
    await import_rows(owner, build_row())
    booking = await get_only_booking(owner)
    new_dates = {"version": 1, "check_in": "2027-06-01", "check_out": "2027-06-04"}
    read_json(await owner.patch(f"/bookings/{booking['id']}", json=new_dates))

    assert get_counts(await import_rows(owner, build_row())) == (0, 0, 1)


async def test_a_rebooking_is_new_beside_its_known_cancellation(owner):
    await import_rows(owner, build_row(status="Cancelled"))

    report = await import_rows(owner, build_row(status="Confirmed"), build_row(status="Cancelled"))

    assert get_counts(report) == (1, 1, 0)


async def test_references_that_a_spreadsheet_rounded_identify_nothing(owner, other_unit):
    rows = [build_row(reference="4.01E+09"), build_row(reference="4.01E+09", room="Ocean")]

    assert get_counts(await import_rows(owner, *rows)) == (2, 0, 0)


async def test_another_organisations_reference_is_unknown(accounts, owner):
    await import_rows(owner, build_row(reference="HMX42"))

    report = await import_rows(await accounts.create_owner(), build_row(reference="HMX42"))

    assert report["duplicate_count"] == 0
