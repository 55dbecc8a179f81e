from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pergola.access import CallerDependency, ScopeParameter
from pergola.blocks import service
from pergola.blocks.queries import load_block, load_blocks, load_overlapping_blocks
from pergola.blocks.schemas import BlockCreate, BlockResponse, BlockUpdate
from pergola.database import SessionDependency
from pergola.dates import MAX_DATE, MIN_DATE
from pergola.inventory.date_ranges import FromParameter, ToParameter
from pergola.schemas import ItemList

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocks(
    session: SessionDependency,
    caller: CallerDependency,
    scope: ScopeParameter = "all",
    start: FromParameter = MIN_DATE,
    end: ToParameter = MAX_DATE,
) -> ItemList[BlockResponse]:
    """List the blocks that hold a night in the range, by start date."""
    blocks = await load_overlapping_blocks(
        session, property_ids=caller.resolve_scope(scope), start=start, end=end
    )
    return ItemList(items=blocks)


@router.post("/blocks", status_code=HTTPStatus.CREATED)
async def create_blocks(
    session: SessionDependency, caller: CallerDependency, body: BlockCreate
) -> ItemList[BlockResponse]:
    """Block the whole property, or create one block per unit: all of them or none."""
    block_ids = await service.create_blocks(session, caller, body=body)
    return ItemList(items=await load_blocks(session, block_ids))


@router.get("/blocks/{block_id}")
async def get_block(
    session: SessionDependency, caller: CallerDependency, block_id: UUID
) -> BlockResponse:
    return await load_block(session, caller, block_id=block_id)


@router.patch("/blocks/{block_id}")
async def update_block(
    session: SessionDependency, caller: CallerDependency, block_id: UUID, body: BlockUpdate
) -> BlockResponse:
    """Edit a block. With several `unit_ids`, it takes one unit and the others get new blocks."""
    await service.update_block(session, caller, block_id=block_id, body=body)
    return await load_block(session, caller, block_id=block_id)


@router.delete("/blocks/{block_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_block(
    session: SessionDependency, caller: CallerDependency, block_id: UUID
) -> None:
    await service.delete_block(session, caller, block_id=block_id)
