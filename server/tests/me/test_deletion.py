from pergola.members.models import Member
from pergola.orgs.models import Organisation
from tests.factories import create_blocks, create_booking, invite_member, read_json


async def delete_account(client, confirmation):
    return await client.request("DELETE", "/me", json={"confirmation": confirmation})


async def read_plan(client):
    plan = read_json(await client.get("/me/deletion-plan"))
    return {key: [org["name"] for org in orgs] for key, orgs in plan.items()}


async def test_deletion_anonymises_the_member_row(accounts, owner, session):
    staff = await accounts.create_staff(owner)

    await staff.delete("/me")

    member = await session.get(Member, staff.member.id)
    assert (member.email, member.user_subject, member.status) == (None, None, "revoked")


async def test_deletion_keeps_the_bookings_that_the_member_entered(accounts, owner, hotel, unit):
    staff = await accounts.create_staff(owner, [hotel])
    booking = await create_booking(staff, unit)

    assert (await staff.delete("/me")).status_code == 204
    assert (await owner.get(f"/bookings/{booking['id']}")).status_code == 200


async def test_deletion_invalidates_both_tokens(sign_in):
    tokens = await sign_in.obtain_tokens()

    await sign_in.client.delete(
        "/me", headers={"Authorization": f"Bearer {tokens['access_token']}"}
    )

    assert (await sign_in.get_profile(tokens)).status_code == 401
    assert (await sign_in.refresh_tokens(tokens)).status_code == 401


async def test_last_owner_of_a_team_must_appoint_another(accounts, owner):
    await accounts.create_staff(owner)

    assert read_json(await delete_account(owner, owner.user.email), 409)["code"] == "last_owner"


async def test_only_member_must_type_the_confirmation(owner):
    assert read_json(await delete_account(owner, "yes"), 409)["code"] == "confirmation_required"


async def test_only_members_org_is_deleted_with_its_records(owner, hotel, unit, session):
    await create_booking(owner, unit)
    await create_blocks(owner, hotel, start_date="2027-04-01", end_date="2027-04-03")
    await invite_member(owner)

    assert (await delete_account(owner, owner.user.email.upper())).status_code == 204
    assert await session.get(Organisation, owner.member.org_id) is None


async def test_plan_names_the_org_that_would_be_deleted(owner):
    assert await read_plan(owner) == {"orgs_needing_owner": [], "orgs_to_delete": ["Costa Stays"]}


async def test_plan_names_the_org_that_needs_another_owner(accounts, owner):
    await accounts.create_staff(owner)

    assert await read_plan(owner) == {"orgs_needing_owner": ["Costa Stays"], "orgs_to_delete": []}
