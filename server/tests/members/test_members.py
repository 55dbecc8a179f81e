import asyncio

import pytest

from pergola.members.models import MemberRole
from pergola.orgs.locks import lock_org
from tests.factories import invite_member, read_json
from tests.polling import wait_until_blocked


@pytest.fixture
async def second_owner(accounts, owner):
    return await accounts.create_member(owner.member.org_id, MemberRole.OWNER)


async def patch_member(caller, target, **fields):
    return await caller.patch(f"/members/{target.member.id}", json=fields)


async def revoke_member(caller, target):
    return await caller.delete(f"/members/{target.member.id}")


async def leave_org(caller):
    return await caller.post(f"/orgs/{caller.member.org_id}/leave")


async def race_requests(app, session, org_id, *requests):
    """Release `requests` together, once each has been authorised, and return sorted statuses."""
    await lock_org(session, org_id, is_exclusive=True)
    responses = asyncio.gather(*requests)
    await wait_until_blocked(app, len(requests))
    await session.commit()
    return sorted(response.status_code for response in await responses)


async def test_list_holds_active_and_invited_members_only(owner, staff):
    await invite_member(owner)
    await revoke_member(owner, staff)

    members = read_json(await owner.get("/members"))["items"]

    assert [member["status"] for member in members] == ["active", "invited"]


async def test_staff_cannot_list_members(staff):
    assert read_json(await staff.get("/members"), 403)["code"] == "owner_only"


async def test_staff_cannot_promote_themselves(staff):
    assert (await patch_member(staff, staff, role="owner")).status_code == 403


async def test_another_orgs_member_is_a_404(accounts, staff):
    assert (await revoke_member(await accounts.create_owner(), staff)).status_code == 404


async def test_changed_assignments_apply_to_the_next_request(owner, staff):
    await patch_member(owner, staff, property_ids=[])

    assert read_json(await staff.get("/properties"))["items"] == []


async def test_patch_without_property_ids_keeps_the_assignments(owner, staff, hotel):
    member = read_json(await patch_member(owner, staff, role="staff"))

    assert member["property_ids"] == [hotel["id"]]


async def test_promotion_clears_the_assignments(owner, staff):
    assert read_json(await patch_member(owner, staff, role="owner"))["property_ids"] == []


async def test_demotion_turns_the_monthly_statement_off(session, owner, second_owner):
    second_owner.member.next_statement_month = second_owner.member.created_at.date().replace(day=1)
    await session.merge(second_owner.member)
    await session.commit()

    await patch_member(owner, second_owner, role="staff")

    [membership] = read_json(await second_owner.get("/me"))["memberships"]
    assert membership["monthly_statement"] is False


async def test_revocation_applies_to_the_next_request(owner, staff):
    await revoke_member(owner, staff)

    assert read_json(await staff.get("/properties"), 403)["code"] == "not_a_member"


async def test_staff_can_leave(staff):
    await leave_org(staff)

    assert read_json(await staff.get("/me"))["memberships"] == []


async def test_owner_can_leave_when_another_remains(owner, second_owner):
    assert (await leave_org(owner)).status_code == 204


async def test_last_owner_cannot_leave(owner, staff):
    assert read_json(await leave_org(owner), 409)["code"] == "last_owner"


async def test_last_owner_cannot_be_demoted(owner):
    assert read_json(await patch_member(owner, owner, role="staff"), 409)["code"] == "last_owner"


async def test_invited_owner_does_not_count_as_an_owner(owner):
    await invite_member(owner, role="owner")

    assert read_json(await revoke_member(owner, owner), 409)["code"] == "last_owner"


async def test_one_of_two_owners_revoking_each_other_succeeds(app, session, owner, second_owner):
    requests = revoke_member(owner, second_owner), revoke_member(second_owner, owner)

    assert await race_requests(app, session, owner.member.org_id, *requests) == [204, 403]


async def test_one_of_two_owners_leaving_at_once_succeeds(app, session, owner, second_owner):
    requests = leave_org(owner), leave_org(second_owner)

    assert await race_requests(app, session, owner.member.org_id, *requests) == [204, 409]


async def test_one_of_two_owners_deleting_accounts_succeeds(app, session, owner, second_owner):
    requests = owner.delete("/me"), second_owner.delete("/me")

    assert await race_requests(app, session, owner.member.org_id, *requests) == [204, 409]
