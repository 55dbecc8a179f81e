"""The content of a monthly statement."""

from decimal import Decimal
from typing import NamedTuple

from babel.numbers import get_currency_symbol
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.dates import DateRange
from pergola.mail import Email, render_email
from pergola.money import CURRENCY_PRECISIONS, round_amount
from pergola.orgs.models import Organisation
from pergola.properties.models import Property
from pergola.stats.metrics import Totals, compare_totals, sum_totals
from pergola.stats.periods import get_month_range, subtract_year
from pergola.stats.totals import load_property_totals

UNDEFINED_VALUE = "—"


class Figure(NamedTuple):
    label: str
    value: str
    previous_value: str


class Section(NamedTuple):
    """The figures of one property, or of all of them."""

    name: str
    revenue: Figure
    figures: list[Figure]
    has_previous_year: bool
    revenue_change_percent: int | None


def format_money(amount: Decimal | None, currency: str) -> str:
    if amount is None:
        return UNDEFINED_VALUE
    symbol = get_currency_symbol(currency, locale="en")
    separator = "\N{NO-BREAK SPACE}" if symbol.isalpha() else ""
    return f"{symbol}{separator}{round_amount(amount, CURRENCY_PRECISIONS[currency]):,}"


def format_figures(totals: Totals, currency: str) -> dict[str, str]:
    return {
        "Room revenue": format_money(totals.room_revenue, currency),
        "Nights sold": f"{totals.nights_sold:,}",
        "Occupancy": UNDEFINED_VALUE if totals.occupancy is None else f"{totals.occupancy:.1%}",
        "ADR": format_money(totals.adr, currency),
        "RevPAR": format_money(totals.revpar, currency),
    }


def build_section(name: str, current: Totals, previous: Totals, currency: str) -> Section:
    previous_values = format_figures(previous, currency)
    revenue, *figures = (
        Figure(label, value, previous_values[label])
        for label, value in format_figures(current, currency).items()
    )
    change = compare_totals(current, previous)
    revenue_change = change.room_revenue if change else None
    return Section(
        name=name,
        revenue=revenue,
        figures=figures,
        has_previous_year=change is not None,
        revenue_change_percent=None if revenue_change is None else round(revenue_change * 100),
    )


async def build_statement_email(
    session: AsyncSession, *, org: Organisation, month: DateRange, recipient: str
) -> Email:
    result = await session.scalars(select(Property.id).where(Property.org_id == org.id))
    property_ids = result.all()
    previous_month = get_month_range(subtract_year(month.start))
    current = await load_property_totals(session, property_ids, month)
    previous = await load_property_totals(session, property_ids, previous_month)

    current_by_id = {item.property_id: item.totals for item in current}
    previous_by_id = {item.property_id: item.totals for item in previous}
    # A property that has closed since last year is listed, so that the sections sum to the total.
    names_by_id = {item.property_id: item.name for item in [*current, *previous]}
    return render_email(
        "statement",
        recipient=recipient,
        subject=f"{org.name}: your statement for {month.start:%B %Y}",
        org_name=org.name,
        month=month.start,
        total=build_section(
            "All properties",
            sum_totals(current_by_id.values()),
            sum_totals(previous_by_id.values()),
            org.currency,
        ),
        properties=[
            build_section(
                name,
                current_by_id.get(property_id, Totals()),
                previous_by_id.get(property_id, Totals()),
                org.currency,
            )
            for property_id, name in names_by_id.items()
        ],
    )
