"""Base models and field types shared by the domains' request and response schemas."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated, Any, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic_core import PydanticCustomError

from pergola.dates import MAX_DATE, MIN_DATE
from pergola.errors import FieldError
from pergola.money import MAX_PRECISION, round_amount

ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
# PostgreSQL cannot store NUL, and the other control characters have no use in a name.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")
CONTROL_CHARACTER_EXCEPT_WHITESPACE_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 2000
AMOUNT_LIMIT = Decimal(10**12)

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    """A request body. An unknown field is refused, so a misspelt one is never silently lost."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def replace_nulls_with_defaults(cls, body: object) -> object:
        """Give a null optional field its default. A PATCH field's default is null too."""
        if not isinstance(body, dict):
            return body
        return body | {
            name: field.get_default(call_default_factory=True)
            for name, field in cls.model_fields.items()
            if name in body and body[name] is None and not field.is_required()
        }


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ItemList(ResponseModel, Generic[ItemT]):
    items: list[ItemT]


def create_omittable_field() -> Any:  # noqa: ANN401
    """Declare a PATCH field that may be omitted, but is null only where its type allows.

    Read such fields with `model_dump(exclude_unset=True)`.
    """
    return Field(default_factory=lambda: None)


def create_read_only_field() -> Any:  # noqa: ANN401
    """Declare a field that a PATCH may repeat but not change. `require_unchanged` checks it."""
    return Field(None, exclude=True, description="Accepted only with its current value.")


def require_unchanged(field: str, requested_value: object, current_value: object) -> None:
    if requested_value not in (None, current_value):
        raise FieldError(
            field, "read_only", f"{field} ({current_value}) cannot change to {requested_value}"
        )


def require_iso_date(value: object) -> object:
    """Refuse timestamps and numbers, which pydantic would otherwise convert to dates."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise PydanticCustomError("invalid_date", "must be a date in the format YYYY-MM-DD")


def require_supported_date(value: date) -> date:
    if MIN_DATE <= value <= MAX_DATE:
        return value
    raise PydanticCustomError("date_out_of_range", "must be in the years 2000 to 2099")


def normalize_email(value: str) -> str:
    # Mail software decodes "=?...?=" (RFC 2047), which could turn it into another address.
    if "=?" in value:
        raise PydanticCustomError("invalid_characters", "must not contain an encoded word")
    return value.lower()


def normalize_amount(value: Decimal) -> Decimal:
    """Drop the sign of "-0", and an exponent such as that of "0e-99999", which asyncpg refuses."""
    rounded_value = round_amount(value, MAX_PRECISION)
    if rounded_value != value:
        raise PydanticCustomError("too_many_decimals", "has more decimals than any currency")
    return abs(rounded_value)


def refuse_characters(pattern: re.Pattern[str]) -> AfterValidator:
    def validate_text(value: str) -> str:
        if pattern.search(value):
            raise PydanticCustomError("invalid_characters", "must not contain control characters")
        return value

    return AfterValidator(validate_text)


EMPTY_WHEN_NULL = BeforeValidator(lambda value: "" if value is None else value)

CalendarDate = Annotated[
    date, BeforeValidator(require_iso_date), AfterValidator(require_supported_date)
]
SingleLineText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    refuse_characters(CONTROL_CHARACTER_PATTERN),
    EMPTY_WHEN_NULL,
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    refuse_characters(CONTROL_CHARACTER_PATTERN),
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH),
    refuse_characters(CONTROL_CHARACTER_EXCEPT_WHITESPACE_PATTERN),
    EMPTY_WHEN_NULL,
]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]
# The currency's decimals are checked by `money.validate_precision`.
Amount = Annotated[Decimal, Field(ge=0, lt=AMOUNT_LIMIT), AfterValidator(normalize_amount)]
FormattedAmount = Annotated[
    str, Field(description="A decimal at the currency's precision.", examples=["885.00"])
]
