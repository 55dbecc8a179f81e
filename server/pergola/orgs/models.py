from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CHAR
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base
from pergola.dates import get_now


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(CHAR(3))
    timezone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
