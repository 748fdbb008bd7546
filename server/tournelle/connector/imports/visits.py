import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from typing import ClassVar
from uuid import UUID

from sqlmodel import col, select

from tournelle.connector.imports.base import (
    MAX_REFERENCE_LENGTH,
    Importer,
    ImportRun,
    Outcome,
    check_length,
    drop_missing_values,
    validate_values,
)
from tournelle.connector.imports.care_plans import CarePlanImporter
from tournelle.connector.imports.patients import KnownPatient, PatientImporter
from tournelle.connector.imports.practitioners import PractitionerImporter
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import ClosedVisitRow, VisitRow
from tournelle.series.planner import is_withdrawn
from tournelle.sync.authorship import get_last_write
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer
from tournelle.visits.models import Visit, VisitStatus
from tournelle.visits.ordering import RoundEntries, insert_by_time
from tournelle.visits.rules import EARLIEST_TIME, LATEST_TIME
from tournelle.visits.schemas import MAX_DURATION_MIN, MIN_DURATION_MIN, VisitFields

DEFAULT_DURATION_MIN = 15
MAX_COMMENT_LENGTH = 2000
IMPORTED_COLUMNS = (
    "practitioner_id",
    "date",
    "time",
    "duration_min",
    "care_items",
    "care_plan_item_ids",
    "comment",
)


def _get_current_values(visit: Visit) -> Values:
    return {name: getattr(visit, name) for name in IMPORTED_COLUMNS}


def _is_closed_in_app(visit: Visit) -> bool:
    last_write = get_last_write(visit, "status")
    is_by_practitioner = bool(last_write and last_write.author.practitioner_id)
    is_deleted = visit.deleted_at is not None and not is_withdrawn(visit)
    return is_deleted or (visit.status == VisitStatus.CANCELLED and is_by_practitioner)


