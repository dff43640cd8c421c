from aftertaste.transcription.recognizer import RecognizedWord
from aftertaste.transcription.transcript import format_transcript

SHORT_PAUSE = 20
LONG_PAUSE = 70
WORD_FRAMES = 30


def build_words(*parts):
    """Each part is a string of adjacent words, or the length of a pause in frames."""
    words, frame = [], 0
    for part in parts:
        if isinstance(part, int):
            frame += part
            continue
        for text in part.split():
            words.append(RecognizedWord(text, frame, frame + WORD_FRAMES))
            frame += WORD_FRAMES
    return words


def test_pauses_become_commas_and_sentence_ends():
    words = build_words("great soup", SHORT_PAUSE, "cold fries", LONG_PAUSE, "two stars")

    assert format_transcript(words, []) == "Great soup, cold fries. Two stars."


def test_pause_inside_a_phrase_is_not_punctuated():
    words = build_words("the soup was", LONG_PAUSE, "great")

    assert format_transcript(words, []) == "The soup was great."


def test_hesitations_are_left_out():
    assert format_transcript(build_words("um the soup was uh great"), []) == "The soup was great."


def test_capitalizes_the_first_person_and_weekdays():
    assert format_transcript(build_words("on friday i'd had soup"), []) == "On Friday I'd had soup."


def test_longest_matching_name_gets_the_users_spelling():
    words = build_words("lunch at the cafe lumiere today")

    text = format_transcript(words, ["The Café", "The Café Lumière"])

    assert text == "Lunch at The Café Lumière today."


def test_homophone_before_stars_is_a_number():
    assert format_transcript(build_words("for lunch for stars"), []) == "For lunch four stars."


def test_no_words_give_no_text():
    assert format_transcript([], ["Pho"]) == ""
