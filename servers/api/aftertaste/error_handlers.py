"""Converts exceptions to `ErrorResponse` bodies without quoting the request."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aftertaste.errors import STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

MAX_REPORTED_VALIDATION_ERRORS = 5
CONSTRAINT_NAMES = ("min_length", "max_length", "ge", "le")


def build_error_response(request: Request, error: ApiError) -> JSONResponse:
    # UsageMiddleware records the code as the outcome of the request.
    request.state.error_code = error.code
    status = STATUS_BY_CODE[error.code]
    body = ErrorResponse(code=error.code, detail=error.detail)
    response = JSONResponse(body.model_dump(mode="json"), status_code=status)
    if status == HTTPStatus.SERVICE_UNAVAILABLE:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def describe_error_responses(*statuses: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that can fail with `statuses`."""
    return {
        status.value: {"model": ErrorResponse, "description": f"Error {status.value}"}
        for status in statuses
    }


def describe_validation_error(error: dict[str, Any]) -> str:
    """Name the field and the violated constraint. Pydantic's `msg` can quote the input."""
    location = ".".join(str(part) for part in error["loc"])
    context = error.get("ctx", {})
    constraints = [f" ({name}={context[name]})" for name in CONSTRAINT_NAMES if name in context]
    return f"{location}: {error['type']}{''.join(constraints)}"


def register_error_handlers(app: FastAPI) -> None:
    """Replace FastAPI's own error bodies. ErrorMiddleware answers every other exception."""

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        reported_errors = error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        detail = "; ".join(describe_validation_error(item) for item in reported_errors)
        return build_error_response(request, ApiError(ErrorCode.INVALID_REQUEST, detail))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        match error.status_code:
            case HTTPStatus.NOT_FOUND:
                api_error = ApiError(ErrorCode.NOT_FOUND, "No route has this path.")
            case HTTPStatus.METHOD_NOT_ALLOWED:
                api_error = ApiError(ErrorCode.METHOD_NOT_ALLOWED, "See the Allow header.")
            case _:
                api_error = ApiError(ErrorCode.INVALID_REQUEST, "The body cannot be parsed.")
        response = build_error_response(request, api_error)
        response.headers.update(error.headers or {})
        return response
