"""Step 1: from the uploaded bytes to records whose text cells are keyed by field."""
