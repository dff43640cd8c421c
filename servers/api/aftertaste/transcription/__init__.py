"""POST /transcribe: a voice note becomes readable text."""
