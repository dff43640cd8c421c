"""Finds possible restaurant names without the help of capital letters."""

from collections.abc import Iterator

from aftertaste.structuring.rules.restaurant.capitalized_names import LINK_TAGS
from aftertaste.structuring.rules.restaurant.evidence import OPENING_WORD_COUNT
from aftertaste.structuring.rules.text.lexicon import is_plural
from aftertaste.structuring.rules.text.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_WORD_COUNT = 4
OPENING_TAGS = (Tag.ADVERB, Tag.NEUTRAL, Tag.CORRECTION, *TIME_TAGS)
CLAUSE_END_TAGS = (Tag.ADVERB, Tag.CONTRAST, Tag.SUBORDINATOR, Tag.LIKED, Tag.DISLIKED, *TIME_TAGS)
COUNTED_TAGS = (Tag.NUMBER, Tag.TOPIC, Tag.PERSON, *TIME_TAGS, *FOOD_WORD_TAGS)


def find_name_starts(transcript: Transcript, rating_spans: list[Span]) -> list[int]:
    """Return the indexes at which the context allows a name, after any leading "the"."""
    tokens = transcript.tokens
    opening_end = 0
    while end := transcript.find_end(opening_end, *OPENING_TAGS):
        opening_end = end
    starts = {
        *(span.end for span in rating_spans),
        *(span.end for span in transcript.get_spans(Tag.NAME_BEFORE)),
        *(span.end for span in transcript.get_spans(Tag.WEAK_NAME_BEFORE)),
        *(span.start for span in transcript.get_spans(Tag.NAME_PREFIX)),
        *(_find_venue_start(transcript, span.start) for span in transcript.get_spans(Tag.VENUE)),
        *(index for index, token in enumerate(tokens) if token.boundary or token.is_possessive),
        *(span.end for span in transcript.get_spans(Tag.UNNAMED_VENUE)),
        *(
            index
            for index in range(OPENING_WORD_COUNT)
            if transcript.is_preceded_by(index, *CLAUSE_END_TAGS)
        ),
        opening_end,
    }
    starts = {start + (transcript.get_token(start).key == "the") for start in starts}
    return sorted(start for start in starts if opening_end <= start < len(tokens))


def find_uncased_spans(
    transcript: Transcript, starts: list[int], rating_spans: list[Span]
) -> Iterator[Span]:
    """Yield the run of words from each start up to the first that cannot be part of a name."""
    rating_indexes = {index for span in rating_spans for index in span.indexes}
    for start in starts:
        if start in rating_indexes or not _starts_name(transcript, start):
            continue
        end = start + 1
        while (
            end - start < MAX_WORD_COUNT
            and end not in rating_indexes
            and _continues_name(transcript, start, end)
        ):
            end += 1
        yield Span(start, end)


def _find_venue_start(transcript: Transcript, venue_index: int) -> int:
    """Return the start of the name that ends in a word such as "kitchen"."""
    start = venue_index - 1
    is_longer = transcript.is_preceded_by(start, Tag.UNKNOWN, Tag.FLAVORING, Tag.FOOD_MODIFIER)
    return start - 1 if is_longer else start


def _starts_name(transcript: Transcript, index: int) -> bool:
    if transcript.has_word_tag(index, Tag.NAME_BEFORE):
        return False
    if transcript.has_word_tag(index, Tag.VENUE, Tag.NAME_PREFIX, *FOOD_WORD_TAGS, Tag.NOUN):
        return True
    if transcript.has_word_tag(index, Tag.NAME_CONNECTOR):
        return transcript.is_followed_by(index + 1, Tag.UNKNOWN, Tag.GIVEN_NAME)
    if transcript.has_word_tag(index, Tag.TIME):  # "morning glory cafe"
        return transcript.is_followed_by(index + 1, Tag.VENUE)
    if transcript.tokens[index].key.endswith(("ing", "ed")) and transcript.is_preceded_by(
        index, Tag.DETERMINER, Tag.NAME_BEFORE
    ):
        # "At the gilded pig", "called rolling smoke".
        return transcript.is_followed_by(index + 1, Tag.NOUN, Tag.FOOD, Tag.VENUE, Tag.UNKNOWN)
    return not transcript.has_word_tag(
        index, *FUNCTION_WORD_TAGS, *TIME_TAGS, *OPINION_VERB_TAGS, Tag.VERB, Tag.CORRECTION
    )


