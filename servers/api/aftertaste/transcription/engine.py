"""The interface that the built-in and the self-hosted transcription engines implement."""

from collections.abc import Sequence
from typing import Protocol

# Further requests are refused at once, because they would only wait until their deadline.
REQUESTS_PER_WORKER = 4


class TranscriptionEngine(Protocol):
    async def transcribe_audio(self, audio: bytes, vocabulary: Sequence[str]) -> str:
        """Return the text spoken in `audio`, an MP4 file, or "" when it holds no words.

        `vocabulary` lists the user's names and must not affect any other call. Raises ApiError.
        """
        ...
