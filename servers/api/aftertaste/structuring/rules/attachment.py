"""Walks the phrases once and gives each opinion to the dishes or the topic that it is about."""

from dataclasses import dataclass, field, replace

from aftertaste.structuring.rules.dish_groups import group_mentions
from aftertaste.structuring.rules.dishes import Dish, DishMentions
from aftertaste.structuring.rules.opinion_targets import find_forward_target, takes_focus
from aftertaste.structuring.rules.opinions import OPPOSITE_VERDICTS, Opinion, read_opinion
from aftertaste.structuring.rules.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.syntax import (
    MENTION_TAGS,
    find_copula,
    find_governor,
    find_lead_start,
    find_subject,
)
from aftertaste.structuring.rules.tags import Tag
from aftertaste.structuring.rules.tokenizer import Boundary
from aftertaste.structuring.rules.transcript import Transcript

LIST_INDEX_BY_WORD = {"first": 0, "former": 0, "mine": 0, "second": 1, "latter": -1, "hers": -1}
NEAR_DISTANCE = 8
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
        is_about_food = opinion.phrase.has_tag(Tag.FOOD_SPECIFIC, Tag.REORDER)
        keeps_focus = (
            not is_about_food
            or self._focus.has_tag(Tag.DISH_MENTION, Tag.WHOLE_MEAL)
            or find_subject(opinion.phrase) is self._focus
        )
        target = self._focus if keeps_focus else self._last_dish_mention
        return target if opinion.start - target.end <= MAX_DISTANCE else NO_PHRASE

    def _add_dish_opinion(self, mention: Phrase, opinion: Opinion) -> None:
        transcript = self._transcript
        first_mention = self._groups[mention][0]
        is_hearsay = transcript.is_preceded_by(find_lead_start(first_mention), Tag.HEARSAY)
        for dish in self._get_dishes(mention):
            previous = dish.opinions[-1] if dish.opinions else None
            weight = opinion.weight
            if previous and opinion.start - previous.phrase.end <= MAX_DISTANCE:
                gap = (previous.phrase.end, opinion.start)
                if transcript.has_phrase_between(*gap, Tag.STRONG_CORRECTION):
                    dish.opinions.clear()
                elif transcript.has_phrase_between(*gap, Tag.CONTRAST):
                    weight *= CONTRAST_FACTOR
                elif transcript.get_boundary_between(*gap) == Boundary.SENTENCE:
                    weight *= DISTANT_FACTOR
                if opinion.start - previous.phrase.end > NEAR_DISTANCE:
                    weight *= DISTANT_FACTOR
            is_hypothetical = opinion.is_hypothetical or (
                is_hearsay and previous is None and (opinion.start - mention.end <= 2)
            )
            dish.opinions.append(replace(opinion, weight=weight, is_hypothetical=is_hypothetical))

    def _imply_opinion(self, mention: Phrase) -> None:
        """Carry the last verdict over in "so was the soup" and reverse it in "except the soup"."""
        last = self._last_opinion
        if last is None or mention.start - last.phrase.end > NEAR_DISTANCE + 4:
            return
        transcript = self._transcript
        lead_start = find_lead_start(mention)
        if find_copula(mention) is not NO_PHRASE and not transcript.is_preceded_by(
            lead_start, Tag.EXCEPTION
        ):
            return
        if transcript.is_preceded_by(lead_start, Tag.EXCEPTION):
            verdict = OPPOSITE_VERDICTS[last.verdict]
        elif (
            transcript.is_preceded_by(lead_start, Tag.SAME_BEFORE)
            or transcript.find_end(mention.end, Tag.SAME_AFTER)
            or (
                find_governor(mention).has_tag(Tag.AND)
                and self._groups[mention][0] is mention
                and mention.find_next(across=Boundary.COMMA) is NO_PHRASE
            )
        ):
            verdict = last.verdict
        else:
            return
        for dish in self._get_dishes(mention):
            dish.opinions.append(Opinion(mention, mention.start, verdict, IMPLIED_WEIGHT))
