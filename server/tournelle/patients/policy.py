from tournelle.errors import ErrorCode, InvalidInputError
from tournelle.patients.models import (
    PAUSE_COLUMNS,
    CarePlanItem,
    Measurement,
    MeasurementType,
    Patient,
)
from tournelle.patients.schemas import CarePlanItemFields, MeasurementFields, PatientFields
from tournelle.series.planner import Planner
from tournelle.sync.authored_policy import AuthoredPolicy
from tournelle.sync.base import ExportState
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.models import Operation
from tournelle.sync.policy import Policy, check_date_range
from tournelle.sync.writer import get_column_values


class PatientPolicy(Policy[Patient]):
    """Any member edits a patient. A patient is archived, never deleted."""

    model = Patient
    fields_schema = PatientFields
    operations = frozenset({Operation.CREATE, Operation.UPDATE})

    def check_create(self, context: PushContext, edit: Edit, row: Patient) -> None:
        self.check_update(context, edit, row)

    def check_update(self, context: PushContext, edit: Edit, row: Patient) -> None:
        check_date_range(row, edit, "pause_start_date", "pause_end_date")
        birth_date = edit.values.get("birth_date")
        if birth_date and birth_date > context.get_civil_date(context.writer.received_at):
            raise InvalidInputError(ErrorCode.INVALID_INPUT, "birthDate is in the future")
        if (edit.values.get("lat", row.lat) is None) != (edit.values.get("lng", row.lng) is None):
            raise InvalidInputError(ErrorCode.INVALID_INPUT, "lat and lng must be set together")

    def update_row(self, context: PushContext, edit: Edit, row: Patient) -> None:
        previous_patient = Patient.build_row(get_column_values(row))
        try:
            super().update_row(context, edit, row)
        finally:
            # An edit that lost one merge group may have applied another.
            if get_suspension(row) != get_suspension(previous_patient):
                planner = Planner.from_edit(context, edit)
                planner.plan_patient(row.id, previous_patient=previous_patient)


def get_suspension(patient: Patient) -> list[object]:
    return [getattr(patient, name) for name in (*PAUSE_COLUMNS, "archived_at")]


class CarePlanItemPolicy(Policy[CarePlanItem]):
    model = CarePlanItem
    fields_schema = CarePlanItemFields
    create_only_columns = frozenset({"patient_id"})

    def check_create(self, context: PushContext, edit: Edit, row: CarePlanItem) -> None:
        self.check_update(context, edit, row)

    def check_update(self, context: PushContext, edit: Edit, row: CarePlanItem) -> None:
        check_date_range(row, edit, "start_date", "end_date")


class MeasurementPolicy(AuthoredPolicy[Measurement]):
    """A wrong measurement is deleted and entered again, never edited."""

    model = Measurement
    fields_schema = MeasurementFields
    operations = frozenset({Operation.CREATE, Operation.DELETE})

    def is_exported(self, row: Measurement) -> bool:
        return row.export_state == ExportState.EXPORTED

    def check_create(self, context: PushContext, edit: Edit, row: Measurement) -> None:
        super().check_create(context, edit, row)
        if (row.type == MeasurementType.BLOOD_PRESSURE) != (row.secondary_value is not None):
            message = "secondaryValue is required for a bloodPressure, and only for it"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
