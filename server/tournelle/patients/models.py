from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from tournelle.database import build_enum_type
from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName, ExportState, PracticeRow, build_table_args

PAUSE_COLUMNS = ("pause_start_date", "pause_end_date")


class LocationSource(StrEnum):
    GEOCODED = "geocoded"
    MANUAL = "manual"
    NOT_LOCATED = "notLocated"


class Patient(PracticeRow, table=True):
    __tablename__ = "patients"
    __table_args__ = build_table_args()
    entity_name = EntityName.PATIENT
    merge_groups = dict.fromkeys(
        ("lat", "lng", "location_source", "located_address"), "location"
    ) | dict.fromkeys(PAUSE_COLUMNS, "pause")

    last_name: str
    first_name: str
    birth_date: date
    phone: str | None = None
    address: str = ""
    lat: float | None = None
    lng: float | None = None
    # None until the address has been geocoded.
    location_source: LocationSource | None = Field(
        default=None, sa_type=build_enum_type(LocationSource)
    )
    # The address that the location was set for. It differs from `address` after an edit.
    located_address: str | None = None
    access_info: str = ""
    alerts: str = ""
    # `PatientContact` objects in their JSON form.
    contacts: list[JsonObject] = Field(default_factory=list, sa_type=JSONB)
    external_ref: str | None = None
    pause_start_date: date | None = None
    pause_end_date: date | None = None
    archived_at: datetime | None = None


class CarePlanItem(PracticeRow, table=True):
    __tablename__ = "care_plan_items"
    __table_args__ = build_table_args(
        Index(None, "practice_id", "patient_id"), patient_id="patients"
    )
    entity_name = EntityName.CARE_PLAN_ITEM
    merge_groups = dict.fromkeys(("instructions", "instructions_changed_at"), "instructions")
    conflict_free_columns = frozenset({"instructions_changed_at"})

    patient_id: UUID
    label: str
    act_code: str = ""
    instructions: str = ""
    # None while the instructions are those that the item was created with.
    instructions_changed_at: datetime | None = None
    frequency: str = ""
    start_date: date
    end_date: date | None = None


class MeasurementType(StrEnum):
    BLOOD_GLUCOSE = "bloodGlucose"
    INSULIN_DOSE = "insulinDose"
    BLOOD_PRESSURE = "bloodPressure"
    PULSE = "pulse"
    TEMPERATURE = "temperature"
    OXYGEN_SATURATION = "oxygenSaturation"
    WEIGHT = "weight"
    PAIN = "pain"


class Measurement(PracticeRow, table=True):
    __tablename__ = "measurements"
    __table_args__ = build_table_args(
        patient_id="patients", visit_id="visits", author_id="practitioners"
    )
    entity_name = EntityName.MEASUREMENT

    patient_id: UUID
    visit_id: UUID | None = None
    author_id: UUID
    type: MeasurementType = Field(sa_type=build_enum_type(MeasurementType))
    # The systolic pressure, for a blood pressure.
    value: float
    # The diastolic pressure, for a blood pressure; None for the other types.
    secondary_value: float | None = None
    unit: str
    measured_at: datetime
    export_state: ExportState = Field(
        default=ExportState.PENDING, sa_type=build_enum_type(ExportState)
    )
