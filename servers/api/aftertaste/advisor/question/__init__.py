"""Interpretation of a question: the names that it mentions and what it asks about them."""
