"""Tests on one dish mention: was it eaten, is it a side, is it taken back, is it food at all."""

from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    LEAD_TAGS,
    find_copula,
    find_governor,
    find_lead_start,
    find_listed_after,
    find_listed_before,
    find_restaurant_after,
    find_subject,
    is_subject,
)
from aftertaste.structuring.rules.text.tags import (
    DEGREE_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    QUALITY_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_ACCOMPANIMENT_DISTANCE = 10
MAX_ABSENCE_DISTANCE = 5
MAX_CORRECTION_DISTANCE = 7
QUANTITY_WORDS = frozenset({"much", "enough", "mostly", "more"})


def is_eaten(transcript: Transcript, mention: Phrase) -> bool:
    return transcript.is_preceded_by(find_lead_start(mention), Tag.EATEN)


def is_absent(transcript: Transcript, mention: Phrase) -> bool:
    """Recognize a dish that was sold out, only considered, or on another table."""
    lead_start = find_lead_start(mention)
    governor = find_governor(mention)
    if transcript.is_preceded_by(lead_start, Tag.NOT_EATEN_BEFORE):
        # In unpunctuated text the cue may end the previous clause: "no room for the soup was".
        is_new_subject = find_copula(mention).has_tag(Tag.SINGULAR_COPULA, Tag.PLURAL_COPULA)
        return not is_new_subject and not governor.has_tag(*OPINION_TAGS)
    if governor.key == "not" and not transcript.is_preceded_by(lead_start, Tag.EXCEPTION):
        return not is_subject(mention)
    return _is_eaten_by_other_diner(transcript, governor) or _has_absence_after(transcript, mention)


def is_accompaniment(transcript: Transcript, previous: Phrase, mention: Phrase) -> bool:
    """Recognize "salmon with [peas]", "it came with [rice]" and "better than [the soup]"."""
    governor = find_governor(mention)
    if previous is NO_PHRASE or is_eaten(transcript, mention):
        return False
    if _is_predicate_noun(previous, mention):
        return True
    if mention.find_previous(*QUALITY_TAGS).key == "of":
        governor = mention.find_previous(*QUALITY_TAGS)  # "a pile of cold [cheese]"
    if not governor.has_tag(Tag.ACCOMPANIMENT):
        return _completes_description(transcript, mention) and find_copula(mention) is NO_PHRASE
    if governor.find_previous() is previous:
        return True
    has_own_opinion = (
        find_copula(mention) is not NO_PHRASE
        or mention.find_next(across=Boundary.COMMA).key == "which"
        or governor.find_previous().has_tag(Tag.RATING)
        or transcript.is_preceded_by(find_lead_start(mention), Tag.SAME_BEFORE, Tag.IMPERATIVE)
    )
    return (
        not has_own_opinion
        and mention.start - previous.end <= MAX_ACCOMPANIMENT_DISTANCE
        and transcript.get_boundary_between(previous.end, mention.start) < Boundary.SENTENCE
    )


def is_correction(transcript: Transcript, previous: Phrase, mention: Phrase) -> bool:
    """Tell whether `mention` replaces `previous`: "the chicken, sorry, no, the lamb"."""
    marker = previous.find_next(across=Boundary.SENTENCE)
    if (
        mention.start - previous.end > MAX_CORRECTION_DISTANCE
        or not transcript.find_end(marker.start, Tag.CORRECTION)
        or transcript.has_phrase_between(previous.end, mention.start, *OPINION_TAGS)
    ):
        return False
    is_direct = marker.find_next(*LEAD_TAGS, across=Boundary.COMMA) is mention
    return is_direct or (
        transcript.has_phrase_between(previous.end, mention.start, Tag.STRONG_CORRECTION)
    )


def is_food(transcript: Transcript, mention: Phrase) -> bool:
    """Accept a listed dish, and words outside the lexicon that stand where a dish would."""
    if not mention.has_tag(Tag.UNLISTED):
        return True
    has_determiner = mention.find_previous().has_tag(Tag.DETERMINER)
    governor = find_governor(mention)
    if is_eaten(transcript, mention) or governor.has_tag(*OPINION_VERB_TAGS, Tag.IMPERATIVE):
        return has_determiner or mention.find_next().has_tag(Tag.AND)
    if has_determiner:
        return _is_food_after_determiner(mention)
    if find_copula(find_restaurant_after(mention)) is not NO_PHRASE:
        return True
    copula = find_copula(mention)
    if copula is not NO_PHRASE:
        # "Sequoia is great" and "our server Denise was" are about a restaurant and a person.
        is_capitalized = transcript.tokens[mention.start].text.istitle()
        is_proper_noun = is_capitalized and mention.boundary < Boundary.SENTENCE
        return not is_proper_noun and copula.key not in ("is", "are")
    next_phrase = mention.find_next(Tag.ADVERB, across=Boundary.COMMA)
    return mention.boundary > Boundary.NONE and next_phrase.has_tag(Tag.HEDGE, *OPINION_TAGS)


def _is_food_after_determiner(mention: Phrase) -> bool:
    governor = find_governor(mention)
    if any(
        find(mention) is not NO_PHRASE
        for find in (find_copula, find_listed_before, find_listed_after)
    ):
        return True
    if governor.has_tag(Tag.COPULA) or governor.key == "for":  # "the highlight was the [dish]"
        return mention.find_previous().key == "the"
    next_phrase = mention.find_next(*DEGREE_TAGS, across=Boundary.COMMA)
    return not governor.has_tag(Tag.PREPOSITION) and (
        next_phrase.has_tag(*OPINION_TAGS, Tag.SUBJECT_PRONOUN, Tag.RATING_LINK)
        or find_restaurant_after(mention) is not NO_PHRASE
    )


def _completes_description(transcript: Transcript, mention: Phrase) -> bool:
    """Recognize "drowning in [cheese]", "had no [chicken]" and "too much [rice]"."""
    previous = mention.find_previous()
    is_open_ended = transcript.has_word_tag(
        previous.end - 1, Tag.PREPOSITION, Tag.NEGATION, Tag.VERB
    )
    return previous.key in QUANTITY_WORDS or (previous.has_tag(*QUALITY_TAGS) and is_open_ended)


def _is_predicate_noun(previous: Phrase, mention: Phrase) -> bool:
    """Recognize "it was the best [burger]", which describes `previous` and is no new dish."""
    adjective = mention.find_previous()
    subject = find_subject(adjective)
    has_article = adjective.find_previous(*DEGREE_TAGS).has_tag(Tag.DETERMINER)
    is_about_previous = subject is previous or subject.has_tag(Tag.REFERENCE_PRONOUN)
    return has_article and adjective.has_tag(*OPINION_TAGS) and is_about_previous


def _is_eaten_by_other_diner(transcript: Transcript, verb: Phrase) -> bool:
    return (
        verb.has_tag(Tag.EATEN)
        and not verb.find_previous().has_tag(Tag.SUBJECT_PRONOUN)
        and transcript.has_phrase_between(
            verb.start - MAX_ABSENCE_DISTANCE, verb.start, Tag.OTHER_DINER
        )
    )


def _has_absence_after(transcript: Transcript, mention: Phrase) -> bool:
    """Search for "was sold out" before the next noun or the next opinion of the taste."""
    phrase = mention
    for _ in range(MAX_ABSENCE_DISTANCE):
        phrase = phrase.find_next(across=Boundary.COMMA)
        if transcript.find_end(phrase.start, Tag.NOT_EATEN_AFTER):
            return True
        is_tasted = phrase.has_tag(*OPINION_TAGS) and not transcript.is_preceded_by(
            phrase.start, Tag.HYPOTHETICAL
        )
        if is_tasted or phrase.has_tag(Tag.DISH_MENTION, Tag.TOPIC_MENTION, Tag.COMPONENT_MENTION):
            break
    return False
