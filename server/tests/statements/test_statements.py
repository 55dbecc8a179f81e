import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from pergola.errors import UnavailableError
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.statements.service import send_due_statements
from tests.factories import create_booking, create_property, create_unit, read_json
from tests.stats.reports import create_stay, set_date


async def set_subscription(client, *, enabled=True):
    read_json(await client.put("/statements/subscription", json={"enabled": enabled}))


@pytest.fixture
async def subscriber(owner):
    await set_subscription(owner)
    return owner


@pytest.fixture
def deliver_statements(job_context, clock):
    """Run the job on `day`, and return every email that `client` has received."""

    async def run_job(client, day="2027-04-01"):
        set_date(clock, day)
        await send_due_statements(job_context)
        return job_context.mailer.list_emails(client.user.email)

    return run_job


async def test_statement_is_sent_at_the_organisations_midnight(accounts, clock, job_context):
    owner = await accounts.create_owner(timezone="Asia/Makassar")
    await set_subscription(owner)
    email_counts = []

    for hour, minute in ((15, 59), (16, 0)):
        clock.move_to(datetime(2027, 3, 31, hour, minute, tzinfo=UTC))
        await send_due_statements(job_context)
        email_counts.append(len(job_context.mailer.list_emails(owner.user.email)))

    assert email_counts == [0, 1]


async def test_concurrent_workers_send_it_once(subscriber, deliver_statements):
    await asyncio.gather(*(deliver_statements(subscriber) for _ in range(4)))

    assert len(await deliver_statements(subscriber)) == 1


async def test_months_missed_during_downtime_are_sent_in_order(subscriber, deliver_statements):
    emails = await deliver_statements(subscriber, "2027-05-20")

    assert [email.subject for email in emails] == [
        "Costa Stays: your statement for March 2027",
        "Costa Stays: your statement for April 2027",
    ]


async def test_failed_delivery_is_retried(subscriber, deliver_statements, mailer):
    mailer.is_available = False
    await deliver_statements(subscriber)
    mailer.is_available = True

    assert len(await deliver_statements(subscriber)) == 1


async def test_failed_delivery_does_not_stop_other_members(
    accounts, subscriber, deliver_statements, mailer, monkeypatch
):
    other_owner = await accounts.create_owner()
    await set_subscription(other_owner)
    recipients = set()

    async def refuse_email(email):
        recipients.add(email.recipient)
        raise UnavailableError("mail_unavailable", "recipient refused")

    monkeypatch.setattr(mailer, "send_email", refuse_email)
    await deliver_statements(subscriber)

    assert recipients >= {subscriber.user.email, other_owner.user.email}


@pytest.mark.parametrize("change", [{"role": MemberRole.STAFF}, {"status": MemberStatus.REVOKED}])
async def test_former_owner_receives_nothing(subscriber, deliver_statements, session, change):
    await session.execute(update(Member).where(Member.id == subscriber.member.id).values(change))
    await session.commit()

    assert await deliver_statements(subscriber) == []


async def test_statement_is_off_by_default(owner, deliver_statements):
    assert await deliver_statements(owner) == []


async def test_turning_it_off_stops_it(subscriber, deliver_statements):
    await set_subscription(subscriber, enabled=False)

    assert await deliver_statements(subscriber) == []


async def test_enabling_it_again_keeps_a_due_statement(subscriber, deliver_statements, clock):
    set_date(clock, "2027-04-01")
    await set_subscription(subscriber)

    assert len(await deliver_statements(subscriber)) == 1


async def test_staff_cannot_subscribe(accounts, owner):
    staff = await accounts.create_staff(owner)

    assert (await staff.put("/statements/subscription", json={"enabled": True})).status_code == 403


async def test_each_property_is_compared_with_last_year(subscriber, unit, deliver_statements):
    await create_stay(subscriber, unit, "2026-03-01", "2026-03-05", "1000")
    await create_booking(subscriber, unit, room_revenue="1250")
    await create_booking(
        subscriber, await create_unit(subscriber, await create_property(subscriber))
    )

    [email] = await deliver_statements(subscriber)

    assert "All properties\n  Room revenue: €2,150.00 (last year: €1,000.00)\n" in email.text
    assert "Casa do Farol\n  Room revenue: €1,250.00 (last year: €1,000.00)\n" in email.text
    assert "Villa Azul\n  Room revenue: €900.00\n" in email.text
    assert "▲ 25% on last year" in email.html


async def test_property_name_stays_text_in_the_html(subscriber, deliver_statements):
    await create_unit(subscriber, await create_property(subscriber, name="<b>Azul</b>"))

    [email] = await deliver_statements(subscriber)

    assert "&lt;b&gt;Azul&lt;/b&gt;" in email.html
