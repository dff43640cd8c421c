import pytest
from hypothesis import given
from hypothesis import strategies as st

from aftertaste.schemas import MAX_NAME_LENGTH
from aftertaste.transcription.model_files import FOOD_WORDS_PATH, read_dictionary
from aftertaste.transcription.pronunciation import MAX_VARIANT_COUNT, Pronouncer, split_spoken_words

MODEL_PHONES = {
    "AA", "AE", "AH", "AO", "AW", "AY", "B", "CH", "D", "DH", "EH", "ER", "EY", "F", "G", "HH",
    "IH", "IY", "JH", "K", "L", "M", "N", "NG", "OW", "OY", "P", "R", "S", "SH", "T", "TH", "UH",
    "UW", "V", "W", "Y", "Z", "ZH",
}  # fmt: skip


@pytest.fixture(scope="module")
def pronouncer():
    return Pronouncer()


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        ("Salt & Pepper", "salt and pepper"),
        ("Pier 39", "pier thirty nine"),
        ("Studio 101", "studio one oh one"),
        ("Bistro 1985", "bistro nineteen eighty five"),
        ("Grill 500", "grill five hundred"),
        ("CAFÉ Zoë", "cafe zoe"),
        ("寿司 Ken", "ken"),
    ],
)
def test_splits_a_name_into_spoken_words(name, expected_text):
    assert split_spoken_words(name) == expected_text.split()


@pytest.mark.parametrize(
    ("name", "expected_phones"),
    [
        ("Pho", "F AH"),
        ("Priya's", "P R IY Y AH Z"),
        ("Blimford", "B L IH M F ER D"),
        ("Tanoshi", "T AA N OW SH IY"),
        ("KBX", "K EY B IY EH K S"),
    ],
    ids=["food word", "possessive", "English guess", "loanword guess", "initials"],
)
def test_pronounces_a_name(pronouncer, name, expected_phones):
    assert expected_phones in pronouncer.pronounce_name(name)


@pytest.mark.parametrize("name", ["Mo's", "MO’S"])
def test_possessive_is_pronounced_from_its_stem(pronouncer, name):
    assert pronouncer.pronounce_name(name) == ["M OW Z"]


def test_name_in_another_script_has_no_pronunciation(pronouncer):
    assert pronouncer.pronounce_name("ร้านอาหาร") == []


@given(st.text(max_size=MAX_NAME_LENGTH) | st.text("abcehqsxyz019' &", max_size=MAX_NAME_LENGTH))
def test_any_name_yields_few_variants_of_known_phones(pronouncer, name):
    variants = pronouncer.pronounce_name(name)

    assert len(variants) <= MAX_VARIANT_COUNT
    assert set(" ".join(variants).split()) <= MODEL_PHONES


def test_food_words_use_known_phones():
    variants = [phones for entry in read_dictionary(FOOD_WORDS_PATH).values() for phones in entry]

    assert set(" ".join(variants).split()) <= MODEL_PHONES
