"""Monthly statements. `Member.next_statement_month` advances only when an email is accepted."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.dates import ONE_DAY, get_now, get_today
from pergola.events.publisher import Change, publish_change
from pergola.logs import describe_exception, logger
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.orgs.models import Organisation
from pergola.scheduler import JobContext
from pergola.statements.emails import build_statement_email
from pergola.stats.periods import get_month_range


async def save_subscription(session: AsyncSession, *, caller: Caller, enabled: bool) -> None:
    # Enabling it again must not skip a statement that is still due.
    first_month = func.coalesce(Member.next_statement_month, caller.today.replace(day=1))
    await session.execute(
        update(Member)
        .where(Member.id == caller.member_id)
        .values(next_statement_month=first_month if enabled else None)
    )
    await publish_change(session, Change(org_id=caller.org_id, type="member", id=caller.member_id))


async def send_due_statements(context: JobContext) -> None:
    # No time zone is more than a day ahead of UTC.
    latest_month = (get_now().date() + ONE_DAY).replace(day=1)
    async with context.session_factory() as session:
        member_ids = await session.scalars(
            select(Member.id).where(Member.next_statement_month < latest_month)
        )
    for member_id in member_ids:
        try:
            while await send_next_statement(context, member_id):
                pass
        except Exception as error:
            logger.error("statement for member %s failed: %s", member_id, describe_exception(error))


async def send_next_statement(context: JobContext, member_id: UUID) -> bool:
    """Send the member's oldest due statement, and return whether there was one."""
    async with context.session_factory.begin() as session:
        # The lock lasts until the month has advanced, so no other worker can send the same one.
        member = await session.get(Member, member_id, with_for_update={"key_share": True})
        if member is None or member.next_statement_month is None:
            return False
        is_active_owner = member.role == MemberRole.OWNER and member.status == MemberStatus.ACTIVE
        if not is_active_owner or member.email is None:
            member.next_statement_month = None
            return False

        org = await session.get_one(Organisation, member.org_id)
        month = get_month_range(member.next_statement_month)
        if get_today(org.timezone) < month.end:
            return False
        email = await build_statement_email(session, org=org, month=month, recipient=member.email)
        await context.mailer.send_email(email)
        member.next_statement_month = month.end
    return True
