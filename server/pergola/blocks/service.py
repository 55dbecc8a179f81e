from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.blocks.models import Block
from pergola.blocks.nights import list_block_nights
from pergola.blocks.schemas import BlockCreate, BlockUpdate
from pergola.errors import ConflictError
from pergola.events.publisher import Change, publish_change
from pergola.idempotency import insert_once
from pergola.inventory.conflicts import describe_block
from pergola.inventory.date_ranges import parse_date_range
from pergola.inventory.locks import lock_properties, lock_record
from pergola.inventory.models import UnitNight
from pergola.inventory.nights import replace_nights
from pergola.inventory.units import load_requested_unit
from pergola.properties.models import Property, Unit
from pergola.schemas import require_unchanged

MAX_BLOCK_NIGHTS = 366


async def create_blocks(session: AsyncSession, caller: Caller, *, body: BlockCreate) -> list[UUID]:
    caller.require_property_access(body.property_id)
    validate_dates(body.start_date, body.end_date)
    await lock_properties(session, [body.property_id])
    property_unit_ids = await load_unit_ids(
        session, caller, body.property_id, required_ids=body.unit_ids
    )

    values = body.model_dump(exclude={"id", "unit_ids"})
    request_id = body.id or uuid4()
    results = [
        await insert_once(
            session,
            Block,
            # Derived ids let a retry find every block of the first attempt.
            record_id=uuid5(request_id, str(unit_id)) if index else request_id,
            requested_values={**values, "unit_id": unit_id},
            derived_values={"created_by": caller.member_id},
        )
        for index, unit_id in enumerate(list_block_units(body.unit_ids))
    ]
    created_blocks = [block for block, is_created in results if is_created]
    if len(created_blocks) == len(results):
        await hold_nights(session, caller, created_blocks, property_unit_ids)
    elif created_blocks:
        raise ConflictError("id_in_use", f"id {request_id} belongs to blocks of other units")
    return [block.id for block, _ in results]


async def update_block(
    session: AsyncSession, caller: Caller, *, block_id: UUID, body: BlockUpdate
) -> None:
    block = await lock_record(session, caller, Block, block_id)
    caller.require_property_access(body.property_id or block.property_id)
    require_unchanged("property_id", body.property_id, block.property_id)
    validate_dates(body.start_date or block.start_date, body.end_date or block.end_date)
    property_unit_ids = await load_unit_ids(
        session, caller, block.property_id, required_ids=body.unit_ids
    )
    for name, value in body.model_dump(exclude_unset=True, exclude={"unit_ids"}).items():
        setattr(block, name, value)

    added_blocks = []
    if "unit_ids" in body.model_fields_set:
        unit_ids = list_block_units(body.unit_ids)
        if block.unit_id not in unit_ids:
            block.unit_id = unit_ids[0]
        added_blocks = [
            copy_block(block, unit_id=unit_id, created_by=caller.member_id)
            for unit_id in unit_ids
            if unit_id != block.unit_id
        ]
        session.add_all(added_blocks)
    await hold_nights(
        session,
        caller,
        [block, *added_blocks],
        property_unit_ids,
        released=UnitNight.block_id == block_id,
    )


async def delete_block(session: AsyncSession, caller: Caller, *, block_id: UUID) -> None:
    block = await lock_record(session, caller, Block, block_id)
    await replace_nights(session, [], today=caller.today, released=UnitNight.block_id == block_id)
    await session.delete(block)
    await publish_block_change(session, caller, block)


def validate_dates(start_date: date, end_date: date) -> None:
    parse_date_range(start_date, end_date, end_field="end_date", max_night_count=MAX_BLOCK_NIGHTS)


def list_block_units(unit_ids: Collection[UUID] | None) -> Sequence[UUID | None]:
    """Return the `unit_id` of each block that a request's `unit_ids` stands for."""
    return [None] if unit_ids is None else sorted(unit_ids)


def copy_block(block: Block, *, unit_id: UUID | None, created_by: UUID) -> Block:
    return Block(
        id=uuid4(),
        property_id=block.property_id,
        unit_id=unit_id,
        start_date=block.start_date,
        end_date=block.end_date,
        reason=block.reason,
        note=block.note,
        created_by=created_by,
    )


async def load_unit_ids(
    session: AsyncSession, caller: Caller, property_id: UUID, *, required_ids: set[UUID] | None
) -> set[UUID]:
    """Return the ids of all the property's units, which must include `required_ids`."""
    unit_ids = set(await session.scalars(select(Unit.id).where(Unit.property_id == property_id)))
    for unit_id in sorted((required_ids or set()) - unit_ids):
        await load_requested_unit(
            session, caller=caller, unit_id=unit_id, property_id=property_id, field="unit_ids"
        )
    return unit_ids


async def hold_nights(
    session: AsyncSession,
    caller: Caller,
    blocks: Sequence[Block],
    property_unit_ids: Collection[UUID],
    *,
    released: ColumnElement[bool] | None = None,
) -> None:
    if not property_unit_ids:
        await require_no_overlapping_block(session, blocks[0])
    nights = [night for block in blocks for night in list_block_nights(block, property_unit_ids)]
    await replace_nights(session, nights, today=caller.today, released=released)
    await publish_block_change(session, caller, blocks[0])


async def require_no_overlapping_block(session: AsyncSession, block: Block) -> None:
    """Without units a block holds no nights, yet its overlaps would refuse the first unit."""
    result = await session.execute(
        select(Block, Property.name)
        .join(Property, Property.id == Block.property_id)
        .where(
            Block.property_id == block.property_id,
            Block.id != block.id,
            Block.end_date > block.start_date,
            Block.start_date < block.end_date,
        )
    )
    if row := result.first():
        raise ConflictError(
            "overlap",
            f"property {block.property_id} is held on these dates by block {row.Block.id}",
            conflict=describe_block(row.Block, unit_name=row.name),
        )


async def publish_block_change(session: AsyncSession, caller: Caller, block: Block) -> None:
    await publish_change(
        session,
        Change(org_id=caller.org_id, type="block", id=block.id, property_id=block.property_id),
    )
