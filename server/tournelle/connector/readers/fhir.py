"""Reads a FHIR R4 JSON file: a resource, a bundle, or an array of either."""

from collections.abc import Callable, Iterator, Mapping
from functools import partial
from typing import Any

import orjson
from pydantic import ValidationError

from tournelle.connector.problems import FileError, ImportField, ProblemCode, RecordError, Source
from tournelle.connector.readers.fhir_care import read_care_plan, read_service_request
from tournelle.connector.readers.fhir_elements import (
    CodeableConcept,
    Element,
    Reference,
    Resource,
    Text,
    create_list_field,
    parse_local_datetime,
)
from tournelle.connector.readers.fhir_people import Entry, read_patient, read_practitioner
from tournelle.connector.readers.rows import MAX_RECORD_COUNT, ImportRows, ReadContext, VisitRow
from tournelle.connector.readers.text import clean_text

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


def _read_appointment(
    entry: Entry, context: ReadContext, result: ImportRows, *, types_by_alias: Mapping[str, str]
) -> None:
    appointment = _Appointment.model_validate(entry.content)
    if not appointment.start or len(appointment.start) <= len("yyyy-mm-dd"):
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.TIME)
    patient_keys = _find_actor_keys(appointment.participant, "Patient", types_by_alias)
    if not patient_keys:
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.PATIENT)
    if len(patient_keys) > 1:
        raise RecordError(ProblemCode.INVALID_VALUE, ImportField.PATIENT, ", ".join(patient_keys))
    if appointment.status in _UNCONFIRMED_STATUSES:
        raise RecordError(ProblemCode.UNCONFIRMED_VISIT, ImportField.STATUS, appointment.status)

    start = parse_local_datetime(appointment.start, ImportField.TIME, context.time_zone)
    duration_min = appointment.minutes_duration
    if duration_min is None and appointment.end:
        end = parse_local_datetime(appointment.end, ImportField.DURATION, context.time_zone)
        duration = end.replace(tzinfo=None) - start.replace(tzinfo=None)
        duration_min = round(duration.total_seconds() / 60)

    attendees = [item for item in appointment.participant if item.status != "declined"]
    labels = [*(item.get_label() for item in appointment.service_type), appointment.description]
    result.visits.append(
        VisitRow(
            source=entry.source,
            external_ref=appointment.get_external_ref(entry.full_url),
            patient_key=patient_keys[0],
            practitioner_keys=_find_actor_keys(attendees, "Practitioner", types_by_alias),
            date=start.date(),
            time=start.time().isoformat("minutes"),
            duration_min=duration_min,
            care_items=list(dict.fromkeys(filter(None, labels))) or None,
            care_keys=tuple(reference.get_key() for reference in appointment.based_on),
            is_closed=appointment.status in _CLOSED_STATUSES,
        )
    )


def _iterate_resources(content: object, full_url: str = "") -> Iterator[tuple[dict[str, Any], str]]:
    if isinstance(content, list):
        for item in content:
            yield from _iterate_resources(item)
    elif not isinstance(content, dict) or not isinstance(content.get("resourceType"), str):
        raise FileError(ProblemCode.UNSUPPORTED_FORMAT)
    elif content["resourceType"] != "Bundle":
        yield content, full_url
    else:
        entries = content.get("entry") or []
        if not isinstance(entries, list) or not all(isinstance(item, dict) for item in entries):
            raise FileError(ProblemCode.UNSUPPORTED_FORMAT)
        for entry in entries:
            if "resource" in entry:
                yield from _iterate_resources(entry["resource"], str(entry.get("fullUrl", "")))


def _create_entry(index: int, content: dict[str, Any], full_url: str) -> Entry:
    resource_type, resource_id = content["resourceType"], content.get("id")
    reference = clean_text(f"{resource_type}/{resource_id}") if resource_id else ""
    url_key = Reference(reference=full_url).get_key() if full_url else ""
    aliases = tuple(dict.fromkeys(filter(None, [reference, url_key])))
    source = Source(resource=reference or f"{resource_type} #{index + 1}")
    return Entry(content, source, url_key, aliases)


def read_fhir(text: str, context: ReadContext, result: ImportRows) -> None:
    try:
        resources = list(_iterate_resources(orjson.loads(text)))
    except orjson.JSONDecodeError as error:
        raise FileError(ProblemCode.UNREADABLE_FILE, Source(row_number=error.lineno)) from error
    except RecursionError as error:
        raise FileError(ProblemCode.UNSUPPORTED_FORMAT) from error
    if len(resources) > MAX_RECORD_COUNT:
        raise FileError(ProblemCode.TOO_MANY_RECORDS, value=str(MAX_RECORD_COUNT))

    entries = [_create_entry(index, *resource) for index, resource in enumerate(resources)]
    types_by_alias = {
        alias: entry.content["resourceType"] for entry in entries for alias in entry.aliases
    }
    readers: dict[str, Callable[[Entry, ReadContext, ImportRows], None]] = {
        "Patient": read_patient,
        "Practitioner": read_practitioner,
        "CarePlan": read_care_plan,
        "ServiceRequest": read_service_request,
        "Appointment": partial(_read_appointment, types_by_alias=types_by_alias),
    }
    for entry in entries:
        resource_type = entry.content["resourceType"]
        if resource_type not in readers:
            result.skipped_resource_types[resource_type] += 1
            continue
        try:
            readers[resource_type](entry, context, result)
        except RecordError as error:
            result.rejections.append(error.to_problem(entry.source))
        except ValidationError as error:
            element_path = ".".join(map(str, error.errors()[0]["loc"]))
            rejection = RecordError(ProblemCode.INVALID_RESOURCE, value=element_path)
            result.rejections.append(rejection.to_problem(entry.source))
