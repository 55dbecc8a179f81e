from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pergola.access import ExclusiveOwnerDependency, OwnerDependency
from pergola.database import SessionDependency, SessionFactoryDependency
from pergola.mail import MailerDependency
from pergola.members import invitations, service
from pergola.members.schemas import MemberCreate, MemberResponse, MemberUpdate
from pergola.schemas import ItemList

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
async def list_members(
    session: SessionDependency, owner: OwnerDependency
) -> ItemList[MemberResponse]:
    return ItemList(items=await service.list_members(session, caller=owner))


@router.post("", status_code=HTTPStatus.CREATED)
async def invite_member(
    body: MemberCreate,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    owner: OwnerDependency,
    mailer: MailerDependency,
) -> MemberResponse:
    return await invitations.invite_member(
        session, session_factory, caller=owner, mailer=mailer, body=body
    )


@router.post("/{member_id}/resend", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(
    member_id: UUID,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    owner: OwnerDependency,
    mailer: MailerDependency,
) -> None:
    await invitations.resend_invitation(
        session, session_factory, caller=owner, mailer=mailer, member_id=member_id
    )


@router.patch("/{member_id}")
async def update_member(
    member_id: UUID, body: MemberUpdate, session: SessionDependency, owner: ExclusiveOwnerDependency
) -> MemberResponse:
    return await service.update_member(session, caller=owner, member_id=member_id, body=body)


@router.delete("/{member_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_member(
    member_id: UUID, session: SessionDependency, owner: ExclusiveOwnerDependency
) -> None:
    await service.end_membership(session, caller=owner, member_id=member_id)
