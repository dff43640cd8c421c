"""Measures POST /transcribe beside stock PocketSphinx."""
