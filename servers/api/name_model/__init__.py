"""Trains the weights that find a restaurant's name in text without capitals."""
