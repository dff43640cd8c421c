"""Recognition of the diner's restaurants, dishes, people and areas in a question."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from aftertaste.advisor.question.lexicon import (
    GRAMMAR,
    QUESTION_WORDS,
    correct_typo,
)
from aftertaste.advisor.question.name_index import (
    OPTIONAL_WORDS,
    IndexedName,
    NameIndex,
    NameKind,
    build_compact_form,
)
from aftertaste.advisor.question.tokens import Token, find_runs, follows_marker

# Longer spans match a name only when they spell all of it without a typo.
MAX_INEXACT_WORDS = 6
# A name of this many question words is unlikely to occur in a question by chance.
MIN_VERBATIM_WORDS = 3
# An edit costs this many matched characters when overlapping candidates are compared.
TYPO_PENALTY = 2
# Typos and a leading optional word make a span longer than the name that it spells.
MAX_LENGTH_EXCESS = 3
WHOLE_NAME_PRIORITY: tuple[NameKind, ...] = ("restaurant", "person", "area", "dish")
FOOD_WORD_PRIORITY: tuple[NameKind, ...] = ("dish", "restaurant", "area", "person")


@dataclass(frozen=True)
class Mention:
    kind: NameKind
    # More than one when the words fit several names, as "curry" fits every curry.
    identifiers: frozenset[str]
    span: range


def find_mentions(tokens: Sequence[Token], index: NameIndex) -> list[Mention]:
    """Return the mentions in question order. Whole names take precedence over parts of names."""
    mentions: list[Mention] = []
    free_indexes = set(range(len(tokens)))
    candidates = sorted(generate_whole_names(tokens, index), key=lambda pair: -pair[0])
    for _, mention in candidates:
        if free_indexes.issuperset(mention.span):
            mentions.append(mention)
            free_indexes.difference_update(mention.span)
    name_word_indexes = [i for i in free_indexes if could_be_name_word(tokens, i, index)]
    for run in find_runs(tokens, name_word_indexes):
        mentions.extend(find_partial_names(tokens, run[:MAX_INEXACT_WORDS], index))
    return sorted(mentions, key=lambda mention: mention.span.start)


def generate_whole_names(
    tokens: Sequence[Token], index: NameIndex
) -> Iterator[tuple[int, Mention]]:
    """Yield each span that spells a whole name, with a score for the choice between overlaps."""
    for start in range(len(tokens)):
        for stop in range(start + 1, len(tokens) + 1):
            span, span_tokens = range(start, stop), tokens[start:stop]
            form = build_compact_form([token.key for token in span_tokens])
            if len(form) > index.max_form_length + MAX_LENGTH_EXCESS:
                break
            names, typo_count = index.find_whole_name(form, may_hold_typo(span_tokens))
            names = {name for name in names if is_used_as_name(tokens, span, name)}
            if names:
                mention = build_mention(tokens, span, names, WHOLE_NAME_PRIORITY, index)
                yield len(form) - TYPO_PENALTY * typo_count, mention


def may_hold_typo(span_tokens: Sequence[Token]) -> bool:
    if len(span_tokens) == 1:
        return span_tokens[0].known_form is None and not span_tokens[0].is_food
    return len(span_tokens) <= MAX_INEXACT_WORDS and any(
        token.word not in QUESTION_WORDS for token in span_tokens
    )


def is_used_as_name(tokens: Sequence[Token], span: range, name: IndexedName) -> bool:
    """Distinguish a name made of question words, such as "The Good Place", from those words."""
    span_tokens = tokens[span.start : span.stop]
    name_words = name.key.split()
    if any(t.key in OPTIONAL_WORDS - set(name_words) for t in (span_tokens[0], span_tokens[-1])):
        return False
    if not all(token.word in QUESTION_WORDS for token in span_tokens):
        return True
    if len(span) > 1:
        is_verbatim = [token.key for token in span_tokens] == name_words
        if span_tokens[-1].is_capitalized or (is_verbatim and len(span) >= MIN_VERBATIM_WORDS):
            return True
    elif span_tokens[0].is_capitalized and span_tokens[0].key != "i":
        return True
    if len(span) == len(tokens):
        return True
    previous_word = tokens[span.start - 1].word if span.start else None
    if previous_word in GRAMMAR["determiner"] and (len(span) == 1 or previous_word != "the"):
        return False
    return follows_marker(tokens, span.start, GRAMMAR[f"{name.kind}_marker"])


def could_be_name_word(tokens: Sequence[Token], token_index: int, index: NameIndex) -> bool:
    token = tokens[token_index]
    if token.known_form is None:
        return token.is_food or bool(index.find_by_word(token.key)) or not correct_typo(token.key)
    neighbors = [*tokens[max(0, token_index - 1) : token_index], *tokens[token_index + 1 :][:1]]
    if any(is_name_pair(token, neighbor, index) for neighbor in neighbors):
        return True
    # An everyday word stands for a name only in a name's position, as in "at the corner".
    return (
        token.word not in QUESTION_WORDS
        and any(name.kind != "dish" for name in index.find_by_word(token.key))
        and (token.is_capitalized or follows_marker(tokens, token_index, ("at", "from", "near")))
    )


def is_name_pair(first: Token, second: Token, index: NameIndex) -> bool:
    """Return whether two different words, neither a question word, belong to one name."""
    return (
        first.key != second.key
        and QUESTION_WORDS.isdisjoint([first.word, second.word])
        and bool(index.find_by_words([first.key, second.key], allow_typos=True))
    )


def find_partial_names(tokens: Sequence[Token], run: range, index: NameIndex) -> list[Mention]:
    """Match a run of name words as part of one name, or as a dish with words before it."""
    words = [tokens[i].key for i in run]
    is_food = tokens[run[-1]].is_food
    has_unknown_word = any(tokens[i].known_form is None for i in run)
    allow_typos = len(words) > 1 or (has_unknown_word and not is_food)
    names = index.find_by_words(words, allow_typos)
    if len(words) == 1:
        names = names | index.find_by_category(words[0])
    if names:
        priority = FOOD_WORD_PRIORITY if is_food else WHOLE_NAME_PRIORITY
        return [build_mention(tokens, run, names, priority, index)]
    if len(words) == 1 or follows_marker(tokens, run.start, ("at", "from")):
        return []
    # "Golden Dragon" must not match "Golden Wok", but "lamb curry" may match the other curries.
    head = find_partial_names(tokens, run[-1:], index)
    has_generic_head = not is_food or words[-1] in GRAMMAR["dish_suffix"]
    if not head and (len(run) > 2 or (tokens[run[0]].is_food and has_generic_head)):
        # The last word is a nickname or a filler, as in "sticky toffee pud".
        return find_partial_names(tokens, run[:-1], index)
    if not head or head[0].kind != "dish":
        return []
    modifiers = find_partial_names(tokens, run[:-1], index)
    others = [mention for mention in modifiers if mention.kind != "dish"]
    return [*others, Mention("dish", head[0].identifiers, run[-1:] if others else run)]


def build_mention(
    tokens: Sequence[Token],
    span: range,
    names: set[IndexedName],
    priority: Sequence[NameKind],
    index: NameIndex,
) -> Mention:
    """Choose one kind among `names`, by the preceding word or else by `priority`."""
    kinds = [kind for kind in priority if any(name.kind == kind for name in names)]
    marked = [kind for kind in kinds if follows_marker(tokens, span.start, get_markers(kind))]
    kind = (marked or kinds)[0]
    matching = {name for name in names if name.kind == kind}
    if kind in ("dish", "area"):
        # "Dumplings" covers "Pork dumplings", and "Soho" covers "Soho, London".
        words = [tokens[i].key for i in span]
        matching |= index.find_by_words(words)
        if len(words) == 1:
            matching |= index.find_by_category(words[0])
    identifiers = frozenset(name.identifier for name in matching if name.kind == kind)
    return Mention(kind, identifiers, span)


def get_markers(kind: NameKind) -> Sequence[str]:
    """Return the words that settle the kind of an ambiguous name."""
    return ("at", "from", "to") if kind == "restaurant" else GRAMMAR[f"{kind}_marker"]
