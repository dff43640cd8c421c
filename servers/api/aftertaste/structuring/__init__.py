"""Turns the transcript of a spoken review into the fields of the Review Editor."""
