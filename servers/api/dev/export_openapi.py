"""Rewrites openapi.json without a running server: `python -m dev.export_openapi`."""

import json

from aftertaste.app import create_app
from aftertaste.settings import Settings
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.serve import DEVELOPMENT_SECRET

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    settings = Settings(database_url=DEFAULT_DATABASE_URL, rate_limit_secret=DEVELOPMENT_SECRET)
    return json.dumps(create_app(settings).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
