"""The transfer of a leaving member's upcoming work to a colleague."""

from collections import defaultdict
from datetime import date

from sqlalchemy import ColumnElement
from sqlmodel import col

from tournelle.practices.models import Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.writer import Writer
from tournelle.visits.models import Visit, VisitSeries, VisitStatus
from tournelle.visits.ordering import RoundEntries, insert_by_time


def build_upcoming_condition(today: date) -> ColumnElement[bool]:
    return (
        (col(Visit.date) >= today)
        & (col(Visit.status) == VisitStatus.PLANNED)
        & col(Visit.deleted_at).is_(None)
    )


def hand_over_work(
    writer: Writer, *, source: Practitioner, successor: Practitioner, today: date, author: Author
) -> None:
    """Reassign the planned visits from `today` on, and the series that have not ended."""
    rounds = _load_rounds(writer, successor, today)
    for visit in writer.find_rows(
        Visit, Visit.practitioner_id == source.id, build_upcoming_condition(today)
    ):
        # On a day when the successor has no visit, the round keeps its sequence.
        entries = rounds.get(visit.date)
        order = insert_by_time(entries, visit.time) if entries else visit.order
        writer.update_row(visit, {"practitioner_id": successor.id, "order": order}, author=author)

    for series in writer.find_rows(
        VisitSeries,
        VisitSeries.practitioner_id == source.id,
        col(VisitSeries.end_date).is_(None) | (col(VisitSeries.end_date) >= today),
        col(VisitSeries.deleted_at).is_(None),
    ):
        writer.update_row(series, {"practitioner_id": successor.id}, author=author)


def _load_rounds(
    writer: Writer, practitioner: Practitioner, today: date
) -> dict[date, RoundEntries]:
    visits = writer.find_rows(
        Visit,
        Visit.practitioner_id == practitioner.id,
        Visit.date >= today,
        col(Visit.deleted_at).is_(None),
    )
    rounds: dict[date, RoundEntries] = defaultdict(list)
    for visit in sorted(visits, key=lambda visit: (visit.order, visit.time)):
        rounds[visit.date].append((visit.order, visit.time))
    return rounds
