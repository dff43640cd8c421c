"""Words the `worked`, `skip` and `notes` fields from the diner's own phrases."""

from itertools import dropwhile, groupby

from aftertaste.capitalization import capitalize_first_letter
from aftertaste.schemas import Verdict
from aftertaste.structuring.rules.opinions.reading import Opinion
from aftertaste.structuring.rules.opinions.verdicts import JudgedDish
from aftertaste.structuring.rules.text.phrases import NO_PHRASE, Phrase
from aftertaste.structuring.rules.text.syntax import (
    LEAD_TAGS,
    MENTION_TAGS,
    find_governor,
    is_subject,
)
from aftertaste.structuring.rules.text.tags import (
    FUNCTION_WORD_TAGS,
    OPINION_ADJECTIVE_TAGS,
    OPINION_TAGS,
    Tag,
)
from aftertaste.structuring.rules.text.tokenizer import Boundary
from aftertaste.structuring.rules.text.transcript import Transcript
from aftertaste.structuring.schemas import MAX_NOTES_LENGTH, MAX_REMARK_LENGTH

MAX_REASON_COUNT = 2
MIN_SENTENCE_CONTENT_COUNT = 3
CONJUNCTION_TAGS = (Tag.AND, Tag.CONTRAST)
TRANSITIVE_QUALITIES = frozenset({"lacked", "lacks", "needed", "needs"})
OPENING_WORDS = frozenset({"okay", "alright", "right", "so", "well", "yeah", "because", "cause"})

Clause = list[Phrase]


def list_dishes(transcript: Transcript, dishes: list[JudgedDish], verdict: Verdict) -> str:
    """List the dishes that have `verdict`, each with the qualities that explain it."""
    entries = []
    for judged in dishes:
        if judged.verdict != verdict:
            continue
        reasons = dict.fromkeys(
            reason
            for opinion in judged.dish.opinions
            if opinion.is_quality and opinion.verdict == verdict and not opinion.is_hypothetical
            if (reason := _quote_reason(transcript, opinion))
        )
        reason_text = ", ".join(list(reasons)[:MAX_REASON_COUNT])
        entries.append(f"{judged.dish.name} ({reason_text})" if reasons else judged.dish.name)
    return _join_within_limit(entries, ", ", MAX_REMARK_LENGTH)


def collect_notes(transcript: Transcript, phrases: list[Phrase], dishes: list[JudgedDish]) -> str:
    """Quote the clauses that say something which no other field holds."""
    dish_phrases = {mention for judged in dishes for mention in judged.dish.mentions}
    dish_phrases.update(opinion.phrase for judged in dishes for opinion in judged.dish.opinions)
    notes = []
    for sentence in _split_sentences(phrases):
        clause_groups = [
            (is_used, [phrase for clause in clauses for phrase in clause])
            for is_used, clauses in groupby(
                _split_clauses(sentence), key=lambda clause: _is_used(clause, dish_phrases)
            )
        ]
        for is_used, group in clause_groups:
            remark = _trim_clause(group)
            if not is_used and _is_informative(transcript, remark, len(clause_groups) == 1):
                text = transcript.get_text(remark[0].start, remark[-1].end)
                notes.append(f"{capitalize_first_letter(text)}.")
    return _join_within_limit(notes, " ", MAX_NOTES_LENGTH)


def _quote_reason(transcript: Transcript, opinion: Opinion) -> str | None:
    """Quote a quality, with the noun that completes it: "swimming in [oil]", "needed [garlic]"."""
    last = opinion.phrase
    is_open_ended = transcript.has_word_tag(last.end - 1, *FUNCTION_WORD_TAGS) or (
        last.key in TRANSITIVE_QUALITIES
    )
    if is_open_ended:
        last = last.find_next(*LEAD_TAGS, Tag.OTHER_PRONOUN)
        if not last.has_tag(*MENTION_TAGS) or is_subject(last):
            return None
    return transcript.get_text(opinion.start, last.end).lower()


def _split_sentences(phrases: list[Phrase]) -> list[list[Phrase]]:
    sentences: list[list[Phrase]] = []
    for phrase in phrases:
        if phrase.boundary == Boundary.SENTENCE or not sentences:
            sentences.append([])
        sentences[-1].append(phrase)
    return sentences


