"""Reads FHIR Appointment resources as visits."""

import datetime as dt
from collections.abc import Mapping

from tournelle.connector.problems import ImportField, ProblemCode, RecordError
from tournelle.connector.readers.fhir_elements import (
    CodeableConcept,
    Element,
    Entry,
    Reference,
    Resource,
    Text,
    create_list_field,
    parse_local_datetime,
)
from tournelle.connector.readers.rows import ClosedVisitRow, ImportRows, ReadContext, VisitRow

_UNCONFIRMED_STATUSES = {"proposed", "pending", "waitlist"}
_CLOSED_STATUSES = {"cancelled", "noshow", "entered-in-error", "fulfilled"}


class _Participant(Element):
    actor: Reference | None = None
    status: str = ""


class _Appointment(Resource):
    status: Text = ""
    start: str | None = None
    end: str | None = None
    minutes_duration: int | None = None
    description: Text = ""
    comment: Text = ""
    patient_instruction: Text = ""
    service_type: list[CodeableConcept] = create_list_field()
    based_on: list[Reference] = create_list_field()
    participant: list[_Participant] = create_list_field()


def _find_actor_keys(
    participants: list[_Participant], resource_type: str, types_by_alias: Mapping[str, str]
) -> tuple[str, ...]:
    keys = []
    for participant in participants:
        if participant.actor and (key := participant.actor.get_key()):
            actor_type = participant.actor.type or types_by_alias.get(key) or key.split("/")[0]
            if actor_type == resource_type:
                keys.append(key)
    return tuple(keys)


def _get_patient_key(appointment: _Appointment, types_by_alias: Mapping[str, str]) -> str:
    patient_keys = _find_actor_keys(appointment.participant, "Patient", types_by_alias)
    if not patient_keys:
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.PATIENT)
    if len(patient_keys) > 1:
        raise RecordError(ProblemCode.INVALID_VALUE, ImportField.PATIENT, ", ".join(patient_keys))
    return patient_keys[0]


def _read_start(appointment: _Appointment, context: ReadContext) -> dt.datetime:
    if not appointment.start or len(appointment.start) <= len("yyyy-mm-dd"):
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.TIME)
    return parse_local_datetime(appointment.start, ImportField.TIME, context.time_zone)


def _read_duration_min(
    appointment: _Appointment, start: dt.datetime, context: ReadContext
) -> int | None:
    if appointment.minutes_duration is not None or not appointment.end:
        return appointment.minutes_duration
    end = parse_local_datetime(appointment.end, ImportField.DURATION, context.time_zone)
    duration = end.replace(tzinfo=None) - start.replace(tzinfo=None)
    return round(duration.total_seconds() / 60)


def read_appointment(
    entry: Entry, context: ReadContext, result: ImportRows, *, types_by_alias: Mapping[str, str]
) -> None:
    appointment = _Appointment.model_validate(entry.content)
    patient_key = _get_patient_key(appointment, types_by_alias)
    external_ref = appointment.get_external_ref(entry.full_url)
    if appointment.status in _CLOSED_STATUSES:
        result.visits.append(
            ClosedVisitRow(source=entry.source, external_ref=external_ref, patient_key=patient_key)
        )
        return
    if appointment.status in _UNCONFIRMED_STATUSES:
        raise RecordError(ProblemCode.UNCONFIRMED_VISIT, ImportField.STATUS, appointment.status)
    start = _read_start(appointment, context)
    attendees = [item for item in appointment.participant if item.status != "declined"]
    labels = [*(item.get_label() for item in appointment.service_type), appointment.description]
    comments = [appointment.comment, appointment.patient_instruction]
    result.visits.append(
        VisitRow(
            source=entry.source,
            external_ref=external_ref,
            patient_key=patient_key,
            practitioner_keys=_find_actor_keys(attendees, "Practitioner", types_by_alias),
            date=start.date(),
            time=start.time().isoformat("minutes"),
            duration_min=_read_duration_min(appointment, start, context),
            care_items=list(dict.fromkeys(filter(None, labels))) or None,
            care_keys=tuple(reference.get_key() for reference in appointment.based_on),
            comment="\n".join(filter(None, comments)),
            is_confirmed=True,
        )
    )
