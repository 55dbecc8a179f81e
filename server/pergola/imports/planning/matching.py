"""Recognises the rows that repeat an existing booking."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from pergola.bookings.models import COUNTED_STATUSES, BookingStatus
from pergola.imports.parsing.rows import ParsedRow
from pergola.imports.planning.known_bookings import Identity, KnownBooking, build_identity
from pergola.imports.planning.outcomes import Duplicate, Outcomes
from pergola.imports.planning.units import UnitDirectory
from pergola.imports.responses import ChangedRow, FieldDifference
from pergola.money import format_amount

# Our own export writes a moved stay as one row per unit: REF/1, REF/2.
SEGMENT_REFERENCE_PATTERN = re.compile(r"(.+)/[0-9]+")


class StayTerms(NamedTuple):
    """The values by which a row can differ from its booking."""

    check_in: date
    check_out: date
    room_revenue: Decimal | None
    status: BookingStatus


def get_identity(row: ParsedRow) -> Identity:
    return build_identity(row.values.guest_name, row.values.check_in, row.values.check_out)


def combine_terms(rows: Sequence[ParsedRow]) -> StayTerms:
    amounts = [row.values.room_revenue for row in rows]
    return StayTerms(
        check_in=min(row.values.check_in for row in rows),
        check_out=max(row.values.check_out for row in rows),
        room_revenue=None if None in amounts else sum(filter(None, amounts), Decimal(0)),
        status=rows[-1].values.status,
    )


def list_differences(
    booking: KnownBooking, terms: StayTerms, precision: int
) -> list[FieldDifference]:
    pairs: dict[str, tuple[object, object]] = {
        "check_in": (booking.check_in, terms.check_in),
        "check_out": (booking.check_out, terms.check_out),
    }
    if terms.room_revenue is not None:
        pairs["room_revenue"] = (
            format_amount(booking.room_revenue, precision),
            format_amount(terms.room_revenue, precision),
        )
    # Checking in and out is the stay's normal progress, which files do not follow.
    if booking.status not in COUNTED_STATUSES or terms.status not in COUNTED_STATUSES:
        pairs["status"] = (booking.status, terms.status)
    return [
        FieldDifference(field=name, booking_value=str(old), file_value=str(new))
        for name, (old, new) in pairs.items()
        if old != new
    ]


class BookingMatcher:
    """Pairs rows with bookings, and records each pair as a duplicate or a change."""

    def __init__(
        self,
        bookings: Iterable[KnownBooking],
        *,
        directory: UnitDirectory,
        outcomes: Outcomes,
        precision: int,
    ) -> None:
        self.directory = directory
        self.outcomes = outcomes
        self.precision = precision
        self.by_own_reference: dict[str, KnownBooking] = {}
        self.by_external_reference: dict[str, KnownBooking] = {}
        self.by_identity: defaultdict[Identity, list[KnownBooking]] = defaultdict(list)
        self.matched_ids: set[UUID] = set()
        for booking in bookings:
            self.by_own_reference[booking.reference] = booking
            if booking.external_reference:
                self.by_external_reference[booking.external_reference.upper()] = booking
            for identity in booking.identities:
                self.by_identity[identity].append(booking)

    def remove_known_rows(self, rows: Sequence[ParsedRow]) -> list[ParsedRow]:
        """Return the rows that match no booking."""
        rows = self.match_segments(rows)
        rows = [row for row in rows if not self.match_reference(row)]
        # Equal pairs go first, so that a cancellation and its rebooking each find their own.
        rows = [row for row in rows if not self.match_identity(row, allow_changes=False)]
        return [row for row in rows if not self.match_identity(row, allow_changes=True)]

    def match_segments(self, rows: Sequence[ParsedRow]) -> list[ParsedRow]:
        segments: defaultdict[str, list[ParsedRow]] = defaultdict(list)
        other_rows = []
        for row in rows:
            match = SEGMENT_REFERENCE_PATTERN.fullmatch(row.values.reference or "")
            if match and self.find_own_booking(match[1], row):
                segments[match[1].upper()].append(row)
            else:
                other_rows.append(row)
        for reference, segment_rows in segments.items():
            self.record_match(segment_rows, self.by_own_reference[reference])
        return other_rows

    def find_own_booking(self, reference: str, row: ParsedRow) -> KnownBooking | None:
        """Our references are short, so another organisation's can equal one by chance."""
        booking = self.by_own_reference.get(reference.upper())
        guest_name, check_in, _ = get_identity(row)
        is_related = booking and any(
            guest_name == identity.guest_name or check_in == identity.check_in
            for identity in booking.identities
        )
        return booking if is_related else None

    def match_reference(self, row: ParsedRow) -> bool:
        for reference in filter(None, (row.values.reference, row.values.external_reference)):
            booking = self.find_own_booking(reference, row)
            if booking := booking or self.by_external_reference.get(reference.upper()):
                self.record_match([row], booking)
                return True
        return False

    def match_identity(self, row: ParsedRow, *, allow_changes: bool) -> bool:
        for booking in self.by_identity.get(get_identity(row), ()):
            has_other_reference = row.values.reference and booking.external_reference
            units = self.directory.resolve_units(row.record) or ()
            if (
                booking.id not in self.matched_ids
                and not has_other_reference
                and any(unit.id in booking.unit_ids for unit in units)
                and (
                    allow_changes
                    or not list_differences(booking, combine_terms([row]), self.precision)
                )
            ):
                self.record_match([row], booking)
                return True
        return False

    def record_match(self, rows: Sequence[ParsedRow], booking: KnownBooking) -> None:
        self.matched_ids.add(booking.id)
        differences = list_differences(booking, combine_terms(rows), self.precision)
        for row in rows:
            if differences:
                changed_row = ChangedRow(
                    row_number=row.number,
                    guest_name=row.values.guest_name,
                    booking_id=booking.id,
                    differences=differences,
                )
                self.outcomes.changed_rows.append(changed_row)
            else:
                self.outcomes.duplicates.append(Duplicate(row, booking_id=booking.id))
