"""Decides whether an opinion is negated, or is only expected or imagined."""

from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import LEAD_TAGS, MENTION_TAGS
from aftertaste.structuring.rules.text.tags import DEGREE_TAGS, OPINION_TAGS, Tag
from aftertaste.structuring.rules.text.transcript import Transcript

MAX_NEGATION_DISTANCE = 10
MAX_HYPOTHETICAL_DISTANCE = 4
# A negation reaches across these: "did not turn out to be all that [good]".
TRANSPARENT_TAGS = (*DEGREE_TAGS, *LEAD_TAGS, Tag.COPULA, Tag.AUXILIARY, Tag.VERB)
TRANSPARENT_WORDS = frozenset({"as", "all", "to"})
NEGATIVE_SUBJECTS = frozenset({"neither", "nothing", "nobody"})


def find_negation(transcript: Transcript, opinion: Phrase) -> Phrase:
    """Return the phrase that reverses `opinion`, or NO_PHRASE."""
    if _is_emphatic(transcript, opinion):
        return NO_PHRASE
    previous = opinion.find_previous()
    is_second_of_pair = previous.key == "or" and previous.find_previous().has_tag(*OPINION_TAGS)
    negation = _find_near_negation(previous.find_previous() if is_second_of_pair else opinion)
    if negation is not NO_PHRASE:
        return negation
    return _find_cue(transcript, opinion, Tag.NEGATED_BELIEF, MAX_NEGATION_DISTANCE)


def is_hypothetical(transcript: Transcript, opinion: Phrase) -> bool:
    """Recognize "it looked [amazing]" and "it used to be [good]"."""
    stop_tags = (*MENTION_TAGS, Tag.AND)
    cue = _find_cue(transcript, opinion, Tag.HYPOTHETICAL, MAX_HYPOTHETICAL_DISTANCE, *stop_tags)
    return cue is not NO_PHRASE


def _is_emphatic(transcript: Transcript, opinion: Phrase) -> bool:
    """Recognize "can not recommend the soup enough" and "never had tastier soup"."""
    if opinion.key in ("recommend", "enough"):
        return "enough" in transcript.get_keys(opinion.start, opinion.end + MAX_NEGATION_DISTANCE)
    return opinion.find_previous(Tag.DETERMINER).key in ("had", "tasted", "eaten")


def _find_near_negation(opinion: Phrase) -> Phrase:
    phrase = opinion
    for distance in range(MAX_NEGATION_DISTANCE):
        phrase = phrase.find_previous()
        if phrase.has_tag(Tag.NEGATION):
            is_interjection = phrase.key == "no" and distance > 0  # "no it was bad"
            return NO_PHRASE if is_interjection else phrase
        if phrase.has_tag(Tag.SINGULAR_COPULA, Tag.PLURAL_COPULA):
            subject = phrase.find_previous()
            return subject if subject.key in NEGATIVE_SUBJECTS else NO_PHRASE
        if not phrase.has_tag(*TRANSPARENT_TAGS) and phrase.key not in TRANSPARENT_WORDS:
            break
    return NO_PHRASE


def _find_cue(
    transcript: Transcript, phrase: Phrase, cue: Tag, max_distance: int, *stop_tags: Tag
) -> Phrase:
    """Search backward for `cue`, up to punctuation, another opinion or one of `stop_tags`."""
    for _ in range(max_distance):
        phrase = phrase.find_previous()
        if phrase is NO_PHRASE or phrase.has_tag(*OPINION_TAGS, Tag.CONTRAST, *stop_tags):
            break
        if transcript.has_phrase_between(phrase.start, phrase.end, cue):
            return phrase
    return NO_PHRASE
