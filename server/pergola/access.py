"""Who is calling, and which properties they may access. Read anew on every request."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Depends, Header, Query, Request
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.access_tokens import UserSubject
from pergola.database import SessionDependency
from pergola.dates import get_today
from pergola.errors import ForbiddenError, NotFoundError
from pergola.members.models import Member, MemberRole, MemberStatus
from pergola.money import CURRENCY_PRECISIONS
from pergola.orgs.locks import lock_org
from pergola.orgs.models import Organisation
from pergola.properties.models import Property

Scope = Literal["all"] | UUID
ScopeParameter = Annotated[Scope, Query(description='"all" or a property id.')]

MEMBERSHIP_QUERY = (
    select(
        Member.id,
        Member.role,
        Member.status,
        Member.property_ids,
        Organisation.currency,
        Organisation.timezone,
        select(func.array_agg(Property.id))
        .where(Property.org_id == Member.org_id)
        .scalar_subquery()
        .label("org_property_ids"),
    )
    .join(Organisation, Organisation.id == Member.org_id)
    .where(Member.user_subject == bindparam("user_subject"), Member.org_id == bindparam("org_id"))
)


@dataclass(frozen=True)
class Caller:
    """An active member, acting in one organisation."""

    member_id: UUID
    user_subject: str
    org_id: UUID
    is_owner: bool
    currency: str
    timezone: str
    today: date
    org_property_ids: frozenset[UUID]
    accessible_property_ids: frozenset[UUID]

    @property
    def currency_precision(self) -> int:
        return CURRENCY_PRECISIONS[self.currency]

    def require_owner(self) -> None:
        if not self.is_owner:
            raise ForbiddenError("owner_only", "the caller's role must be owner")

    def require_record_access(self, record_type: str, record_id: UUID, property_id: UUID) -> None:
        """Check a record of `property_id`: 404 in another organisation, 403 when unassigned."""
        if property_id not in self.org_property_ids:
            raise NotFoundError(record_type, record_id)
        if property_id not in self.accessible_property_ids:
            raise ForbiddenError(
                "property_not_assigned",
                f"{record_type} {record_id} is outside the caller's assigned properties",
            )

    def require_property_access(self, property_id: UUID) -> None:
        self.require_record_access("property", property_id, property_id)

    def resolve_scope(self, scope: Scope) -> list[UUID]:
        """Return the ids of the properties in `scope`, archived ones included."""
        if scope == "all":
            return sorted(self.accessible_property_ids)
        self.require_property_access(scope)
        return [scope]


async def load_caller(session: AsyncSession, *, user_subject: str, org_id: UUID) -> Caller:
    result = await session.execute(
        MEMBERSHIP_QUERY, {"user_subject": user_subject, "org_id": org_id}
    )
    membership = result.one_or_none()
    if membership is None:
        raise NotFoundError("organisation", org_id)
    if membership.status != MemberStatus.ACTIVE:
        raise ForbiddenError("not_a_member", f"membership of organisation {org_id} was revoked")

    is_owner = membership.role == MemberRole.OWNER
    org_property_ids = frozenset(membership.org_property_ids or ())
    return Caller(
        member_id=membership.id,
        user_subject=user_subject,
        org_id=org_id,
        is_owner=is_owner,
        currency=membership.currency,
        timezone=membership.timezone,
        today=get_today(membership.timezone),
        org_property_ids=org_property_ids,
        accessible_property_ids=(
            org_property_ids if is_owner else org_property_ids & set(membership.property_ids)
        ),
    )


async def reload_caller(session: AsyncSession, caller: Caller, *, is_exclusive: bool) -> Caller:
    """Lock the organisation and read `caller` again, which then stays current until the commit."""
    await lock_org(session, caller.org_id, is_exclusive=is_exclusive)
    return await load_caller(session, user_subject=caller.user_subject, org_id=caller.org_id)


async def lock_as_owner(session: AsyncSession, caller: Caller) -> Caller:
    """Lock the organisation exclusively. The previous holder may have demoted `caller`."""
    caller.require_owner()
    owner = await reload_caller(session, caller, is_exclusive=True)
    owner.require_owner()
    return owner


async def get_caller(
    request: Request,
    session: SessionDependency,
    user_subject: UserSubject,
    x_org_id: Annotated[UUID, Header()],
) -> Caller:
    if request.method != "GET":
        await lock_org(session, x_org_id, is_exclusive=False)
    return await load_caller(session, user_subject=user_subject, org_id=x_org_id)


CallerDependency = Annotated[Caller, Depends(get_caller)]


async def get_owner(caller: CallerDependency) -> Caller:
    caller.require_owner()
    return caller


OwnerDependency = Annotated[Caller, Depends(get_owner)]


async def get_exclusive_owner(
    session: SessionDependency, user_subject: UserSubject, x_org_id: Annotated[UUID, Header()]
) -> Caller:
    caller = await load_caller(session, user_subject=user_subject, org_id=x_org_id)
    return await lock_as_owner(session, caller)


# For a write that changes members' access: no other write of the organisation runs beside it.
ExclusiveOwnerDependency = Annotated[Caller, Depends(get_exclusive_owner)]
