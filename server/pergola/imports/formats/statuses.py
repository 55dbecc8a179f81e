"""Reads status and channel words."""

import re
from collections.abc import Iterable, Mapping
from datetime import date

from pergola.bookings.models import BookingStatus, Channel
from pergola.bookings.rules.transitions import get_latest_check_out
from pergola.errors import FieldError
from pergola.imports.formats.text import normalize_keyword, normalize_name, split_keywords
from pergola.imports.schemas import SourceStatus

STATUS_WORDS: dict[SourceStatus, str] = {
    BookingStatus.PENDING: """pending, tentative, provisional, option, on hold, hold, unconfirmed,
        request, requested, awaiting payment, pending payment, pendiente, pendente, en attente,
        ausstehend, in attesa""",
    BookingStatus.CONFIRMED: """confirmed, ok, booked, reserved, accepted, paid, deposit paid,
        upcoming, arriving today, arriving tomorrow, confirmada, confirmado, reservada, reservado,
        llega hoy, llega mañana, confirmée, bestätigt, confermata, confermato, bevestigd,
        confirmé, réservé, payé, gebucht, reserviert, bezahlt, pagado, pago, pagato, prenotato,
        betaald, lunas""",
    BookingStatus.IN_HOUSE: """in house, inhouse, checked in, currently hosting, checking out today,
        estadía en curso, estancia en curso, estadia em andamento, séjour en cours""",
    BookingStatus.COMPLETED: """completed, complete, checked out, departed, stayed, past guest,
        review guest, review guest expires soon, awaiting guest review, huésped anterior,
        antiguo huésped, completada, finalizada, hóspede anterior, ancien voyageur,
        früherer gast, ospite precedente""",
    BookingStatus.CANCELLED: """cancelled, canceled, cancellation, cancelada, cancelado, annulée,
        annulé, storniert, cancellata, annullata, geannuleerd, dibatalkan, cancellato, annullato,
        anulada, anulado, storno, batal, cxl""",
    "no_show": "no show, noshow, no presentado, no se presentó",
}
STATUSES_BY_WORD = {
    word: status for status, words in STATUS_WORDS.items() for word in split_keywords(words)
}
CANCELLED_STATUSES = frozenset[SourceStatus]({BookingStatus.CANCELLED, "no_show"})
# These name who cancelled. "Cancellation requested" does not match, and is asked about.
CANCELLED_BY_PATTERN = re.compile(
    r"(?:cancell?ed by|cancelad[ao] (?:por|pel[ao])|cancelacion por parte|annulee? par"
    r"|storniert (?:von|vom|durch)|cancellat[ao] da)"
)
# Finds a cancellation in free text. "Free cancellation" does not match.
CANCELLATION_PATTERN = re.compile(
    r"\b(?:cancell?ed|cancelad[ao]|annul[eé]e?|storniert|cancellat[ao]|annullat[ao]|geannuleerd"
    r"|dibatalkan|cxl|no[ -]?show)\b",
    re.IGNORECASE,
)
ARRIVING_PATTERN = re.compile(r"arriving in [0-9]+ days?")

CHANNELS_BY_WORD = {
    **dict.fromkeys(
        split_keywords("direct, walk in, phone, email, website, directo, directa, direto, direkt"),
        Channel.DIRECT,
    ),
    "operator": Channel.OPERATOR,
}


def resolve_statuses(
    words: Iterable[str], answers: Mapping[str, SourceStatus]
) -> dict[str, SourceStatus]:
    """Return the status of each word that the owner explained or that is known."""
    normalized_answers = {normalize_name(word): status for word, status in answers.items()}
    return {
        word: status
        for word in words
        if (status := normalized_answers.get(normalize_name(word)) or parse_status(word))
    }


def parse_status(word: str) -> SourceStatus | None:
    # A question mark, as in "Cancelled?", makes the word mean something else.
    keyword = "" if "?" in word else normalize_keyword(word)
    if CANCELLED_BY_PATTERN.match(keyword):
        return BookingStatus.CANCELLED
    if ARRIVING_PATTERN.fullmatch(keyword):
        return BookingStatus.CONFIRMED
    return STATUSES_BY_WORD.get(keyword)


def parse_channel(word: str) -> Channel:
    return CHANNELS_BY_WORD.get(normalize_keyword(word), Channel.OTHER)


def derive_status(
    status: BookingStatus, *, check_in: date, check_out: date, today: date
) -> BookingStatus:
    """Return the status that a stay with these dates has today."""
    if status in (BookingStatus.IN_HOUSE, BookingStatus.COMPLETED) and check_in > today:
        raise FieldError(
            "status",
            "status_before_check_in",
            f"status ({status}) requires check_in ({check_in}) on or before today ({today})",
        )
    if status == BookingStatus.COMPLETED and check_out > get_latest_check_out(check_in, today):
        raise FieldError(
            "status",
            "status_before_check_out",
            f"status ({status}) requires check_out ({check_out}) on or before today ({today})",
        )
    if status == BookingStatus.CONFIRMED and check_out <= today:
        return BookingStatus.COMPLETED
    # An in-house guest who leaves today still has to be checked out.
    if status == BookingStatus.IN_HOUSE and check_out < today:
        return BookingStatus.COMPLETED
    return status
