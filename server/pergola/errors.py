"""Typed errors and the JSON body that each becomes."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import BaseModel


class Conflict(BaseModel):
    """The booking or block that caused a 409."""

    type: Literal["booking", "block"]
    id: UUID
    property_id: UUID
    unit_name: str
    start_date: date
    end_date: date
    guest_name: str | None = None
    reason: str | None = None


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    conflict: Conflict | None = None


class ApiError(Exception):
    """An error for the caller. The app chooses its own wording from `code`."""

    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, record_type: str, record_id: UUID) -> None:
        super().__init__("not_found", f"{record_type} {record_id} does not exist")


class ConflictError(ApiError):
    status_code = 409

    def __init__(self, code: str, message: str, *, conflict: Conflict | None = None) -> None:
        super().__init__(code, message)
        self.body.conflict = conflict


class FieldError(ApiError):
    """A 422 for a rule that the request's schema cannot express."""

    status_code = 422

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__("validation_failed", message)
        self.field = field
        self.field_code = code
        self.body.fields = {field: code}


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
