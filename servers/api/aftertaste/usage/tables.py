"""The database tables. Neither holds an address, audio or text."""

from datetime import datetime

from sqlmodel import BigInteger, Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    """The number of requests from one client in one minute."""

    __tablename__ = "rate_limit_window"
    # An unlogged table stays out of the write-ahead log, and so out of archives and standbys.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    client_hash: bytes = Field(primary_key=True)
    expires_at: datetime
    request_count: int


class UsageTotal(SQLModel, table=True):
    """The requests to one route that had one outcome in one hour."""

    __tablename__ = "usage_total"

    hour: datetime = Field(primary_key=True)
    route: str = Field(primary_key=True)
    outcome: str = Field(primary_key=True)
    request_count: int = Field(sa_type=BigInteger)
    processing_seconds: float
