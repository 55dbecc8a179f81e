"""The lists behind the app's pickers, in English. Hermes has no `Intl.DisplayNames`."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale
from babel.numbers import get_currency_name, get_currency_symbol

from pergola.dates import get_now
from pergola.lookups.schemas import Currency, Timezone
from pergola.money import CURRENCY_PRECISIONS

ENGLISH = Locale("en")


@cache
def list_currencies() -> list[Currency]:
    return [
        Currency(
            code=code,
            name=get_currency_name(code, locale=ENGLISH),
            symbol=get_currency_symbol(code, locale=ENGLISH),
            precision=precision,
        )
        for code, precision in sorted(CURRENCY_PRECISIONS.items())
    ]


@cache
def load_zone_locations() -> dict[ZoneInfo, tuple[str, str]]:
    """Map each current zone, without legacy aliases, to its country's name and its region."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    zone_locations = {
        ZoneInfo(name): (ENGLISH.territories[code], "".join(comments))
        for code, _, name, *comments in rows
    }
    return {ZoneInfo("UTC"): ("", ""), **zone_locations}


def list_timezones() -> list[Timezone]:
    now = get_now()
    timezones = (
        Timezone(
            name=zone.key,
            country_name=country_name,
            region=region,
            utc_offset=now.astimezone(zone).isoformat()[-len("+00:00") :],
        )
        for zone, (country_name, region) in load_zone_locations().items()
    )
    return sorted(timezones, key=lambda timezone: timezone.name)
