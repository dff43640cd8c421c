import psycopg
from alembic import command

from dev.databases import build_alembic_config, create_temporary_database


def test_migrations_match_the_table_models(database_url):
    # `check` raises if autogenerate would emit an operation.
    command.check(build_alembic_config(database_url))


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            assert connection.execute(query).fetchall() == [("alembic_version",)]
