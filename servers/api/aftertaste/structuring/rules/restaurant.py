"""Chooses the restaurant under review by scoring each candidate name on its form and context."""

from collections.abc import Iterator
from dataclasses import dataclass

from aftertaste.structuring.rules.known_names import EXACT_SIMILARITY, KnownNames, NameMatch
from aftertaste.structuring.rules.name_spans import (
    LINK_WORDS,
    find_capitalized_spans,
    find_name_starts,
    find_uncased_spans,
)
from aftertaste.structuring.rules.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    PERSON_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Span, Transcript
from aftertaste.structuring.word_lists import read_sections

MIN_SCORE = 3.0
KNOWN_NAME_SCORE = 6.0
CAPITALIZED_SCORE = 2.0
SCORE_LOSS_PER_SIMILARITY_POINT = 0.15
# Capitals show that the writer knew the words, so only a slight misspelling is corrected.
MIN_CAPITALIZED_SIMILARITY = 90.0
OPENING_WORD_COUNT = 12
MAX_CORRECTION_DISTANCE = 3
VENUE_WORDS = set(read_sections("restaurant_cues.txt")[Tag.VENUE])
COMMON_NOUN_TAGS = (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE, Tag.PERSON, *TIME_TAGS)


@dataclass(frozen=True, slots=True)
class NameCandidate:
    span: Span
    form_score: float
    known_name: str | None = None


@dataclass(frozen=True, slots=True)
class Restaurant:
    """`name_spans` covers every restaurant that the transcript names, this one included."""

    name: str
    is_known: bool
    name_spans: list[Span]


def find_restaurant(
    transcript: Transcript, rating_spans: list[Span], known_restaurants: list[str]
) -> Restaurant | None:
    known_names = KnownNames(known_restaurants)
    candidates = list(_propose_candidates(transcript, rating_spans, known_names))
    rating_starts = {span.start for span in rating_spans}
    scores = {
        candidate: candidate.form_score + _score_context(transcript, candidate.span, rating_starts)
        for candidate in candidates
    }
    eligible = [
        candidate
        for candidate in candidates
        if scores[candidate] >= MIN_SCORE and not _is_other_restaurant(transcript, candidate.span)
    ]
    if not eligible:
        return None
    # A name that the speaker takes back loses to any other, and still wins if it is alone.
    best = max(
        eligible,
        key=lambda candidate: (
            not (_is_retracted(transcript, candidate.span) and _has_rival(candidate, eligible)),
            scores[candidate],
            candidate.span.end - candidate.span.start,
        ),
    )
    keys = transcript.get_keys(best.span.start, best.span.end)
    known_name = best.known_name or known_names.complete_name(keys, VENUE_WORDS)
    other_spans = [
        candidate.span for candidate in candidates if candidate.form_score >= KNOWN_NAME_SCORE
    ]
    return Restaurant(
        name=known_name or _format_name(transcript, best.span),
        is_known=known_name is not None,
        name_spans=[best.span, *other_spans],
    )


def _propose_candidates(
    transcript: Transcript, rating_spans: list[Span], known_names: KnownNames
) -> Iterator[NameCandidate]:
    capitalized_spans = find_capitalized_spans(transcript)
    capitalized_by_index = {
        index: span for span in capitalized_spans for index in range(span.start, span.end)
    }
    starts = find_name_starts(transcript, rating_spans)
    fuzzy_starts = {*starts, *capitalized_by_index, *range(OPENING_WORD_COUNT)}
    matches = list(known_names.find_exact_matches(transcript))
    matched_indexes = {
        index for match in matches for index in range(match.span.start, match.span.end)
    }
    matches += [
        match
        for match in known_names.find_similar_matches(transcript, sorted(fuzzy_starts))
        if matched_indexes.isdisjoint(range(match.span.start, match.span.end))
    ]
    for match in matches:
        if _agrees_with_capitals(transcript, match, capitalized_by_index.get(match.span.start)):
            yield NameCandidate(match.span, _score_match(transcript, match), match.name)
    for span in capitalized_spans:
        if not _is_listed_phrase(transcript, span):
            yield NameCandidate(span, CAPITALIZED_SCORE + _score_form(transcript, span))
    for span in find_uncased_spans(transcript, starts, rating_spans):
        is_capitalized = any(index in capitalized_by_index for index in range(span.start, span.end))
        if not is_capitalized and not _is_description(transcript, span):
            yield NameCandidate(span, _score_form(transcript, span))


