import re
from functools import lru_cache
from uuid import UUID

from anyascii import anyascii

NUMBER_PATTERN = re.compile(r"([0-9]+)")


# A list of units repeats each property's name, and properties share names such as "Room 1".
@lru_cache(maxsize=4096)
def get_natural_sort_key(name: str) -> tuple[tuple[str | int, ...], str]:
    """Order "Room 2" before "Room 10", ignoring case and accents."""
    parts = NUMBER_PATTERN.split(anyascii(name).lower())
    return tuple(int(part) if index % 2 else part for index, part in enumerate(parts)), name


def get_unit_sort_key(property_name: str, property_id: UUID, unit_name: str) -> tuple[object, ...]:
    """Order units by property, and keep apart properties that share a name."""
    return get_natural_sort_key(property_name), property_id, get_natural_sort_key(unit_name)
