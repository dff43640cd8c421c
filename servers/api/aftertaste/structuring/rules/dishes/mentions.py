"""Merges each run of nouns and their modifiers into one mention of a dish, component or topic."""

from aftertaste.structuring.rules.dishes.noun_roles import Role, get_role
from aftertaste.structuring.rules.text.lexicon import is_plural
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase, link_phrases
from aftertaste.structuring.rules.text.tags import (
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_RUN_LENGTH = 7
INGREDIENT_TAGS = (Tag.FOOD, Tag.FLAVORING)
KEPT_TOPIC_TAGS = frozenset({Tag.WHOLE_MEAL, Tag.TOPIC, Tag.ASPECT})
SAUCE_WORDS = frozenset({"sauce", "oil", "broth", "gravy"})


Run = list[tuple[Phrase, Role]]


def merge_mentions(transcript: Transcript, phrases: list[Phrase]) -> list[Phrase]:
    runs: list[Run] = []
    for phrase in phrases:
        role = get_role(phrase)
        if runs and (_joins_ingredients(runs[-1], phrase) or _joins_sauce(runs[-1], phrase)):
            runs[-1].append((phrase, Role.MODIFIER))
        elif runs and _continues_run(transcript, runs[-1], phrase, role):
            runs[-1].append((phrase, role))
        else:
            runs.append([(phrase, role)])
    return link_phrases([_merge_run(run) for run in runs])


def _continues_run(transcript: Transcript, run: Run, phrase: Phrase, role: Role) -> bool:
    last, last_role = run[-1]
    if phrase.boundary or len(run) >= MAX_RUN_LENGTH:
        return False
    if role is Role.NONE or last_role in (Role.NONE, Role.TOPIC):
        return False
    if role in (Role.TOPIC, Role.NOUN):
        is_compound = phrase.has_tag(Tag.GENERIC_VENUE, Tag.SERVING)
        return last_role in (Role.MODIFIER, Role.NOUN) or (is_compound and not is_plural(last.key))
    heads = [member for member, member_role in run if member_role is Role.HEAD]
    if not heads or last_role is Role.MODIFIER:
        return True
    is_name_tail = phrase.has_tag(Tag.UNKNOWN, Tag.NAME_CONNECTOR) or phrase.key in SAUCE_WORDS
    return is_name_tail or not _starts_next_dish(transcript, heads[-1], phrase)


def _starts_next_dish(transcript: Transcript, head: Phrase, phrase: Phrase) -> bool:
    """Separate dishes that were listed without a pause: "pad thai green curry"."""
    if is_plural(head.key):
        return True
    if not head.has_tag(Tag.DISH) or phrase.has_tag(Tag.DISH_FORM, Tag.COMPONENT):
        return False
    is_variety = phrase.has_tag(Tag.DISH) and phrase.is_one_word  # "chicken tikka [biryani]"
    is_complete = not head.is_one_word and not is_variety
    return is_complete or transcript.has_word_tag(head.end - 1, Tag.DISH_FORM)


def _joins_ingredients(run: Run, phrase: Phrase) -> bool:
    """Tell whether `phrase` is the "and" inside one name: "leek and potato soup"."""
    last, last_role = run[-1]
    second = phrase.find_next()
    if phrase.key != "and" or phrase.boundary or last_role not in (Role.HEAD, Role.PART):
        return False
    if not last.has_tag(*INGREDIENT_TAGS) or not second.has_tag(*FOOD_WORD_TAGS):
        return False
    if second.has_tag(Tag.FLAVORING):
        return not is_plural(last.key) or second.find_next() is NO_PHRASE
    head = second.find_next()
    if head.has_tag(Tag.SINGULAR_COPULA):
        return run[0][0].find_previous().has_tag(Tag.DETERMINER)
    if is_plural(last.key) or not head.has_tag(*FOOD_HEAD_TAGS, Tag.UNKNOWN):
        return last_role is Role.PART and second.has_tag(*FOOD_HEAD_TAGS)
    has_two_subjects = head.find_next().has_tag(Tag.PLURAL_COPULA) and not is_plural(head.key)
    return second.has_tag(*INGREDIENT_TAGS) and not has_two_subjects


def _joins_sauce(run: Run, phrase: Phrase) -> bool:
    """Tell whether `phrase` is the "in" of "beef in black bean sauce"."""
    if phrase.key != "in" or phrase.boundary or run[-1][1] is not Role.HEAD:
        return False
    first = phrase.find_next()
    return (
        first.has_tag(*FOOD_WORD_TAGS)
        and first.find_next(*FOOD_HEAD_TAGS, Tag.FLAVORING).key in SAUCE_WORDS
    )


def _merge_run(run: Run) -> Phrase:
    first, first_role = run[0]
    if first_role is Role.NONE:
        return first
    name_run = _remove_trailing_word(run)
    return Phrase(
        start=first.start,
        end=run[-1][0].end,
        key=" ".join(phrase.key for phrase, _ in name_run),
        tags=_classify_run(name_run),
        boundary=first.boundary,
    )


def _remove_trailing_word(run: Run) -> Run:
    """Reduce "pizza crust" to "pizza", and drop a modifier that has no noun after it."""
    if len(run) == 1:
        return run
    (previous, _), (last, last_role) = run[-2:]
    is_part_of_dish = (
        last.has_tag(Tag.COMPONENT) and last.key not in SAUCE_WORDS and previous.has_tag(Tag.DISH)
    )
    return run[:-1] if is_part_of_dish or last_role is Role.MODIFIER else run


def _classify_run(run: Run) -> frozenset[Tag]:
    last, last_role = run[-1]
    roles = {role for _, role in run}
    if last.has_tag(Tag.SERVING) and any(role in (Role.HEAD, Role.PART) for _, role in run[:-1]):
        return frozenset({Tag.DISH_MENTION})
    if last_role in (Role.TOPIC, Role.NOUN):
        return frozenset({Tag.TOPIC_MENTION}) | (last.tags & KEPT_TOPIC_TAGS)
    has_named_head = any(phrase.has_tag(Tag.DISH) or phrase.key == "in" for phrase, _ in run)
    if last_role is Role.PART and last.has_tag(Tag.COMPONENT) and not has_named_head:
        return frozenset({Tag.COMPONENT_MENTION})
    if Role.HEAD in roles:
        return frozenset({Tag.DISH_MENTION})
    if Role.UNKNOWN in roles:
        return frozenset({Tag.DISH_MENTION, Tag.UNLISTED})
    return frozenset({Tag.COMPONENT_MENTION})
