"""Tokens, the lexicon and phrases, on which every later stage works."""
