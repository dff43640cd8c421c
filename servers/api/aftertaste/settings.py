"""Server settings, read from environment variables of the same names in upper case."""

import os

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    # A validation error would otherwise print the other variables, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_timeout_seconds: PositiveFloat = 1


class Settings(DatabaseSettings):
    rate_limit_secret: SecretStr = Field(min_length=16)
    rate_limit_per_minute: PositiveInt = 60
    # Comma-separated addresses or networks whose X-Forwarded-For header is accepted.
    trusted_proxies: str = ""

    max_concurrent_requests: PositiveInt = 128
    upload_timeout_seconds: PositiveFloat = 60

    transcription_workers: PositiveInt = Field(default_factory=lambda: os.cpu_count() or 1)
    transcription_url: HttpUrl | None = None
    transcription_model: str | None = None

    ollama_url: HttpUrl | None = None
    ollama_model: str | None = None
    ollama_context_tokens: PositiveInt = 16384
