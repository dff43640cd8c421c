"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from aftertaste.database import build_engine_url
from aftertaste.settings import DatabaseSettings
from aftertaste.usage.tables import UsageTotal

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    # All SQLModel tables share one metadata object.
    context.configure(connection=connection, target_metadata=UsageTotal.metadata)
    with context.begin_transaction():
        context.run_migrations()
