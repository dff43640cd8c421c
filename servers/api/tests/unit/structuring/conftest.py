"""Runs the built-in parser and the validation, without HTTP."""

import pytest

from aftertaste.structuring.rules.review import parse_review
from aftertaste.structuring.rules.text.lexicon import load_lexicon
from aftertaste.structuring.schemas import StructureRequest
from aftertaste.structuring.validation import validate_candidate
from evaluation.text.suite import strip_punctuation


@pytest.fixture(scope="session")
def parse_exact_text():
    lexicon = load_lexicon()

    def parse_transcript(transcript, **fields):
        request = StructureRequest(transcript=transcript, **fields)
        return validate_candidate(parse_review(request, lexicon), request)

    return parse_transcript


@pytest.fixture(params=[str, strip_punctuation], ids=["punctuated", "unpunctuated"])
def parse_text(request, parse_exact_text):
    """Run the test twice: on the text as given, and as a recognizer would write it."""
    return lambda transcript, **fields: parse_exact_text(request.param(transcript), **fields)


@pytest.fixture
def get_verdicts(parse_text):
    return lambda transcript, **fields: {
        dish.name.lower(): dish.verdict for dish in parse_text(transcript, **fields).dishes
    }
