from uuid import UUID

from pydantic import Field

from pergola.members.models import MemberRole
from pergola.members.schemas import PropertyIds
from pergola.orgs.schemas import OrgResponse
from pergola.schemas import RequestModel, ResponseModel, SingleLineText, create_omittable_field


class Membership(ResponseModel):
    id: UUID
    org: OrgResponse
    role: MemberRole
    property_ids: PropertyIds
    monthly_statement: bool


class Profile(ResponseModel):
    id: str
    email: str
    name: str
    memberships: list[Membership]


class ProfileUpdate(RequestModel):
    name: SingleLineText = create_omittable_field()


class DeletionPlan(ResponseModel):
    orgs_needing_owner: list[OrgResponse] = Field(
        description="Have other members but no other owner, which prevents the deletion."
    )
    orgs_to_delete: list[OrgResponse] = Field(
        description="Have no other active member, and are deleted with the account."
    )


class AccountDeletion(RequestModel):
    confirmation: str = Field(
        default="",
        max_length=320,
        description="The account's email address. Required when an organisation is deleted too.",
    )
