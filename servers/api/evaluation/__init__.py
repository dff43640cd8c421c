"""Measures the accuracy of the AI routes through HTTP: `python -m evaluation --help`."""
