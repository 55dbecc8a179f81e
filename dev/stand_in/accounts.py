"""The profile, organisations and members."""

from uuid import UUID, uuid4, uuid5

from fastapi import APIRouter

from dev.stand_in.store import (
    Org,
    OrgDependency,
    Store,
    StoreDependency,
    find_record,
    get_record,
    update_record,
)
from pergola.me.schemas import Membership, Profile, ProfileUpdate
from pergola.members.models import MemberStatus
from pergola.members.schemas import MemberCreate, MemberResponse, MemberUpdate
from pergola.orgs.schemas import OrgCreate, OrgResponse, OrgUpdate
from pergola.schemas import ItemList

router = APIRouter()


def add_org(store: Store, body: OrgCreate) -> Org:
    details = OrgResponse(id=body.id or uuid4(), **body.model_dump(exclude={"id"}))
    owner = store.user.model_copy(update={"id": uuid5(details.id, store.user.email)})
    org = Org(details, owner=owner, members=[owner])
    store.orgs.append(org)
    return org


@router.get("/me")
async def get_profile(store: StoreDependency) -> Profile:
    user = store.user
    memberships = [
        Membership(
            id=org.owner.id,
            org=org.details,
            role=user.role,
            property_ids=[],
            monthly_statement=False,
        )
        for org in store.orgs
    ]
    return Profile(id=str(user.id), email=user.email, name=user.name, memberships=memberships)


@router.patch("/me")
async def update_profile(store: StoreDependency, body: ProfileUpdate) -> Profile:
    for record in (store.user, *(org.owner for org in store.orgs)):
        update_record(record, body.model_dump(exclude_unset=True))
    return await get_profile(store)


@router.get("/orgs")
async def list_orgs(store: StoreDependency) -> ItemList[OrgResponse]:
    return ItemList(items=[org.details for org in store.orgs])


@router.post("/orgs", status_code=201)
async def create_org(store: StoreDependency, body: OrgCreate) -> OrgResponse:
    return (find_record(store.orgs, body.id) or add_org(store, body)).details


@router.patch("/orgs/{org_id}")
async def update_org(store: StoreDependency, org_id: UUID, body: OrgUpdate) -> OrgResponse:
    details = get_record(store.orgs, org_id).details
    return update_record(details, body.model_dump(exclude_unset=True))


@router.get("/members")
async def list_members(org: OrgDependency) -> ItemList[MemberResponse]:
    return ItemList(items=org.members)


@router.post("/members", status_code=201)
async def invite_member(org: OrgDependency, body: MemberCreate) -> MemberResponse:
    member = MemberResponse(id=uuid4(), name="", status=MemberStatus.INVITED, **body.model_dump())
    org.members.append(member)
    return member


@router.patch("/members/{member_id}")
async def update_member(org: OrgDependency, member_id: UUID, body: MemberUpdate) -> MemberResponse:
    return update_record(get_record(org.members, member_id), body.model_dump(exclude_unset=True))


@router.delete("/members/{member_id}", status_code=204)
async def revoke_member(org: OrgDependency, member_id: UUID) -> None:
    org.members.remove(get_record(org.members, member_id))
