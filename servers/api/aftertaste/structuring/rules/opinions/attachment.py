"""Walks the phrases once and gives each opinion to the dishes or the topic that it is about."""

from dataclasses import dataclass, field, replace

from aftertaste.structuring.rules.dishes.collection import Dish, DishMentions
from aftertaste.structuring.rules.dishes.groups import group_mentions
from aftertaste.structuring.rules.opinions.reading import OPPOSITE_VERDICTS, Opinion, read_opinion
from aftertaste.structuring.rules.opinions.targets import find_forward_target, takes_focus
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    MENTION_TAGS,
    find_copula,
    find_governor,
    find_lead_start,
    find_subject,
)
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript

LIST_INDEX_BY_WORD = {"first": 0, "former": 0, "mine": 0, "second": 1, "latter": -1, "hers": -1}
MAX_HEARSAY_DISTANCE = 2
NEAR_DISTANCE = 8
MAX_IMPLICATION_DISTANCE = 12
MAX_DISTANCE = 30
DISTANT_FACTOR = 0.6
CONTRAST_FACTOR = 1.5
IMPLIED_WEIGHT = 1.0


@dataclass
class Attachment:
    """The opinions that no dish received. A dish's opinions are in `Dish.opinions`."""

    meal_opinions: list[Opinion] = field(default_factory=list)
    topic_opinions: list[Opinion] = field(default_factory=list)


def attach_opinions(
    transcript: Transcript, phrases: list[Phrase], mentions: DishMentions
) -> Attachment:
    walker = _Walker(transcript, mentions)
    for phrase in phrases:
        if phrase.has_tag(*MENTION_TAGS, Tag.RATING):
            walker.visit_mention(phrase)
        elif phrase.key in LIST_INDEX_BY_WORD and phrase.find_next().has_tag(Tag.COPULA):
            walker.visit_list_reference(LIST_INDEX_BY_WORD[phrase.key])
        elif opinion := read_opinion(transcript, phrase):
            walker.visit_opinion(opinion)
    return walker.attachment


class _Walker:
    """Tracks the focus: the mention that a pronoun or a bare adjective would refer to."""

    def __init__(self, transcript: Transcript, mentions: DishMentions) -> None:
        self.attachment = Attachment()
        self._transcript = transcript
        self._mentions = mentions
        self._groups = {
            mention: group
            for group in group_mentions(transcript, mentions.dishes)
            for mention in group
        }
        self._focus = NO_PHRASE
        self._last_dish_mention = NO_PHRASE
        self._unjudged_mentions: list[Phrase] = []
        self._last_opinion: Opinion | None = None

    def visit_mention(self, mention: Phrase) -> None:
        if mention in self._groups:
            if not self._is_awaiting_opinion():
                self._unjudged_mentions.clear()
            self._unjudged_mentions.append(mention)
            self._imply_opinion(mention)
            self._focus = self._last_dish_mention = mention
        elif mention in self._mentions.accompaniments or _is_rejected_alternative(mention):
            return
        elif mention.has_tag(Tag.COMPONENT_MENTION):
            if takes_focus(mention) and self._focus not in self._mentions.absent:
                self._focus = self._last_dish_mention
        elif (
            mention.has_tag(Tag.RATING) or mention in self._mentions.absent or takes_focus(mention)
        ):
            self._focus = mention

    def visit_list_reference(self, index: int) -> None:
        """Focus on one of the last dishes, as in "the first was great, the second was dry"."""
        if len(self._unjudged_mentions) > 1:
            self._focus = self._unjudged_mentions[index]
            self._groups[self._focus] = [self._focus]

    def visit_opinion(self, opinion: Opinion) -> None:
        target = find_forward_target(opinion.phrase, self._is_awaiting_opinion())
        is_ignored_dish = target.has_tag(Tag.DISH_MENTION) and not (
            target in self._groups or target in self._mentions.absent
        )
        if target is NO_PHRASE or target.has_tag(Tag.COMPONENT_MENTION) or is_ignored_dish:
            target = self._find_backward_target(opinion)
        self._focus = target
        if target in self._groups:
            self._add_dish_opinion(target, opinion)
        elif target.has_tag(Tag.WHOLE_MEAL):
            self.attachment.meal_opinions.append(opinion)
        elif target is not NO_PHRASE:
            self.attachment.topic_opinions.append(opinion)
        self._last_opinion = opinion

    def _get_dishes(self, mention: Phrase) -> list[Dish]:
        return [self._mentions.dishes[member] for member in self._groups.get(mention, [])]

    def _is_awaiting_opinion(self) -> bool:
        return any(not dish.opinions for dish in self._get_dishes(self._focus))

    def _find_backward_target(self, opinion: Opinion) -> Phrase:
        """Return the focus, or the last dish if only food can be meant: "it was delicious"."""
        phrase = opinion.phrase
        has_determiner = phrase.find_previous().has_tag(Tag.DETERMINER)
        if has_determiner and phrase.find_next().has_tag(Tag.SINGULAR_COPULA):
            return NO_PHRASE  # "The only downside was the noise."
        if _has_unknown_subject(phrase) and not self._is_awaiting_opinion():
            return NO_PHRASE
        keeps_focus = (
            not phrase.has_tag(Tag.FOOD_SPECIFIC, Tag.REORDER)
            or self._focus.has_tag(Tag.DISH_MENTION, Tag.WHOLE_MEAL)
            or find_subject(phrase) is self._focus
        )
        target = self._focus if keeps_focus else self._last_dish_mention
        return target if opinion.start - target.end <= MAX_DISTANCE else NO_PHRASE

    def _add_dish_opinion(self, mention: Phrase, opinion: Opinion) -> None:
        lead_start = find_lead_start(self._groups[mention][0])
        is_reported = self._transcript.is_preceded_by(lead_start, Tag.HEARSAY)
        is_hearsay = is_reported and opinion.start - mention.end <= MAX_HEARSAY_DISTANCE
        for dish in self._get_dishes(mention):
            if dish.opinions:
                _add_later_opinion(self._transcript, dish, opinion)
            else:
                dish.opinions.append(
                    replace(opinion, is_hypothetical=True) if is_hearsay else opinion
                )

    def _imply_opinion(self, mention: Phrase) -> None:
        """Carry the last verdict over in "so was the soup" and reverse it in "except the soup"."""
        last = self._last_opinion
        if last is None or mention.start - last.phrase.end > MAX_IMPLICATION_DISTANCE:
            return
        if self._transcript.is_preceded_by(find_lead_start(mention), Tag.EXCEPTION):
            verdict = OPPOSITE_VERDICTS[last.verdict]
        elif self._groups[mention][0] is mention and _repeats_verdict(self._transcript, mention):
            verdict = last.verdict
        else:
            return
        for dish in self._get_dishes(mention):
            dish.opinions.append(Opinion(mention, mention.start, verdict, IMPLIED_WEIGHT))


