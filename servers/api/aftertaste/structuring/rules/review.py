"""Runs the stages of the parser and assembles their results."""

from aftertaste.capitalization import capitalize_first_letter
from aftertaste.structuring.rules.dishes.collection import collect_dishes
from aftertaste.structuring.rules.dishes.mentions import merge_mentions
from aftertaste.structuring.rules.opinions.attachment import attach_opinions
from aftertaste.structuring.rules.opinions.verdicts import judge_dishes
from aftertaste.structuring.rules.ratings.assignment import assign_ratings
from aftertaste.structuring.rules.ratings.mentions import find_rating_mentions
from aftertaste.structuring.rules.remarks import collect_notes, list_dishes
from aftertaste.structuring.rules.restaurant.selection import find_restaurant
from aftertaste.structuring.rules.text.lexicon import PhraseIndex, index_known_dishes
from aftertaste.structuring.rules.text.phrases import split_phrases
from aftertaste.structuring.rules.text.tags import Tag
from aftertaste.structuring.rules.text.transcript import Transcript
from aftertaste.structuring.rules.visit.day import find_visit_date
from aftertaste.structuring.rules.visit.mode import MODE_CUES, find_kind, find_mode
from aftertaste.structuring.rules.visit.people import find_for_whom
from aftertaste.structuring.schemas import StructureRequest


def parse_review(request: StructureRequest, lexicon: PhraseIndex) -> dict[str, object]:
    """Return the response's fields, unvalidated, or no field if the text is not a review."""
    known_dishes = index_known_dishes(request.known_dishes, lexicon)
    text = request.transcript.lower() if request.transcript.isupper() else request.transcript
    transcript = Transcript(text, lexicon, known_dishes)

    # Names and ratings are taken first, so that their words are not read as dishes or opinions.
    rating_mentions = find_rating_mentions(transcript)
    rating_spans = [mention.span for mention in rating_mentions]
    restaurant = find_restaurant(transcript, rating_spans, request.known_restaurants)
    name_spans = restaurant.name_spans if restaurant else []
    tagged_spans = [
        *((span, Tag.RESTAURANT) for span in name_spans),
        *((span, Tag.RATING) for span in rating_spans),
    ]
    phrases = merge_mentions(transcript, split_phrases(transcript, tagged_spans))

    mentions = collect_dishes(transcript, phrases)
    attachment = attach_opinions(transcript, phrases, mentions)
    rating = assign_ratings(transcript, phrases, rating_mentions, mentions.dishes)
    distinct_dishes = list(dict.fromkeys(mentions.dishes.values()))
    dishes = judge_dishes(distinct_dishes, attachment.meal_opinions, rating)
    mode = find_mode(transcript, name_spans[0] if name_spans else None)

    has_meal_cue = any(transcript.get_spans(tag) for tag in MODE_CUES)
    has_opinion = any(opinion.verdict != "neutral" for opinion in attachment.topic_opinions)
    is_about_restaurant = restaurant is not None and (
        restaurant.is_known or has_opinion or has_meal_cue
    )
    if not (dishes or rating is not None or attachment.meal_opinions or is_about_restaurant):
        return {}
    return {
        "restaurantName": restaurant and restaurant.name,
        "kind": find_kind(transcript, mode),
        "mode": mode,
        "rating": rating,
        "forWhom": find_for_whom(transcript, name_spans),
        "worked": list_dishes(transcript, dishes, "liked"),
        "skip": list_dishes(transcript, dishes, "disliked"),
        "notes": collect_notes(transcript, phrases, dishes),
        "visitDate": find_visit_date(transcript, request.recording_date, name_spans),
        "dishes": [
            {
                "name": capitalize_first_letter(judged.dish.name),
                "verdict": judged.verdict,
                "rating": judged.dish.rating,
            }
            for judged in dishes
        ],
    }
