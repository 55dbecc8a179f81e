from datetime import date as Date  # noqa: N812  (some fields are named `date`)
from typing import Literal
from uuid import UUID

from pydantic import Field

from pergola.blocks.models import BlockReason
from pergola.bookings.models import Channel
from pergola.schemas import FormattedAmount, ResponseModel


class Metrics(ResponseModel):
    room_revenue: FormattedAmount
    nights_sold: int
    units_available: int
    occupancy: float | None
    adr: FormattedAmount | None
    revpar: FormattedAmount | None


class RangeMetrics(Metrics):
    start_date: Date
    end_date: Date
    gbv: FormattedAmount


class DayMetrics(Metrics):
    date: Date


class TrendPoint(DayMetrics):
    end_date: Date


class MonthMetrics(Metrics):
    month: str = Field(examples=["2027-01"])
    gbv: FormattedAmount


class RevenueTotal(RangeMetrics):
    earned_revenue: FormattedAmount = Field(description="The nights up to and including tonight.")
    booked_ahead_revenue: FormattedAmount


class SalesChange(ResponseModel):
    """Relative changes on last year: 0.12 is 12% more. Null when last year's value is zero."""

    room_revenue: float | None
    nights_sold: float | None


class MetricsChange(SalesChange):
    gbv: float | None
    adr: float | None
    revpar: float | None
    occupancy_difference: float | None = Field(description="0.05 is 5 percentage points more.")


class Report(ResponseModel):
    today: Date
    currency: str


class YearComparison(ResponseModel):
    period_to_date: RangeMetrics = Field(description="The period's elapsed dates.")
    previous_year: RangeMetrics | None = Field(
        description="The elapsed dates a year earlier. Null when no unit was in service on them."
    )
    change: MetricsChange | None


class Stats(Report, YearComparison):
    tonight: Metrics
    month_to_date: RangeMetrics
    period: RangeMetrics
    trend_interval: Literal["day", "week"]
    trend: list[TrendPoint]


class DailyRevenue(Report):
    days: list[DayMetrics]
    total: RevenueTotal


class MonthlyRevenue(Report):
    months: list[MonthMetrics]
    total: RevenueTotal


class PropertyMetrics(Metrics):
    property_id: UUID
    name: str
    revenue_share: float | None


class Sales(ResponseModel):
    room_revenue: FormattedAmount
    nights_sold: int


class ChannelSales(Sales):
    channel: Channel
    revenue_share: float | None


class StayMetrics(ResponseModel):
    """The bookings that check in during the period."""

    booking_count: int
    average_stay_nights: float | None
    median_lead_time_days: float | None
    cancelled_count: int
    cancellation_rate: float | None


class BlockedNights(ResponseModel):
    reason: BlockReason
    nights_blocked: int


class BlockMetrics(ResponseModel):
    nights_blocked: int
    occupancy_including_blocked: float | None
    reasons: list[BlockedNights]


class Pace(Sales):
    """What is booked for the `day_count` nights that begin with tonight."""

    day_count: int
    start_date: Date
    end_date: Date
    previous_year: Sales | None = Field(description="What was booked on this date last year.")
    change: SalesChange | None


class Performance(Report, YearComparison):
    total: RangeMetrics
    properties: list[PropertyMetrics]
    channels: list[ChannelSales]
    stays: StayMetrics
    blocks: BlockMetrics
    pace: list[Pace]
