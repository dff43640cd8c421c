"""Recognition of calendar periods such as "last month" and "in December"."""

import calendar
import datetime
from collections.abc import Sequence
from dataclasses import dataclass

from aftertaste.advisor.question.lexicon import GRAMMAR, MONTH_NAMES

ONE_DAY = datetime.timedelta(days=1)
ONE_WEEK = datetime.timedelta(weeks=1)
# Outside these years, date arithmetic could leave the range of `datetime.date`.
SUPPORTED_YEARS = range(1900, 3000)


@dataclass(frozen=True)
class Period:
    label: str
    first_date: datetime.date
    last_date: datetime.date


def build_month(label: str, year: int, month: int) -> Period:
    day_count = calendar.monthrange(year, month)[1]
    return Period(label, datetime.date(year, month, 1), datetime.date(year, month, day_count))


def build_year(label: str, year: int) -> Period:
    return Period(label, datetime.date(year, 1, 1), datetime.date(year, 12, 31))


def list_past_weekdays(today: datetime.date) -> list[Period]:
    """Return "on Friday" and "last Friday" for each of the seven days before `today`."""
    dates = [today - day_count * ONE_DAY for day_count in range(1, ONE_WEEK.days + 1)]
    return [
        Period(f"{word} {GRAMMAR['weekday'][date.weekday()].title()}", date, date)
        for date in dates
        for word in ("on", "last")
    ]


def list_relative_periods(today: datetime.date) -> list[Period]:
    monday = today - datetime.timedelta(days=today.weekday())
    previous_month = today.replace(day=1) - ONE_DAY
    return [
        Period("yesterday", today - ONE_DAY, today - ONE_DAY),
        Period("last night", today - ONE_DAY, today - ONE_DAY),
        Period("last weekend", monday - 2 * ONE_DAY, monday - ONE_DAY),
        *list_past_weekdays(today),
        Period("this week", monday, today),
        Period("last week", monday - ONE_WEEK, monday - ONE_DAY),
        build_month("this month", today.year, today.month),
        build_month("last month", previous_month.year, previous_month.month),
        build_year("this year", today.year),
        build_year("last year", today.year - 1),
        *(
            build_month(f"in {name.title()}", today.year - (month > today.month), month)
            for month, name in enumerate(MONTH_NAMES, start=1)
        ),
    ]


def find_period(words: Sequence[str], today: datetime.date) -> Period | None:
    """Return the first period that `words` name, counted back from `today`."""
    year = next((int(w) for w in words if w.isdecimal() and int(w) in SUPPORTED_YEARS), None)
    if year:
        month = next((n for n, name in enumerate(MONTH_NAMES, start=1) if name in words), None)
        if month:
            return build_month(f"in {MONTH_NAMES[month - 1].title()} {year}", year, month)
        return build_year(f"in {year}", year)
    if today.year not in SUPPORTED_YEARS:
        return None
    text = f" {' '.join(words)} "
    return next((p for p in list_relative_periods(today) if f" {p.label.lower()} " in text), None)
