import datetime as dt
import re
import textwrap
from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import and_, col, select

from tournelle.connector.imports.base import (
    Importer,
    ImportRun,
    Outcome,
    drop_missing_values,
    validate_values,
)
from tournelle.connector.imports.patients import PatientImporter
from tournelle.connector.models import ImportLink
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import CareRow, VisitRow
from tournelle.connector.readers.text import fold_text
from tournelle.patients.models import CarePlanItem
from tournelle.patients.schemas import CarePlanItemFields
from tournelle.schemas import JsonObject
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer

MAX_LABEL_LENGTH = 200
IMPORTED_COLUMNS = ("label", "act_code", "instructions", "frequency", "start_date", "end_date")
# A comma or a plus sign before a digit belongs to a dose, as in "10 UI + 2 UI".
_LIST_SEPARATOR = re.compile(r"(?:,| \+| /) (?!\d)")


@dataclass(frozen=True, slots=True)
class KnownCareItem:
    id: UUID
    label: str
    # The current label and the imported one, which differ after an edit in the app.
    folded_labels: set[str]
    start_date: dt.date
    end_date: dt.date


def _get_current_values(item: CarePlanItem) -> Values:
    return {name: getattr(item, name) for name in IMPORTED_COLUMNS}


def _find_item(items: list[KnownCareItem], label: str) -> KnownCareItem | None:
    folded_label = fold_text(label)
    matches = [item for item in items if folded_label in item.folded_labels]
    return matches[0] if len(matches) == 1 else None


def _split_label(items: list[KnownCareItem], label: str) -> list[str]:
    """Split "Glycémie, insuline" if a part names a plan item. Other text keeps its punctuation."""
    parts = _LIST_SEPARATOR.split(label)
    is_list = not _find_item(items, label) and any(_find_item(items, part) for part in parts)
    return parts if is_list else [label]


class CarePlanImporter(Importer[CareRow, CarePlanItem]):
    model = CarePlanItem

    def __init__(self, run: ImportRun, patients: PatientImporter) -> None:
        super().__init__(run)
        self._patients = patients
        self._items_by_patient: dict[UUID, dict[UUID, KnownCareItem]] = defaultdict(dict)
        # The imported values of each FHIR CarePlan's activities that are not ended.
        self._activities_by_plan_ref: dict[str, list[JsonObject]] = defaultdict(list)
        link_condition = and_(*self._link_filter, ImportLink.entity_id == CarePlanItem.id)
        statement = (
            select(CarePlanItem, ImportLink.imported_values)
            .outerjoin(ImportLink, link_condition)
            .where(
                CarePlanItem.practice_id == run.practice_id, col(CarePlanItem.deleted_at).is_(None)
            )
        )
        for item, imported in run.session.exec(statement):
            self._register_item(item, imported["label"] if imported else item.label)
            if imported and imported.get("plan_ref") and not imported["is_ended"]:
                self._activities_by_plan_ref[imported["plan_ref"]].append(dict(imported))

    def list_dropped_activities(self) -> list[CareRow]:
        """Return an ended row for each imported activity that its CarePlan no longer has."""
        plans = self.run.rows.care_plans
        file_refs = {activity_ref for plan in plans for activity_ref in plan.activity_refs}
        return [
            CareRow(
                source=plan.source,
                external_ref=activity["external_ref"],
                plan_ref=plan.external_ref,
                patient_key=plan.patient_key,
                label=activity["label"],
                end_date=activity["end_date"] and dt.date.fromisoformat(activity["end_date"]),
                is_ended=True,
            )
            for plan in plans
            for activity in self._activities_by_plan_ref.pop(plan.external_ref, [])
            if activity["external_ref"] not in file_refs
        ]

    def get_visit_care(self, row: VisitRow, patient_id: UUID) -> Values:
        """Link the visit to the plan items that it names, which brings their instructions."""
        plan = self._items_by_patient[patient_id]
        if not plan:
            return (
                {"care_items": row.care_items, "care_plan_item_ids": []} if row.care_items else {}
            )
        referenced_ids = [self.ids_by_alias.get(key) for key in row.care_keys]
        labels_by_id = {item.id: item.label for item in plan.values() if item.id in referenced_ids}
        current_items = [
            item for item in plan.values() if item.start_date <= row.date <= item.end_date
        ]
        free_labels = []
        for text in row.care_items or []:
            for label in _split_label(current_items, text):
                if item := _find_item(current_items, label):
                    labels_by_id[item.id] = item.label
                else:
                    free_labels.append(label)
        if not labels_by_id and not free_labels:
            return {}
        item_ids = sorted(labels_by_id, key=lambda item_id: (labels_by_id[item_id], item_id))
        labels = [labels_by_id[item_id] for item_id in item_ids]
        return {"care_items": labels + free_labels, "care_plan_item_ids": item_ids}

    def import_row(self, writer: Writer, row: CareRow, record_id: UUID) -> Outcome:
        patient = self._patients.find_patient(row.patient_key)
        if row.is_ended is None:
            row.is_ended = self.get_imported_values(record_id).get("is_ended", False)
        link_values = {
            "external_ref": row.external_ref,
            "plan_ref": row.plan_ref,
            "is_ended": row.is_ended,
        }
        values = self._get_file_values(row, record_id)
        validate_values(CarePlanItemFields, values)

        item = writer.get_row(CarePlanItem, record_id)
        if item is None:
            start_date = min(self.run.context.today, values.get("end_date", dt.date.max))
            values.setdefault("start_date", start_date)
            item = self.create_record(writer, record_id, values | {"patient_id": patient.id})
            self.save_link(row, record_id, _get_current_values(item) | link_values)
            self._register_item(item, values["label"])
            return Outcome.CREATED

        if item.patient_id != patient.id:
            raise RecordError(ProblemCode.DIFFERENT_PATIENT, ImportField.PATIENT, row.patient_key)
        if item.deleted_at:
            return Outcome.UNCHANGED
        new_values = self.merge_values(
            row,
            record_id,
            file_values=values | link_values,
            current_values=_get_current_values(item) | link_values,
        )
        if new_values.get("instructions", item.instructions) != item.instructions:
            new_values["instructions_changed_at"] = writer.received_at
        outcome = self.update_record(writer, item, new_values)
        self._register_item(item, values["label"])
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

    def _register_item(self, item: CarePlanItem, imported_label: str) -> None:
        self._items_by_patient[item.patient_id][item.id] = KnownCareItem(
            item.id,
            item.label,
            {fold_text(item.label), fold_text(imported_label)},
            item.start_date,
            item.end_date or dt.date.max,
        )
