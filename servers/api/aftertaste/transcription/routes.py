"""POST /transcribe, with the deadline that applies to every engine."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, File, Form, Request, UploadFile

from aftertaste.errors import ApiError, ErrorCode
from aftertaste.schemas import MAX_VOCABULARY_SIZE, Name
from aftertaste.transcription.engine import TranscriptionEngine
from aftertaste.transcription.schemas import TranscribeResponse

# The app's 60 s timeout also covers the upload.
DEADLINE_SECONDS = 50

router = APIRouter()


async def get_transcription_engine(request: Request) -> TranscriptionEngine:
    engine: TranscriptionEngine = request.state.transcription_engine
    return engine


EngineDependency = Annotated[TranscriptionEngine, Depends(get_transcription_engine)]
AudioField = Annotated[UploadFile, File(description="AAC or Opus in MP4, at most 5 minutes.")]
VocabularyField = Annotated[
    list[Name],
    Form(
        default_factory=list,
        max_length=MAX_VOCABULARY_SIZE,
        description="The user's restaurant and dish names, used for this request only.",
    ),
]


@router.post("/transcribe")
async def transcribe_audio(
    engine: EngineDependency, audio: AudioField, vocabulary: VocabularyField
) -> TranscribeResponse:
    """Transcribe a voice note."""
    try:
        async with asyncio.timeout(DEADLINE_SECONDS):
            text = await engine.transcribe_audio(await audio.read(), vocabulary)
    except TimeoutError:
        raise ApiError(ErrorCode.OVERLOADED, "Transcription exceeded its deadline.") from None
    if not text:
        raise ApiError(ErrorCode.NO_SPEECH, "No speech was detected in the audio.")
    return TranscribeResponse(text=text)
