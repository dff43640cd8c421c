"""Finds the rating of the visit and those of single dishes."""
