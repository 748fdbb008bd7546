import datetime as dt
import textwrap
from collections import defaultdict
from uuid import UUID

from sqlmodel import and_, col, select

from tournelle.connector.imports.base import (
    Importer,
    ImportRun,
    Outcome,
    drop_missing_values,
    validate_values,
)
from tournelle.connector.imports.care_index import CareIndex
from tournelle.connector.imports.patients import PatientImporter
from tournelle.connector.models import ImportLink
from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.rows import CareRow, VisitRow
from tournelle.patients.models import CarePlanItem
from tournelle.patients.schemas import CarePlanItemFields
from tournelle.schemas import JsonObject
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer

MAX_LABEL_LENGTH = 200
IMPORTED_COLUMNS = ("label", "act_code", "instructions", "frequency", "start_date", "end_date")


def _get_current_values(item: CarePlanItem) -> Values:
    return {name: getattr(item, name) for name in IMPORTED_COLUMNS}


class CarePlanImporter(Importer[CareRow, CarePlanItem]):
    model = CarePlanItem

    def __init__(self, run: ImportRun, patients: PatientImporter) -> None:
        super().__init__(run)
        self._patients = patients
        self._index = CareIndex()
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
            self._index.add_item(item, imported["label"] if imported else item.label)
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
        referenced_ids = {
            self.ids_by_alias[key] for key in row.care_keys if key in self.ids_by_alias
        }
        return self._index.match_care(row, patient_id, referenced_ids)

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
            self._index.add_item(item, values["label"])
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
        self._index.add_item(item, values["label"])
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
