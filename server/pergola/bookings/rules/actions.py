"""What a member can do with a booking now."""

from datetime import date, datetime
from enum import StrEnum

from pergola.bookings.models import BookingStatus


class BookingAction(StrEnum):
    CONFIRM = "confirm"
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    CANCEL = "cancel"
    NO_SHOW = "no_show"
    EDIT = "edit"
    EDIT_NOTES = "edit_notes"
    MOVE = "move"
    EXTEND = "extend"
    UNDO = "undo"
    DELETE = "delete"


OPEN_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED, BookingStatus.IN_HOUSE)
OPEN_ACTIONS = (BookingAction.EDIT, BookingAction.MOVE, BookingAction.EXTEND)

ACTIONS_BY_STATUS = {
    BookingStatus.PENDING: (
        BookingAction.CONFIRM,
        BookingAction.CANCEL,
        BookingAction.DELETE,
        *OPEN_ACTIONS,
    ),
    BookingStatus.CONFIRMED: (BookingAction.CANCEL, *OPEN_ACTIONS),
    BookingStatus.IN_HOUSE: (BookingAction.CHECK_OUT, *OPEN_ACTIONS),
    BookingStatus.COMPLETED: (),
    BookingStatus.CANCELLED: (BookingAction.EDIT_NOTES,),
}
ACTIONS_FROM_CHECK_IN_DATE = {
    BookingStatus.PENDING: (BookingAction.NO_SHOW,),
    BookingStatus.CONFIRMED: (BookingAction.CHECK_IN, BookingAction.NO_SHOW),
}


def can_undo(undoable_until: datetime | None, now: datetime) -> bool:
    return undoable_until is not None and now <= undoable_until


def list_allowed_actions(
    *, status: BookingStatus, check_in: date, today: date, is_owner: bool, is_undoable: bool
) -> list[BookingAction]:
    actions: list[BookingAction] = list(ACTIONS_BY_STATUS[status])
    if check_in <= today:
        actions += ACTIONS_FROM_CHECK_IN_DATE.get(status, ())
    if is_owner and status == BookingStatus.COMPLETED:
        actions.append(BookingAction.EDIT)
    if is_undoable:
        actions.append(BookingAction.UNDO)
    return actions


def is_overdue(*, status: BookingStatus, check_in: date, check_out: date, today: date) -> bool:
    if status == BookingStatus.IN_HOUSE:
        return check_out < today
    return status == BookingStatus.CONFIRMED and check_in < today <= check_out
