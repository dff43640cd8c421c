"""Finds opinions and turns them into a verdict for each dish."""
