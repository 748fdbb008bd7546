"""The transfer of a leaving member's upcoming work to a colleague."""

from collections import defaultdict
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from tournelle.practices.models import Practitioner
from tournelle.series.recurrence import list_rules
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
    series_ids = _hand_over_series(writer, source, successor, today, author)
    # Where the series is reassigned too, the visit keeps following it.
    series_author = replace(author, is_generated=True)
    rounds = _load_rounds(writer, successor, today)
    for visit in writer.find_rows(
        Visit, Visit.practitioner_id == source.id, build_upcoming_condition(today)
    ):
        # On a day when the successor has no visit, the round keeps its sequence.
        entries = rounds.get(visit.date)
        order = insert_by_time(entries, visit.time) if entries else visit.order
        writer.update_row(
            visit,
            {"practitioner_id": successor.id, "order": order},
            author=series_author if visit.series_id in series_ids else author,
        )


def _hand_over_series(
    writer: Writer, source: Practitioner, successor: Practitioner, today: date, author: Author
) -> set[UUID]:
    """Name `successor` in each rule that names `source`, and return the ids of those series."""
    series_ids = set()
    for series in writer.find_rows(
        VisitSeries, col(VisitSeries.end_date).is_(None) | (col(VisitSeries.end_date) >= today)
    ):
        rules = list_rules(series)
        if source_rules := [rule for rule in rules if rule.practitioner_id == source.id]:
            for rule in source_rules:
                rule.practitioner_id = successor.id
            values = {
                "practitioner_id": rules[-1].practitioner_id,
                "earlier_rules": [rule.model_dump(mode="json") for rule in rules[:-1]],
            }
            writer.update_row(series, values, author=author)
            series_ids.add(series.id)
    return series_ids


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
