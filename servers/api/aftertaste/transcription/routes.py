"""POST /transcribe, with the deadline and the cancellation that apply to every engine."""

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


async def wait_for_disconnect(request: Request) -> None:
    """Return when the client closes the connection. The body must already have been read."""
    while (await request.receive())["type"] != "http.disconnect":
        pass


@router.post("/transcribe")
async def transcribe_audio(
    request: Request, engine: EngineDependency, audio: AudioField, vocabulary: VocabularyField
) -> TranscribeResponse:
    """Transcribe a voice note."""
    transcription = asyncio.create_task(engine.transcribe_audio(await audio.read(), vocabulary))
    disconnect = asyncio.create_task(wait_for_disconnect(request))
    try:
        completed_tasks, _ = await asyncio.wait(
            (transcription, disconnect),
            timeout=DEADLINE_SECONDS,
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        transcription.cancel()
        disconnect.cancel()
    if transcription not in completed_tasks:
        raise ApiError(ErrorCode.OVERLOADED, "Transcription did not finish before the deadline.")
    text = transcription.result()
    if not text:
        raise ApiError(ErrorCode.NO_SPEECH, "No speech was detected in the audio.")
    return TranscribeResponse(text=text)
