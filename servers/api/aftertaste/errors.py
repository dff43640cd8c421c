"""The error type that routes and engines raise, and the body that clients receive."""

from enum import StrEnum
from http import HTTPStatus

from pydantic import BaseModel

DEFAULT_RETRY_AFTER_SECONDS = 5


class ErrorCode(StrEnum):
    """Stable identifiers from which the app words its own messages."""

    INVALID_REQUEST = "invalid_request"
    BODY_TOO_LARGE = "body_too_large"
    AUDIO_UNDECODABLE = "audio_undecodable"
    AUDIO_TOO_LONG = "audio_too_long"
    NO_SPEECH = "no_speech"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INTERNAL_ERROR = "internal_error"
    UPLOAD_TIMEOUT = "upload_timeout"
    RATE_LIMITED = "rate_limited"
    OVERLOADED = "overloaded"
    ENGINE_UNAVAILABLE = "engine_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"


# The app fails a draft permanently on any 4xx, so every transient condition is a 503.
STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.AUDIO_UNDECODABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.AUDIO_TOO_LONG: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.NO_SPEECH: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.UPLOAD_TIMEOUT: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.RATE_LIMITED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.OVERLOADED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.ENGINE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(BaseModel):
    """The body of every error response. It never quotes request content."""

    code: ErrorCode
    detail: str


class ApiError(Exception):
    """A failure with a defined HTTP response. `detail` must not contain request content."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        retry_after_seconds: int = DEFAULT_RETRY_AFTER_SECONDS,
    ) -> None:
        # Passing every argument to Exception lets the error cross a process boundary by pickle.
        super().__init__(code, detail, retry_after_seconds)
        self.code = code
        self.detail = detail
        self.retry_after_seconds = retry_after_seconds
