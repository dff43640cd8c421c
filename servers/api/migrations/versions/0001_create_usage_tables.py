"""Create the rate-limit and usage tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_window",
        sa.Column("client_hash", sa.LargeBinary(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "usage_total",
        sa.Column("hour", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("route", sa.String(), primary_key=True),
        sa.Column("outcome", sa.String(), primary_key=True),
        sa.Column("request_count", sa.BigInteger(), nullable=False),
        sa.Column("processing_seconds", sa.Float(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("usage_total")
    op.drop_table("rate_limit_window")
