"""The transfer of a leaving member's upcoming work to a colleague."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from tournelle.practices.models import Practitioner
from tournelle.series.models import VisitSeries
from tournelle.series.recurrence import list_rules
from tournelle.sync.authorship import Author
from tournelle.sync.writer import Writer
from tournelle.visits.models import Visit, VisitStatus
from tournelle.visits.rounds import Rounds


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
    rounds = Rounds(writer, today)
    for visit in writer.find_rows(
        Visit, Visit.practitioner_id == source.id, build_upcoming_condition(today)
    ):
        # On a day when the successor has no visit, the round keeps its sequence.
        order = visit.order
        if rounds.has_visits(successor.id, visit.date):
            order = rounds.insert_visit(successor.id, visit.date, visit.time)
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
