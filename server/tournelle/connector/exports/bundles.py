"""Wraps an exported record in a FHIR transaction bundle."""

from typing import Any

from sqlmodel import Session

from tournelle.clock import format_instant
from tournelle.connector.exports import resources
from tournelle.connector.exports.records import ExportedRecord
from tournelle.connector.exports.resources import ResourceContext, build_identifier
from tournelle.connector.models import ExportItem, ImportLink
from tournelle.media.models import Document, MedicalPhoto
from tournelle.media.service import locate_files
from tournelle.notes.models import Note
from tournelle.patients.models import Measurement, Patient
from tournelle.practices.models import Practitioner
from tournelle.schemas import JsonObject
from tournelle.visits.models import Visit


def _drop_empty_elements(value: Any) -> Any:  # noqa: ANN401
    """Return None for an empty value: FHIR forbids nulls and empty strings, arrays and objects."""
    if isinstance(value, dict):
        elements = {name: _drop_empty_elements(element) for name, element in value.items()}
        return {name: element for name, element in elements.items() if element is not None} or None
    if isinstance(value, list):
        return [item for item in map(_drop_empty_elements, value) if item is not None] or None
    return None if isinstance(value, str) and not value.strip() else value


def _describe_patient(patient: Patient) -> JsonObject:
    return {
        "resourceType": "Patient",
        "id": "patient",
        "identifier": [{"value": patient.external_ref}, build_identifier(patient.id)],
        "name": [{"family": patient.last_name, "given": [patient.first_name]}],
        "birthDate": patient.birth_date.isoformat(),
    }


def _describe_practitioner(practitioner: Practitioner) -> JsonObject:
    email = {"system": "email", "value": practitioner.email} if practitioner.email else None
    return {
        "resourceType": "Practitioner",
        "id": "practitioner",
        "identifier": [build_identifier(practitioner.id)],
        "name": [{"text": practitioner.display_name}],
        "telecom": [email],
    }


def _build_person_reference(
    session: Session, person: Patient | Practitioner, contained: list[JsonObject]
) -> JsonObject:
    """Refer to the software's own resource if it sent one, else describe her in `contained`."""
    if isinstance(person, Patient):
        description = _describe_patient(person)
        reference = {
            "identifier": {"value": person.external_ref},
            "display": f"{person.first_name} {person.last_name}".strip(),
        }
    else:
        description = _describe_practitioner(person)
        reference = {"display": person.display_name}

    link = session.get(ImportLink, (person.practice_id, person.entity_name, person.id))
    for alias in link.aliases if link else []:
        if alias.startswith(f"{description['resourceType']}/"):
            return reference | {"reference": alias}
    contained.append(description)
    return reference | {"reference": f"#{description['id']}"}


def _build_resource(record: ExportedRecord, context: ResourceContext) -> JsonObject | None:
    if isinstance(record, Visit):
        return resources.build_encounter(record, context)
    if isinstance(record, Note):
        return resources.build_note_reference(record, context)
    if isinstance(record, Measurement):
        return resources.build_observation(record, context)

    files = locate_files(record)
    paths = files.list_scor_paths() if isinstance(record, Document) else files.list_page_paths()
    if not paths and not context.is_retraction:
        return None
    contents = [] if context.is_retraction else [path.read_bytes() for path in paths]
    if isinstance(record, MedicalPhoto):
        return resources.build_media(record, b"".join(contents), context)
    return resources.build_document_reference(record, contents, context)


def build_bundle(session: Session, item: ExportItem, record: ExportedRecord) -> JsonObject | None:
    """Return None until the record's files are stored. A PUT makes each delivery idempotent."""
    author_id = record.practitioner_id if isinstance(record, Visit) else record.author_id
    patient = session.get_one(Patient, (record.practice_id, record.patient_id))
    practitioner = session.get_one(Practitioner, (record.practice_id, author_id))
    contained: list[JsonObject] = []
    context = ResourceContext(
        subject=_build_person_reference(session, patient, contained),
        practitioner=_build_person_reference(session, practitioner, contained),
        is_amendment=item.version > 1,
        is_retraction=item.content_hash is None,
    )
    resource = _build_resource(record, context)
    if resource is None:
        return None

    resource |= {
        "id": str(record.id),
        "meta": {"versionId": str(item.version), "lastUpdated": format_instant(item.received_at)},
        "identifier": [build_identifier(record.id)],
        "contained": contained,
    }
    request = {"method": "PUT", "url": f"{resource['resourceType']}/{record.id}"}
    return {
        "resourceType": "Bundle",
        "id": str(item.export_id),
        "type": "transaction",
        "entry": [
            {
                "fullUrl": record.id.urn,
                "resource": _drop_empty_elements(resource),
                "request": request,
            }
        ],
    }
