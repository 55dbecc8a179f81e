from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.blocks.models import Block
from pergola.blocks.schemas import BlockResponse
from pergola.database import bind_any_id, match_any
from pergola.errors import NotFoundError
from pergola.properties.models import Property, Unit
from pergola.properties.ordering import get_unit_sort_key

BLOCKS_QUERY = (
    select(Block.__table__, Property.name.label("property_name"), Unit.name.label("unit_name"))
    .join(Property, Property.id == Block.property_id)
    .outerjoin(Unit, Unit.id == Block.unit_id)
)
OVERLAPPING_BLOCKS_QUERY = BLOCKS_QUERY.where(
    Block.property_id == bind_any_id("property_ids"),
    Block.end_date > bindparam("start"),
    Block.start_date < bindparam("end"),
)


def sort_blocks(rows: Iterable[object]) -> list[BlockResponse]:
    return sorted(
        (BlockResponse.model_validate(row) for row in rows),
        key=lambda block: (
            block.start_date,
            get_unit_sort_key(block.property_name, block.property_id, block.unit_name or ""),
        ),
    )


async def load_blocks(session: AsyncSession, block_ids: list[UUID]) -> list[BlockResponse]:
    return sort_blocks(await session.execute(BLOCKS_QUERY.where(match_any(Block.id, block_ids))))


async def load_overlapping_blocks(
    session: AsyncSession, *, property_ids: list[UUID], start: date, end: date
) -> list[BlockResponse]:
    parameters = {"property_ids": property_ids, "start": start, "end": end}
    return sort_blocks(await session.execute(OVERLAPPING_BLOCKS_QUERY, parameters))


async def load_block(session: AsyncSession, caller: Caller, *, block_id: UUID) -> BlockResponse:
    blocks = await load_blocks(session, [block_id])
    if not blocks:
        raise NotFoundError("block", block_id)
    caller.require_record_access("block", block_id, blocks[0].property_id)
    return blocks[0]
