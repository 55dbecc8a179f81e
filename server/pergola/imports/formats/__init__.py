"""Reads one cell's text as a date, number, currency, phone or status. Every step uses it."""
