"""Step 3: decides whether each row is new, known or refused, and which unit it takes."""
