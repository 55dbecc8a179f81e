"""The feed's keyset cursor: the sort key of a page's last booking."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import date
from uuid import UUID

from pergola.errors import FieldError


def encode_cursor(check_in: date, booking_id: UUID) -> str:
    return urlsafe_b64encode(f"{check_in}/{booking_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[date, UUID]:
    try:
        check_in, booking_id = urlsafe_b64decode(cursor).decode().split("/")
        return date.fromisoformat(check_in), UUID(booking_id)
    except ValueError as error:
        raise FieldError(
            "cursor", "invalid_cursor", "cursor must be the next_cursor of an earlier page"
        ) from error