class VisitImporter(Importer[VisitRow | ClosedVisitRow, Visit]):
    model = Visit
    column_groups: ClassVar = {"time": "date", "care_plan_item_ids": "care_items"}

    def __init__(
        self,
        run: ImportRun,
        patients: PatientImporter,
        practitioners: PractitionerImporter,
        care_plans: CarePlanImporter,
    ) -> None:
        super().__init__(run)
        self._patients = patients
        self._practitioners = practitioners
        self._care_plans = care_plans
        self._file_ids = {self.get_record_id(row) for row in run.rows.visits}
        self._inactive_practitioner_ids: set[UUID] = set()
        self._rounds: dict[tuple[UUID, dt.date], RoundEntries] = defaultdict(list)
        # The time of a planned visit that the file does not have, by patient and date.
        self._other_times: dict[tuple[UUID, dt.date], str] = {}

    def prepare_batch(self, rows: Sequence[VisitRow | ClosedVisitRow]) -> None:
        self._rounds.clear()
        self._other_times.clear()
        names = ("id", "patient_id", "practitioner_id", "date", "time", "order", "status")
        statement = select(*(getattr(Visit, name) for name in names)).where(
            Visit.practice_id == self.run.practice_id,
            col(Visit.date).in_({row.date for row in rows if isinstance(row, VisitRow)}),
            col(Visit.deleted_at).is_(None),
        )
        for visit in self.run.session.exec(statement.order_by(Visit.order, Visit.time)):
            self._rounds[visit.practitioner_id, visit.date].append((visit.order, visit.time))
            if visit.status == VisitStatus.PLANNED and visit.id not in self._file_ids:
                self._other_times[visit.patient_id, visit.date] = visit.time

    def import_row(
        self, writer: Writer, row: VisitRow | ClosedVisitRow, record_id: UUID
    ) -> Outcome:
        patient = self._patients.find_patient(row.patient_key)
        visit = writer.get_row(Visit, record_id)
        if visit and visit.patient_id != patient.id:
            raise RecordError(ProblemCode.DIFFERENT_PATIENT, ImportField.PATIENT, row.patient_key)
        if visit and _is_closed_in_app(visit):
            return Outcome.UNCHANGED
        if isinstance(row, ClosedVisitRow):
            return self._cancel_visit(writer, visit)
        if visit is None:
            return self._create_visit(writer, row, record_id, patient)
        if visit.status in (VisitStatus.IN_PROGRESS, VisitStatus.DONE):
            imported = self.get_imported_values(record_id)
            if (imported.get("date"), imported.get("time")) != (str(row.date), row.time):
                self.add_warning(row, ProblemCode.STARTED_VISIT_KEPT)
            return Outcome.UNCHANGED
        if is_withdrawn(visit) and not patient.accepts_visit(row.date):
            return Outcome.UNCHANGED
        return self._update_visit(writer, row, visit, patient)

    def _cancel_visit(self, writer: Writer, visit: Visit | None) -> Outcome:
        if visit is None or visit.status != VisitStatus.PLANNED:
            return Outcome.UNCHANGED
        return self.update_record(writer, visit, {"status": VisitStatus.CANCELLED})

    def _create_visit(
        self, writer: Writer, row: VisitRow, record_id: UUID, patient: KnownPatient
    ) -> Outcome:
        check_length(row.external_ref, MAX_REFERENCE_LENGTH, ImportField.REFERENCE)
        values: Values = {
            "duration_min": DEFAULT_DURATION_MIN,
            "care_items": [],
            "care_plan_item_ids": [],
        }
        values |= self._get_file_values(row, patient)
        if "practitioner_id" not in values:
            values["practitioner_id"] = self._practitioners.find_practitioner(()).id
        if other_time := self._other_times.get((patient.id, row.date)):
            self.add_warning(row, ProblemCode.POSSIBLE_DUPLICATE_VISIT, value=other_time)
        other_values = {"patient_id": patient.id, "external_ref": row.external_ref}
        self.create_record(
            writer, record_id, values | other_values | {"order": self._insert_in_round(values)}
        )
        self.save_link(row, record_id, values)
        return Outcome.CREATED

    def _update_visit(
        self, writer: Writer, row: VisitRow, visit: Visit, patient: KnownPatient
    ) -> Outcome:
        current_values = _get_current_values(visit)
        file_values = self._get_file_values(row, patient)
        values = self.merge_values(
            row, visit.id, file_values=file_values, current_values=current_values
        )
        if "date" in values or "practitioner_id" in values:
            values["order"] = self._insert_in_round(current_values | values)
        is_rescheduled = visit.status == VisitStatus.MISSED and "date" in values
        is_restored = visit.status == VisitStatus.CANCELLED and row.is_confirmed
        if is_rescheduled or is_restored:
            values["status"] = VisitStatus.PLANNED
        if is_withdrawn(visit) and patient.accepts_visit(values.get("date", visit.date)):
            values["deleted_at"] = None
        return self.update_record(writer, visit, values)

    def _get_file_values(self, row: VisitRow, patient: KnownPatient) -> Values:
        if not patient.accepts_visit(row.date):
            raise RecordError(ProblemCode.INACTIVE_PATIENT, ImportField.PATIENT, row.patient_key)
        if not EARLIEST_TIME <= row.time <= LATEST_TIME:
            raise RecordError(ProblemCode.TIME_OUT_OF_RANGE, ImportField.TIME, row.time)
        if row.duration_min is not None and not (
            MIN_DURATION_MIN <= row.duration_min <= MAX_DURATION_MIN
        ):
            code = ProblemCode.DURATION_OUT_OF_RANGE
            raise RecordError(code, ImportField.DURATION, row.duration_min)
        values = drop_missing_values(
            {"date": row.date, "time": row.time, "duration_min": row.duration_min}
        )
        values |= self._care_plans.get_visit_care(row, patient.id)
        validate_values(VisitFields, values)

        if row.comment is not None:
            check_length(row.comment, MAX_COMMENT_LENGTH, ImportField.INSTRUCTIONS)
            values["comment"] = row.comment or None
        if row.practitioner_keys:
            practitioner = self._practitioners.find_practitioner(row.practitioner_keys)
            values["practitioner_id"] = practitioner.id
            if (
                not practitioner.is_active
                and practitioner.id not in self._inactive_practitioner_ids
            ):
                self._inactive_practitioner_ids.add(practitioner.id)
                code = ProblemCode.INACTIVE_PRACTITIONER
                self.add_warning(row, code, ImportField.PRACTITIONER, practitioner.display_name)
        return values

    def _insert_in_round(self, values: Values) -> int:
        entries = self._rounds[values["practitioner_id"], values["date"]]
        return insert_by_time(entries, values["time"])
