"""The open event streams of one API process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from tournelle.accounts.tokens import Claims


@dataclass(eq=False)
class Subscription:
    """One stream's next event. Commits that it has not yet sent collapse into the latest."""

    claims: Claims
    practice_id: UUID
    rev: int = 0
    # The JSON of the `Delta` that ends at `rev`, until it is sent.
    delta_json: str = ""
    needs_access_check: bool = True
    wakeup: asyncio.Event = field(default_factory=asyncio.Event)

    def publish_revision(self, rev: int, delta_json: str = "") -> None:
        if rev > self.rev:
            self.rev = rev
            self.delta_json = delta_json
        self.wakeup.set()

    def request_access_check(self) -> None:
        self.needs_access_check = True
        self.wakeup.set()


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, claims: Claims, practice_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(claims, practice_id)
        self._subscriptions[practice_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[practice_id].remove(subscription)

    def list_by_practice(self, practice_id: UUID) -> list[Subscription]:
        return list(self._subscriptions.get(practice_id, ()))

    def list_all(self) -> list[Subscription]:
        return [subscription for group in self._subscriptions.values() for subscription in group]
