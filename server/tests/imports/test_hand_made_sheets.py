"""Sheets as owners keep them: their own headers and language, and no phone, status or unit."""

from datetime import date

import pytest

from tests.imports.uploads import (
    build_csv,
    build_row,
    build_workbook,
    get_only_booking,
    import_file,
    import_rows,
    list_errors,
)

SHEETS_BY_LANGUAGE = {
    "de": "Belegung 2027\nVorname;Name;Wohnung;Von;Bis;Preis pro Nacht\n"
    "Marta;Ruiz;Garden;14.04.27;17.04.27;300,00 €",
    "fr": "Nom;Prénom;Gîte;Du;Au;Nuitées;Montant total;État\n"
    "Ruiz;Marta;Garden;mer. 14 avr. 2027;sam. 17 avr. 2027;3;900 €;Confirmé",
    "it": "Cliente;Appartamento;Dal;Al;Importo totale;Stato\n"
    "Marta Ruiz;Garden;14/04/2027;17/04/2027;€ 900,00;Pagato",
    "nl": "Voornaam;Achternaam;Van;Tot;Totaal\nMarta;Ruiz;14-4-2027;17-4-2027;900,-",
    "es": "Titular;Desde;Hasta;Importe total\nMarta Ruiz;14/04/2027;17/04/2027;900",
    "en": "Name,Arriving,Leaving,Price (per day)\nMarta Ruiz,Wed 14th April 2027,17 Apr 27,300",
}


@pytest.mark.parametrize("language", SHEETS_BY_LANGUAGE)
async def test_a_sheet_imports_without_a_question(owner, unit, language):
    await import_file(owner, SHEETS_BY_LANGUAGE[language].encode())

    booking = await get_only_booking(owner)

    fields = ("guest_name", "check_in", "check_out", "room_revenue")
    expected = ["Marta Ruiz", "2027-04-14", "2027-04-17", "900.00"]
    assert [booking[field] for field in fields] == expected


@pytest.mark.parametrize(
    "header", ["Price (per week)", "Price (pp)", "Total ('000)", "Amount (paid)", "Total (nights)"]
)
async def test_an_amount_that_is_not_the_stays_total_is_asked_about(owner, unit, header):
    report = await import_rows(owner, build_row(total=None, **{header: "3"}))

    assert list_errors(report) == [(2, "room_revenue", "missing_amount")]


async def test_a_total_of_adults_and_children_is_not_the_amount(owner, unit):
    rows = [
        ["Guest", "In", "Out", "Adults", "Kids", "Total", "Price"],
        ["Marta Ruiz", date(2027, 4, 2), date(2027, 4, 5), 2, 1, 3, 900],
        ["Tom Becker", date(2027, 5, 2), date(2027, 5, 5), 2, None, 2, 600],
    ]

    report = await import_file(owner, build_workbook(Summer=rows))

    assert report["summary"]["room_revenue"] == "1500.00"


@pytest.mark.parametrize("header", ["Cancelled?", "is_canceled", "Confirmed"])
async def test_a_yes_or_no_status_column_is_asked_about(owner, unit, header):
    report = await import_rows(owner, build_row(**{header: "yes"}))

    assert list_errors(report) == [(2, "status", "unknown_status")]


@pytest.mark.parametrize("header", ["Stage", "Notes"])
async def test_a_cancellation_is_read_without_a_status_header(owner, unit, header):
    await import_rows(owner, build_row(**{header: "CANCELLED"}))

    assert (await get_only_booking(owner))["status"] == "cancelled"


async def test_a_pending_payment_is_not_the_status(owner, unit):
    await import_rows(owner, build_row(payment="pending"))

    assert (await get_only_booking(owner))["status"] == "confirmed"


@pytest.mark.parametrize("party", ["2+1", "2 adults, 1 child", "2A 1C"])
async def test_a_party_in_one_cell_gives_adults_and_children(owner, unit, party):
    await import_rows(owner, build_row(adults=None, pax=party))

    booking = await get_only_booking(owner)

    assert (booking["adults"], booking["children"]) == (2, 1)


async def test_a_booking_whose_cells_resemble_headers_is_not_the_header_row(owner, unit):
    content = (
        "Gość,Przyjazd,Wyjazd,Pokój,Źródło\n"
        "Marta Ruiz,2027-04-02,2027-04-05,Garden,Airbnb\n"
        "Tom Becker,2027-05-02,2027-05-05,Suite,Phone\n"
    )

    report = await import_file(owner, content.encode())

    assert (report["headers"][0], report["row_count"]) == ("Gość", 2)


@pytest.mark.parametrize(
    "cell", [{"guest": "Ana (CANCELLED)"}, {"notes": "Cancelled flight, late"}]
)
async def test_text_that_mentions_a_cancellation_is_asked_about(owner, unit, cell):
    report = await import_rows(owner, build_row(**cell))

    assert [status["source_word"] for status in report["unknown_statuses"]] == [*cell.values()]


async def test_the_owner_keeps_a_booking_whose_note_mentions_a_cancellation(owner, unit):
    note = "Cancelled flight, late"

    await import_rows(owner, build_row(notes=note), status_mapping={note: "confirmed"})

    assert (await get_only_booking(owner))["status"] == "confirmed"


async def test_a_last_name_column_beside_the_full_name_is_not_repeated(owner, unit):
    await import_rows(owner, build_row(surname="Ruiz"))

    assert (await get_only_booking(owner))["guest_name"] == "Marta Ruiz"


async def test_an_arrival_hour_after_the_date_is_ignored(owner, unit):
    await import_rows(owner, build_row(arrival="2 April 2027 3pm"))

    assert (await get_only_booking(owner))["check_in"] == "2027-04-02"


async def test_a_second_table_that_adds_a_column_is_imported_with_the_first(owner, unit):
    later_row = build_row(arrival="2027-05-02", departure="2027-05-05", notes="Cot")

    report = await import_file(owner, build_csv(build_row()) + build_csv(later_row))

    assert report["imported_count"] == 2


async def test_a_second_table_with_other_columns_is_refused(owner, unit):
    later_row = {"deposit" if key == "total" else key: cell for key, cell in build_row().items()}

    report = await import_file(owner, build_csv(build_row()) + build_csv(later_row))

    assert list_errors(report) == [(4, "row", "other_header")]
