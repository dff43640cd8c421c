"""Reads the parts of a response that tests compare."""


def get_error(response) -> tuple[int, str | None]:
    """Return the status and the error code, which is None in a successful response."""
    return response.status_code, response.json().get("code")
