from datetime import date

import pytest

from pergola.bookings.models import BookingStatus
from pergola.bookings.rules.actions import list_allowed_actions

TODAY = date(2027, 3, 10)
TOMORROW = date(2027, 3, 11)


@pytest.mark.parametrize(
    ("status", "check_in", "expected"),
    [
        ("pending", TOMORROW, {"confirm", "cancel", "delete", "edit", "move", "extend"}),
        ("pending", TODAY, {"confirm", "cancel", "no_show", "delete", "edit", "move", "extend"}),
        ("confirmed", TOMORROW, {"cancel", "edit", "move", "extend"}),
        ("confirmed", TODAY, {"check_in", "cancel", "no_show", "edit", "move", "extend"}),
        ("in_house", TODAY, {"check_out", "edit", "move", "extend"}),
        ("completed", TODAY, set()),
        ("cancelled", TODAY, {"edit_notes"}),
    ],
)
def test_staff_actions_follow_the_status_and_date(status, check_in, expected):
    actions = list_allowed_actions(
        status=BookingStatus(status),
        check_in=check_in,
        today=TODAY,
        is_owner=False,
        is_undoable=False,
    )

    assert set(actions) == expected


def test_owner_can_edit_a_completed_booking():
    actions = list_allowed_actions(
        status=BookingStatus.COMPLETED,
        check_in=TODAY,
        today=TODAY,
        is_owner=True,
        is_undoable=False,
    )

    assert actions == ["edit"]
