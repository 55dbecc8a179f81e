from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base
from pergola.dates import get_now


class MemberRole(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("org_id", "email"),
        UniqueConstraint("user_subject", "org_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    # Null until the invitation is accepted, and after the account is deleted.
    user_subject: Mapped[str | None] = mapped_column(ForeignKey("users.subject"))
    # Null after the account is deleted.
    email: Mapped[str | None] = mapped_column(index=True)
    role: Mapped[MemberRole]
    property_ids: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[MemberStatus]
    # The first day of the next month to send a statement for; null while statements are off.
    next_statement_month: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
