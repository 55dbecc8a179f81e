"""Lists what only the owner can say, for the rows that are not already known or refused."""

from collections import Counter
from collections.abc import Callable, Iterable, Sequence

from pergola.imports.files.records import Record
from pergola.imports.formats.dates import parse_date
from pergola.imports.formats.numbers import parse_amount
from pergola.imports.formats.phones import clean_phone
from pergola.imports.formats.text import normalize_name
from pergola.imports.parsing.dialects import DATE_FIELDS, Dialect
from pergola.imports.planning.plan import is_amount_missing
from pergola.imports.responses import ImportQuestion, QuestionCode, UnknownStatus
from pergola.imports.schemas import ImportField, ImportOptions

# A cell's text, and what it means under each answer.
Example = tuple[str, dict[str, str]]
ExampleFinder = Callable[[Record], Example | None]


def find_ambiguous_date(record: Record) -> Example | None:
    for text in map(record.get_text, DATE_FIELDS):
        readings = parse_date(text)
        if readings.dmy != readings.mdy:
            return text, {order: str(day) for order, day in readings._asdict().items() if day}
    return None


def find_ambiguous_amount(record: Record) -> Example | None:
    text = record.get_amount_text()
    readings = parse_amount(text)
    if not readings.is_ambiguous:
        return None
    return text, {".": str(readings.point), ",": str(readings.comma)}


def find_national_phone(record: Record) -> Example | None:
    text = record.get_text(ImportField.GUEST_PHONE)
    phone = clean_phone(text)
    return (text, {}) if phone and not phone.startswith("+") else None


def list_questions(
    records: Sequence[Record], *, dialect: Dialect, options: ImportOptions
) -> list[ImportQuestion]:
    finders: dict[QuestionCode, ExampleFinder] = {}
    if dialect.date_order is None:
        finders["date_order"] = find_ambiguous_date
    if dialect.decimal_separator is None:
        finders["decimal_separator"] = find_ambiguous_amount
    if options.allow_missing_amount is None:
        finders["allow_missing_amount"] = lambda record: (
            ("", {}) if is_amount_missing(record, dialect) else None
        )
    if dialect.phone_country is None and not dialect.phones_lack_plus:
        finders["phone_country"] = find_national_phone

    questions = []
    for code, find_example in finders.items():
        examples = [(record, example) for record in records if (example := find_example(record))]
        if examples:
            record, (value, readings) = examples[0]
            questions.append(
                ImportQuestion(
                    code=code,
                    row_count=len(examples),
                    row_number=record.row_number,
                    value=value,
                    readings=readings,
                )
            )
    return questions


def list_unknown_statuses(records: Iterable[Record], dialect: Dialect) -> list[UnknownStatus]:
    words = [r.get_text(ImportField.STATUS) for r in records if dialect.get_status(r) is None]
    spellings = {normalize_name(word): word for word in reversed(words)}
    return [
        UnknownStatus(source_word=spellings[word], row_count=row_count)
        for word, row_count in Counter(map(normalize_name, words)).items()
    ]
