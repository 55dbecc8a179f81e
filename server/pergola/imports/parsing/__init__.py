"""Step 2: from records to validated booking values."""