def _agrees_with_capitals(
    transcript: Transcript, match: NameMatch, capitalized_span: Span | None
) -> bool:
    """Reject a match with part of a longer name: "The Crown" in "The Crown and Anchor"."""
    if capitalized_span is None:
        return True
    outside_indexes = [
        *range(capitalized_span.start, match.span.start),
        *range(match.span.end, capitalized_span.end),
    ]
    return match.similarity >= MIN_CAPITALIZED_SIMILARITY and all(
        transcript.has_word_tag(index, Tag.DETERMINER, Tag.GENERIC_VENUE, *OPINION_TAGS)
        for index in outside_indexes
    )


def _score_match(transcript: Transcript, match: NameMatch) -> float:
    span = match.span
    is_one_common_word = span.end - span.start == 1 and not (
        transcript.has_word_tag(span.start, Tag.UNKNOWN)
        or transcript.tokens[span.start].is_possessive
    )
    is_inexact_food = match.similarity < EXACT_SIMILARITY and _has_only_food(transcript, span)
    if (
        is_one_common_word
        or is_inexact_food
        or Tag.DISH in transcript.get_tags(span.start, span.end)
    ):
        return CAPITALIZED_SCORE
    loss = (EXACT_SIMILARITY - match.similarity) * SCORE_LOSS_PER_SIMILARITY_POINT
    return KNOWN_NAME_SCORE - loss


def _score_form(transcript: Transcript, span: Span) -> float:
    indexes = range(span.start, span.end)
    is_compound = len(indexes) > 1
    evidence = (
        (0.5, is_compound),
        (2.0, is_compound and transcript.has_word_tag(span.end - 1, Tag.VENUE)),
        (1.0, is_compound and transcript.has_word_tag(span.start, Tag.NAME_PREFIX)),
        (1.0, any(transcript.tokens[index].is_possessive for index in indexes)),
        (0.5, any(transcript.has_word_tag(index, Tag.UNKNOWN) for index in indexes)),
        (-1.0, _has_only_food(transcript, span)),
        (-0.5, transcript.has_word_tag(span.end - 1, Tag.DISH)),
        (-1.5, not is_compound and transcript.has_word_tag(span.start, *PERSON_TAGS)),
    )
    return sum(score for score, is_present in evidence if is_present)


def _score_context(transcript: Transcript, span: Span, rating_starts: set[int]) -> float:
    start = transcript.include_article(span.start)
    has_cue = _has_name_cue(transcript, start)
    isolation = min(transcript.get_token(start).boundary, transcript.get_token(span.end).boundary)
    evidence = (
        (2.0, has_cue),
        (1.0, has_cue and start == span.start),
        (1.0, not has_cue and transcript.is_preceded_by(start, Tag.WEAK_NAME_BEFORE)),
        (1.0, start < OPENING_WORD_COUNT),
        (0.5, start == 0 or isolation > Boundary.NONE),
        (1.5, isolation == Boundary.SENTENCE and not transcript.has_word_tag(start, *OPINION_TAGS)),
        (1.5, span.end in rating_starts or transcript.find_end(span.end, Tag.NAME_AFTER)),
        (-2.0, not has_cue and transcript.is_preceded_by(start, Tag.PERSON_BEFORE)),
        (-2.0, not has_cue and transcript.is_followed_by(span.end, *FOOD_HEAD_TAGS)),
        (-2.0, start < span.start and transcript.is_preceded_by(start, Tag.EATEN) and not has_cue),
    )
    return sum(score for score, is_present in evidence if is_present)


def _has_name_cue(transcript: Transcript, start: int) -> bool:
    if transcript.get_token(start - 1).key == "to":  # "took Mum to"
        if transcript.has_word_tag(start - 2, *PERSON_TAGS):
            return True
    is_same_sentence = transcript.get_token(start).boundary < Boundary.SENTENCE
    return is_same_sentence and transcript.find_start(start, Tag.NAME_BEFORE) is not None


