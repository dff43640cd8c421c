"""The response body of POST /transcribe."""

from aftertaste.schemas import ApiModel


class TranscribeResponse(ApiModel):
    text: str
