"""Reads a FHIR R4 JSON file: a resource, a bundle, or an array of either."""

from collections.abc import Callable, Iterator
from functools import partial
from typing import Any

import orjson
from pydantic import ValidationError

from tournelle.connector.problems import FileError, ProblemCode, RecordError, Source
from tournelle.connector.readers.fhir_appointments import read_appointment
from tournelle.connector.readers.fhir_care import read_care_plan, read_service_request
from tournelle.connector.readers.fhir_elements import (
    Entry,
    Reference,
)
from tournelle.connector.readers.fhir_people import read_patient, read_practitioner
from tournelle.connector.readers.rows import (
    ImportRows,
    ReadContext,
    check_record_count,
)
from tournelle.connector.readers.text import clean_text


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


def _count_records(content: dict[str, Any]) -> int:
    """Each activity of a CarePlan becomes a record."""
    activities = content.get("activity")
    return len(activities) if activities and isinstance(activities, list) else 1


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
    check_record_count(sum(_count_records(content) for content, _ in resources))

    entries = [_create_entry(index, *resource) for index, resource in enumerate(resources)]
    types_by_alias = {
        alias: entry.content["resourceType"] for entry in entries for alias in entry.aliases
    }
    readers: dict[str, Callable[[Entry, ReadContext, ImportRows], None]] = {
        "Patient": read_patient,
        "Practitioner": read_practitioner,
        "CarePlan": read_care_plan,
        "ServiceRequest": read_service_request,
        "Appointment": partial(read_appointment, types_by_alias=types_by_alias),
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
