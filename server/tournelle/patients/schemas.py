from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.patients.models import LocationSource, MeasurementType
from tournelle.schemas import (
    ApiModel,
    CivilDate,
    Instant,
    LongText,
    Name,
    PhoneNumber,
    ShortText,
    Text,
)
from tournelle.sync.base import OMITTED, ChangedFields, ExportState, SyncedRecord

MeasuredValue = Annotated[float, Field(ge=0, le=10_000)]


class PatientContact(ApiModel):
    role: ShortText
    name: ShortText
    phone: PhoneNumber | None


class PatientRecord(SyncedRecord):
    practice_id: UUID
    last_name: str
    first_name: str
    birth_date: date
    phone: str | None
    address: str
    lat: float | None
    lng: float | None
    location_source: LocationSource | None
    located_address: str | None
    access_info: str
    alerts: str
    contacts: list[PatientContact]
    external_ref: str | None
    pause_start_date: date | None
    pause_end_date: date | None
    archived_at: Instant | None


class PatientFields(ChangedFields):
    last_name: Name = OMITTED
    first_name: Name = OMITTED
    birth_date: CivilDate = OMITTED
    phone: PhoneNumber | None = OMITTED
    address: Annotated[Text, Field(max_length=500)] = OMITTED
    lat: Annotated[float, Field(ge=-90, le=90)] | None = OMITTED
    lng: Annotated[float, Field(ge=-180, le=180)] | None = OMITTED
    location_source: LocationSource | None = OMITTED
    located_address: Annotated[Text, Field(max_length=500)] | None = OMITTED
    access_info: LongText = OMITTED
    alerts: LongText = OMITTED
    contacts: Annotated[list[PatientContact], Field(max_length=20)] = OMITTED
    pause_start_date: CivilDate | None = OMITTED
    pause_end_date: CivilDate | None = OMITTED
    archived_at: Instant | None = OMITTED


class CarePlanItemRecord(SyncedRecord):
    patient_id: UUID
    label: str
    act_code: str
    instructions: str
    instructions_changed_at: Instant | None
    frequency: str
    start_date: date
    end_date: date | None


class CarePlanItemFields(ChangedFields):
    patient_id: UUID = OMITTED
    label: Name = OMITTED
    act_code: ShortText = OMITTED
    instructions: LongText = OMITTED
    instructions_changed_at: Instant | None = OMITTED
    frequency: ShortText = OMITTED
    start_date: CivilDate = OMITTED
    end_date: CivilDate | None = OMITTED


class MeasurementRecord(SyncedRecord):
    patient_id: UUID
    visit_id: UUID | None
    author_id: UUID
    type: MeasurementType
    value: float
    secondary_value: float | None = Field(description="The diastolic blood pressure.")
    unit: str
    measured_at: Instant
    export_state: ExportState


class MeasurementFields(ChangedFields):
    patient_id: UUID = OMITTED
    visit_id: UUID | None = OMITTED
    type: MeasurementType = OMITTED
    value: MeasuredValue = OMITTED
    secondary_value: MeasuredValue | None = OMITTED
    unit: Annotated[Text, Field(max_length=20)] = OMITTED
    measured_at: Instant = OMITTED
