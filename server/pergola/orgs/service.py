from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.models import User
from pergola.bookings.models import Booking
from pergola.errors import ConflictError
from pergola.events.publisher import Change, publish_change
from pergola.idempotency import insert_once
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.orgs.models import Organisation
from pergola.orgs.schemas import OrgCreate, OrgUpdate
from pergola.properties.models import Property


async def list_memberships(
    session: AsyncSession, *, user_subject: str
) -> Sequence[tuple[Member, Organisation]]:
    result = await session.execute(
        select(Member, Organisation)
        .join(Organisation)
        .where(Member.user_subject == user_subject, Member.status == MemberStatus.ACTIVE)
        .order_by(Organisation.name, Organisation.id)
    )
    return result.all()


async def create_org(session: AsyncSession, *, user: User, body: OrgCreate) -> Organisation:
    org, is_created = await insert_once(
        session, Organisation, record_id=body.id, requested_values=body.model_dump(exclude={"id"})
    )
    if not is_created:
        memberships = await list_memberships(session, user_subject=user.subject)
        if all(member.org_id != org.id for member, _ in memberships):
            raise ConflictError("id_in_use", f"id {org.id} belongs to a record with other values")
        return org

    session.add(
        Member(
            org_id=org.id,
            user_subject=user.subject,
            email=user.email,
            role=MemberRole.OWNER,
            status=MemberStatus.ACTIVE,
        )
    )
    await publish_change(session, Change(org_id=org.id, type="org", id=org.id))
    return org


async def require_no_bookings(session: AsyncSession, org_id: UUID) -> None:
    if await session.scalar(select(exists().where(Booking.org_id == org_id))):
        raise ConflictError("currency_locked", "currency cannot change once a booking exists")


async def update_org(session: AsyncSession, *, org_id: UUID, body: OrgUpdate) -> Organisation:
    """Needs the organisation's exclusive lock, so that no write uses an outdated currency."""
    changes = body.model_dump(exclude_unset=True)
    org = await session.get_one(Organisation, org_id)
    if changes.get("currency", org.currency) != org.currency:
        await require_no_bookings(session, org_id)
    for field, value in changes.items():
        setattr(org, field, value)
    await publish_change(session, Change(org_id=org_id, type="org", id=org_id))
    return org


async def delete_org(session: AsyncSession, *, org_id: UUID) -> None:
    # Bookings and blocks refer to units and members without a cascade, so they go first.
    await session.execute(delete(Booking).where(Booking.org_id == org_id))
    await session.execute(delete(Property).where(Property.org_id == org_id))
    await session.execute(delete(Organisation).where(Organisation.id == org_id))
