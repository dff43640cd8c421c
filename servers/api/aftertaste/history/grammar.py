"""English forms of numbers, lists, ratings and dates."""

import datetime
import math
from collections.abc import Iterable

NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")


def format_number(number: int) -> str:
    return NUMBER_WORDS[number] if number < len(NUMBER_WORDS) else str(number)


def format_count(count: int, noun: str) -> str:
    """Return "one visit" or "three visits". `noun` must have a regular plural."""
    return f"{format_number(count)} {noun}{'' if count == 1 else 's'}"


def format_times(count: int) -> str:
    return {1: "once", 2: "twice"}.get(count, format_count(count, "time"))


def format_all(count: int, noun: str) -> str:
    """Return "both visits" or "all three visits" for a `count` of 2 or more."""
    return f"both {noun}s" if count == 2 else f"all {format_count(count, noun)}"


def format_stars(rating: int) -> str:
    return "1 star" if rating == 1 else f"{rating} stars"


def format_average(rating: float) -> str:
    """Round to one decimal with halves rounded up, as the app displays averages."""
    return f"{math.floor(rating * 10 + 0.5) / 10:.1f}"


def format_date(date: datetime.date, current_date: datetime.date | None = None) -> str:
    """Return an adverbial such as "on 3 January 2027".

    The year is omitted when it is that of `current_date`. Relative forms such as "yesterday" are
    not used, because the app saves the text and shows it on later days.
    """
    year = "" if current_date and current_date.year == date.year else f" {date.year}"
    return f"on {date.day} {date:%B}{year}"


def join_phrases(phrases: Iterable[str], conjunction: str = "and") -> str:
    *leading, last = phrases
    return f"{', '.join(leading)} {conjunction} {last}" if leading else last


def join_sentences(*sentences: str | None) -> str:
    return " ".join(sentence for sentence in sentences if sentence)


def add_article(dish_name: str) -> str:
    return dish_name if dish_name.lower().startswith("the ") else f"the {dish_name}"
