"""Describes the accepted rows."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal

from pergola.bookings.models import COUNTED_STATUSES, BookingStatus
from pergola.imports.files.tables import Table
from pergola.imports.planning.outcomes import AcceptedRow
from pergola.imports.responses import ImportNotice, ImportSummary, NoticeCode, PreviewRow
from pergola.money import format_amount

PREVIEW_ROW_COUNT = 20
NOTICE_ROW_COUNT = 20


def summarize_rows(accepted_rows: Sequence[AcceptedRow], precision: int) -> ImportSummary:
    stays = [row.values for row, _ in accepted_rows]
    counted_stays = [stay for stay in stays if stay.status in COUNTED_STATUSES]
    status_counts = Counter(stay.status for stay in stays)
    revenue = sum((stay.room_revenue or Decimal(0) for stay in counted_stays), Decimal(0))
    return ImportSummary(
        booking_count=len(stays),
        pending_count=status_counts[BookingStatus.PENDING],
        cancelled_count=status_counts[BookingStatus.CANCELLED],
        first_check_in=min((stay.check_in for stay in stays), default=None),
        last_check_out=max((stay.check_out for stay in stays), default=None),
        nights_sold=sum((stay.check_out - stay.check_in).days for stay in counted_stays),
        room_revenue=format_amount(revenue, precision),
    )


def list_preview_rows(accepted_rows: Sequence[AcceptedRow], precision: int) -> list[PreviewRow]:
    return [
        PreviewRow(
            row_number=row.number,
            guest_name=row.values.guest_name,
            property_name=unit.property_name,
            unit_name=unit.name,
            check_in=row.values.check_in,
            check_out=row.values.check_out,
            room_revenue=format_amount(row.values.room_revenue or Decimal(0), precision),
            status=row.values.status,
        )
        for row, unit in accepted_rows[:PREVIEW_ROW_COUNT]
    ]


def list_notices(
    accepted_rows: Sequence[AcceptedRow], *, table: Table, ignored_row_numbers: list[int]
) -> list[ImportNotice]:
    row_numbers_by_code: defaultdict[NoticeCode, list[int]] = defaultdict(list)
    if table.source == "airbnb":
        row_numbers_by_code["amount_is_payout"] = []
    for row, _ in accepted_rows:
        for code in row.notices:
            row_numbers_by_code[code].append(row.number)
    if ignored_row_numbers:
        row_numbers_by_code["rows_ignored"] = ignored_row_numbers
    if len(table.sheet_names) > 1:
        row_numbers_by_code["other_sheets"] = []
    if table.has_legacy_encoding:
        row_numbers_by_code["encoding_assumed"] = []
    return [
        ImportNotice(code=code, row_count=len(numbers), row_numbers=numbers[:NOTICE_ROW_COUNT])
        for code, numbers in row_numbers_by_code.items()
    ]
