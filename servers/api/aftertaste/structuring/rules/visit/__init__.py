"""Finds how, when and for whom the meal was eaten."""
