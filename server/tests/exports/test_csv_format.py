import pytest
from hypothesis import given, strategies

from pergola.exports.csv_format import escape_cell, unescape_cell


@pytest.mark.parametrize("text", ["=1+1", "+34612345678", "-2+3", "@SUM(A1)", "\t=1", "\r=1"])
def test_formula_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@given(strategies.text(alphabet="'=+a"))
def test_unescaping_restores_the_text(text):
    assert unescape_cell(escape_cell(text)) == text


def test_unescaping_keeps_an_apostrophe_that_escapes_nothing():
    assert unescape_cell("'t Hooft") == "'t Hooft"
