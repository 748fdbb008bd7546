import datetime as dt
import textwrap
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from tournelle.connector.imports.base import (
    Importer,
    ImportRun,
    Outcome,
    drop_missing_values,
    validate_values,
)
from tournelle.connector.imports.patients import PatientImporter
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import CareRow, VisitRow
from tournelle.connector.readers.text import fold_text
from tournelle.patients.models import CarePlanItem
from tournelle.patients.schemas import CarePlanItemFields
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer

MAX_LABEL_LENGTH = 200
IMPORTED_COLUMNS = ("label", "act_code", "instructions", "frequency", "start_date", "end_date")


@dataclass(frozen=True, slots=True)
class KnownCareItem:
    id: UUID
    label: str
    folded_label: str
    start_date: dt.date
    end_date: dt.date


def _get_current_values(item: CarePlanItem) -> Values:
    return {name: getattr(item, name) for name in IMPORTED_COLUMNS}


class CarePlanImporter(Importer[CareRow, CarePlanItem]):
    model = CarePlanItem

    def __init__(self, run: ImportRun, patients: PatientImporter) -> None:
        super().__init__(run)
        self._patients = patients
        self._items_by_patient: dict[UUID, dict[UUID, KnownCareItem]] = defaultdict(dict)
        statement = select(CarePlanItem).where(
            CarePlanItem.practice_id == run.practice_id, col(CarePlanItem.deleted_at).is_(None)
        )
        for item in run.session.exec(statement):
            self._register_item(item)

    def get_visit_care(self, row: VisitRow, patient_id: UUID) -> Values:
        """Link the visit to the plan items that it names, which brings their instructions."""
        plan = self._items_by_patient[patient_id]
        referenced_ids = [self.ids_by_alias.get(key) for key in row.care_keys]
        labels_by_id = {item.id: item.label for item in plan.values() if item.id in referenced_ids}
        current_items = [
            item for item in plan.values() if item.start_date <= row.date <= item.end_date
        ]
        free_labels = []
        for label in row.care_items or []:
            matches = [item for item in current_items if item.folded_label == fold_text(label)]
            if len(matches) == 1:
                labels_by_id[matches[0].id] = matches[0].label
            else:
                free_labels.append(label)
        if not labels_by_id and not free_labels:
            return {}
        item_ids = sorted(labels_by_id, key=lambda item_id: (labels_by_id[item_id], item_id))
        labels = [labels_by_id[item_id] for item_id in item_ids]
        return {"care_items": labels + free_labels, "care_plan_item_ids": item_ids}

    def import_row(self, writer: Writer, row: CareRow, record_id: UUID) -> Outcome:
        patient = self._patients.find_patient(row.patient_key)
        values = self._get_file_values(row, record_id)
        validate_values(CarePlanItemFields, values)

        item = writer.get_row(CarePlanItem, record_id)
        if item is None:
            start_date = min(self.run.context.today, values.get("end_date", dt.date.max))
            values.setdefault("start_date", start_date)
            item = self.create_record(writer, record_id, values | {"patient_id": patient.id})
            self.save_link(row, record_id, _get_current_values(item) | {"is_ended": row.is_ended})
            self._register_item(item)
            return Outcome.CREATED

        if item.patient_id != patient.id:
            raise RecordError(ProblemCode.DIFFERENT_PATIENT, ImportField.PATIENT, row.patient_key)
        if item.deleted_at:
            return Outcome.UNCHANGED
        new_values = self.merge_values(
            row,
            record_id,
            file_values=values | {"is_ended": row.is_ended},
            current_values=_get_current_values(item) | {"is_ended": row.is_ended},
        )
        if new_values.get("instructions", item.instructions) != item.instructions:
            new_values["instructions_changed_at"] = writer.received_at
        outcome = self.update_record(writer, item, new_values)
        self._register_item(item)
        return outcome

    def _get_file_values(self, row: CareRow, record_id: UUID) -> Values:
        if row.start_date and row.end_date and row.end_date < row.start_date:
            raise RecordError(ProblemCode.INVALID_VALUE, ImportField.END_DATE, row.end_date)
        values = drop_missing_values({name: getattr(row, name) for name in IMPORTED_COLUMNS})
        if len(row.label) > MAX_LABEL_LENGTH:
            values["label"] = textwrap.shorten(row.label, MAX_LABEL_LENGTH, placeholder="…")
            values["instructions"] = "\n".join(filter(None, [row.label, row.instructions]))

        imported = self.get_imported_values(record_id)
        if row.is_ended:
            # Care ends the day before the first import that says so, unless it has ended already.
            end_dates = [self.run.context.today - dt.timedelta(days=1), row.end_date or dt.date.max]
            if imported.get("is_ended"):
                end_dates.append(dt.date.fromisoformat(imported["end_date"]))
            values["end_date"] = min(end_dates)
            start_date = row.start_date or dt.date.fromisoformat(
                imported.get("start_date", "9999-12-31")
            )
            values["start_date"] = min(start_date, values["end_date"])
        elif imported.get("is_ended"):
            values["end_date"] = row.end_date
        return values

    def _register_item(self, item: CarePlanItem) -> None:
        self._items_by_patient[item.patient_id][item.id] = KnownCareItem(
            item.id,
            item.label,
            fold_text(item.label),
            item.start_date,
            item.end_date or dt.date.max,
        )
