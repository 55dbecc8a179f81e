"""Changes to bookings: lock the property, check the rules, save, then replace the nights."""
