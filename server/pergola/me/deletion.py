from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.models import SignInRequest, User
from pergola.auth.users import lock_user
from pergola.errors import ConflictError
from pergola.me.schemas import DeletionPlan
from pergola.members.models import Member
from pergola.members.service import (
    IS_ACTIVE,
    IS_ACTIVE_OWNER,
    has_member,
    mark_revoked,
    publish_member_change,
)
from pergola.orgs.locks import lock_org
from pergola.orgs.schemas import OrgResponse
from pergola.orgs.service import delete_org, list_memberships


async def plan_deletion(session: AsyncSession, *, user: User) -> DeletionPlan:
    plan = DeletionPlan(orgs_needing_owner=[], orgs_to_delete=[])
    for member, org in await list_memberships(session, user_subject=user.subject):
        is_colleague = (Member.org_id == org.id) & (Member.id != member.id)
        if not await has_member(session, is_colleague, IS_ACTIVE):
            plan.orgs_to_delete.append(OrgResponse.model_validate(org))
        elif not await has_member(session, is_colleague, IS_ACTIVE_OWNER):
            plan.orgs_needing_owner.append(OrgResponse.model_validate(org))
    return plan


async def lock_orgs(session: AsyncSession, *, user: User) -> None:
    """Lock the user's organisations, so that the plan holds until the commit."""
    for org_id in await session.scalars(
        select(Member.org_id).where(Member.email == user.email).order_by(Member.org_id)
    ):
        await lock_org(session, org_id, is_exclusive=True)


async def delete_account(session: AsyncSession, *, user_subject: str, confirmation: str) -> None:
    user = await lock_user(session, user_subject, is_exclusive=True)
    await lock_orgs(session, user=user)
    plan = await plan_deletion(session, user=user)
    if plan.orgs_needing_owner:
        org_id = plan.orgs_needing_owner[0].id
        raise ConflictError("last_owner", f"organisation {org_id} needs another owner first")
    if plan.orgs_to_delete and confirmation.strip().lower() != user.email:
        raise ConflictError(
            "confirmation_required",
            "confirmation must be the account's email, because an organisation is deleted too",
        )

    for member in await session.scalars(select(Member).where(Member.email == user.email)):
        mark_revoked(member)
        member.user_subject = None
        member.email = None
        await publish_member_change(session, member)
    await session.flush()
    for org in plan.orgs_to_delete:
        await delete_org(session, org_id=org.id)
    await session.execute(delete(SignInRequest).where(SignInRequest.email == user.email))
    await session.delete(user)
