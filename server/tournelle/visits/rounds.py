"""Gives the visits that the server creates or reassigns their `order` in a round."""

import datetime as dt
from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select

from tournelle.sync.writer import Writer
from tournelle.visits.models import Visit
from tournelle.visits.ordering import RoundEntries, insert_by_time


class Rounds:
    """The rounds from `first_date` on. Each practitioner's are read once, on first use."""

    def __init__(self, writer: Writer, first_date: dt.date) -> None:
        self._writer = writer
        self._first_date = first_date
        self._entries: dict[UUID, dict[dt.date, RoundEntries]] = {}

    def has_visits(self, practitioner_id: UUID, date: dt.date) -> bool:
        return bool(self._get_entries(practitioner_id)[date])

    def insert_visit(
        self, practitioner_id: UUID, date: dt.date, time: str, *, kept_order: int | None = None
    ) -> int:
        """Return the visit's order: `kept_order` if there is one, or else by time."""
        entries = self._get_entries(practitioner_id)[date]
        if kept_order is None:
            return insert_by_time(entries, time)
        entries.append((kept_order, time))
        entries.sort()
        return kept_order

    def _get_entries(self, practitioner_id: UUID) -> dict[dt.date, RoundEntries]:
        if practitioner_id not in self._entries:
            self._writer.flush()
            statement = select(col(Visit.date), col(Visit.order), col(Visit.time)).where(
                Visit.practice_id == self._writer.practice_id,
                Visit.practitioner_id == practitioner_id,
                Visit.date >= self._first_date,
                col(Visit.deleted_at).is_(None),
            )
            entries: dict[dt.date, RoundEntries] = defaultdict(list)
            for date, order, time in sorted(self._writer.session.exec(statement)):
                entries[date].append((order, time))
            self._entries[practitioner_id] = entries
        return self._entries[practitioner_id]
