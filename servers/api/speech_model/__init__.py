"""Builds the files in aftertaste/transcription/model: `python -m speech_model`."""
