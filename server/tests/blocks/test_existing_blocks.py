import pytest

from tests.factories import create_blocks, create_booking, create_property, list_items, read_json
from tests.inventory_helpers import count_available, list_names, patch_block


@pytest.fixture
async def block(owner, hotel, unit, other_unit):
    """Blocks Garden from 10 to 13 March."""
    return (await create_blocks(owner, hotel, [unit]))[0]


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        ("2027-03-01", "2027-03-10", 0),
        ("2027-03-12", "2027-03-20", 1),
        ("2027-03-13", "2027-03-20", 0),
    ],
)
async def test_list_has_blocks_with_a_night_in_the_range(owner, block, start, end, expected_count):
    assert len(await list_items(owner, "/blocks", **{"from": start, "to": end})) == expected_count


async def test_list_follows_the_scope(owner, hotel, block):
    await create_blocks(owner, await create_property(owner))

    assert await list_items(owner, "/blocks", scope=hotel["id"]) == [block]


async def test_block_is_read_by_id(owner, block):
    assert read_json(await owner.get(f"/blocks/{block['id']}")) == block


async def test_editing_only_the_note_succeeds(owner, block):
    assert read_json(await patch_block(owner, block, note="Roof")) == {**block, "note": "Roof"}


async def test_new_dates_free_the_old_nights(session, owner, hotel, block):
    await patch_block(owner, block, start_date="2027-03-12", end_date="2027-03-15")

    assert await count_available(session, hotel, "2027-03-11") == 2
    assert await count_available(session, hotel, "2027-03-14") == 1


async def test_start_after_the_saved_end_is_refused(owner, block):
    response = await patch_block(owner, block, start_date="2027-03-13")

    assert read_json(response, 422)["fields"] == {"end_date": "not_after_start"}


async def test_extending_over_a_booking_changes_nothing(owner, unit, block):
    booking = await create_booking(owner, unit, check_in="2027-03-13", check_out="2027-03-15")

    response = await patch_block(owner, block, end_date="2027-03-14")

    assert read_json(response, 409)["conflict"]["id"] == booking["id"]
    assert await list_items(owner, "/blocks") == [block]


async def test_block_moves_to_another_unit(owner, other_unit, block):
    await patch_block(owner, block, unit_ids=[other_unit["id"]])

    free_units = await list_items(
        owner, "/availability", **{"from": "2027-03-10", "to": "2027-03-11"}
    )
    assert list_names(free_units) == ["Garden"]


async def test_added_unit_gets_a_block_of_its_own(owner, unit, other_unit, block):
    await patch_block(owner, block, unit_ids=[other_unit["id"], unit["id"]])

    original, added = await list_items(owner, "/blocks")
    assert (original, added["unit_name"]) == (block, "Ocean")


async def test_block_widens_to_the_whole_property(session, owner, hotel, block):
    await patch_block(owner, block, unit_ids=None)

    assert await count_available(session, hotel, "2027-03-10") == 0


async def test_whole_property_block_narrows_to_one_unit(session, owner, hotel, unit, other_unit):
    [block] = await create_blocks(owner, hotel)

    await patch_block(owner, block, unit_ids=[unit["id"]])

    assert await count_available(session, hotel, "2027-03-10") == 1


async def test_delete_frees_the_nights(session, owner, hotel, block):
    await owner.delete(f"/blocks/{block['id']}")

    assert await count_available(session, hotel, "2027-03-10") == 2


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_unassigned_staff_are_forbidden(accounts, owner, block, method):
    staff = await accounts.create_staff(owner)

    assert (await staff.request(method, f"/blocks/{block['id']}", json={})).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_another_organisation_does_not_find_the_block(accounts, block, method):
    other_owner = await accounts.create_owner()

    assert (await other_owner.request(method, f"/blocks/{block['id']}", json={})).status_code == 404