def _has_unknown_subject(opinion: Phrase) -> bool:
    """Recognize a clause about something that was misheard: "the minus strong was [average]"."""
    subject = find_subject(opinion)
    return subject.has_tag(Tag.UNKNOWN, Tag.ADJECTIVE, Tag.NUMBER) and not subject.has_tag(
        Tag.ADVERB
    )


def _is_rejected_alternative(mention: Phrase) -> bool:
    """After "the korma instead of [the bhuna]", "it" still means the korma."""
    governor = find_governor(mention)
    return governor.key == "not" or governor.find_previous().key in ("instead", "rather")


def _repeats_verdict(transcript: Transcript, mention: Phrase) -> bool:
    """Recognize "so was [the soup]", "[the soup] too" and a final "and [the soup]"."""
    is_last = mention.find_next(across=Boundary.COMMA) is NO_PHRASE
    return find_copula(mention) is NO_PHRASE and (
        transcript.is_preceded_by(find_lead_start(mention), Tag.SAME_BEFORE)
        or transcript.find_end(mention.end, Tag.SAME_AFTER) is not None
        or (is_last and find_governor(mention).has_tag(Tag.AND))
    )


def _add_later_opinion(transcript: Transcript, dish: Dish, opinion: Opinion) -> None:
    """Weigh `opinion` by what stands between it and the dish's previous opinion."""
    gap_start = max(dish.opinions[-1].phrase.end, opinion.start - MAX_DISTANCE)
    factor = DISTANT_FACTOR if opinion.start - gap_start > NEAR_DISTANCE else 1.0
    if transcript.has_phrase_between(gap_start, opinion.start, Tag.STRONG_CORRECTION):
        dish.opinions.clear()
    elif transcript.has_phrase_between(gap_start, opinion.start, Tag.CONTRAST):
        factor *= CONTRAST_FACTOR
    elif transcript.get_boundary_between(gap_start, opinion.start) == Boundary.SENTENCE:
        factor *= DISTANT_FACTOR
    dish.opinions.append(replace(opinion, weight=opinion.weight * factor))
