"""The labels that the lexicon and the parser put on words and phrases."""

from enum import StrEnum, auto


class Tag(StrEnum):
    """A tag from a data file has the name of its section, and is explained there."""

    # grammar.txt
    DETERMINER = auto()
    NUMBER = auto()
    SUBJECT_PRONOUN = auto()
    REFERENCE_PRONOUN = auto()
    OTHER_PRONOUN = auto()
    COLLECTIVE = auto()
    COPULA = auto()
    SINGULAR_COPULA = auto()
    PLURAL_COPULA = auto()
    AUXILIARY = auto()
    NEGATION = auto()
    NEGATED_BELIEF = auto()
    AND = auto()
    CONTRAST = auto()
    SUBORDINATOR = auto()
    PREPOSITION = auto()
    HEDGE = auto()
    ADVERB = auto()
    CORRECTION = auto()
    STRONG_CORRECTION = auto()
    NAME_CONNECTOR = auto()
    NAME_LINK = auto()

    # foods.txt
    FOOD = auto()
    FLAVORING = auto()
    COMPONENT = auto()

    # food_modifiers.txt
    FOOD_MODIFIER = auto()

    # opinions.txt
    LIKED = auto()
    SUPERLATIVE = auto()
    NEUTRAL = auto()
    DISLIKED = auto()
    LIKED_VERB = auto()
    DISLIKED_VERB = auto()
    REORDER = auto()
    AVOID = auto()
    IMPERATIVE = auto()

    # qualities.txt
    GOOD_QUALITY = auto()
    BAD_QUALITY = auto()
    FOOD_SPECIFIC = auto()
    BAD_PREDICATE = auto()

    # topics.txt
    TOPIC = auto()
    REMARK = auto()

    # common_words.txt
    VERB = auto()
    ADJECTIVE = auto()
    NOUN = auto()

    # dish_cues.txt
    EATEN = auto()
    NOT_EATEN_BEFORE = auto()
    NOT_EATEN_AFTER = auto()
    OTHER_DINER = auto()
    HYPOTHETICAL = auto()
    HEARSAY = auto()
    EXCEPTION = auto()
    SAME_BEFORE = auto()
    SAME_AFTER = auto()
    ACCOMPANIMENT = auto()
    WHOLE_MEAL = auto()
    SERVING = auto()

    # rating_cues.txt
    STAR_UNIT = auto()
    MISHEARD_STAR_UNIT = auto()
    FIVE_SCALE = auto()
    TEN_SCALE = auto()
    HALF = auto()
    BOTTOM_RATING = auto()
    TOP_RATING = auto()
    RATING_BEFORE = auto()
    RATING_AFTER = auto()
    RATING_REVISION = auto()
    NOT_RATING_BEFORE = auto()
    NOT_RATING_AFTER = auto()
    OVERALL = auto()
    RATING_LINK = auto()
    ASPECT = auto()
    MISHEARD_ONE = auto()
    MISHEARD_TWO = auto()
    MISHEARD_THREE = auto()
    MISHEARD_FOUR = auto()
    MISHEARD_FIVE = auto()

    # restaurant_cues.txt
    NAME_BEFORE = auto()
    WEAK_NAME_BEFORE = auto()
    NAME_AFTER = auto()
    OTHER_NAME_BEFORE = auto()
    LOCATION_BEFORE = auto()
    OTHER_NAME_AFTER = auto()
    PERSON_BEFORE = auto()
    VENUE = auto()
    NAME_PREFIX = auto()
    GENERIC_VENUE = auto()
    NOT_RESTAURANT = auto()
    STREET = auto()
    UNNAMED_VENUE = auto()

    # visit_cues.txt
    TAKEAWAY = auto()
    TO_GO = auto()
    DINE_IN = auto()
    WEAK_DINE_IN = auto()
    WEAK_TAKEAWAY = auto()
    OTHER_MODE_BEFORE = auto()
    BOTH_MODES = auto()
    TODAY = auto()
    YESTERDAY = auto()
    TWO_DAYS_AGO = auto()
    DAYS_AGO = auto()
    WEEKS_AGO = auto()
    WEEKDAY = auto()
    MONTH = auto()
    ORDINAL = auto()
    OTHER_DAY_BEFORE = auto()
    OTHER_DAY_AFTER = auto()
    PERSON = auto()
    GIVEN_NAME = auto()
    BENEFICIARY_BEFORE = auto()
    COMPANION_BEFORE = auto()
    SELF = auto()
    TIME = auto()

    # dishes/*.txt and the known dishes of a request
    DISH = auto()
    DISH_FORM = auto()

    # Assigned by the parser
    UNKNOWN = auto()
    RATING = auto()
    RESTAURANT = auto()
    DISH_MENTION = auto()
    UNLISTED = auto()
    COMPONENT_MENTION = auto()
    TOPIC_MENTION = auto()


OPINION_VERB_TAGS = (Tag.LIKED_VERB, Tag.DISLIKED_VERB, Tag.REORDER, Tag.AVOID)
QUALITY_TAGS = (Tag.GOOD_QUALITY, Tag.BAD_QUALITY)
OPINION_ADJECTIVE_TAGS = (Tag.LIKED, Tag.SUPERLATIVE, Tag.NEUTRAL, Tag.DISLIKED, *QUALITY_TAGS)
OPINION_TAGS = (*OPINION_ADJECTIVE_TAGS, *OPINION_VERB_TAGS)
DEGREE_TAGS = (Tag.ADVERB, Tag.HEDGE)
FOOD_HEAD_TAGS = (Tag.DISH, Tag.FOOD)
FOOD_WORD_TAGS = (*FOOD_HEAD_TAGS, Tag.FLAVORING, Tag.COMPONENT, Tag.FOOD_MODIFIER)
FUNCTION_WORD_TAGS = (
    Tag.DETERMINER,
    Tag.SUBJECT_PRONOUN,
    Tag.REFERENCE_PRONOUN,
    Tag.OTHER_PRONOUN,
    Tag.COLLECTIVE,
    Tag.COPULA,
    Tag.AUXILIARY,
    Tag.NEGATION,
    Tag.AND,
    Tag.CONTRAST,
    Tag.SUBORDINATOR,
    Tag.PREPOSITION,
    *DEGREE_TAGS,
)
TIME_TAGS = (Tag.TIME, Tag.TODAY, Tag.YESTERDAY, Tag.WEEKDAY, Tag.MONTH)
PERSON_TAGS = (Tag.PERSON, Tag.GIVEN_NAME)

# The tags that give a word's own class. All others are cues, which may overlap these.
WORD_CLASS_TAGS = frozenset(
    {
        *FUNCTION_WORD_TAGS,
        *OPINION_TAGS,
        *FOOD_WORD_TAGS,
        *TIME_TAGS,
        *PERSON_TAGS,
        Tag.NUMBER,
        Tag.ORDINAL,
        Tag.NAME_CONNECTOR,
        Tag.TOPIC,
        Tag.WHOLE_MEAL,
        Tag.GENERIC_VENUE,
        Tag.VENUE,
        Tag.NOT_RESTAURANT,
        Tag.TAKEAWAY,
        Tag.REMARK,
        Tag.VERB,
        Tag.ADJECTIVE,
        Tag.NOUN,
    }
)
