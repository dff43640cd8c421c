"""Finds the dishes that were eaten."""
