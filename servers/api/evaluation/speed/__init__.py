"""Times POST /transcribe beside stock PocketSphinx."""
