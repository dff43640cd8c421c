"""Prepares the development database and serves the API: `python -m dev.serve [--port PORT]`."""

import argparse
import os
import sys

import psycopg
from sqlalchemy import make_url

from dev.databases import get_database_url, prepare_database

DEVELOPMENT_SECRET = "development-only-secret"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.serve", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    port = parser.parse_args().port

    database_url = get_database_url()
    try:
        prepare_database(database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(
            f"Cannot create {make_url(database_url)}: "
            "run ALTER ROLE <your role> CREATEDB as a PostgreSQL superuser."
        )
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set "
            f"DATABASE_URL to a running server and an existing role ({str(error).splitlines()[0]})"
        )

    os.environ["DATABASE_URL"] = database_url
    os.environ.setdefault("RATE_LIMIT_SECRET", DEVELOPMENT_SECRET)
    os.execv(sys.executable, [sys.executable, "-m", "aftertaste", "--port", str(port)])


if __name__ == "__main__":
    main()
