"""Settings, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Annotated

from limits import parse_many
from pydantic import (
    AfterValidator,
    AnyUrl,
    EmailStr,
    Field,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings


def check_rates(rates: str) -> str:
    parse_many(rates)
    return rates


# One or more rates in the notation of the `limits` package, such as "5/hour;10/day".
Rates = Annotated[str, AfterValidator(check_rates)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class Settings(BaseSettings):
    database_url: str
    # The size of each of the two connection pools of an API process. It must stay under the size
    # of the thread pool (40), so that a request that holds a connection always gets a thread.
    database_pool_size: int = Field(default=10, ge=1, le=30)
    # Shared by the API and the workers, and backed up with the database.
    media_directory: Path = Path.home() / ".local/share/tournelle/media"
    redis_url: str
    redis_key_prefix: str = "tournelle:"
    secret_key: SecretStr = Field(min_length=32)

    # Without these two, the routes that must send mail answer 503.
    smtp_url: SmtpUrl | None = None
    mail_from: EmailStr | None = None

    rate_limit_address_failures: Rates = "100/15 minutes"
    rate_limit_password_failures: Rates = "10/15 minutes"
    rate_limit_join_attempts: Rates = "10/hour"
    rate_limit_mail_per_sender: Rates = "60/hour"
    rate_limit_mail_per_recipient: Rates = "5/hour;10/day"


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
