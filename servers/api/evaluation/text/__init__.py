"""Scores `POST /structure` on spoken-style notes and on real written reviews."""
