from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, computed_field
from pydantic_core import PydanticCustomError

from pergola.dates import get_today
from pergola.money import CURRENCY_PRECISIONS
from pergola.schemas import Name, RequestModel, ResponseModel, create_omittable_field

# Includes the legacy names that phones report, such as Asia/Calcutta.
TIMEZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def require_currency(code: str) -> str:
    if code not in CURRENCY_PRECISIONS:
        raise PydanticCustomError(
            "unknown_currency", "must be an ISO 4217 code with 0 to 3 decimals"
        )
    return code


def require_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise PydanticCustomError("unknown_timezone", "must be an IANA time zone name")
    return name


CurrencyCode = Annotated[str, AfterValidator(require_currency)]
TimezoneName = Annotated[str, AfterValidator(require_timezone)]


class OrgCreate(RequestModel):
    id: UUID | None = None
    name: Name
    currency: CurrencyCode
    timezone: TimezoneName


class OrgUpdate(RequestModel):
    name: Name = create_omittable_field()
    currency: CurrencyCode = create_omittable_field()
    timezone: TimezoneName = create_omittable_field()


class OrgResponse(ResponseModel):
    id: UUID
    name: str
    currency: str
    timezone: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def currency_precision(self) -> int:
        return CURRENCY_PRECISIONS[self.currency]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def today(self) -> date:
        return get_today(self.timezone)
