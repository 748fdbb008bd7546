import datetime as dt
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlmodel import select

from tournelle.connector.imports.base import (
    MAX_REFERENCE_LENGTH,
    Importer,
    ImportRun,
    Outcome,
    check_length,
    drop_missing_values,
    validate_values,
)
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import PatientRow
from tournelle.connector.readers.text import fold_text, normalize_key
from tournelle.patients.models import Patient
from tournelle.patients.schemas import PatientFields
from tournelle.series.planner import Planner
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer, get_column_values

IMPORTED_COLUMNS = (
    "last_name",
    "first_name",
    "birth_date",
    "phone",
    "address",
    "access_info",
    "alerts",
    "contacts",
)


@dataclass(frozen=True, slots=True)
class KnownPatient:
    id: UUID
    is_active: bool
    pause_start_date: dt.date | None
    pause_end_date: dt.date | None

    def accepts_visit(self, date: dt.date) -> bool:
        pause_dates = (self.pause_start_date or dt.date.max, self.pause_end_date or dt.date.max)
        return self.is_active and not pause_dates[0] <= date <= pause_dates[1]


def _get_identity(patient: Patient | PatientRow) -> tuple[str, str, dt.date | None]:
    return fold_text(patient.last_name), fold_text(patient.first_name or ""), patient.birth_date


def _get_current_values(patient: Patient) -> Values:
    values = {name: getattr(patient, name) for name in IMPORTED_COLUMNS}
    return values | {"is_active": patient.archived_at is None}


class PatientImporter(Importer[PatientRow, Patient]):
    model = Patient

    def __init__(self, run: ImportRun) -> None:
        super().__init__(run)
        self._ids_by_key: dict[str, UUID] = {}
        self._patients: dict[UUID, KnownPatient] = {}
        self._identities: set[tuple[str, str, dt.date | None]] = set()
        # Patients whose rows were rejected: their references may name someone else.
        self._mismatched_ids: set[UUID] = set()
        for patient in run.session.exec(
            select(Patient).where(Patient.practice_id == run.practice_id)
        ):
            self._register_patient(patient)

    def find_patient(self, key: str) -> KnownPatient:
        patient_id = self.ids_by_alias.get(key) or self._ids_by_key.get(normalize_key(key))
        if patient_id is None or patient_id not in self._patients:
            raise RecordError(ProblemCode.UNKNOWN_PATIENT, ImportField.PATIENT, key)
        if patient_id in self._mismatched_ids:
            raise RecordError(ProblemCode.DIFFERENT_PATIENT, ImportField.PATIENT, key)
        return self._patients[patient_id]

    def get_record_id(self, row: PatientRow) -> UUID:
        return self._ids_by_key.get(normalize_key(row.external_ref)) or super().get_record_id(row)

    def import_row(self, writer: Writer, row: PatientRow, record_id: UUID) -> Outcome:
        check_length(row.external_ref, MAX_REFERENCE_LENGTH, ImportField.PATIENT)
        if row.birth_date and row.birth_date > self.run.context.today:
            raise RecordError(ProblemCode.INVALID_VALUE, ImportField.BIRTH_DATE, row.birth_date)
        values = drop_missing_values({name: getattr(row, name) for name in IMPORTED_COLUMNS})
        if row.contacts:
            values["contacts"] = [asdict(contact) for contact in row.contacts]
        validate_values(PatientFields, values)

        patient = writer.get_row(Patient, record_id)
        if patient is None:
            return self._create_patient(writer, row, record_id, values)
        self._check_identity(row, patient)
        return self._update_patient(writer, row, patient, values)

    def _create_patient(
        self, writer: Writer, row: PatientRow, record_id: UUID, values: Values
    ) -> Outcome:
        if row.birth_date is None:
            raise RecordError(ProblemCode.MISSING_VALUE, ImportField.BIRTH_DATE)
        if _get_identity(row) in self._identities:
            self.add_warning(row, ProblemCode.POSSIBLE_DUPLICATE_PATIENT, value=row.last_name)
        values.setdefault("first_name", "")
        values["external_ref"] = row.external_ref
        values["archived_at"] = writer.received_at if row.is_active is False else None
        patient = self.create_record(writer, record_id, values)
        self.save_link(row, record_id, _get_current_values(patient))
        self._register_patient(patient)
        return Outcome.CREATED

    def _update_patient(
        self, writer: Writer, row: PatientRow, patient: Patient, values: Values
    ) -> Outcome:
        new_values = self.merge_values(
            row,
            patient.id,
            file_values=values | drop_missing_values({"is_active": row.is_active}),
            current_values=_get_current_values(patient),
        )
        if "is_active" in new_values:
            is_active = new_values.pop("is_active")
            new_values["archived_at"] = None if is_active else writer.received_at
        is_replanned = "archived_at" in new_values
        previous_patient = Patient.build_row(get_column_values(patient)) if is_replanned else None
        outcome = self.update_record(writer, patient, new_values)
        if previous_patient:
            self._replan_visits(writer, previous_patient)
        self._register_patient(patient, is_active_in_file=row.is_active is not False)
        return outcome

    def _check_identity(self, row: PatientRow, patient: Patient) -> None:
        """Refuse to give one person's record to another, as a file from other software would.

        A marriage or a correction changes one of the last name, first name and birth date.
        """
        imported = self.get_imported_values(patient.id)
        known_values = {
            name: {fold_text(str(getattr(patient, name))), fold_text(str(imported.get(name, "")))}
            for name in ("last_name", "first_name", "birth_date")
        }
        difference_count = sum(
            fold_text(str(getattr(row, name))) not in values
            for name, values in known_values.items()
            if getattr(row, name) and getattr(patient, name)
        )
        if difference_count > 1:
            self._mismatched_ids.add(patient.id)
            raise RecordError(ProblemCode.DIFFERENT_PATIENT, ImportField.PATIENT, row.external_ref)

    def _replan_visits(self, writer: Writer, previous_patient: Patient) -> None:
        """Withdraw or restore the upcoming visits, as archiving the patient in the app does."""
        today = self.run.context.today
        planner = Planner(writer, today=today, first_date=today, author=Author(is_generated=True))
        planner.plan_patient(previous_patient.id, previous_patient=previous_patient)

    def _register_patient(self, patient: Patient, *, is_active_in_file: bool = True) -> None:
        if patient.external_ref:
            self._ids_by_key[normalize_key(patient.external_ref)] = patient.id
        self._identities.add(_get_identity(patient))
        is_active = is_active_in_file and not patient.archived_at and not patient.deleted_at
        self._patients[patient.id] = KnownPatient(
            patient.id, is_active, patient.pause_start_date, patient.pause_end_date
        )
