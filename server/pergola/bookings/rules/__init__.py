"""Booking rules as pure functions. `reads` and `writes` apply them."""
