from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

NOTIFY_CHANNEL = "pergola_changes"

RecordType = Literal["booking", "block", "property", "unit", "member", "org", "import"]


class Change(BaseModel):
    """A changed record. It carries ids only, never guest data."""

    org_id: UUID
    type: RecordType
    id: UUID
    # Null for a change to the organisation as a whole.
    property_id: UUID | None = None


async def publish_change(session: AsyncSession, change: Change) -> None:
    """Queue `change` for every worker; PostgreSQL delivers it only if the transaction commits."""
    await session.execute(select(func.pg_notify(NOTIFY_CHANNEL, change.model_dump_json())))
