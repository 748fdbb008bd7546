"""Instants, which are UTC with millisecond precision as on the devices, and civil dates."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def normalize_instant(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that devices can compare instants as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_current_time() -> datetime:
    return normalize_instant(datetime.now(UTC))


def get_civil_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()
