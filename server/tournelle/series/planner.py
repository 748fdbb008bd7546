"""Makes a patient's visits agree with her series, her pause and her archiving.

The planner's writes are generated values. It never overwrites a value that a user wrote, and it
leaves started, done and cancelled visits alone. A visit that it deleted is *withdrawn*: it comes
back, with its id and its moves, when it is due again.
"""

import datetime as dt
from typing import Self
from uuid import UUID

from tournelle.patients.models import Patient
from tournelle.series.models import VisitSeries
from tournelle.series.recurrence import (
    Occurrence,
    get_horizon_date,
    is_care_suspended,
    is_newly_suspended,
    list_occurrences,
)
from tournelle.sync.authorship import Author, get_last_write
from tournelle.sync.base import Values
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import split_merge_groups
from tournelle.sync.writer import Writer
from tournelle.visits.models import ASSIGNMENT_COLUMNS, Visit, VisitStatus
from tournelle.visits.rounds import Rounds

# How far back an edit that was made offline takes effect.
MAX_BACKFILL = dt.timedelta(days=60)
# How long after its original date a postponed visit still follows its series.
MAX_POSTPONEMENT = dt.timedelta(days=31)


def is_user_written(visit: Visit, column_name: str) -> bool:
    write = get_last_write(visit, column_name)
    return write is not None and not write.author.is_generated


def is_withdrawn(visit: Visit) -> bool:
    return visit.deleted_at is not None and not is_user_written(visit, "deleted_at")


def is_plannable(visit: Visit) -> bool:
    is_open = visit.status in (VisitStatus.PLANNED, VisitStatus.MISSED)
    return is_open and (visit.deleted_at is None or is_withdrawn(visit))


def get_rule_values(occurrence: Occurrence) -> Values:
    rule = occurrence.rule
    return {
        "practitioner_id": rule.practitioner_id,
        "date": occurrence.date,
        "time": occurrence.time,
        "duration_min": rule.duration_min,
        "care_items": rule.care_items,
        "care_plan_item_ids": rule.care_plan_item_ids,
    }


