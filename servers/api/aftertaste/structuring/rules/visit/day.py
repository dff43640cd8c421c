"""Reads a spoken day, such as "last night" or "on Friday", relative to the recording date."""

from collections.abc import Iterator
from datetime import date, timedelta

from aftertaste.structuring.rules.ratings.mentions import NUMBER_WORDS
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript
from aftertaste.structuring.word_lists import read_sections

DAYS_PER_WEEK = 7
DAYS_PER_LEAP_YEAR = 366
DAYS_AGO_BY_TAG = {Tag.TWO_DAYS_AGO: 2, Tag.YESTERDAY: 1, Tag.TODAY: 0}
DAYS_PER_UNIT_BY_TAG = {Tag.DAYS_AGO: 1, Tag.WEEKS_AGO: DAYS_PER_WEEK}
_CUES = read_sections("visit_cues.txt")
WEEKDAYS, MONTHS, ORDINALS = _CUES[Tag.WEEKDAY], _CUES[Tag.MONTH], _CUES[Tag.ORDINAL]


def find_visit_date(
    transcript: Transcript, recording_date: date | None, name_spans: list[Span]
) -> date | None:
    """Return the first spoken day that is about this visit and is not part of a name."""
    # Counting back from a date in year 1 would overflow.
    if recording_date is None or recording_date.toordinal() <= DAYS_PER_LEAP_YEAR:
        return None
    name_indexes = {index for span in name_spans for index in span.indexes}
    spoken_days = [
        (span.start, days_ago)
        for span, days_ago in _find_spoken_days(transcript, recording_date)
        if span.start not in name_indexes
        and not transcript.is_preceded_by(span.start, Tag.OTHER_DAY_BEFORE)
        and not transcript.is_followed_by(span.end, Tag.OTHER_DAY_AFTER)
    ]
    if not spoken_days:
        return None
    _, days_ago = min(spoken_days, key=lambda spoken_day: spoken_day[0])
    return recording_date - timedelta(days=days_ago)


def _find_spoken_days(transcript: Transcript, today: date) -> Iterator[tuple[Span, int]]:
    for tag, days_ago in DAYS_AGO_BY_TAG.items():
        yield from ((span, days_ago) for span in transcript.get_spans(tag))
    for tag, days_per_unit in DAYS_PER_UNIT_BY_TAG.items():
        for span in transcript.get_spans(tag):
            count_key = transcript.get_token(span.start - 1).key
            if count_key == "a" or count_key in NUMBER_WORDS:
                count = 1 if count_key == "a" else NUMBER_WORDS.index(count_key)
                yield Span(span.start - 1, span.end), count * days_per_unit
    for span in transcript.get_spans(Tag.WEEKDAY):
        weekday = WEEKDAYS.index(transcript.tokens[span.start].key)
        days_ago = (today.weekday() - weekday) % DAYS_PER_WEEK
        is_last_week = days_ago == 0 and transcript.get_token(span.start - 1).key == "last"
        yield span, DAYS_PER_WEEK if is_last_week else days_ago
    for span in transcript.get_spans(Tag.MONTH):
        month = MONTHS.index(transcript.tokens[span.start].key) + 1
        day = _read_day_of_month(transcript, span)
        for days_ago in range(DAYS_PER_LEAP_YEAR if day else 0):
            candidate = today - timedelta(days=days_ago)
            if (candidate.month, candidate.day) == (month, day):
                yield span, days_ago
                return


def _read_day_of_month(transcript: Transcript, month: Span) -> int | None:
    """Read the day in "the fifth of May", "May the fifth" and "May 5th"."""
    if transcript.get_token(month.start - 1).key == "of":
        end = month.start - 1
        start = transcript.find_start(end, Tag.ORDINAL, Tag.NUMBER)
    else:
        start = month.end + (transcript.get_token(month.end).key == "the")
        end = transcript.find_end(start, Tag.ORDINAL, Tag.NUMBER) or start
    if start is None:
        return None
    day = " ".join(transcript.get_keys(start, end))
    if day in ORDINALS:
        return ORDINALS.index(day) + 1
    digits = transcript.get_token(start).text.rstrip("stndrh")
    return int(digits) if digits.isdecimal() and len(digits) <= len("31") else None
