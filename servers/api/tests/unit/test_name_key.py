import pytest

from aftertaste.name_key import build_name_key


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("Joe's", "joes"),
        ("JOE’S", "joes"),
        ("  Blue \t Lantern ", "blue lantern"),
        ("Café Zoë", "cafe zoe"),
        ("Phở Đông", "pho dong"),
        ("Smørrebrød", "smorrebrod"),
        ("Dim-Sum – House", "dim sum house"),
        ("ＲＡＭＥＮ", "ramen"),
        ("寿司❤️", "寿司"),
    ],
)
def test_case_accents_punctuation_and_spacing_are_normalized(name, expected_key):
    assert build_name_key(name) == expected_key


@pytest.mark.parametrize("name", ["ก๋วยเตี๋ยว", "बिरयानी", "ぎょうざ", "김치"])
def test_marks_of_other_scripts_are_kept(name):
    assert build_name_key(name) == name


def test_name_without_letters_or_digits_is_its_own_key():
    assert build_name_key(" 🍕! ") == "🍕!"
