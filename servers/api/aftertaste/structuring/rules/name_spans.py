"""Proposes spans that may be a restaurant's name, from capital letters and from context."""

from collections.abc import Iterator

from aftertaste.structuring.rules.lexicon import is_plural
from aftertaste.structuring.rules.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Span, Transcript

MAX_NAME_WORD_COUNT = 6
MAX_UNCASED_WORD_COUNT = 4
MAX_CAPITALIZED_RATIO = 0.7
LINK_WORDS = frozenset({"and", "of", "on", "the", "do", "by"})
STREET_WORDS = frozenset({"street", "st", "road", "avenue", "ave", "lane", "boulevard", "square"})


def find_capitalized_spans(transcript: Transcript) -> list[Span]:
    """Return the runs of capitalized words, or none if the text is in title or upper case."""
    tokens = transcript.tokens
    capital_count = sum(token.text[0].isupper() for token in tokens)
    if len(tokens) > MAX_NAME_WORD_COUNT and capital_count > MAX_CAPITALIZED_RATIO * len(tokens):
        return []
    spans: list[Span] = []
    for start in range(len(tokens)):
        if (not spans or start >= spans[-1].end) and _starts_capitalized_name(transcript, start):
            spans.append(Span(start, _find_capitalized_end(transcript, start)))
    return spans


def find_name_starts(transcript: Transcript, rating_spans: list[Span]) -> list[int]:
    """Return the indexes at which the context allows a name, after any leading "the"."""
    starts = {span.end for span in rating_spans}
    for tag in (Tag.NAME_BEFORE, Tag.WEAK_NAME_BEFORE):
        starts.update(span.end for span in transcript.get_spans(tag))
    starts.update(index for index, token in enumerate(transcript.tokens) if token.boundary)
    starts.update(index for index, token in enumerate(transcript.tokens) if token.is_possessive)
    starts.update(
        _find_venue_start(transcript, span.start) for span in transcript.get_spans(Tag.VENUE)
    )
    starts.update(span.start for span in transcript.get_spans(Tag.NAME_PREFIX))
    opening_end = _skip_opening_words(transcript)
    starts = {opening_end, *(start for start in starts if start > opening_end)}
    starts = {start + (transcript.get_token(start).key == "the") for start in starts}
    return sorted(start for start in starts if start < len(transcript.tokens))


def find_uncased_spans(
    transcript: Transcript, starts: list[int], rating_spans: list[Span]
) -> Iterator[Span]:
    """Yield the run of words from each start up to the first that cannot be part of a name."""
    rating_starts = {span.start for span in rating_spans}
    for start in starts:
        end = start
        while (
            end - start < MAX_UNCASED_WORD_COUNT
            and end not in rating_starts
            and _continues_uncased_name(transcript, start, end)
        ):
            end += 1
        while end > start and _is_link_word(transcript, end - 1):
            end -= 1
        if end > start:
            yield Span(start, end)


def _find_venue_start(transcript: Transcript, venue_index: int) -> int:
    """Return the start of the name that ends in a word such as "kitchen"."""
    start = venue_index - 1
    has_longer_name = not transcript.get_token(start).boundary and transcript.has_word_tag(
        start - 1, Tag.UNKNOWN, Tag.FLAVORING, Tag.FOOD_MODIFIER
    )
    return start - has_longer_name


def _skip_opening_words(transcript: Transcript) -> int:
    index = 0
    opening_tags = (Tag.ADVERB, Tag.NEUTRAL, Tag.CORRECTION, *TIME_TAGS)
    while end := transcript.find_end(index, *opening_tags):
        index = end
    return index


def _is_capitalized(transcript: Transcript, index: int) -> bool:
    token = transcript.get_token(index)
    is_pronoun = token.text[:1] == "I" and not token.text[1:2].isalpha()
    is_contraction_tail = token.end_offset == transcript.get_token(index - 1).end_offset
    return token.text[:1].isupper() and not is_pronoun and not is_contraction_tail


def _is_link_word(transcript: Transcript, index: int) -> bool:
    key = transcript.get_token(index).key
    return key in LINK_WORDS or transcript.has_word_tag(index, Tag.NAME_CONNECTOR)


def _starts_capitalized_name(transcript: Transcript, index: int) -> bool:
    if not _is_capitalized(transcript, index):
        return False
    if transcript.tokens[index].boundary < Boundary.SENTENCE:
        return not transcript.has_word_tag(index, Tag.WEEKDAY, Tag.MONTH)
    # Every sentence starts with a capital, so it shows a name only if the next word has one too.
    if _find_capitalized_end(transcript, index) == index + 1:
        return False
    return transcript.tokens[index].key == "the" or not transcript.has_word_tag(
        index, *FUNCTION_WORD_TAGS, *OPINION_VERB_TAGS, *TIME_TAGS, Tag.VERB, Tag.TAKEAWAY
    )


