from typing import Annotated
from uuid import UUID

from pydantic import Field

from pergola.members.models import MemberRole, MemberStatus
from pergola.schemas import (
    EmailAddress,
    RequestModel,
    ResponseModel,
    create_omittable_field,
    create_read_only_field,
)

MAX_ASSIGNMENT_COUNT = 1000

PropertyIds = Annotated[
    list[UUID],
    Field(
        max_length=MAX_ASSIGNMENT_COUNT,
        description="A staff member's properties. Empty for an owner, who accesses all of them.",
    ),
]


class MemberCreate(RequestModel):
    email: EmailAddress
    role: MemberRole
    property_ids: PropertyIds = Field(default_factory=list)


class MemberUpdate(RequestModel):
    email: EmailAddress | None = create_read_only_field()
    role: MemberRole = create_omittable_field()
    property_ids: PropertyIds = create_omittable_field()


class MemberResponse(ResponseModel):
    id: UUID
    email: str
    name: str = Field(description="Empty until the member has accepted and entered a name.")
    role: MemberRole
    property_ids: PropertyIds
    status: MemberStatus
