"""Selection and quotation of the diner's own remarks."""

import re

from aftertaste.history.records import DishEntry, DishRecord, RestaurantRecord, Visit
from aftertaste.name_key import build_name_key

MAX_QUOTE_LENGTH = 60
RECENT_VISIT_COUNT = 3
SENTENCE_END_PATTERN = re.compile(r"(?<=\w{3})[.!?]+\s|[\n。]")
CONNECTIVE_WORDS = frozenset({"the", "and", "skip", "avoid", "again", "next", "time", "get"})
# Structuring prefills `worked` and `skip` in this form: "soup (cold, salty), pie".
DISH_REASON_PATTERN = re.compile(r"([^,()]{1,100})\(([^()]+)\)")


def quote_note(note: str | None) -> str | None:
    """Return the first sentence of `note` in quotation marks, or None when it is blank."""
    first_sentence = SENTENCE_END_PATTERN.split((note or "").strip(), maxsplit=1)[0]
    text = " ".join(first_sentence.split()).rstrip(".!?,;: ")
    if len(text) > MAX_QUOTE_LENGTH:
        text = text[:MAX_QUOTE_LENGTH].rsplit(" ", 1)[0] + "…"
    return f"“{text}”" if text else None


def is_dish_list(note: str, dish_keys: list[str]) -> bool:
    """Return whether `note` holds nothing beyond words of `dish_keys` and their reasons."""
    dish_words = {word for key in dish_keys for word in key.split()}
    names = DISH_REASON_PATTERN.sub(r"\1", note)
    return set(build_name_key(names).split()) <= dish_words | CONNECTIVE_WORDS


def find_reason(visit: Visit, entry: DishEntry) -> str | None:
    """Return the dish's own note, or else its reason in the visit's `worked` or `skip`."""
    remark = {"liked": visit.worked, "disliked": visit.skip}.get(entry.verdict) or ""
    reasons = (
        reason
        for name, reason in DISH_REASON_PATTERN.findall(remark)
        if build_name_key(name) == entry.key
    )
    return entry.note or next(reasons, None)


def quote_skip_note(visit: Visit) -> str | None:
    """Quote the skip note of `visit`, unless it only repeats the disliked dishes."""
    disliked_keys = [entry.key for entry in visit.dishes if entry.verdict == "disliked"]
    if not visit.skip or is_dish_list(visit.skip, disliked_keys):
        return None
    return quote_note(visit.skip)


def quote_dish_note(dish: DishRecord) -> str | None:
    """Quote the newest note that accompanies the current verdict of `dish`."""
    notes = (
        quote_note(find_reason(visit, entry))
        for visit, entry in dish.entries
        if entry.verdict == dish.verdict
    )
    return next(filter(None, notes), None)


def quote_current_skip_note(restaurant: RestaurantRecord) -> str | None:
    """Quote the newest recent skip note that does not name a dish liked on a later visit."""
    later_liked_keys: set[str] = set()
    for visit in restaurant.visits[:RECENT_VISIT_COUNT]:
        note_key = build_name_key(visit.skip or "")
        quote = quote_skip_note(visit)
        if quote and not any(key in note_key for key in later_liked_keys):
            return quote
        later_liked_keys.update(entry.key for entry in visit.dishes if entry.verdict == "liked")
    return None


def quote_worked_note(restaurant: RestaurantRecord) -> str | None:
    """Quote what worked on the latest visit, unless it only repeats the dishes."""
    visit = restaurant.latest_visit
    if not visit.worked or is_dish_list(visit.worked, [entry.key for entry in visit.dishes]):
        return None
    return quote_note(visit.worked)
