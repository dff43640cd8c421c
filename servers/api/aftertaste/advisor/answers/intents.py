"""Choice of the kind of answer from a question's mentions and cues."""

from enum import StrEnum, auto

from aftertaste.advisor.question.lexicon import Cue
from aftertaste.advisor.question.parser import Question

APPROVAL_CUES = (Cue.POSITIVE, Cue.BEST, Cue.ORDER)
TREND_CUES = (Cue.TREND, Cue.IMPROVED, Cue.DECLINED)
JUDGEMENT_CUES = (Cue.BEST, Cue.NEGATIVE, Cue.POSITIVE, Cue.MOST, Cue.FREQUENT, *TREND_CUES)


class Intent(StrEnum):
    UNSUPPORTED = auto()
    # About the restaurants that the question names.
    VERDICT = auto()
    ORDER_AT = auto()
    SKIP_AT = auto()
    ORDER_AND_SKIP_AT = auto()
    TREND_AT = auto()
    COMPARISON = auto()
    # About the dishes or the people that the question names.
    DISH = auto()
    PERSON_LIKES = auto()
    PERSON_DISLIKES = auto()
    # About every restaurant in scope.
    RECOMMENDATION = auto()
    BEST_RESTAURANTS = auto()
    WORST_RESTAURANTS = auto()
    BEST_AND_WORST_RESTAURANTS = auto()
    BEST_DISHES = auto()
    WORST_DISHES = auto()
    BEST_AND_WORST_DISHES = auto()
    LAPSED = auto()
    NEW = auto()
    MOST_VISITED = auto()
    MOST_ORDERED = auto()
    TRENDS = auto()
    LAST_VISIT = auto()
    VISIT_COUNT = auto()
    COMPANIONS = auto()
    CLOSED = auto()


def classify_question(question: Question, named_restaurant_count: int) -> Intent:
    if question.has_cue(Cue.UNSUPPORTED):
        return Intent.UNSUPPORTED
    if question.get_mentions("dish"):
        return Intent.DISH
    if named_restaurant_count > 1:
        return classify_several_restaurants(question)
    if history_intent := classify_history(question):
        return history_intent
    is_return = named_restaurant_count == 1 and question.has_cue(Cue.RETURN)
    if is_return and asks_for_verdict(question):
        return Intent.VERDICT
    if question.get_mentions("person") and not asks_for_restaurant(question):
        return Intent.PERSON_DISLIKES if question.has_cue(Cue.NEGATIVE) else Intent.PERSON_LIKES
    if named_restaurant_count == 1:
        return classify_one_restaurant(question)
    return classify_notebook(question)


def classify_history(question: Question) -> Intent | None:
    """Recognize questions about what happened, as opposed to requests for advice."""
    is_named = bool(question.get_mentions("restaurant"))
    if question.has_cue(Cue.LAPSED) and not is_named:
        return None
    if question.has_cue(Cue.COUNT) and not question.has_cue(Cue.RATING, Cue.CLOSED):
        return Intent.VISIT_COUNT
    if question.has_cue(Cue.ADVICE):
        return None
    if question.has_cue(Cue.WHO) and is_named:
        return Intent.COMPANIONS
    if question.has_cue(*JUDGEMENT_CUES):
        return None
    if question.has_cue(Cue.WHEN, Cue.LAST):
        return Intent.LAST_VISIT
    if question.has_cue(Cue.PAST):
        recalls_meal = question.has_cue(Cue.ORDER, Cue.EAT, Cue.VISITED, Cue.DINE_IN, Cue.TAKEAWAY)
    else:
        recalls_meal = question.has_cue(Cue.VISITED) and not question.has_cue(Cue.ORDER)
    is_specific = is_named or question.has_cue(Cue.RECENT) or question.period is not None
    is_evaluation = question.has_cue(Cue.RETURN, Cue.OPINION, Cue.RATING, Cue.SUGGESTION)
    return Intent.LAST_VISIT if recalls_meal and is_specific and not is_evaluation else None


def classify_several_restaurants(question: Question) -> Intent:
    is_choice = question.has_cue(Cue.BEST) or not question.has_cue(Cue.WHAT)
    if is_choice or not question.has_cue(Cue.ORDER, Cue.NEGATIVE):
        return Intent.COMPARISON
    return Intent.SKIP_AT if question.has_cue(Cue.NEGATIVE) else Intent.ORDER_AT


def classify_one_restaurant(question: Question) -> Intent:
    if question.has_cue(*TREND_CUES):
        return Intent.TREND_AT
    if asks_for_verdict(question):
        return Intent.VERDICT
    if question.has_cue(Cue.NEGATIVE):
        return Intent.ORDER_AND_SKIP_AT if asks_for_both_extremes(question) else Intent.SKIP_AT
    # An unknown word may be one of disapproval, so the answer then covers both sides.
    is_clear = question.has_cue(*APPROVAL_CUES, Cue.SUGGESTION) or not question.unknown_terms
    return Intent.ORDER_AT if is_clear else Intent.ORDER_AND_SKIP_AT


