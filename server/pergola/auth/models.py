from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base
from pergola.dates import get_now


class User(Base):
    __tablename__ = "users"

    subject: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class SignInRequest(Base):
    """An emailed code and, once that is verified, the authorization code that replaces it."""

    __tablename__ = "sign_in_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    redirect_uri: Mapped[str]
    state: Mapped[str]
    code_challenge: Mapped[str]
    email_code_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    authorization_code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class TokenFamily(Base):
    """The refresh tokens that descend from one sign-in."""

    __tablename__ = "token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_subject: Mapped[str] = mapped_column(
        ForeignKey("users.subject", ondelete="CASCADE"), index=True
    )
    latest_generation: Mapped[int] = mapped_column(default=0)


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("token_families.id", ondelete="CASCADE"), index=True
    )
    generation: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
