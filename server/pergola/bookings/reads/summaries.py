"""Adds the derived fields that every booking in a response has."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from pergola.access import Caller
from pergola.bookings.rules.actions import can_undo, is_overdue, list_allowed_actions
from pergola.money import format_amount


def summarize_booking(
    values: Mapping[str, Any], *, caller: Caller, now: datetime
) -> dict[str, Any]:
    """Return the fields of a `BookingSummary`.

    `values` holds the booking's columns, `property_name` and `unit_name`.
    """
    status, check_in, check_out = values["status"], values["check_in"], values["check_out"]
    night_count = (check_out - check_in).days
    precision = caller.currency_precision
    return {
        **values,
        "night_count": night_count,
        "room_revenue": format_amount(values["room_revenue"], precision),
        "nightly_rate": format_amount(values["room_revenue"] / night_count, precision),
        "overdue": is_overdue(
            status=status, check_in=check_in, check_out=check_out, today=caller.today
        ),
        "allowed_actions": list_allowed_actions(
            status=status,
            check_in=check_in,
            today=caller.today,
            is_owner=caller.is_owner,
            is_undoable=can_undo(values["undoable_until"], now),
        ),
    }
