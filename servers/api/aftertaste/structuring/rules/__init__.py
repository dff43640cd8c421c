"""The stages of the built-in parser. `review.parse_review` runs them in order."""