def _split_clauses(sentence: list[Phrase]) -> list[Clause]:
    clauses: list[Clause] = []
    for phrase in sentence:
        if not clauses or _starts_clause(phrase):
            clauses.append([])
        clauses[-1].append(phrase)
    return clauses


def _starts_clause(phrase: Phrase) -> bool:
    previous = phrase.find_previous()
    if previous is NO_PHRASE or (
        previous.has_tag(Tag.RATING) and not phrase.has_tag(Tag.PREPOSITION)
    ):
        return True
    if previous.has_tag(*CONJUNCTION_TAGS, *LEAD_TAGS, Tag.SUBORDINATOR, Tag.PREPOSITION):
        return False
    if phrase.has_tag(Tag.CONTRAST, Tag.RATING, Tag.AVOID, Tag.SUBJECT_PRONOUN):
        return not previous.has_tag(Tag.AUXILIARY, Tag.VERB, Tag.COPULA, Tag.SUBJECT_PRONOUN)
    if previous.has_tag(Tag.RESTAURANT) and phrase.has_tag(Tag.DETERMINER, Tag.RESTAURANT):
        return True
    if phrase.has_tag(Tag.AND, Tag.DETERMINER):
        phrase = phrase.find_next(*LEAD_TAGS)
    if phrase.has_tag(Tag.SUBJECT_PRONOUN) or (
        phrase.has_tag(*MENTION_TAGS) and is_subject(phrase)
    ):
        return not find_governor(phrase).has_tag(Tag.PREPOSITION)
    return False


def _is_used(clause: Clause, dish_phrases: set[Phrase]) -> bool:
    """Tell whether `clause` is about a dish or the rating, or only names the restaurant."""
    if any(phrase in dish_phrases or phrase.has_tag(Tag.RATING) for phrase in clause):
        return True
    has_name = any(phrase.has_tag(Tag.RESTAURANT) for phrase in clause)
    return has_name and not any(map(_is_comment, _trim_clause(clause)))


def _is_comment(phrase: Phrase) -> bool:
    """Tell "was [loud]" and "[lovely] evening" from "[quick] bite at" and "[hit] up"."""
    if phrase.has_tag(Tag.REMARK):
        return not phrase.find_next().has_tag(Tag.TOPIC_MENTION, Tag.COMPONENT_MENTION)
    return phrase.has_tag(*OPINION_TAGS) and not phrase.has_tag(Tag.NAME_BEFORE)


def _trim_clause(clause: Clause) -> Clause:
    """Remove the conjunctions at both ends, and an opening such as "okay so"."""
    words = list(
        dropwhile(
            lambda phrase: phrase.has_tag(*CONJUNCTION_TAGS) or phrase.key in OPENING_WORDS, clause
        )
    )
    while words and words[-1].has_tag(*CONJUNCTION_TAGS):
        words.pop()
    return words


def _is_informative(transcript: Transcript, remark: Clause, is_whole_sentence: bool) -> bool:
    if not remark or remark[-1].end - remark[0].start < 2:
        return False
    start, end = remark[0].start, remark[-1].end
    if transcript.has_phrase_between(start, end, Tag.STRONG_CORRECTION):
        return False
    has_mention = any(
        phrase.has_tag(Tag.TOPIC, Tag.WHOLE_MEAL, Tag.DISH_MENTION) for phrase in remark
    )
    has_predicate = any(
        phrase.has_tag(Tag.COPULA, Tag.VERB, *OPINION_ADJECTIVE_TAGS) for phrase in remark
    )
    content_count = sum(not phrase.has_tag(*FUNCTION_WORD_TAGS) for phrase in remark)
    has_verdict = any(phrase.has_tag(*OPINION_TAGS) for phrase in remark)
    return (
        transcript.has_phrase_between(start, end, Tag.REMARK)
        or (has_verdict and (content_count > 1 or is_whole_sentence))
        or (has_mention and has_predicate)
        or (is_whole_sentence and content_count >= MIN_SENTENCE_CONTENT_COUNT)
    )


def _join_within_limit(parts: list[str], separator: str, max_length: int) -> str:
    text = separator.join(parts)
    return text if len(text) <= max_length else text[: max_length - 1] + "…"
