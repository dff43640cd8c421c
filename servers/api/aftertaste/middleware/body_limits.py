"""The limits on a request body, which bound the memory and the time that parsing it takes."""

from collections.abc import Collection
from dataclasses import dataclass

from aftertaste.errors import ApiError, ErrorCode

MEBIBYTE = 1024 * 1024


@dataclass(frozen=True)
class BodyFormat:
    """Parsing costs far more per delimiter than per byte, so delimiters have their own limit."""

    media_type: str
    delimiters: tuple[bytes, ...]
    max_delimiter_count: int

    def check_content_type(self, content_type: str) -> None:
        if content_type.partition(";")[0].strip().lower() != self.media_type:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"Content-Type must be {self.media_type}.")

    def check_delimiter_count(self, chunks: Collection[bytes]) -> None:
        count = sum(chunk.count(delimiter) for chunk in chunks for delimiter in self.delimiters)
        if count > self.max_delimiter_count:
            detail = f"The body exceeds {self.max_delimiter_count} {self.media_type} delimiters."
            raise ApiError(ErrorCode.BODY_TOO_LARGE, detail)


@dataclass(frozen=True)
class BodyLimit:
    body_format: BodyFormat
    max_bytes: int

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise ApiError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds {self.max_bytes} bytes.")


# A context of 200 reviews with 50 dishes each has about 43,000 delimiters outside its prose.
JSON_FORMAT = BodyFormat("application/json", (b"[", b"{", b","), 150_000)
# An upload has one part for the audio and one for each of at most 500 names.
MULTIPART_FORMAT = BodyFormat("multipart/form-data", (b"\r\n--",), 1000)

BODY_LIMITS_BY_PATH = {
    "/transcribe": BodyLimit(MULTIPART_FORMAT, 16 * MEBIBYTE),
    "/structure": BodyLimit(JSON_FORMAT, 1 * MEBIBYTE),
    "/summary": BodyLimit(JSON_FORMAT, 4 * MEBIBYTE),
    "/advisor": BodyLimit(JSON_FORMAT, 4 * MEBIBYTE),
}
