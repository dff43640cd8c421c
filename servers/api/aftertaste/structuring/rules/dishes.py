"""Turns dish mentions into dishes, leaving out accompaniments and what was not eaten."""

from collections import defaultdict
from dataclasses import dataclass, field

from aftertaste.structuring.rules.opinions import Opinion
from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.syntax import (
    LEAD_TAGS,
    find_copula,
    find_governor,
    find_lead_start,
    is_subject,
)
from aftertaste.structuring.rules.tags import (
    DEGREE_TAGS,
    OPINION_TAGS,
    OPINION_VERB_TAGS,
    QUALITY_TAGS,
    Tag,
)
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Transcript

MAX_ACCOMPANIMENT_DISTANCE = 10
MAX_ABSENCE_DISTANCE = 5
MAX_CORRECTION_DISTANCE = 7
MAX_COMPARED_DISH_COUNT = 50


@dataclass(eq=False)
class Dish:
    name: str
    words: set[str]
    mentions: list[Phrase] = field(default_factory=list)
    opinions: list[Opinion] = field(default_factory=list)
    is_eaten: bool = False
    rating: int | None = None


@dataclass(frozen=True)
class DishMentions:
    """`absent` holds the mentions of dishes that were not eaten. Accompaniments are in neither."""

    dishes: dict[Phrase, Dish]
    absent: set[Phrase]


def collect_dishes(transcript: Transcript, phrases: list[Phrase]) -> DishMentions:
    result = DishMentions(dishes={}, absent=set())
    dishes_by_word: dict[str, list[Dish]] = defaultdict(list)
    accompaniments: set[Phrase] = set()
    mentions = [phrase for phrase in phrases if phrase.has_tag(Tag.DISH_MENTION)]
    previous = NO_PHRASE
    for mention in mentions:
        is_listed = find_listed_before(mention) is previous is not NO_PHRASE
        inherits = is_listed and not is_subject(mention)
        is_bare = not mention.find_previous().has_tag(Tag.DETERMINER)
        previous_dish = result.dishes.get(previous)
        is_eaten = transcript.is_preceded_by(find_lead_start(mention), Tag.EATEN)
        if previous_dish and _replaces(transcript, previous, mention):
            del result.dishes[previous]
            is_eaten = True
        if _is_absent(transcript, mention) or (inherits and previous in result.absent):
            result.absent.add(mention)
        elif (is_listed and is_bare and previous in accompaniments) or (
            not is_eaten and _is_accompaniment(transcript, previous, mention)
        ):
            accompaniments.add(mention)
        elif not mention.has_tag(Tag.UNLISTED) or _is_in_dish_position(
            transcript, mention, is_eaten
        ):
            dish = _find_or_create_dish(transcript, mention, dishes_by_word)
            dish.mentions.append(mention)
            dish.is_eaten |= is_eaten or (
                inherits and bool(previous_dish and previous_dish.is_eaten)
            )
            result.dishes[mention] = dish
        else:
            continue
        previous = mention
    return result


def find_listed_before(mention: Phrase) -> Phrase:
    """Return the dish mention that `mention` follows in a list, or NO_PHRASE."""
    previous = mention.find_previous(*LEAD_TAGS, Tag.AND, across=Boundary.COMMA)
    return previous if previous.has_tag(Tag.DISH_MENTION) else NO_PHRASE


def _is_in_dish_position(transcript: Transcript, mention: Phrase, is_eaten: bool) -> bool:
    """Tell whether the syntax suggests that words outside the lexicon name a dish."""
    has_determiner = mention.find_previous().has_tag(Tag.DETERMINER)
    governor = find_governor(mention)
    if is_eaten or governor.has_tag(*OPINION_VERB_TAGS) or governor.key in ("get", "order"):
        return has_determiner or mention.find_next().has_tag(Tag.AND)
    copula = find_copula(mention)
    if copula is not NO_PHRASE:
        # "Sequoia is great" is about a restaurant or a person.
        is_proper_noun = (
            mention.boundary < Boundary.SENTENCE and transcript.tokens[mention.start].text.istitle()
        )
        return has_determiner or not (copula.key in ("is", "are") or is_proper_noun)
    if has_determiner and mention.find_next(Tag.PREPOSITION).has_tag(Tag.RESTAURANT):
        return not governor.has_tag(Tag.PREPOSITION)
    is_listed = find_listed_before(mention) is not NO_PHRASE or mention.find_next(
        *LEAD_TAGS, Tag.AND, across=Boundary.COMMA
    ).has_tag(Tag.DISH_MENTION)
    next_phrase = mention.find_next(*DEGREE_TAGS, across=Boundary.COMMA)
    is_judged = next_phrase.has_tag(*OPINION_TAGS, Tag.SUBJECT_PRONOUN, Tag.RATING_LINK)
    if has_determiner:
        is_definite = mention.find_previous().key == "the"
        is_complement = is_definite and (governor.has_tag(Tag.COPULA) or governor.key == "for")
        return is_listed or is_complement or (is_judged and not governor.has_tag(Tag.PREPOSITION))
    is_hedged = mention.find_next(across=Boundary.COMMA).has_tag(Tag.HEDGE)
    return mention.boundary > Boundary.NONE and (is_hedged or next_phrase.has_tag(*OPINION_TAGS))