def asks_for_verdict(question: Question) -> bool:
    """Return whether the question is about the named restaurant rather than its dishes."""
    if question.has_cue(Cue.DISH):
        return False
    if question.has_cue(Cue.RATING, Cue.CLOSED):
        return True
    if question.has_cue(Cue.WHAT):
        return question.has_cue(Cue.OPINION) and not question.has_cue(Cue.NEGATIVE, *APPROVAL_CUES)
    if question.expects_yes_or_no or question.has_cue(Cue.RETURN, Cue.OPINION, Cue.CONJUNCTION):
        return True
    return not question.has_cue(Cue.NEGATIVE, Cue.ORDER, Cue.BEST, Cue.SUGGESTION)


def classify_notebook(question: Question) -> Intent:
    if question.has_cue(Cue.CLOSED) and not question.has_cue(Cue.ADVICE, Cue.EAT, Cue.BEST):
        return Intent.CLOSED
    if question.has_cue(*TREND_CUES):
        return Intent.TRENDS
    if question.has_cue(Cue.NEW):
        return Intent.NEW
    if question.has_cue(Cue.LAPSED):
        return Intent.LAPSED
    is_about_dishes = asks_for_dishes(question)
    if question.has_cue(Cue.NEGATIVE):
        is_about_restaurants = not is_about_dishes and question.has_cue(
            Cue.PLACE, Cue.RATING, Cue.EAT, Cue.TAKEAWAY
        )
        if asks_for_both_extremes(question):
            if is_about_restaurants:
                return Intent.BEST_AND_WORST_RESTAURANTS
            return Intent.BEST_AND_WORST_DISHES
        return Intent.WORST_RESTAURANTS if is_about_restaurants else Intent.WORST_DISHES
    if asks_for_frequency(question):
        return Intent.MOST_ORDERED if is_about_dishes else Intent.MOST_VISITED
    if is_about_dishes:
        return Intent.BEST_DISHES
    if question.has_cue(Cue.BEST, Cue.MOST):
        return Intent.BEST_RESTAURANTS
    if question.has_cue(Cue.RATING):
        is_ranking = question.has_cue(Cue.PLACE, Cue.POSITIVE)
        return Intent.BEST_RESTAURANTS if is_ranking else Intent.VISIT_COUNT
    return Intent.RECOMMENDATION if asks_for_meal(question) else Intent.UNSUPPORTED


def asks_for_both_extremes(question: Question) -> bool:
    """Return whether a conjunction separates the negative cue from an approving one."""
    if Cue.CONJUNCTION not in question.cues:
        return False
    index = question.cues.index(Cue.CONJUNCTION)
    sides = question.cues[:index], question.cues[index:]
    return any(Cue.NEGATIVE not in side and set(APPROVAL_CUES) & set(side) for side in sides)


def asks_for_restaurant(question: Question) -> bool:
    """Return whether a word for a restaurant comes before any word for a dish."""
    targets = [cue for cue in question.cues if cue in (Cue.PLACE, Cue.DISH)]
    if targets:
        return targets[0] == Cue.PLACE and not question.get_mentions("restaurant")
    is_outing = question.has_cue(Cue.TAKEAWAY, Cue.DINE_IN, Cue.EAT)
    return (
        is_outing
        and not question.has_cue(Cue.WHAT, Cue.POSITIVE, Cue.NEGATIVE)
        and not question.get_mentions("restaurant")
    )


def asks_for_dishes(question: Question) -> bool:
    if asks_for_restaurant(question):
        return False
    if question.has_cue(Cue.DISH):
        return True
    if question.has_cue(Cue.TAKEAWAY, Cue.DINE_IN, Cue.RATING) or not question.has_cue(Cue.WHAT):
        return False
    if question.has_cue(Cue.EAT):
        return question.has_cue(Cue.RETURN, Cue.MOST, Cue.FREQUENT, Cue.NEGATIVE)
    is_about_taste = question.has_cue(Cue.POSITIVE) and not question.get_mentions("area")
    return question.has_cue(Cue.ORDER) or is_about_taste


def asks_for_frequency(question: Question) -> bool:
    return question.has_cue(Cue.FREQUENT) or (
        question.has_cue(Cue.MOST)
        and question.has_cue(Cue.VISITED, Cue.EAT, Cue.ORDER, Cue.TAKEAWAY)
        and not question.has_cue(Cue.POSITIVE, Cue.BEST, Cue.RATING, Cue.SUGGESTION)
    )


def asks_for_meal(question: Question) -> bool:
    if question.mentions or question.excluded_mentions:
        return True
    if question.has_cue(Cue.TAKEAWAY, Cue.DINE_IN, Cue.SUGGESTION):
        return True
    if question.has_cue(Cue.WHAT) and question.has_cue(Cue.ADVICE, Cue.POSITIVE):
        return True
    if question.has_cue(Cue.PLACE, Cue.EAT):
        cue_count = len({Cue.PLACE, Cue.EAT, Cue.ADVICE, Cue.POSITIVE}.intersection(question.cues))
        return cue_count > 1 or all(term.role == "qualifier" for term in question.unknown_terms)
    return False


def asks_about_event(question: Question) -> bool:
    """Return True for "where did we go for Easter?", which advice would not answer."""
    return question.has_cue(Cue.PAST) and not question.has_cue(Cue.ADVICE, *JUDGEMENT_CUES)
