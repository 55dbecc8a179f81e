"""Queries behind the booking routes, and the responses that they build."""
