import asyncio
from collections import Counter

import pytest

from pergola.members.invitations import RECIPIENT_LIMIT, SENDER_LIMIT
from tests.factories import create_property, invite_member, read_json
from tests.sign_in import generate_email

pytestmark = pytest.mark.usefixtures("mailer")


async def post_invitation(owner, **fields):
    return await owner.post("/members", json={"email": generate_email(), "role": "staff", **fields})


async def count_members(owner):
    return len(read_json(await owner.get("/members"))["items"])


async def test_invitation_email_names_the_org(owner, mailer):
    member = await invite_member(owner)

    [email] = mailer.list_emails(member["email"])
    assert "Costa Stays" in email.subject


async def test_markup_in_names_stays_text_in_the_email(owner, mailer):
    await owner.patch(f"/orgs/{owner.member.org_id}", json={"name": "<b>Org</b>"})
    await owner.patch("/me", json={"name": "<b>Owner</b>"})

    await invite_member(owner)

    assert "<b>" not in mailer.emails[0].html
    assert "&lt;b&gt;Owner" in mailer.emails[0].html


async def test_next_get_me_accepts_an_invitation_in_any_case(accounts, owner, hotel):
    user = await accounts.create_user()
    await invite_member(owner, email=user.user.email.upper(), property_ids=[hotel["id"]])

    [membership] = read_json(await user.get("/me"))["memberships"]

    assert (membership["role"], membership["property_ids"]) == ("staff", [hotel["id"]])


async def test_invitation_does_not_reveal_the_invitees_name(accounts, owner):
    user = await accounts.create_user()
    await user.patch("/me", json={"name": "Rui"})

    assert (await invite_member(owner, email=user.user.email))["name"] == ""


async def test_revoked_invitation_is_not_accepted(accounts, owner):
    user = await accounts.create_user()
    member = await invite_member(owner, email=user.user.email)
    await owner.delete(f"/members/{member['id']}")

    assert read_json(await user.get("/me"))["memberships"] == []


async def test_member_who_left_can_be_invited_again(accounts, owner):
    staff = await accounts.create_staff(owner)
    await staff.post(f"/orgs/{owner.member.org_id}/leave")

    await invite_member(owner, email=staff.user.email, role="owner")

    [membership] = read_json(await staff.get("/me"))["memberships"]
    assert (membership["id"], membership["role"]) == (str(staff.member.id), "owner")


async def test_inviting_a_current_member_is_a_409(owner):
    response = await post_invitation(owner, email=owner.user.email)

    assert read_json(response, 409)["code"] == "already_member"


async def test_concurrent_invitations_to_one_address_save_once(owner):
    email = generate_email()

    responses = await asyncio.gather(*(post_invitation(owner, email=email) for _ in range(3)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 2}


async def test_assigning_another_orgs_property_is_a_404(accounts, owner):
    foreign_hotel = await create_property(await accounts.create_owner())

    assert (await post_invitation(owner, property_ids=[foreign_hotel["id"]])).status_code == 404


async def test_nothing_is_saved_when_the_email_fails(owner, mailer):
    mailer.is_available = False

    assert read_json(await post_invitation(owner), 503)["code"] == "mail_unavailable"
    assert await count_members(owner) == 1


async def test_no_connection_is_held_while_the_email_is_sent(owner, connection_counts_at_send):
    await invite_member(owner)

    assert connection_counts_at_send == [0]


async def test_resend_emails_the_invitee_again(owner, mailer):
    member = await invite_member(owner)

    await owner.post(f"/members/{member['id']}/resend")

    assert len(mailer.list_emails(member["email"])) == 2


async def test_resend_to_an_active_member_is_a_409(owner):
    assert (await owner.post(f"/members/{owner.member.id}/resend")).status_code == 409


async def test_emails_to_one_recipient_are_limited(owner, mailer):
    member = await invite_member(owner)

    for _ in range(RECIPIENT_LIMIT.max_count):
        response = await owner.post(f"/members/{member['id']}/resend")

    assert read_json(response, 429)["code"] == "too_many_invitations"
    assert len(mailer.emails) == RECIPIENT_LIMIT.max_count


async def test_sender_limit_holds_under_concurrency(owner):
    limit = SENDER_LIMIT.max_count

    responses = await asyncio.gather(*(post_invitation(owner) for _ in range(limit + 5)))

    assert Counter(response.status_code for response in responses) == {201: limit, 429: 5}
