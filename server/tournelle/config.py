"""Settings, read from environment variables."""

from functools import cache

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    # Connections that one API process uses for requests. It must stay under the size of the
    # thread pool (40), so that a request that holds a connection always gets a thread.
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: str
    redis_key_prefix: str = "tournelle:"
    secret_key: SecretStr = Field(min_length=32)


@cache
def get_settings() -> Settings:
    """Return the settings, or exit with a message that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        details = "; ".join(
            f"{'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}"
            for issue in error.errors()
        )
        raise SystemExit(f"Invalid environment variables. {details}") from None
