"""Names stay text in the pages, emails and calendar feeds that the server produces."""

import pytest
from icalendar import Calendar

from tests.factories import create_unit, invite_member, read_json
from tests.sign_in import SIGN_IN_PARAMETERS

MARKUP = '"><img src=x>{{7*7}}'
# RFC 2047 encoded words that decode to a line break and a header.
ENCODED_HEADER = "=?utf-8?q?Sol=0D=0AX-Injected:_1?="


async def receive_invitation(live_server, owner, *, org_name):
    read_json(await owner.patch(f"/orgs/{owner.member.org_id}", json={"name": org_name}))
    [message] = live_server.inbox.list_messages((await invite_member(owner))["email"])
    return message


async def test_markup_in_an_org_name_is_escaped_in_the_delivered_email(live_server, owner):
    message = await receive_invitation(live_server, owner, org_name=MARKUP)

    assert "&gt;&lt;img src=x&gt;{{7*7}}" in message.get_body(("html",)).get_content()
    assert "<img src=x>" not in message.get_body(("html",)).get_content()


@pytest.mark.parametrize(
    "org_name", [MARKUP, ENCODED_HEADER, "Sol " * 24 + "Mar", "Café ☀ " * 14 + "Ω"]
)
async def test_org_name_reaches_the_subject_unchanged(live_server, owner, org_name):
    message = await receive_invitation(live_server, owner, org_name=org_name)

    assert message["Subject"] == f"Join {org_name} on Pergola"
    assert "X-Injected" not in message


async def test_refused_redirect_uri_is_not_echoed_in_the_page(accounts):
    parameters = {**SIGN_IN_PARAMETERS, "redirect_uri": MARKUP}

    response = await accounts.create_anonymous().get("/auth/sign-in", params=parameters)

    assert response.status_code == 400
    assert "src=x" not in response.text


async def test_unit_name_stays_one_value_in_the_calendar_feed(owner, hotel):
    unit_name = r"A;B,C\nBEGIN:VEVENT"
    unit = await create_unit(owner, hotel, name=unit_name)
    feed = read_json(await owner.post(f"/units/{unit['id']}/calendar-feed"), 201)

    calendar = Calendar.from_ical((await owner.get(feed["url"])).content)

    assert calendar.subcomponents == []
    assert calendar["x-wr-calname"].endswith("BEGIN:VEVENT")
