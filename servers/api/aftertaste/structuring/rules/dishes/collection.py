"""Turns dish mentions into dishes, leaving out accompaniments and what was not eaten."""

from collections import defaultdict
from dataclasses import dataclass, field

from aftertaste.structuring.rules.dishes.status import (
    is_absent,
    is_accompaniment,
    is_correction,
    is_eaten,
    is_food,
)
from aftertaste.structuring.rules.opinions.reading import Opinion
from aftertaste.structuring.rules.text.capitals import respell_proper_words
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import find_governor, find_listed_before, is_subject
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_COMPARED_DISH_COUNT = 50


@dataclass(eq=False)
class Dish:
    """`words` holds the keys of the name, without a plural "s"."""

    name: str
    words: set[str]
    mentions: list[Phrase] = field(default_factory=list)
    opinions: list[Opinion] = field(default_factory=list)
    is_eaten: bool = False
    rating: int | None = None


@dataclass(frozen=True)
class DishMentions:
    dishes: dict[Phrase, Dish] = field(default_factory=dict)
    absent: set[Phrase] = field(default_factory=set)
    accompaniments: set[Phrase] = field(default_factory=set)


def collect_dishes(transcript: Transcript, phrases: list[Phrase]) -> DishMentions:
    mentions = DishMentions()
    dishes_by_word: dict[str, list[Dish]] = defaultdict(list)
    previous = NO_PHRASE
    for mention in phrases:
        if not mention.has_tag(Tag.DISH_MENTION):
            continue
        # A later item of a list shares the status of the item before it.
        sibling = NO_PHRASE if is_subject(mention) else find_listed_before(mention)
        is_replacement = previous in mentions.dishes and is_correction(
            transcript, previous, mention
        )
        if is_replacement:
            del mentions.dishes[previous]

        if sibling in mentions.absent or is_absent(transcript, mention):
            mentions.absent.add(mention)
        elif _continues_accompaniments(mention, mentions) or is_accompaniment(
            transcript, previous, mention
        ):
            mentions.accompaniments.add(mention)
        elif is_replacement or is_food(transcript, mention):
            dish = _find_or_create_dish(transcript, mention, dishes_by_word)
            dish.mentions.append(mention)
            is_sibling_eaten = sibling in mentions.dishes and mentions.dishes[sibling].is_eaten
            dish.is_eaten |= is_replacement or is_sibling_eaten or is_eaten(transcript, mention)
            mentions.dishes[mention] = dish
        else:
            continue
        previous = mention
    return mentions


def _continues_accompaniments(mention: Phrase, mentions: DishMentions) -> bool:
    """Recognize "salmon with peas and [mash]", and not "salmon with peas and [the duck]"."""
    has_determiner = mention.find_previous().has_tag(Tag.DETERMINER)
    return not has_determiner and find_listed_before(mention) in mentions.accompaniments


def _find_or_create_dish(
    transcript: Transcript, mention: Phrase, dishes_by_word: dict[str, list[Dish]]
) -> Dish:
    """Resolve a shortened name to the earlier dish: "the pho" after "the beef pho"."""
    words = [key.removesuffix("s") for key in mention.key.split()]
    # "The fried rice and the rice" are two dishes.
    sibling = find_listed_before(mention) if find_governor(mention).has_tag(Tag.AND) else NO_PHRASE
    for dish in reversed(dishes_by_word[words[-1]][-MAX_COMPARED_DISH_COUNT:]):
        if dish.words.issuperset(words) and dish.mentions[-1] is not sibling:
            return dish
    dish = Dish(_format_name(transcript, mention, len(words)), set(words))
    for word in dish.words:
        dishes_by_word[word].append(dish)
    return dish


def _format_name(transcript: Transcript, mention: Phrase, word_count: int) -> str:
    """Quote the name, without the capital of a sentence or the verb in "the soup's great"."""
    name = transcript.get_name(mention.start, mention.start + word_count)
    starts_sentence = transcript.tokens[mention.start].boundary == Boundary.SENTENCE
    return respell_proper_words(name.lower() if starts_sentence and name[1:].islower() else name)
