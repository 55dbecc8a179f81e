from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.blocks.models import Block
from pergola.blocks.schemas import BlockResponse
from pergola.database import match_any
from pergola.errors import NotFoundError
from pergola.properties.models import Property, Unit
from pergola.properties.ordering import get_natural_sort_key

BLOCKS_QUERY = (
    select(Block.__table__, Property.name.label("property_name"), Unit.name.label("unit_name"))
    .join(Property, Property.id == Block.property_id)
    .outerjoin(Unit, Unit.id == Block.unit_id)
)


async def load_blocks(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[BlockResponse]:
    rows = await session.execute(BLOCKS_QUERY.where(*conditions))
    return sorted(
        (BlockResponse.model_validate(row) for row in rows),
        key=lambda block: (
            block.start_date,
            get_natural_sort_key(block.property_name),
            get_natural_sort_key(block.unit_name or ""),
        ),
    )


async def load_overlapping_blocks(
    session: AsyncSession, *, property_ids: list[UUID], start: date, end: date
) -> list[BlockResponse]:
    return await load_blocks(
        session,
        match_any(Block.property_id, property_ids),
        Block.end_date > start,
        Block.start_date < end,
    )


async def load_block(session: AsyncSession, caller: Caller, *, block_id: UUID) -> BlockResponse:
    blocks = await load_blocks(session, Block.id == block_id)
    if not blocks:
        raise NotFoundError("block", block_id)
    caller.require_record_access("block", block_id, blocks[0].property_id)
    return blocks[0]
