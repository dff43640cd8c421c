"""Groups the dishes of a list, which share the opinions that come before or after it."""

from aftertaste.structuring.rules.dishes.collection import Dish
from aftertaste.structuring.rules.dishes.status import is_eaten
from aftertaste.structuring.rules.text.lexicon import is_plural
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    find_copula,
    find_governor,
    find_listed_before,
    is_subject,
)
from aftertaste.structuring.rules.text.tags import OPINION_VERB_TAGS, Tag
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_GROUP_SIZE = 12


def group_mentions(transcript: Transcript, dishes: dict[Phrase, Dish]) -> list[list[Phrase]]:
    lists: list[list[Phrase]] = []
    for mention in dishes:
        if lists and len(lists[-1]) < MAX_GROUP_SIZE and _continues_list(lists[-1][-1], mention):
            lists[-1].append(mention)
        else:
            lists.append([mention])
    return [
        group
        for mentions in lists
        for part in _split_unconnected_tail(mentions)
        for group in _split_list(transcript, part)
    ]


def _continues_list(previous: Phrase, mention: Phrase) -> bool:
    listed_before = find_listed_before(mention)
    # An accompaniment may stand between them: "the salmon with peas and the duck".
    return previous in (listed_before, find_governor(listed_before).find_previous())


def _split_unconnected_tail(mentions: list[Phrase]) -> list[list[Phrase]]:
    """Separate a last dish that no comma, "and" or "all" connects with those before it."""
    last = mentions[-1]
    is_connected = (
        find_governor(last) is NO_PHRASE
        or find_governor(last).has_tag(Tag.AND)
        or last.find_next(Tag.COPULA).has_tag(Tag.COLLECTIVE)
    )
    return [mentions] if is_connected or len(mentions) == 1 else [mentions[:-1], [last]]


def _split_list(transcript: Transcript, mentions: list[Phrase]) -> list[list[Phrase]]:
    """Separate the subject of a new clause: "I loved the soup and | the bread was stale"."""
    subject_count = _count_subjects(transcript, mentions)
    if subject_count in (0, len(mentions)):
        return [mentions]
    return [mentions[:-subject_count], mentions[-subject_count:]]


def _count_subjects(transcript: Transcript, mentions: list[Phrase]) -> int:
    """Count the last mentions that belong to the following predicate alone, or return 0."""
    first, last = mentions[0], mentions[-1]
    copula = find_copula(last)
    governor = find_governor(first)
    has_opinion_before = governor.has_tag(*OPINION_VERB_TAGS)
    if copula is NO_PHRASE:
        return 1 if has_opinion_before and is_subject(last) else 0
    is_object = (
        has_opinion_before
        or governor.has_tag(Tag.PREPOSITION, Tag.COPULA)
        or is_eaten(transcript, first)
    )
    if copula.has_tag(Tag.SINGULAR_COPULA):
        return 1 if is_object or last.find_previous().has_tag(Tag.DETERMINER) else 0
    is_collective = last.find_next(Tag.COPULA).has_tag(Tag.COLLECTIVE)
    if not is_object or (is_collective and not has_opinion_before):
        return 0
    needs_two_subjects = copula.has_tag(Tag.PLURAL_COPULA) and not is_plural(last.key)
    return 2 if is_collective or needs_two_subjects else 1
