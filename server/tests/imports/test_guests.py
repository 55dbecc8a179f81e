import pytest

from pergola.imports.formats.phones import are_international, clean_phone, parse_phone
from tests.imports.uploads import build_row, get_only_booking, import_rows, list_notices


@pytest.mark.parametrize(
    ("text", "country", "expected_phone"),
    [
        ("+44 (0)7400 123456", None, "+447400123456"),
        ("0034 612 345 678", None, "+34612345678"),
        ("612 34 56 78", "ES", "+34612345678"),
        ("34612345678.0", "ES", "+34612345678"),
        ("447400123456", "ES", "+447400123456"),
        ("612 34 56 78", None, None),
        ("3.46123E+10", "ES", None),
        ("ask the agency", "ES", None),
    ],
)
def test_a_phone_is_read_when_its_country_is_known(text, country, expected_phone):
    assert parse_phone(clean_phone(text), country=country, lacks_plus=False) == expected_phone


def test_a_phone_that_is_also_a_local_number_is_not_taken_as_international():
    assert are_international(["81312345678"], "Europe/Lisbon")
    assert not are_international(["81312345678"], "Asia/Makassar")


async def test_phones_that_all_start_with_a_country_code_need_no_plus(owner, unit):
    await import_rows(owner, build_row(phone="447400123456"))

    assert (await get_only_booking(owner))["guest_phone"] == "+447400123456"


async def test_the_country_of_a_national_phone_is_asked_about(owner, unit):
    report = await import_rows(owner, build_row(phone="07400 123456"), dry_run=True)

    assert [question["code"] for question in report["questions"]] == ["phone_country"]


async def test_the_owner_settles_the_country(owner, unit):
    await import_rows(owner, build_row(phone="07400 123456"), phone_country="GB")

    assert (await get_only_booking(owner))["guest_phone"] == "+447400123456"


async def test_unreadable_contact_details_are_kept_in_the_notes(owner, unit):
    report = await import_rows(owner, build_row(Phone="ask the agency", Email="marta at home"))

    assert list_notices(report) == {"phone_not_read": [2], "email_not_read": [2]}
    assert (await get_only_booking(owner))["notes"] == "Phone: ask the agency\nEmail: marta at home"


async def test_first_and_last_names_are_joined(owner, unit):
    await import_rows(owner, build_row(guest=None, first_name="Marta", last_name="Ruiz"))

    assert (await get_only_booking(owner))["guest_name"] == "Marta Ruiz"


async def test_the_adults_are_the_party_without_its_children(owner, unit):
    await import_rows(owner, build_row(adults=None, guests="3", children="1"))

    assert (await get_only_booking(owner))["adults"] == 2


async def test_one_adult_is_assumed_with_a_notice(owner, unit):
    assert list_notices(await import_rows(owner, build_row(adults=None))) == {"adults_assumed": [2]}
