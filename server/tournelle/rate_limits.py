"""Rate limits, counted in Redis so that they hold across API processes.

While Redis is unreachable each process counts in its own memory, so sign-in keeps working.
"""

import hmac
import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from limits import parse_many
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter

from tournelle.config import get_settings
from tournelle.errors import ErrorCode, RateLimitedError, TournelleError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.25


@dataclass(frozen=True, slots=True)
class Quota:
    """The `rates` (such as "5/hour;10/day") of the action `name`, for one `subject`."""

    name: str
    rates: str
    subject: str


@contextmanager
def limit_failures(*quotas: Quota) -> Iterator[None]:
    """Raise 429 if a quota is exhausted. Only a `TournelleError` in the block is counted."""
    _apply_quotas(quotas, is_counted=False)
    try:
        yield
    except TournelleError:
        _apply_quotas(quotas, is_counted=True)
        raise


def limit_calls(*quotas: Quota) -> None:
    """Count one call, and raise 429 if it exceeds a quota."""
    _apply_quotas(quotas, is_counted=True)


def _apply_quotas(quotas: tuple[Quota, ...], *, is_counted: bool) -> None:
    try:
        _check_quotas(get_shared_limiter(), quotas, is_counted=is_counted)
    except StorageError as error:
        logger.warning("Rate limits are counted per process: %s", error.storage_error)
        _check_quotas(_get_local_limiter(), quotas, is_counted=is_counted)


def _check_quotas(limiter: RateLimiter, quotas: tuple[Quota, ...], *, is_counted: bool) -> None:
    secret_key = get_settings().secret_key.get_secret_value().encode()
    check_rate = limiter.hit if is_counted else limiter.test
    for quota in quotas:
        # Subjects are e-mail and IP addresses, which must not be stored in Redis.
        subject_hash = hmac.digest(secret_key, quota.subject.encode(), "sha256").hex()
        for rate in parse_many(quota.rates):
            if not check_rate(rate, quota.name, subject_hash):
                reset_time = limiter.get_window_stats(rate, quota.name, subject_hash).reset_time
                raise RateLimitedError(
                    ErrorCode.RATE_LIMITED,
                    f"The {quota.name} limit of {rate} is exceeded",
                    headers={"Retry-After": str(max(1, math.ceil(reset_time - time.time())))},
                )


@cache
def get_shared_limiter() -> RateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        settings.redis_url,
        key_prefix=f"{settings.redis_key_prefix}limits",
        wrap_exceptions=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@cache
def _get_local_limiter() -> RateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


async def provide_client_address(request: Request) -> str:
    """Behind a proxy, uvicorn takes it from X-Forwarded-For: see FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(provide_client_address)]
