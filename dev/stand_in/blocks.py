from operator import attrgetter
from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.stand_in.store import Org, OrgDependency, get_column_values, get_record
from pergola.access import Scope, ScopeParameter
from pergola.blocks.models import Block
from pergola.blocks.schemas import BlockCreate, BlockResponse, BlockUpdate
from pergola.blocks.service import MAX_BLOCK_NIGHTS
from pergola.dates import MAX_DATE, MIN_DATE, DateRange
from pergola.inventory.date_ranges import FromParameter, ToParameter, parse_date_range
from pergola.schemas import ItemList

router = APIRouter(prefix="/blocks")


def build_block_response(org: Org, block: Block) -> BlockResponse:
    return BlockResponse(
        property_name=org.get_property(block.property_id).name,
        unit_name=org.get_unit(block.unit_id).name if block.unit_id else None,
        **get_column_values(block),
    )


def list_overlapping_blocks(org: Org, scope: Scope, dates: DateRange) -> list[BlockResponse]:
    return [
        build_block_response(org, block)
        for block in sorted(org.list_blocks(scope), key=attrgetter("start_date"))
        if block.start_date < dates.end and block.end_date > dates.start
    ]


def save_blocks(org: Org, body: BlockCreate) -> list[BlockResponse]:
    """Add one block per unit. The first takes `body.id`, and replaces a block with that id."""
    parse_date_range(
        body.start_date, body.end_date, end_field="end_date", max_night_count=MAX_BLOCK_NIGHTS
    )
    values = body.model_dump(exclude={"id", "unit_ids"})
    blocks = [
        Block(id=uuid4(), unit_id=unit_id, created_by=org.owner.id, **values)
        for unit_id in body.unit_ids or [None]
    ]
    blocks[0].id = body.id or blocks[0].id
    responses = [build_block_response(org, block) for block in blocks]
    org.blocks = [block for block in org.blocks if block.id != body.id] + blocks
    return responses


@router.get("")
async def list_blocks(
    org: OrgDependency,
    scope: ScopeParameter = "all",
    start: FromParameter = MIN_DATE,
    end: ToParameter = MAX_DATE,
) -> ItemList[BlockResponse]:
    return ItemList(items=list_overlapping_blocks(org, scope, DateRange(start, end)))


@router.post("", status_code=201)
async def create_blocks(org: OrgDependency, body: BlockCreate) -> ItemList[BlockResponse]:
    return ItemList(items=save_blocks(org, body))


@router.get("/{block_id}")
async def get_block(org: OrgDependency, block_id: UUID) -> BlockResponse:
    return build_block_response(org, get_record(org.blocks, block_id))


@router.patch("/{block_id}")
async def update_block(org: OrgDependency, block_id: UUID, body: BlockUpdate) -> BlockResponse:
    block = get_record(org.blocks, block_id)
    values = get_column_values(block) | {"unit_ids": {block.unit_id} if block.unit_id else None}
    values |= body.model_dump(exclude_unset=True)
    replacement = BlockCreate(**{name: values[name] for name in BlockCreate.model_fields})
    return save_blocks(org, replacement)[0]


@router.delete("/{block_id}", status_code=204)
async def delete_block(org: OrgDependency, block_id: UUID) -> None:
    org.blocks.remove(get_record(org.blocks, block_id))
