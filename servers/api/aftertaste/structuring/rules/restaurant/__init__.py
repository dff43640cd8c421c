"""Finds the restaurant's name."""
