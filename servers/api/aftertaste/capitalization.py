"""Capitalization that keeps the user's own capitals."""


def capitalize_first_letter(text: str) -> str:
    """Unlike `str.capitalize`, leave the rest of `text` unchanged."""
    return text[:1].upper() + text[1:]