def _is_absent(transcript: Transcript, mention: Phrase) -> bool:
    lead_start = find_lead_start(mention)
    governor = find_governor(mention)
    if not governor.has_tag(*OPINION_TAGS) and transcript.is_preceded_by(
        lead_start, Tag.NOT_EATEN_BEFORE
    ):
        # In unpunctuated text the cue may end the previous clause: "they ran out the soup was".
        return not find_copula(mention).has_tag(Tag.SINGULAR_COPULA, Tag.PLURAL_COPULA)
    if governor.has_tag(Tag.EATEN) and not governor.find_previous().has_tag(Tag.SUBJECT_PRONOUN):
        cue_start = governor.start - MAX_ABSENCE_DISTANCE
        if transcript.has_phrase_between(cue_start, governor.start, Tag.OTHER_DINER):
            return True
    if governor.key in ("not", "no") and not transcript.is_preceded_by(lead_start, Tag.EXCEPTION):
        return governor.key == "not" and not is_subject(mention)
    phrase = mention
    for _ in range(MAX_ABSENCE_DISTANCE):
        phrase = phrase.find_next(across=Boundary.COMMA)
        if transcript.find_end(phrase.start, Tag.NOT_EATEN_AFTER):
            return True
        is_hypothetical = transcript.find_start(phrase.start, Tag.HYPOTHETICAL) is not None
        if phrase.has_tag(Tag.DISH_MENTION, Tag.TOPIC_MENTION, Tag.COMPONENT_MENTION) or (
            phrase.has_tag(*OPINION_TAGS) and not is_hypothetical
        ):
            break
    return False


def _is_accompaniment(transcript: Transcript, previous: Phrase, mention: Phrase) -> bool:
    """Recognize "salmon with [peas]", "it came with [rice]" and "better than [the soup]"."""
    governor = find_governor(mention)
    if previous is NO_PHRASE:
        return False
    if mention.find_previous().has_tag(*QUALITY_TAGS) and not is_subject(mention):
        # The ingredient completes a description: "drowning in [cheese]", "had no [chicken]".
        return transcript.has_word_tag(mention.start - 1, Tag.PREPOSITION, Tag.NEGATION, Tag.VERB)
    if not governor.has_tag(Tag.ACCOMPANIMENT):
        return governor.key in ("much", "enough", "mostly", "more") and not is_subject(mention)
    if governor.find_previous() is previous:
        return True
    before = governor.find_previous()
    lead_start = find_lead_start(mention)
    return (
        mention.start - previous.end <= MAX_ACCOMPANIMENT_DISTANCE
        and transcript.get_boundary_between(previous.end, mention.start) < Boundary.SENTENCE
        and find_copula(mention) is NO_PHRASE
        and mention.find_next(across=Boundary.COMMA).key != "which"
        and not before.has_tag(Tag.RATING)
        and not transcript.is_preceded_by(
            lead_start, Tag.SAME_BEFORE, Tag.EXCEPTION, Tag.IMPERATIVE
        )
    )


def _replaces(transcript: Transcript, previous: Phrase, mention: Phrase) -> bool:
    """Tell whether `mention` corrects `previous`: "the chicken, sorry, no, the lamb"."""
    if mention.start - previous.end > MAX_CORRECTION_DISTANCE:
        return False
    phrase = previous.find_next(across=Boundary.SENTENCE)
    if not transcript.find_end(phrase.start, Tag.CORRECTION):
        return False
    is_verdict_between = transcript.has_phrase_between(previous.end, mention.start, *OPINION_TAGS)
    return not is_verdict_between and (
        transcript.has_phrase_between(previous.end, mention.start, Tag.STRONG_CORRECTION)
        or (
            phrase.key in ("no", "actually")
            and phrase.find_next(*LEAD_TAGS, across=Boundary.COMMA) is mention
        )
    )


def _find_or_create_dish(
    transcript: Transcript, mention: Phrase, dishes_by_word: dict[str, list[Dish]]
) -> Dish:
    """Resolve a shorter or longer name to the earlier dish: "the pho" after "beef pho"."""
    keys = mention.key.split()
    words = {key.removesuffix("s") for key in keys}
    name = transcript.get_text(mention.start, mention.start + len(keys))
    if transcript.tokens[mention.start + len(keys) - 1].is_possessive:
        name = name[: -len("'s")]
    if mention.boundary == Boundary.SENTENCE and name[1:].islower():
        name = name.lower()

    head_word = keys[-1].removesuffix("s")
    for dish in reversed(dishes_by_word[head_word][-MAX_COMPARED_DISH_COUNT:]):
        is_contrasted = find_listed_before(mention) in dish.mentions[-1:]
        if words <= dish.words and not is_contrasted:
            return dish
    dish = Dish(name, words)
    for word in words:
        dishes_by_word[word].append(dish)
    return dish
