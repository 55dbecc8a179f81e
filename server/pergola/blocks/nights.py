from collections.abc import Iterable
from uuid import UUID

from pergola.blocks.models import Block
from pergola.dates import DateRange
from pergola.inventory.nights import Night


def list_block_nights(block: Block, property_unit_ids: Iterable[UUID]) -> list[Night]:
    """List the nights of the block's unit, or of `property_unit_ids` for a whole-property block."""
    unit_ids = list(property_unit_ids) if block.unit_id is None else [block.unit_id]
    return [
        Night(unit_id=unit_id, date=night, property_id=block.property_id, block_id=block.id)
        for night in DateRange(block.start_date, block.end_date).list_dates()
        for unit_id in unit_ids
    ]
