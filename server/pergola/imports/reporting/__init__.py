"""Step 4: describes the outcome, and the questions that are still open."""
