"""Lists, changes and revokes members. Every change needs the organisation's exclusive lock."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.auth.models import User
from pergola.errors import ConflictError, NotFoundError
from pergola.events.publisher import Change, publish_change
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.members.schemas import MemberResponse, MemberUpdate
from pergola.schemas import require_unchanged

IS_ACTIVE = Member.status == MemberStatus.ACTIVE
IS_ACTIVE_OWNER = and_(IS_ACTIVE, Member.role == MemberRole.OWNER)


async def publish_member_change(session: AsyncSession, member: Member) -> None:
    await publish_change(session, Change(org_id=member.org_id, type="member", id=member.id))


async def list_members(
    session: AsyncSession, *, caller: Caller, member_id: UUID | None = None
) -> list[MemberResponse]:
    query = (
        select(Member, User.name)
        .outerjoin(User, and_(User.subject == Member.user_subject, IS_ACTIVE))
        .where(Member.org_id == caller.org_id, Member.status != MemberStatus.REVOKED)
        .order_by(Member.created_at, Member.id)
    )
    rows = await session.execute(query.where(Member.id == member_id) if member_id else query)
    return [
        MemberResponse(
            id=member.id,
            email=member.email,
            name=name or "",
            role=member.role,
            property_ids=sorted(caller.org_property_ids.intersection(member.property_ids)),
            status=member.status,
        )
        for member, name in rows
    ]


async def load_member_response(
    session: AsyncSession, *, caller: Caller, member_id: UUID
) -> MemberResponse:
    [member] = await list_members(session, caller=caller, member_id=member_id)
    return member


async def load_member(session: AsyncSession, *, caller: Caller, member_id: UUID) -> Member:
    member = await session.get(Member, member_id)
    if member is None or member.org_id != caller.org_id or member.status == MemberStatus.REVOKED:
        raise NotFoundError("member", member_id)
    return member


async def has_member(session: AsyncSession, *conditions: ColumnElement[bool]) -> bool:
    return bool(await session.scalar(select(exists().where(*conditions))))


async def require_active_owner(session: AsyncSession, org_id: UUID) -> None:
    if not await has_member(session, Member.org_id == org_id, IS_ACTIVE_OWNER):
        raise ConflictError("last_owner", f"organisation {org_id} must keep one active owner")


def resolve_assignments(
    caller: Caller, role: MemberRole, property_ids: Iterable[UUID]
) -> list[UUID]:
    assigned_ids = sorted(set(property_ids))
    for property_id in assigned_ids:
        caller.require_property_access(property_id)
    return assigned_ids if role == MemberRole.STAFF else []


async def update_member(
    session: AsyncSession, *, caller: Caller, member_id: UUID, body: MemberUpdate
) -> MemberResponse:
    member = await load_member(session, caller=caller, member_id=member_id)
    require_unchanged("email", body.email, member.email)
    changes = body.model_dump(exclude_unset=True)
    current_property_ids = caller.org_property_ids.intersection(member.property_ids)
    member.role = changes.get("role", member.role)
    member.property_ids = resolve_assignments(
        caller, member.role, changes.get("property_ids", current_property_ids)
    )
    if member.role != MemberRole.OWNER:
        member.next_statement_month = None
    await require_active_owner(session, caller.org_id)
    await publish_member_change(session, member)
    return await load_member_response(session, caller=caller, member_id=member_id)


def mark_revoked(member: Member) -> None:
    """End the membership. The row stays, because bookings and their history refer to it."""
    member.status = MemberStatus.REVOKED
    member.property_ids = []
    member.next_statement_month = None


async def end_membership(session: AsyncSession, *, caller: Caller, member_id: UUID) -> None:
    member = await load_member(session, caller=caller, member_id=member_id)
    mark_revoked(member)
    await require_active_owner(session, caller.org_id)
    await publish_member_change(session, member)
