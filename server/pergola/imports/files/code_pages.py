"""The code pages in which Excel saves a CSV file, which depend on the owner's country.

Bookings hold too little prose for a detector to choose among all code pages.
"""

from pergola.dates import get_timezone_country

DEFAULT_CODE_PAGES = ["cp1252", "gb18030"]
COUNTRIES_BY_CODE_PAGE = {
    "cp874": ["TH"],
    "cp932": ["JP"],
    "cp949": ["KR"],
    "cp950": ["HK", "MO", "TW"],
    "cp1250": ["AL", "BA", "CZ", "HR", "HU", "ME", "PL", "RO", "RS", "SI", "SK"],
    "cp1251": ["BG", "BY", "KG", "KZ", "MK", "MN", "RU", "UA"],
    "cp1253": ["CY", "GR"],
    "cp1254": ["AZ", "TR"],
    "cp1255": ["IL"],
    "cp1256": ["AE", "BH", "EG", "IQ", "IR", "JO", "KW", "OM", "QA", "SA"],
    "cp1257": ["EE", "LT", "LV"],
}


def list_code_pages(timezone: str) -> list[str]:
    country = get_timezone_country(timezone)
    local_code_pages = [
        code_page for code_page, countries in COUNTRIES_BY_CODE_PAGE.items() if country in countries
    ]
    return local_code_pages or DEFAULT_CODE_PAGES