def _is_other_restaurant(transcript: Transcript, span: Span) -> bool:
    start = transcript.include_article(span.start)
    # The longer cue decides: "stopped by" names this restaurant, and "by" a neighbor.
    cue_start = transcript.find_start(start, Tag.NAME_BEFORE, Tag.OTHER_NAME_BEFORE)
    is_other_cue = cue_start is not None and Tag.OTHER_NAME_BEFORE in transcript.get_tags(
        cue_start, start
    )
    return (is_other_cue and not transcript.get_token(start).boundary) or transcript.is_followed_by(
        span.end, Tag.OTHER_NAME_AFTER
    )


def _is_retracted(transcript: Transcript, span: Span) -> bool:
    return transcript.find_end(span.end, Tag.CORRECTION) is not None or (
        transcript.has_phrase_between(
            span.end, span.end + MAX_CORRECTION_DISTANCE, Tag.STRONG_CORRECTION
        )
    )


def _has_rival(candidate: NameCandidate, candidates: list[NameCandidate]) -> bool:
    return any(other.span.start >= candidate.span.end for other in reversed(candidates))


def _has_only_food(transcript: Transcript, span: Span) -> bool:
    if transcript.has_word_tag(span.end - 1, Tag.VENUE) and not transcript.has_word_tag(
        span.end - 1, Tag.DISH
    ):
        return False
    index: int | None = span.start
    while index is not None and index < span.end:
        index = transcript.find_end(index, *FOOD_WORD_TAGS)
    return index is not None


def _is_listed_phrase(transcript: Transcript, span: Span) -> bool:
    """Tell whether capitals mark something else: "Pad Thai", "Deliveroo", "Mum", "Italian"."""
    start = span.start + (transcript.tokens[span.start].key == "the")
    tags = transcript.get_tags(start, span.end)
    is_possessive = transcript.tokens[span.end - 1].is_possessive
    return (
        not tags.isdisjoint({Tag.DISH, Tag.FOOD_MODIFIER, Tag.NOT_RESTAURANT, *TIME_TAGS})
        or (Tag.PERSON in tags and not is_possessive)
        or (transcript.find_end(start, Tag.DISH) or 0) > span.end
    )


def _is_description(transcript: Transcript, span: Span) -> bool:
    """Tell whether uncased words are ordinary speech: "at the wrong door", "from work"."""
    last = span.end - 1
    if _is_listed_phrase(transcript, span) or _has_only_food(transcript, span):
        return True
    if span.start == last:
        is_noun = transcript.has_word_tag(last, Tag.NOUN) and (
            transcript.get_token(last - 1).key == "the"
        )
        is_name = transcript.has_word_tag(last, Tag.UNKNOWN, Tag.GIVEN_NAME)
        return not (is_noun or is_name or transcript.tokens[last].is_possessive)
    if transcript.has_word_tag(
        last, Tag.TOPIC, Tag.GENERIC_VENUE, Tag.WHOLE_MEAL
    ) and transcript.has_word_tag(last - 1, *OPINION_TAGS, Tag.REMARK):
        return True
    if transcript.has_word_tag(last, Tag.VENUE):
        return transcript.get_token(span.start - 1).key == "the" and all(
            transcript.has_word_tag(
                index, Tag.GENERIC_VENUE, Tag.TOPIC, Tag.DISH, Tag.FOOD_MODIFIER, Tag.ADJECTIVE
            )
            for index in range(span.start, span.end)
        )
    if transcript.has_word_tag(last, *COMMON_NOUN_TAGS):
        has_article = transcript.include_article(span.start) < span.start
        if (
            transcript.has_word_tag(span.start, Tag.NUMBER)
            and transcript.get_token(span.start - 1).key == "at"
        ):
            return True
        is_occasion = transcript.has_word_tag(span.start, Tag.TOPIC)
        return has_article or (is_occasion and not _has_name_cue(transcript, span.start))
    return transcript.has_word_tag(last, *FUNCTION_WORD_TAGS, Tag.ADJECTIVE)


def _format_name(transcript: Transcript, span: Span) -> str:
    text = transcript.get_text(span.start, span.end)
    if text[1:] != text[1:].lower():
        return text
    first_word, *words = text.split()
    capitalized_words = (word if word in LINK_WORDS else word.capitalize() for word in words)
    return " ".join([first_word.capitalize(), *capitalized_words])
