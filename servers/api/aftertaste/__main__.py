"""Serves the API: `python -m aftertaste [--host HOST] [--port PORT]`."""

import argparse
import logging
import os

import uvicorn

from aftertaste.app import create_app
from aftertaste.settings import Settings

# The app abandons an upload after 60 seconds, so no client waits longer than this.
SHUTDOWN_TIMEOUT_SECONDS = 60
# Longer than the usual 60 seconds of a proxy, which would otherwise reuse a closing connection.
KEEP_ALIVE_SECONDS = 75


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m aftertaste", description="Serve the API.")
    parser.add_argument("--host", default=os.environ.get("UVICORN_HOST", "127.0.0.1"))
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    settings = Settings()

    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("aftertaste").setLevel(logging.INFO)
    uvicorn.run(
        create_app(settings),
        host=arguments.host,
        port=arguments.port,
        # The access log would record client addresses.
        access_log=False,
        server_header=False,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
