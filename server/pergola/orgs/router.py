from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pergola.access import load_caller, lock_as_owner, reload_caller
from pergola.auth.access_tokens import UserSubject
from pergola.auth.users import UserDependency
from pergola.database import SessionDependency
from pergola.members import service as members
from pergola.orgs import service
from pergola.orgs.schemas import OrgCreate, OrgResponse, OrgUpdate
from pergola.schemas import ItemList

router = APIRouter(prefix="/orgs", tags=["orgs"])


@router.get("")
async def list_orgs(session: SessionDependency, user: UserDependency) -> ItemList[OrgResponse]:
    memberships = await service.list_memberships(session, user_subject=user.subject)
    return ItemList(items=[OrgResponse.model_validate(org) for _, org in memberships])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_org(
    body: OrgCreate, session: SessionDependency, user: UserDependency
) -> OrgResponse:
    return OrgResponse.model_validate(await service.create_org(session, user=user, body=body))


@router.patch("/{org_id}")
async def update_org(
    org_id: UUID, body: OrgUpdate, session: SessionDependency, user_subject: UserSubject
) -> OrgResponse:
    caller = await load_caller(session, user_subject=user_subject, org_id=org_id)
    await lock_as_owner(session, caller)
    return OrgResponse.model_validate(await service.update_org(session, org_id=org_id, body=body))


@router.post("/{org_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_org(org_id: UUID, session: SessionDependency, user_subject: UserSubject) -> None:
    caller = await load_caller(session, user_subject=user_subject, org_id=org_id)
    caller = await reload_caller(session, caller, is_exclusive=True)
    await members.end_membership(session, caller=caller, member_id=caller.member_id)
