"""Reads whom the meal was for."""

from aftertaste.structuring.rules.text.capitals import capitalize_people
from aftertaste.structuring.rules.text.syntax import LEAD_TAGS
from aftertaste.structuring.rules.text.tags import OPINION_VERB_TAGS, PERSON_TAGS, Tag
from aftertaste.structuring.rules.text.transcript import Span, Transcript

MAX_PERSON_COUNT = 4
MAX_LEAD_WORD_COUNT = 3
PREDICATE_TAGS = (Tag.COPULA, Tag.VERB, Tag.AUXILIARY, *OPINION_VERB_TAGS)


def find_for_whom(transcript: Transcript, name_spans: list[Span]) -> str | None:
    """Return whom the meal was for, or else whom it was eaten with."""
    restaurant_indexes = {index for span in name_spans for index in span.indexes}
    for tag in (Tag.BENEFICIARY_BEFORE, Tag.COMPANION_BEFORE):
        for cue in transcript.get_spans(tag):
            people = _find_people(transcript, cue.end)
            if people and restaurant_indexes.isdisjoint(people.indexes):
                return capitalize_people(transcript.get_name(people.start, people.end))
    return None


def _find_people(transcript: Transcript, start: int) -> Span | None:
    end = _find_person_end(transcript, start)
    if end is None:
        return None
    for _ in range(MAX_PERSON_COUNT - 1):
        next_end = _find_person_end(transcript, end + 1)
        is_listed = transcript.get_token(end).key == "and"
        if not is_listed or not next_end or transcript.is_followed_by(next_end, *PREDICATE_TAGS):
            break
        end = next_end
    # "Too spicy for me" is an opinion, unlike "just for me".
    is_only_speaker = Tag.SELF in transcript.get_tags(start, end)
    if is_only_speaker and transcript.get_token(start - 2).key != "just":
        return None
    return Span(start, end)


def _find_person_end(transcript: Transcript, start: int) -> int | None:
    """Read "my little sister", "Priya" or "Auntie Jean"."""
    for index in range(start, start + MAX_LEAD_WORD_COUNT + 1):
        if transcript.get_token(index).boundary:
            break
        if end := transcript.find_end(index, *PERSON_TAGS, Tag.SELF):
            return end + 1 if _is_personal_name(transcript, end) else end
        if index == start and _is_personal_name(transcript, index):
            return index + 1
        if not transcript.has_word_tag(index, *LEAD_TAGS):
            break
    return None


def _is_personal_name(transcript: Transcript, index: int) -> bool:
    is_capitalized = transcript.get_token(index).text[:1].isupper()
    return transcript.is_followed_by(index, Tag.GIVEN_NAME) or (
        is_capitalized and transcript.is_followed_by(index, Tag.UNKNOWN)
    )
