"""Replies to questions that the ratings and verdicts cannot answer."""

from collections.abc import Sequence

from aftertaste.advisor.answers.rankings import DEFAULT_LIST_LENGTH, collect_ids
from aftertaste.advisor.answers.scope import Scope
from aftertaste.advisor.engine import Reply
from aftertaste.advisor.question.lexicon import Cue
from aftertaste.advisor.question.spelling import stem_word
from aftertaste.advisor.question.subjects import UnknownTerm
from aftertaste.history.grammar import join_sentences
from aftertaste.history.notes import quote_note
from aftertaste.history.records import RestaurantRecord
from aftertaste.name_key import build_name_key

OFFER = "I can tell you where to eat, what to reorder or skip, or where a dish was good."


def decline_question(scope: Scope) -> Reply:
    question = scope.question
    if not question.unknown_terms and not question.has_cue(Cue.UNSUPPORTED):
        return Reply(f"I go by your own reviews. {OFFER}")
    return Reply(f"Your reviews don’t answer that one. {OFFER}")


def write_caveat(term: UnknownTerm) -> str:
    return f"Your reviews don’t mention “{term.text}”."


def report_unknown_subject(term: UnknownTerm) -> Reply:
    return Reply(join_sentences(write_caveat(term), OFFER))


def report_empty_scope(scope: Scope, named: Sequence[RestaurantRecord]) -> Reply:
    """Answer when no open restaurant has a visit that fits the question's restrictions."""
    restrictions = "".join(f" {label}" for label in scope.labels)
    if named:
        return Reply(f"You haven’t reviewed {named[0].name}{restrictions}.", [named[0].id])
    if scope.closed_restaurants:
        text = f"You haven’t reviewed anywhere else{restrictions} yet."
        return Reply(text, closed_restaurants=scope.closed_restaurants)
    qualifier = " else" if scope.question.excluded_mentions else ""
    return Reply(f"You haven’t reviewed anywhere{qualifier}{restrictions}. {OFFER}")


def search_skip_notes(scope: Scope, terms: Sequence[UnknownTerm]) -> Reply | None:
    """Quote the skip notes that contain every word of one of `terms`."""
    term_stems = [set(map(stem_word, term.keys)) for term in terms]
    matches: list[tuple[RestaurantRecord, str | None]] = []
    for restaurant in scope.restaurants if terms else []:
        for visit in restaurant.visits:
            quote = quote_note(visit.skip)
            note_stems = set(map(stem_word, build_name_key(quote or "").split()))
            if any(stems <= note_stems for stems in term_stems):
                matches.append((restaurant, quote))
                break
    matches = matches[:DEFAULT_LIST_LENGTH]
    if not matches:
        return None
    sentences = (f"At {r.name}, your note on what to skip says {quote}." for r, quote in matches)
    return Reply(join_sentences(*sentences), collect_ids(*(r for r, _ in matches)))