def _continues_name(transcript: Transcript, start: int, index: int) -> bool:
    is_second_word = index == start + 1
    if transcript.get_token(index).boundary:
        return False
    if transcript.has_word_tag(index, Tag.VENUE) or transcript.has_word_tag(index - 1, *LINK_TAGS):
        return True
    if transcript.has_word_tag(index - 1, Tag.UNNAMED_VENUE) or _starts_idiom(transcript, index):
        return False
    if not is_second_word and transcript.has_word_tag(index - 1, Tag.VENUE):
        # "Market hall [noodles] the soup was good".
        return (
            transcript.has_word_tag(index, Tag.DISH)
            and transcript.get_token(index + 1).key == "the"
        )
    if transcript.has_word_tag(index, *LINK_TAGS):
        return _links_name_parts(transcript, start, index)
    if transcript.has_word_tag(index, Tag.TIME):  # "tandoori nights"
        return is_second_word and is_plural(transcript.tokens[index].key)
    if transcript.has_word_tag(index, *FUNCTION_WORD_TAGS, *TIME_TAGS, Tag.CORRECTION):
        return False
    if transcript.is_followed_by(index + 1, Tag.VENUE):
        return not transcript.has_word_tag(index, Tag.LIKED, Tag.SUPERLATIVE, Tag.DISLIKED)
    if is_second_word:
        return _is_second_word(transcript, index)
    stop_tags = (Tag.VERB, Tag.TAKEAWAY, Tag.NUMBER, Tag.TOPIC, Tag.WHOLE_MEAL, *OPINION_TAGS)
    return not transcript.has_word_tag(index, *stop_tags) and not _starts_dish(transcript, index)


def _starts_idiom(transcript: Transcript, index: int) -> bool:
    return (transcript.find_end(index, *OPINION_TAGS) or index) > index + 1


def _is_second_word(transcript: Transcript, index: int) -> bool:
    """Most names have two words, so the second is accepted more readily than a later one."""
    if transcript.has_word_tag(index, Tag.VERB, Tag.TAKEAWAY, *OPINION_TAGS):
        return transcript.has_word_tag(index, Tag.NOUN, *FOOD_HEAD_TAGS)
    if transcript.has_word_tag(index, Tag.NUMBER):  # "pier six", but not "aurelie nine courses"
        follows_number = transcript.has_word_tag(index - 1, Tag.NUMBER)
        return not follows_number and not transcript.is_followed_by(index + 1, *COUNTED_TAGS)
    is_complete = transcript.tokens[index - 1].is_possessive or transcript.has_word_tag(
        index - 1, Tag.UNKNOWN
    )
    starts_topic = transcript.has_word_tag(index, Tag.ASPECT, Tag.WHOLE_MEAL, Tag.ADJECTIVE)
    return not (is_complete and (starts_topic or _starts_dish(transcript, index)))


def _links_name_parts(transcript: Transcript, start: int, index: int) -> bool:
    """Tell whether a link word is inside a name ("cedar and sumac"), not after it."""
    is_early = index == start + 1 and not transcript.tokens[start].is_possessive
    is_foreign = transcript.has_word_tag(index, Tag.NAME_CONNECTOR)
    stop_tags = (*FUNCTION_WORD_TAGS, *OPINION_TAGS, *TIME_TAGS, Tag.VERB)
    return (
        (is_early or is_foreign)
        and index - start < MAX_WORD_COUNT - 1
        and not transcript.get_token(index + 1).boundary
        and not transcript.has_word_tag(index + 1, *stop_tags)
    )


def _starts_dish(transcript: Transcript, start: int) -> bool:
    """Tell whether a whole dish name, or food words with their predicate, begin at `start`."""
    end = start
    while end - start < MAX_WORD_COUNT and (food_end := transcript.find_end(end, *FOOD_WORD_TAGS)):
        end = food_end
    predicate_tags = (Tag.AND, Tag.COPULA, Tag.AUXILIARY, Tag.VERB, *OPINION_TAGS)
    is_whole_dish = (transcript.find_end(start, Tag.DISH) or start) - start > 1
    return is_whole_dish or (end > start and transcript.is_followed_by(end, *predicate_tags))
