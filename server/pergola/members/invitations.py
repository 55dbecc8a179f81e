"""Invitations. The email is sent before the member is saved, so a 503 leaves nothing behind."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller, lock_as_owner
from pergola.auth.models import User
from pergola.database import SessionFactory
from pergola.errors import ConflictError
from pergola.mail import Mailer, render_email
from pergola.members import service
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.members.schemas import MemberCreate, MemberResponse
from pergola.orgs.locks import lock_org
from pergola.orgs.models import Organisation
from pergola.rate_limits.service import RateLimit, consume_rate_limit, refund_when_unavailable

# Keyed by user rather than member, so that creating more organisations gains nothing.
SENDER_LIMIT = RateLimit("invitations_per_user", 50, timedelta(days=1), "too_many_invitations")
RECIPIENT_LIMIT = RateLimit(
    "invitations_per_recipient", 3, timedelta(hours=1), "too_many_invitations"
)
ROLE_DESCRIPTIONS = {MemberRole.OWNER: "an owner", MemberRole.STAFF: "front desk staff"}


async def send_invitation(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    caller: Caller,
    mailer: Mailer,
    recipient: str,
    role: MemberRole,
) -> None:
    """Commit `session`, which releases its connection and locks, then send the email."""
    result = await session.execute(
        select(User, Organisation.name)
        .select_from(Member)
        .join(User)
        .join(Organisation)
        .where(Member.id == caller.member_id)
    )
    inviter, org_name = result.one()
    await consume_rate_limit(session, SENDER_LIMIT, subject=inviter.email)
    event_id = await consume_rate_limit(
        session, RECIPIENT_LIMIT, subject=f"{inviter.email}:{recipient}"
    )
    await session.commit()

    email = render_email(
        "invitation",
        recipient=recipient,
        subject=f"Join {org_name} on Pergola",
        org_name=org_name,
        inviter=f"{inviter.name} ({inviter.email})" if inviter.name else inviter.email,
        role_description=ROLE_DESCRIPTIONS[role],
    )
    async with refund_when_unavailable(session_factory, event_id):
        await mailer.send_email(email)


async def find_former_member(session: AsyncSession, *, org_id: UUID, email: str) -> Member | None:
    """Return the revoked member with `email`, and raise when it is invited or active."""
    member = await session.scalar(
        select(Member).where(Member.org_id == org_id, Member.email == email)
    )
    if member and member.status != MemberStatus.REVOKED:
        raise ConflictError("already_member", f"email belongs to an {member.status} member")
    return member


async def invite_member(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    caller: Caller,
    mailer: Mailer,
    body: MemberCreate,
) -> MemberResponse:
    property_ids = service.resolve_assignments(caller, body.role, body.property_ids)
    await find_former_member(session, org_id=caller.org_id, email=body.email)
    await send_invitation(
        session, session_factory, caller=caller, mailer=mailer, recipient=body.email, role=body.role
    )

    async with session_factory.begin() as save_session:
        caller = await lock_as_owner(save_session, caller)
        member = await find_former_member(save_session, org_id=caller.org_id, email=body.email)
        member = member or Member(org_id=caller.org_id, email=body.email)
        member.role = body.role
        member.property_ids = sorted(caller.org_property_ids.intersection(property_ids))
        member.status = MemberStatus.INVITED
        save_session.add(member)
        await save_session.flush()
        await service.publish_member_change(save_session, member)
        return await service.load_member_response(save_session, caller=caller, member_id=member.id)


async def resend_invitation(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    caller: Caller,
    mailer: Mailer,
    member_id: UUID,
) -> None:
    member = await service.load_member(session, caller=caller, member_id=member_id)
    if member.status != MemberStatus.INVITED or member.email is None:
        raise ConflictError("already_member", f"member {member_id} has accepted the invitation")
    await send_invitation(
        session,
        session_factory,
        caller=caller,
        mailer=mailer,
        recipient=member.email,
        role=member.role,
    )


async def accept_invitations(session: AsyncSession, *, user: User) -> None:
    is_invited = (Member.email == user.email) & (Member.status == MemberStatus.INVITED)
    for org_id in await session.scalars(
        select(Member.org_id).where(is_invited).order_by(Member.org_id)
    ):
        await lock_org(session, org_id, is_exclusive=False)
        member = await session.scalar(
            update(Member)
            .where(is_invited, Member.org_id == org_id)
            .values(user_subject=user.subject, status=MemberStatus.ACTIVE)
            .returning(Member)
        )
        if member:
            await service.publish_member_change(session, member)
