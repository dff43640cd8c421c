"""Detection of references to closed restaurants in free text."""

from collections.abc import Sequence

from aftertaste.advisor.question.spelling import stem_word
from aftertaste.history.records import RestaurantRecord
from aftertaste.name_key import build_name_key

MIN_SHORT_FORM_LENGTH = 4


class ClosedNames:
    """Matches loosely: a false match costs one note or one model reply, a miss breaks the guard."""

    def __init__(self, restaurants: Sequence[RestaurantRecord]) -> None:
        self._names = [restaurant.name for restaurant in restaurants if restaurant.closed]
        keys = [build_name_key(name).removeprefix("the ") for name in self._names]
        self._compact_keys = {key.replace(" ", "") for key in keys}
        open_stems = {
            stem_word(word)
            for restaurant in restaurants
            if not restaurant.closed
            for word in build_name_key(restaurant.name).split()
        }
        # "Luigi" refers to "Luigi's Trattoria", unless an open restaurant has that word too.
        first_words = (key.partition(" ")[0] for key in keys)
        self._short_forms = {
            stem_word(word) for word in first_words if len(word) >= MIN_SHORT_FORM_LENGTH
        } - open_stems

    def matches_text(self, text: str | None) -> bool:
        if not text or not self._names:
            return False
        words = build_name_key(text).split()
        compact_text = "".join(words)
        return (
            any(name in text for name in self._names)
            or any(key in compact_text for key in self._compact_keys)
            or not self._short_forms.isdisjoint(map(stem_word, words))
        )
