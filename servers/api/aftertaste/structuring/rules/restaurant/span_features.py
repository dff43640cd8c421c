"""Describes every span that could be a name by its words and its neighbors, ignoring case.

Each feature is a string, and `data/name_weights.tsv` gives its weight. After a change here, run
`python -m name_model`.
"""

from bisect import bisect_left
from collections.abc import Iterator
from itertools import pairwise

from aftertaste.structuring.rules.text.tags import (
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_VERB_TAGS,
    PERSON_TAGS,
    TIME_TAGS,
    WORD_CLASS_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_WORD_COUNT = 4
MAX_FOOD_RUN_LENGTH = 4
POSITION_LIMITS = (0, 1, 2, 4, 7, 12, 20)
NON_INITIAL_TAGS = (Tag.COPULA, Tag.SUBJECT_PRONOUN, Tag.AND, Tag.CONTRAST, Tag.NAME_BEFORE)
# A phrase with several tags takes the first of these classes.
TAGS_BY_CLASS = {
    "determiner": (Tag.DETERMINER,),
    "verb_be": (Tag.COPULA, Tag.AUXILIARY),
    "pronoun": (Tag.SUBJECT_PRONOUN, Tag.REFERENCE_PRONOUN, Tag.OTHER_PRONOUN),
    "and": (Tag.AND,),
    "preposition": (Tag.PREPOSITION,),
    "connector": (Tag.NAME_CONNECTOR,),
    "number": (Tag.NUMBER, Tag.ORDINAL),
    "venue": (Tag.VENUE,),
    "dish": (Tag.DISH,),
    "food": (Tag.FOOD, Tag.FLAVORING, Tag.COMPONENT),
    "modifier": (Tag.FOOD_MODIFIER,),
    "opinion": OPINION_ADJECTIVE_TAGS,
    "function": FUNCTION_WORD_TAGS,
    "time": TIME_TAGS,
    "person": PERSON_TAGS,
    "topic": (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE),
    "noun": (Tag.NOUN,),
    "verb": (Tag.VERB, *OPINION_VERB_TAGS),
    "adjective": (Tag.ADJECTIVE, Tag.REMARK),
    "unknown": (Tag.UNKNOWN,),
}
CLASS_TAGS = (*WORD_CLASS_TAGS, Tag.UNKNOWN)


def list_span_features(
    transcript: Transcript, rating_spans: list[Span]
) -> Iterator[tuple[Span, list[str]]]:
    """Yield each span that crosses no punctuation and no rating, with its features."""
    describer = _SpanDescriber(transcript, rating_spans)
    rating_indexes = {index for span in rating_spans for index in span.indexes}
    token_count = len(transcript.tokens)
    for start in range(token_count):
        if (
            transcript.has_word_tag(start, *NON_INITIAL_TAGS)
            or transcript.tokens[start].key == "the"
        ):
            continue
        for end in range(start + 1, min(start + MAX_WORD_COUNT, token_count) + 1):
            if end - 1 in rating_indexes:
                break
            yield Span(start, end), describer.describe_span(start, end)
            if transcript.get_token(end).boundary:
                break


class _SpanDescriber:
    """Computes the features of each edge once, since many spans share them."""

    def __init__(self, transcript: Transcript, rating_spans: list[Span]) -> None:
        self._transcript = transcript
        self._rating_starts = {span.start for span in rating_spans}
        self._rating_ends = {span.end for span in rating_spans}
        indexes = range(len(transcript.tokens))
        self._classes = [self._classify_word(index) for index in indexes]
        self._left_contexts = [self._classify_left_context(index) for index in indexes]
        self._right_contexts = [self._classify_right_context(index + 1) for index in indexes]
        self._start_features = [self._describe_start(index) for index in indexes]
        self._end_features = [self._describe_end(index + 1) for index in indexes]

    def describe_span(self, start: int, end: int) -> list[str]:
        classes = self._classes[start:end]
        left, right = self._left_contexts[start], self._right_contexts[end - 1]
        length = end - start
        return [
            *self._start_features[start],
            *self._end_features[end - 1],
            f"length {length}",
            f"length {length} after {left}",
            f"length {length} before {right}",
            f"length {length} ending {classes[-1]}",
            f"between {left} {right}",
            f"between {left} {right} start {_classify_position(start)}",
            f"pattern {' '.join(classes)}",
            *(f"pair {first} {second}" for first, second in pairwise(classes)),
            *(f"middle {key}" for key in self._transcript.get_keys(start + 1, end - 1)),
            *(
                f"listed {length > 1} {tag}"
                for tag in sorted(self._transcript.get_tags(start, end))
            ),
        ]

    def _describe_start(self, start: int) -> list[str]:
        transcript = self._transcript
        lead = transcript.include_article(start)
        left, word_class = self._left_contexts[start], self._classes[start]
        position = _classify_position(lead)
        previous_keys = transcript.get_keys(max(lead - 2, 0), lead)
        return [
            f"position {position}",
            f"position {position} after {left}",
            f"left {left} article {lead < start}",
            f"left {left} first {word_class}",
            f"left pause {transcript.get_token(lead).boundary:d}",
            f"left word {transcript.get_token(lead - 1).key}",
            f"left words {' '.join(previous_keys)}",
            f"left classes {' '.join(self._classes[max(start - 2, 0) : start + 1])}",
            f"left skips {self._describe_skipped_words(start)}",
            f"left splits {self._classify_split_phrase(start)}",
            f"first word {transcript.tokens[start].key}",
            *(f"left tag {tag}" for tag in sorted(transcript.get_tags_ending_at(lead))),
            *(f"first tag {tag}" for tag in sorted(transcript.get_tags(start, start + 1))),
        ]

    def _describe_end(self, end: int) -> list[str]:
        transcript = self._transcript
        right, word_class = self._right_contexts[end - 1], self._classes[end - 1]
        return [
            f"right {right}",
            f"right {right} last {word_class}",
            f"right word {transcript.get_token(end).key}",
            f"right words {' '.join(transcript.get_keys(end, end + 2))}",
            f"right classes {' '.join(self._classes[end : end + 2])}",
            f"right classes {' '.join(self._classes[end : end + 2])} last {word_class}",
            f"right splits {self._classify_split_phrase(end)}",
            f"last word {transcript.tokens[end - 1].key}",
            *(f"right tag {tag}" for tag in sorted(transcript.get_tags_starting_at(end))),
            *(f"last tag {tag}" for tag in sorted(transcript.get_tags(end - 1, end))),
        ]

    def _classify_word(self, index: int) -> str:
        if self._transcript.tokens[index].is_possessive:
            return "possessive"
        return _classify_tags(self._transcript.get_tags(index, index + 1))

    def _classify_left_context(self, start: int) -> str:
        lead = self._transcript.include_article(start)
        if lead == 0:
            return "opening"
        if self._transcript.find_start(lead, Tag.NAME_BEFORE) is not None:
            return "cue"
        if self._transcript.get_token(lead).boundary:
            return "pause"
        return "rating" if lead in self._rating_ends else self._classes[lead - 1]

    def _describe_skipped_words(self, start: int) -> str:
        """Describe the words between the nearest cue or opening and `start`: "at [red] sea"."""
        for index in range(start - 1, max(start - MAX_WORD_COUNT, -1), -1):
            if self._transcript.get_token(index + 1).boundary:
                break
            if self._transcript.has_word_tag(index, *FUNCTION_WORD_TAGS):
                break
            if self._left_contexts[index] in ("cue", "opening"):
                return f"{start - index} after {self._left_contexts[index]}"
        return "nothing"

    def _classify_right_context(self, end: int) -> str:
        """Classify what follows. For food, add what follows that: "[soup was] good"."""
        transcript = self._transcript
        if transcript.get_token(end).boundary:
            return "pause"
        if end in self._rating_starts:
            return "rating"
        food_end, food_count = end, 0
        while food_count < MAX_FOOD_RUN_LENGTH and transcript.is_followed_by(
            food_end, *FOOD_WORD_TAGS
        ):
            food_end = transcript.find_end(food_end, *FOOD_WORD_TAGS) or food_end
            food_count += 1
        next_end = transcript.find_end(food_end, *CLASS_TAGS) or food_end
        next_class = _classify_tags(transcript.get_tags(food_end, next_end))
        return f"food{min(food_count, 2)}+{next_class}" if food_count else next_class

    def _classify_split_phrase(self, index: int) -> str:
        """Return the class of a listed phrase that an edge at `index` would cut in two."""
        for start in range(max(index - MAX_WORD_COUNT, 0), index):
            end = self._transcript.find_end(start, *CLASS_TAGS)
            if end is not None and end > index:
                return _classify_tags(self._transcript.get_tags(start, end))
        return "nothing"


def _classify_position(index: int) -> int:
    return bisect_left(POSITION_LIMITS, index)


def _classify_tags(tags: frozenset[Tag]) -> str:
    classes = (name for name, members in TAGS_BY_CLASS.items() if not tags.isdisjoint(members))
    return next(classes, "other")
