import pytest

from pergola.imports.formats.numbers import infer_decimal_separator, parse_amount
from tests.factories import create_property, create_unit
from tests.imports.uploads import build_row, import_rows, list_errors, list_notices


async def import_in_currency(accounts, currency, row):
    owner = await accounts.create_owner(currency=currency)
    await create_unit(owner, await create_property(owner), name="Garden")
    return await import_rows(owner, row)


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("1234.5", "1234.5"),
        ("1234,50", "1234.50"),
        ("1,234.56", "1234.56"),
        ("1.234,56 €", "1234.56"),
        ("1\u202f234,56", "1234.56"),
        ("CHF 1’234.50", "1234.50"),
        ("₹12,34,567", "1234567"),
        ("Rs.500/-", "500"),
        ("Rp 1.500.000", "1500000"),
        ("120,-", "120"),
        ("$.50", "0.50"),
        ("0.125", "0.125"),
        ("-$ 50,00", "-50.00"),
        ("($50.00)", "-50.00"),
    ],
)
def test_an_amount_with_one_meaning_is_read(text, expected_amount):
    point, comma, _ = parse_amount(text)

    assert {str(amount) for amount in (point, comma) if amount is not None} == {expected_amount}


@pytest.mark.parametrize("text", ["1,23,4", "1.2.3", "100-120", "2 x 300", "1.6E+03", "#DIV/0!"])
def test_a_text_that_is_not_one_amount_is_not_read(text):
    assert parse_amount(text)[:2] == (None, None)


@pytest.mark.parametrize(
    ("texts", "precision", "expected_separator"),
    [
        (["1,500"], 2, None),
        (["1,500", "980.50"], 2, "."),
        (["1.500", "2.400.000"], 2, ","),
        (["1.500", "980.50"], 2, None),
        (["1,500", "980.50", "75,25"], 2, None),
        (["12,000"], 0, "."),
        (["125.125"], 3, None),
        (["125.125", "80.5"], 3, "."),
    ],
)
def test_the_column_settles_a_separator_only_when_certain(texts, precision, expected_separator):
    assert infer_decimal_separator(texts, precision) == expected_separator


async def test_an_amount_with_two_meanings_is_asked_about(owner, unit):
    [question] = (await import_rows(owner, build_row(total="1.500")))["questions"]

    assert question["code"] == "decimal_separator"
    assert question["readings"] == {".": "1.500", ",": "1500"}


async def test_the_owner_settles_the_separator(owner, unit):
    report = await import_rows(owner, build_row(total="1.500"), decimal_separator=",")

    assert report["summary"]["room_revenue"] == "1500.00"


@pytest.mark.parametrize(
    ("currency", "text"),
    [("EUR", "968 eur"), ("INR", "Rs. 968"), ("BRL", "R$ 968"), ("USD", "US$968")],
)
async def test_the_organisations_currency_may_be_named(accounts, currency, text):
    report = await import_in_currency(accounts, currency, build_row(total=text))

    assert report["summary"]["room_revenue"] == "968.00"


@pytest.mark.parametrize("currency", ["USD", "ARS", "MXN", "AUD"])
async def test_a_dollar_sign_is_read_as_a_dollar_or_peso_with_a_notice(accounts, currency):
    report = await import_in_currency(accounts, currency, build_row(total="$ 968"))

    assert list_notices(report) == {"currency_sign_assumed": [2]}


@pytest.mark.parametrize(
    ("currency", "cells"),
    [
        ("EUR", {"total": "$968"}),
        ("EUR", {"total": "968 GBP"}),
        ("EUR", {"currency": "USD"}),
        ("EUR", {"total": None, "Total (USD)": "968"}),
        ("MXN", {"total": "US$968"}),
        ("BRL", {"total": "$968"}),
    ],
)
async def test_another_currency_is_refused(accounts, currency, cells):
    report = await import_in_currency(accounts, currency, build_row(**cells))

    assert list_errors(report) == [(2, "room_revenue", "currency_mismatch")]


async def test_a_missing_amount_is_asked_about(owner, unit):
    report = await import_rows(owner, build_row(total="n/a"))

    assert report["imported_count"] == 0
    assert [question["code"] for question in report["questions"]] == ["allow_missing_amount"]


async def test_a_missing_amount_is_zero_when_the_owner_allows_it(owner, unit):
    report = await import_rows(owner, build_row(total=None), allow_missing_amount=True)

    assert report["preview_rows"][0]["room_revenue"] == "0.00"


async def test_a_missing_amount_is_refused_when_the_owner_declines(owner, unit):
    report = await import_rows(owner, build_row(total=""), allow_missing_amount=False)

    assert (list_errors(report), report["questions"]) == (
        [(2, "room_revenue", "missing_amount")],
        [],
    )


@pytest.mark.parametrize("header", ["Nightly rate", "Price (per night)"])
async def test_a_nightly_rate_is_multiplied_by_the_nights(owner, unit, header):
    report = await import_rows(owner, build_row(total=None) | {header: "120.50"})

    assert report["summary"]["room_revenue"] == "361.50"
