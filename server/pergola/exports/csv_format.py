"""CSV that spreadsheet programs open correctly and never evaluate."""

import csv
import io
from codecs import BOM_UTF8
from collections.abc import Iterable, Sequence

ESCAPE_CHARACTER = "'"
# The characters that start a formula, and the escape itself so that escaping is reversible.
ESCAPED_PREFIXES = ("=", "+", "-", "@", "\t", "\r", ESCAPE_CHARACTER)


def escape_cell(value: object) -> object:
    if isinstance(value, str) and value.startswith(ESCAPED_PREFIXES):
        return ESCAPE_CHARACTER + value
    return value


def unescape_cell(text: str) -> str:
    is_escaped = text.startswith(ESCAPE_CHARACTER) and text.startswith(ESCAPED_PREFIXES, 1)
    return text[1:] if is_escaped else text


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(escape_cell, row) for row in rows)
    return buffer.getvalue().encode()


def encode_header(column_names: Sequence[str]) -> bytes:
    # Without the byte order mark, Excel decodes the file with the system's legacy code page.
    return BOM_UTF8 + encode_rows([column_names])
