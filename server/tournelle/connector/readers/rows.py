"""The records that every reader produces. `None` means that the file does not have the value."""

import datetime as dt
from collections import Counter
from dataclasses import dataclass, field
from zoneinfo import ZoneInfo

from tournelle.connector.problems import FileError, Problem, ProblemCode, Source

MAX_RECORD_COUNT = 100_000


@dataclass(frozen=True, slots=True)
class ReadContext:
    time_zone: ZoneInfo
    phone_region: str
    today: dt.date


@dataclass(slots=True)
class ContactRow:
    role: str
    name: str
    phone: str | None


@dataclass(slots=True, kw_only=True)
class Row:
    source: Source
    external_ref: str
    # Other keys under which FHIR references name the record, such as `Patient/7`.
    aliases: tuple[str, ...] = ()


@dataclass(slots=True, kw_only=True)
class PatientRow(Row):
    last_name: str
    first_name: str | None = None
    birth_date: dt.date | None = None
    phone: str | None = None
    address: str | None = None
    access_info: str | None = None
    alerts: str | None = None
    contacts: list[ContactRow] | None = None
    is_active: bool | None = None


@dataclass(slots=True, kw_only=True)
class PractitionerRow(Row):
    display_name: str
    email: str | None = None
    phone: str | None = None


@dataclass(slots=True, kw_only=True)
class CareRow(Row):
    patient_key: str
    label: str
    act_code: str | None = None
    instructions: str | None = None
    frequency: str | None = None
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    # In the software, this care is completed, suspended or a draft.
    is_ended: bool | None = None
    # The `external_ref` of the FHIR CarePlan that has this item as an activity.
    plan_ref: str | None = None


@dataclass(slots=True, kw_only=True)
class CarePlanRow(Row):
    """A FHIR CarePlan. It lists all its activities, so one that it no longer has is ended."""

    patient_key: str
    activity_refs: list[str]


@dataclass(slots=True, kw_only=True)
class VisitRow(Row):
    patient_key: str
    # References, e-mail addresses or names; the first that names a practitioner is used.
    practitioner_keys: tuple[str, ...] = ()
    date: dt.date
    time: str
    duration_min: int | None = None
    care_items: list[str] | None = None
    # `external_ref` values or aliases of the care plan items to give.
    care_keys: tuple[str, ...] = ()
    comment: str | None = None
    # The file states an open status, which restores a visit that an earlier import cancelled.
    is_confirmed: bool | None = None


@dataclass(slots=True, kw_only=True)
class ClosedVisitRow(Row):
    """A visit that is cancelled, missed or already done in the software. It needs no date."""

    patient_key: str


@dataclass(slots=True)
class ImportRows:
    patients: list[PatientRow] = field(default_factory=list)
    practitioners: list[PractitionerRow] = field(default_factory=list)
    care_items: list[CareRow] = field(default_factory=list)
    care_plans: list[CarePlanRow] = field(default_factory=list)
    visits: list[VisitRow | ClosedVisitRow] = field(default_factory=list)
    rejections: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)
    skipped_resource_types: Counter[str] = field(default_factory=Counter)
    ignored_columns: list[str] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)


def check_record_count(record_count: int) -> None:
    if record_count > MAX_RECORD_COUNT:
        raise FileError(ProblemCode.TOO_MANY_RECORDS, value=str(MAX_RECORD_COUNT))
