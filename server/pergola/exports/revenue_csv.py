from pergola.exports.csv_format import encode_header, encode_rows
from pergola.stats.schemas import MonthlyRevenue, MonthMetrics

COLUMN_NAMES = (
    "month", "units_available", "nights_sold", "occupancy", "room_revenue", "adr", "revpar", "gbv",
    "currency",
)  # fmt: skip


def build_row(month: MonthMetrics, currency: str) -> list[object]:
    occupancy = None if month.occupancy is None else f"{month.occupancy:.4f}"
    values = {**month.model_dump(), "occupancy": occupancy, "currency": currency}
    return [values[name] for name in COLUMN_NAMES]


def encode_revenue_csv(revenue: MonthlyRevenue) -> bytes:
    rows = (build_row(month, revenue.currency) for month in revenue.months)
    return encode_header(COLUMN_NAMES) + encode_rows(rows)
