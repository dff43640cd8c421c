"""Server settings, read from environment variables of the same names in upper case."""

import os

from pydantic import Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    rate_limit_secret: SecretStr
    rate_limit_per_minute: PositiveInt = 60

    transcription_workers: PositiveInt = Field(default_factory=lambda: os.cpu_count() or 1)
    transcription_url: HttpUrl | None = None
    transcription_model: str | None = None

    ollama_url: HttpUrl | None = None
    ollama_model: str | None = None
    ollama_context_tokens: PositiveInt = 16384
