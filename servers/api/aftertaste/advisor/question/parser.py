"""The stages that turn the text of a question into a `Question`."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass, replace

from aftertaste.advisor.question.cues import (
    collect_cues,
    find_request_clauses,
    match_cues,
)
from aftertaste.advisor.question.exclusions import (
    drop_excluding_negations,
    find_excluded_mentions,
    find_exclusion,
)
from aftertaste.advisor.question.lexicon import GRAMMAR, Cue, correct_typo
from aftertaste.advisor.question.mentions import Mention, find_mentions
from aftertaste.advisor.question.name_index import NameIndex, NameKind
from aftertaste.advisor.question.periods import Period, find_period
from aftertaste.advisor.question.subjects import UnknownTerm, find_unknown_terms
from aftertaste.advisor.question.tokens import Token, tokenize_question
from aftertaste.history.records import RestaurantRecord

NUMBER_VALUES = {
    form: value
    for value, word in enumerate(GRAMMAR["number"], start=1)
    for form in (word, str(value))
}


@dataclass(frozen=True)
class Question:
    text: str
    cues: Sequence[Cue]
    mentions: Sequence[Mention]
    excluded_mentions: Sequence[Mention]
    unknown_terms: Sequence[UnknownTerm]
    period: Period | None
    # The 3 of "my top 3".
    list_length: int | None
    expects_yes_or_no: bool
    current_date: datetime.date

    def has_cue(self, *cues: Cue) -> bool:
        return any(cue in self.cues for cue in cues)

    def get_mentions(self, kind: NameKind) -> list[frozenset[str]]:
        """Return the identifiers of each distinct mention of `kind`, in question order."""
        return list(dict.fromkeys(m.identifiers for m in self.mentions if m.kind == kind))

    def get_identifiers(self, kind: NameKind) -> frozenset[str]:
        return frozenset().union(*self.get_mentions(kind))

    def get_excluded_identifiers(self, kind: NameKind) -> frozenset[str]:
        return frozenset().union(*(m.identifiers for m in self.excluded_mentions if m.kind == kind))


def parse_question(
    text: str, restaurants: Sequence[RestaurantRecord], current_date: datetime.date
) -> Question:
    tokens = tokenize_question(text)
    mentions = find_mentions(tokens, NameIndex(restaurants))
    name_indexes = {index for mention in mentions for index in mention.span}
    tokens = [t if i in name_indexes else correct_token(t) for i, t in enumerate(tokens)]
    cue_matches = match_cues(tokens, name_indexes)
    excluded = find_excluded_mentions(tokens, mentions, cue_matches)
    words = [token.word for index, token in enumerate(tokens) if index not in name_indexes]
    return Question(
        text=text,
        cues=collect_cues(drop_excluding_negations(cue_matches, tokens, excluded)),
        mentions=[mention for mention in mentions if mention not in excluded],
        excluded_mentions=excluded,
        unknown_terms=[
            term
            for term in find_unknown_terms(tokens, mentions, find_request_clauses(cue_matches))
            if not find_exclusion(tokens, term.span, cue_matches)
        ],
        period=find_period(words, current_date),
        list_length=find_list_length(words),
        expects_yes_or_no=bool(words) and words[0] in GRAMMAR["auxiliary"],
        current_date=current_date,
    )


def correct_token(token: Token) -> Token:
    if token.known_form or token.is_capitalized or token.is_food:
        return token
    return replace(token, known_form=correct_typo(token.key))


def find_list_length(words: Sequence[str]) -> int | None:
    for word, next_word in zip(words, [*words[1:], ""], strict=False):
        if word in ("top", "best", "worst", "bottom") and next_word in NUMBER_VALUES:
            return NUMBER_VALUES[next_word]
        if word in NUMBER_VALUES and next_word in ("best", "worst", "favourite", "favorite"):
            return NUMBER_VALUES[word]
    return None
