"""Merges each run of nouns and their modifiers into one mention of a dish, component or topic."""

from enum import Enum, auto

from aftertaste.structuring.rules.lexicon import is_plural
from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase, link_phrases
from aftertaste.structuring.rules.tags import (
    DEGREE_TAGS,
    FOOD_HEAD_TAGS,
    FOOD_WORD_TAGS,
    FUNCTION_WORD_TAGS,
    OPINION_TAGS,
    TIME_TAGS,
    Tag,
)
from aftertaste.structuring.rules.transcript import Transcript

MAX_RUN_LENGTH = 7
INGREDIENT_TAGS = (Tag.FOOD, Tag.FLAVORING)
KEPT_TOPIC_TAGS = frozenset({Tag.WHOLE_MEAL, Tag.TOPIC, Tag.ASPECT})
SAUCE_WORDS = frozenset({"sauce", "oil", "broth", "gravy"})
TOPIC_TAGS = (Tag.TOPIC, Tag.WHOLE_MEAL, Tag.GENERIC_VENUE, Tag.NOT_RESTAURANT, *TIME_TAGS)


class Role(Enum):
    """What a phrase can be within a noun phrase."""

    HEAD = auto()
    PART = auto()
    MODIFIER = auto()
    UNKNOWN = auto()
    NOUN = auto()
    TOPIC = auto()
    NONE = auto()


Run = list[tuple[Phrase, Role]]


def merge_mentions(transcript: Transcript, phrases: list[Phrase]) -> list[Phrase]:
    runs: list[Run] = []
    for phrase in phrases:
        role = _get_role(phrase)
        if runs and (_joins_ingredients(runs[-1], phrase) or _joins_sauce(runs[-1], phrase)):
            runs[-1].append((phrase, Role.MODIFIER))
        elif runs and _continues_run(transcript, runs[-1], phrase, role):
            runs[-1].append((phrase, role))
        else:
            runs.append([(phrase, role)])
    return link_phrases([_merge_run(run) for run in runs])


def _get_role(phrase: Phrase) -> Role:
    previous = phrase.find_previous()
    follows_determiner = previous.has_tag(Tag.DETERMINER)
    is_predicate = phrase.find_previous(*DEGREE_TAGS, Tag.NEGATION).has_tag(Tag.COPULA)
    precedes_food = phrase.find_next().has_tag(*FOOD_WORD_TAGS, Tag.UNKNOWN)
    is_attributive = precedes_food and not is_predicate and previous.key != "too"

    is_one_word = phrase.end - phrase.start == 1
    if (
        phrase.has_tag(Tag.GOOD_QUALITY)
        and is_one_word
        and is_attributive
        and previous.key == "the"
    ):
        return Role.MODIFIER
    if phrase.has_tag(*FUNCTION_WORD_TAGS, *OPINION_TAGS, Tag.PERSON):
        is_noun = follows_determiner and phrase.find_next().has_tag(Tag.COPULA)
        is_food_word = phrase.has_tag(*FOOD_WORD_TAGS) and (is_attributive or is_noun)
        if not is_food_word:
            return Role.NONE
    if phrase.has_tag(*FOOD_HEAD_TAGS):
        is_verb = phrase.has_tag(Tag.VERB) and previous.has_tag(Tag.SUBJECT_PRONOUN)
        return Role.NONE if is_verb else Role.HEAD
    if phrase.has_tag(Tag.FOOD_MODIFIER, Tag.NAME_CONNECTOR) and is_attributive:
        return Role.MODIFIER
    if phrase.has_tag(Tag.FLAVORING, Tag.COMPONENT):
        return Role.PART
    if phrase.has_tag(Tag.FOOD_MODIFIER) and phrase.find_next().has_tag(Tag.COPULA):
        # The modifier stands for the dish: "the Hawaiian was", "the veggie supreme was".
        is_name = follows_determiner or previous.has_tag(*FOOD_WORD_TAGS)
        return Role.UNKNOWN if is_name else Role.NONE
    is_verb = phrase.has_tag(Tag.VERB) and not follows_determiner
    if is_verb and not phrase.find_next().has_tag(Tag.COPULA):
        return Role.NONE
    if phrase.has_tag(*TOPIC_TAGS):
        return Role.TOPIC
    if phrase.has_tag(Tag.UNKNOWN):
        is_verb = previous.has_tag(Tag.SUBJECT_PRONOUN, Tag.NEGATION) or previous.key == "to"
        return Role.NONE if is_predicate or is_verb or previous.key == "too" else Role.UNKNOWN
    if phrase.has_tag(Tag.VERB, Tag.GIVEN_NAME) and follows_determiner and precedes_food:
        return Role.MODIFIER
    if phrase.has_tag(Tag.NOUN, Tag.VENUE):
        return Role.NOUN if follows_determiner else Role.TOPIC
    return Role.NONE


def _continues_run(transcript: Transcript, run: Run, phrase: Phrase, role: Role) -> bool:
    last, last_role = run[-1]
    if phrase.boundary or len(run) >= MAX_RUN_LENGTH or Role.NONE in (role, last_role):
        return False
    if last_role is Role.TOPIC:
        return False
    if role in (Role.TOPIC, Role.NOUN):
        is_compound = phrase.has_tag(Tag.GENERIC_VENUE, Tag.SERVING, Tag.WHOLE_MEAL)
        return last_role in (Role.MODIFIER, Role.NOUN) or (is_compound and not is_plural(last.key))
    heads = [member for member, member_role in run if member_role is Role.HEAD]
    if (
        not heads
        or role is Role.UNKNOWN
        or phrase.key in SAUCE_WORDS
        or phrase.has_tag(Tag.NAME_CONNECTOR)
    ):
        return True
    return last_role is Role.MODIFIER or not _starts_next_dish(transcript, heads[-1], phrase)


def _starts_next_dish(transcript: Transcript, head: Phrase, phrase: Phrase) -> bool:
    """Separate dishes that were listed without a pause: "pad thai green curry"."""
    if is_plural(head.key):
        return True
    is_one_word = phrase.end - phrase.start == 1
    if not head.has_tag(Tag.DISH) or phrase.has_tag(Tag.DISH_FORM, Tag.COMPONENT):
        return False
    if transcript.has_word_tag(head.end - 1, Tag.DISH_FORM):
        return True
    if head.end - head.start > 1:
        return not (is_one_word and phrase.has_tag(Tag.DISH))
    return False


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
    if last.has_tag(Tag.SERVING) and not roles.isdisjoint({Role.HEAD, Role.PART}):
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