def _find_capitalized_end(transcript: Transcript, start: int) -> int:
    end = start + 1
    for index in range(start + 1, start + MAX_NAME_WORD_COUNT):
        token = transcript.get_token(index)
        if token.boundary or transcript.has_word_tag(index, Tag.WEEKDAY, Tag.MONTH):
            break
        if _is_capitalized(transcript, index) or _is_trailing_number(transcript, index):
            is_address = index > end and transcript.get_token(index + 1).key in STREET_WORDS
            if is_address or (index > end and transcript.has_word_tag(index, Tag.PERSON)):
                break
            end = index + 1
        elif not _is_link_word(transcript, index) or token.key == "by":
            break
    return end


def _is_trailing_number(transcript: Transcript, index: int) -> bool:
    return (
        transcript.get_token(index).text.isdigit()
        and _is_capitalized(transcript, index - 1)
        and not transcript.is_followed_by(index + 1, Tag.STAR_UNIT, Tag.FIVE_SCALE, Tag.TEN_SCALE)
    )


def _continues_uncased_name(transcript: Transcript, start: int, index: int) -> bool:
    word_count = index - start
    token = transcript.get_token(index)
    if not token.key or (word_count > 0 and token.boundary):
        return False
    if transcript.has_word_tag(index, Tag.VENUE):
        return True
    if word_count > 1 and transcript.has_word_tag(index - 1, Tag.VENUE):
        return False
    if _is_link_word(transcript, index):
        if word_count == 0:
            is_foreign = transcript.has_word_tag(index, Tag.NAME_CONNECTOR)
            return (
                is_foreign and transcript.is_followed_by(index + 1, Tag.UNKNOWN, Tag.GIVEN_NAME)
            ) or transcript.has_word_tag(index, Tag.NAME_PREFIX)
        return _links_name_parts(transcript, start, index)
    if transcript.has_word_tag(index, *FUNCTION_WORD_TAGS, *TIME_TAGS, Tag.CORRECTION):
        is_time_word = transcript.has_word_tag(index, Tag.TIME)
        is_plural_ending = word_count == 1 and is_plural(token.key)  # "tandoori nights"
        return is_time_word and (
            is_plural_ending or transcript.is_followed_by(index + 1, Tag.VENUE)
        )
    if word_count > 0 and transcript.is_followed_by(index + 1, Tag.VENUE):
        return True
    if word_count == 0:
        is_verb = transcript.has_word_tag(index, Tag.VERB, *OPINION_VERB_TAGS)
        is_participle = token.key.endswith("ing") and transcript.is_followed_by(
            index + 1, Tag.NOUN, Tag.FOOD
        )
        return (
            not is_verb
            or is_participle
            or transcript.has_word_tag(index, *FOOD_WORD_TAGS, Tag.NOUN)
        )
    if _is_link_word(transcript, index - 1):
        return True
    if transcript.has_word_tag(index, Tag.VERB, Tag.TAKEAWAY, *OPINION_TAGS):
        is_noun = transcript.has_word_tag(index, Tag.NOUN, *FOOD_HEAD_TAGS)
        return is_noun and word_count == 1
    if transcript.has_word_tag(index, Tag.NUMBER):
        return not transcript.is_followed_by(
            index + 1, Tag.NUMBER, Tag.TOPIC, Tag.PERSON, *TIME_TAGS, *FOOD_WORD_TAGS
        )
    is_complete = (
        word_count > 1
        or transcript.tokens[start].is_possessive
        or transcript.has_word_tag(start, Tag.UNKNOWN)
    )
    if is_complete and transcript.has_word_tag(index, Tag.ASPECT, Tag.WHOLE_MEAL):
        return False
    if word_count > 1 and transcript.has_word_tag(index, Tag.TOPIC):
        return False
    return not (is_complete and _starts_clause(transcript, index))


def _links_name_parts(transcript: Transcript, start: int, index: int) -> bool:
    """Tell whether a link word is inside a name ("cedar and sumac"), not after it."""
    is_early = index - start == 1 and not transcript.tokens[start].is_possessive
    if transcript.tokens[index].key in ("the", "by"):
        return False
    if not is_early and not transcript.has_word_tag(index, Tag.NAME_CONNECTOR):
        return False
    return not transcript.get_token(index + 1).boundary and not transcript.has_word_tag(
        index + 1, *FUNCTION_WORD_TAGS, *OPINION_TAGS, *TIME_TAGS, Tag.VERB
    )


def _starts_clause(transcript: Transcript, start: int) -> bool:
    """Tell whether a dish or a topic with its predicate begins at `start`."""
    end = start
    while end - start < MAX_UNCASED_WORD_COUNT and (
        noun_end := transcript.find_end(end, *FOOD_WORD_TAGS)
    ):
        end = noun_end
    predicate_tags = (Tag.COPULA, Tag.AUXILIARY, Tag.VERB, *OPINION_TAGS)
    is_whole_dish = (transcript.find_end(start, Tag.DISH) or start) - start > 1
    return is_whole_dish or (end > start and transcript.is_followed_by(end, *predicate_tags))