class Planner:
    """Plans the visits from `first_date` to the horizon. Earlier ones are not changed."""

    def __init__(
        self, writer: Writer, *, today: dt.date, first_date: dt.date, author: Author
    ) -> None:
        self._writer = writer
        self._first_date = first_date
        self._last_date = get_horizon_date(today)
        self._author = author
        self._rounds = Rounds(writer, first_date)

    @classmethod
    def from_edit(cls, context: PushContext, edit: Edit) -> Self:
        """Plan from the day of the edit, as its author's device did while it was offline."""
        today = context.get_civil_date(context.writer.received_at)
        first_date = max(context.get_civil_date(edit.author.updated_at), today - MAX_BACKFILL)
        author = Author(
            practitioner_id=edit.author.practitioner_id,
            updated_at=edit.author.updated_at,
            is_generated=True,
        )
        return cls(context.writer, today=today, first_date=first_date, author=author)

    def plan_patient(self, patient_id: UUID, *, previous_patient: Patient | None = None) -> None:
        """Create, update, withdraw and restore the patient's visits.

        `previous_patient` is a copy from before an edit of her pause or archiving. A visit that
        a user placed on a date that was already paused is deliberate, and stays.
        """
        writer = self._writer
        patient = writer.get_row(Patient, patient_id)
        if patient is None:
            raise ValueError(f"patient_id {patient_id} is not in practice {writer.practice_id}")
        occurrences = {
            occurrence.id: occurrence
            for series in writer.find_rows(VisitSeries, VisitSeries.patient_id == patient_id)
            for occurrence in self._list_occurrences(series)
        }
        for visit in self._find_visits(patient_id):
            occurrence = occurrences.get(visit.id)
            if not self._is_due(visit, occurrence, patient, previous_patient or patient):
                writer.delete_row(visit, author=self._author)
                continue
            values = self._get_followed_values(visit, occurrence) if occurrence else {}
            writer.update_row(visit, values | {"deleted_at": None}, author=self._author)

        due_occurrences = [
            occurrence
            for occurrence in occurrences.values()
            if occurrence.date >= self._first_date
            and not is_care_suspended(patient, occurrence.date)
        ]
        writer.load_rows(Visit, (occurrence.id for occurrence in due_occurrences))
        for occurrence in due_occurrences:
            if writer.get_row(Visit, occurrence.id) is None:
                self._create_visit(occurrence)

    def reattach_visits(self, previous_series: VisitSeries, series: VisitSeries) -> None:
        """Let a visit follow an edit of its series where a user's move was undone.

        A value that the edit leaves alone keeps its author, who is told if it loses a conflict.
        """
        previous_values, new_values = (
            {item.id: get_rule_values(item) for item in self._list_occurrences(version)}
            for version in (previous_series, series)
        )
        for visit in self._find_visits(series.patient_id):
            for values in split_merge_groups(visit, previous_values.get(visit.id, {})):
                is_edited = not values.items() <= new_values.get(visit.id, {}).items()
                if is_edited and all(
                    is_user_written(visit, name) and getattr(visit, name) == value
                    for name, value in values.items()
                ):
                    self._writer.update_row(
                        visit, values, author=self._author, writes_equal_values=True
                    )

    def apply_kept_orders(self, series: VisitSeries) -> None:
        """Reorder the visits of `series` after `first_date`."""
        for visit in self._find_visits(series.patient_id):
            order = series.kept_orders.get(visit.time)
            if visit.series_id == series.id and visit.date > self._first_date and order is not None:
                self._writer.update_row(visit, {"order": order}, author=self._author)

    def _list_occurrences(self, series: VisitSeries) -> list[Occurrence]:
        return list(list_occurrences(series, self._first_date - MAX_POSTPONEMENT, self._last_date))

    def _find_visits(self, patient_id: UUID) -> list[Visit]:
        visits = self._writer.find_rows(
            Visit, Visit.patient_id == patient_id, Visit.date >= self._first_date
        )
        return [visit for visit in visits if is_plannable(visit)]

    def _is_due(
        self,
        visit: Visit,
        occurrence: Occurrence | None,
        patient: Patient,
        previous_patient: Patient,
    ) -> bool:
        is_suspended = is_care_suspended(patient, visit.date)
        series = self._writer.get_row(VisitSeries, visit.series_id) if visit.series_id else None
        if series and not is_user_written(visit, "date"):
            return occurrence is not None and not is_suspended
        if series and occurrence is None and visit.date > (series.end_date or visit.date):
            return False
        if is_withdrawn(visit):
            return not is_suspended
        return not is_newly_suspended(patient, previous_patient, visit.date)

    def _get_followed_values(self, visit: Visit, occurrence: Occurrence) -> Values:
        values = {
            name: value
            for name, value in get_rule_values(occurrence).items()
            if getattr(visit, name) != value and not is_user_written(visit, name)
        }
        if not values.keys().isdisjoint(ASSIGNMENT_COLUMNS):
            assignment = {name: getattr(visit, name) for name in ASSIGNMENT_COLUMNS}
            values["order"] = self._insert_in_round(occurrence.series, assignment | values)
        return values

    def _create_visit(self, occurrence: Occurrence) -> None:
        series = occurrence.series
        values = get_rule_values(occurrence)
        values |= {
            "id": occurrence.id,
            "practice_id": series.practice_id,
            "patient_id": series.patient_id,
            "series_id": series.id,
            "order": self._insert_in_round(series, values),
        }
        self._writer.create_row(Visit.build_row(values), author=self._author)

    def _insert_in_round(self, series: VisitSeries, values: Values) -> int:
        return self._rounds.insert_visit(
            values["practitioner_id"],
            values["date"],
            values["time"],
            kept_order=series.kept_orders.get(values["time"]),
        )
