"""Answers `ApiError` and unexpected exceptions, whose messages it keeps out of the log."""

import logging
import traceback

from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from aftertaste.error_handlers import build_error_response
from aftertaste.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def format_exception_without_message(error: BaseException) -> str:
    """Format the stack frames and the type. An exception message can quote request content."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    nested_errors = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    nested_lines = [format_exception_without_message(nested) for nested in nested_errors]
    return "\n".join([f"{frames}{type(error).__qualname__}", *nested_lines])


class ErrorMiddleware:
    """Replaces an `Exception` handler, after which Starlette re-raises and Uvicorn logs."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        try:
            await self._app(scope, receive, send)
            return
        except ApiError as error:
            api_error = error
        except Exception as error:
            logger.error("Unexpected exception:\n%s", format_exception_without_message(error))
            detail = "The server raised an unexpected exception."
            api_error = ApiError(ErrorCode.INTERNAL_ERROR, detail)
        response = build_error_response(Request(scope), api_error)
        await response(scope, receive, send)
