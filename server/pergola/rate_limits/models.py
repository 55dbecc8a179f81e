from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base


class RateLimitEvent(Base):
    """One use of a limited action. It counts towards its limit until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str]
    expires_at: Mapped[datetime]
