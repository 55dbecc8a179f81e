from sqlalchemy.ext.asyncio import AsyncSession

from pergola.auth.models import User
from pergola.me.schemas import Membership, Profile, ProfileUpdate
from pergola.members.service import publish_member_change
from pergola.orgs.schemas import OrgResponse
from pergola.orgs.service import list_memberships


async def load_profile(session: AsyncSession, *, user: User) -> Profile:
    memberships = [
        Membership(
            id=member.id,
            org=OrgResponse.model_validate(org),
            role=member.role,
            property_ids=member.property_ids,
            monthly_statement=member.next_statement_month is not None,
        )
        for member, org in await list_memberships(session, user_subject=user.subject)
    ]
    return Profile(id=user.subject, email=user.email, name=user.name, memberships=memberships)


async def update_profile(session: AsyncSession, *, user: User, body: ProfileUpdate) -> Profile:
    user.name = body.model_dump(exclude_unset=True).get("name", user.name)
    for member, _ in await list_memberships(session, user_subject=user.subject):
        await publish_member_change(session, member)
    return await load_profile(session, user=user)
