"""The old and new values that a booking event records."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from pydantic_core import to_jsonable_python

from pergola.bookings.models import Booking
from pergola.inventory.units import UnitRow
from pergola.money import format_amount

# {field name: {"old": value, "new": value}}, with JSON values.
Changes = dict[str, dict[str, Any]]


def select_changed_values(booking: Booking, values: Mapping[str, Any]) -> dict[str, Any]:
    return {field: value for field, value in values.items() if getattr(booking, field) != value}


def describe_change(old: object, new: object) -> dict[str, Any]:
    return {"old": to_jsonable_python(old), "new": to_jsonable_python(new)}


def describe_changes(booking: Booking, values: Mapping[str, Any], *, precision: int) -> Changes:
    """Describe how `values` change `booking`. An event has its own columns for the status."""
    changes = {}
    for field, new in select_changed_values(booking, values).items():
        old = getattr(booking, field)
        if isinstance(new, Decimal):
            old, new = format_amount(old, precision), format_amount(new, precision)
        if field != "status":
            changes[field] = describe_change(old, new)
    return changes


def describe_unit_change(old: UnitRow, new: UnitRow) -> Changes:
    """Record the names as they are now, so history stays readable after a rename or delete."""
    changes = {
        "unit_id": describe_change(old.id, new.id),
        "unit_name": describe_change(old.name, new.name),
    }
    if old.property_id != new.property_id:
        changes["property_name"] = describe_change(old.property_name, new.property_name)
    return changes
