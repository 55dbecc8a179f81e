from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base


class BlockReason(StrEnum):
    OWNER_STAY = "owner_stay"
    MAINTENANCE = "maintenance"
    ENHANCEMENT = "enhancement"


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("end_date > start_date", name="date_order"),
        Index(None, "property_id", "end_date"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    # Null blocks the whole property, units added later included.
    unit_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("units.id", ondelete="CASCADE"), index=True
    )
    start_date: Mapped[date]
    end_date: Mapped[date]
    reason: Mapped[BlockReason]
    note: Mapped[str] = mapped_column(default="")
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
