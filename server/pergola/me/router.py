from http import HTTPStatus

from fastapi import APIRouter, Depends

from pergola.auth.access_tokens import UserSubject
from pergola.auth.users import UserDependency
from pergola.database import SessionDependency, use_bulk_pool
from pergola.me import deletion, service
from pergola.me.schemas import AccountDeletion, DeletionPlan, Profile, ProfileUpdate
from pergola.members.invitations import accept_invitations

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_profile(session: SessionDependency, user: UserDependency) -> Profile:
    """Also accepts the invitations to the user's address."""
    await accept_invitations(session, user=user)
    return await service.load_profile(session, user=user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, session: SessionDependency, user: UserDependency
) -> Profile:
    return await service.update_profile(session, user=user, body=body)


@router.get("/deletion-plan")
async def get_deletion_plan(session: SessionDependency, user: UserDependency) -> DeletionPlan:
    return await deletion.plan_deletion(session, user=user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(use_bulk_pool)])
async def delete_account(
    session: SessionDependency, user_subject: UserSubject, body: AccountDeletion | None = None
) -> None:
    confirmation = body.confirmation if body else ""
    await deletion.delete_account(session, user_subject=user_subject, confirmation=confirmation)
