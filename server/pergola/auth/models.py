from datetime import datetime
from uuid import uuid4

from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base
from pergola.dates import get_now


class User(Base):
    __tablename__ = "users"

    subject: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now)
