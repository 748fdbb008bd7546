"""The FHIR R4 resource of each exported record."""

import base64
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from tournelle.clock import format_instant
from tournelle.media.models import Document, DocumentType, MedicalPhoto
from tournelle.notes.models import Note
from tournelle.patients.models import Measurement, MeasurementType
from tournelle.schemas import JsonObject
from tournelle.visits.models import Visit

LOINC = "http://loinc.org"
NGAP = "https://smt.esante.gouv.fr/terminologie-ngap"
UCUM = "http://unitsofmeasure.org"
HL7 = "http://terminology.hl7.org/CodeSystem"

DOCUMENT_TITLES = {
    DocumentType.PRESCRIPTION: "Ordonnance",
    DocumentType.CARE_AGREEMENT: "Accord de soins",
    DocumentType.OTHER: "Autre pièce justificative",
}
# The LOINC code, if there is one, and the name of each type.
OBSERVATION_CODES = {
    MeasurementType.BLOOD_GLUCOSE: ("2339-0", "Glycémie"),
    MeasurementType.INSULIN_DOSE: (None, "Dose d’insuline"),
    MeasurementType.BLOOD_PRESSURE: ("85354-9", "Pression artérielle"),
    MeasurementType.PULSE: ("8867-4", "Pouls"),
    MeasurementType.TEMPERATURE: ("8310-5", "Température"),
    MeasurementType.OXYGEN_SATURATION: ("2708-6", "Saturation en oxygène"),
    MeasurementType.WEIGHT: ("29463-7", "Poids"),
    MeasurementType.PAIN: ("72514-3", "Douleur"),
}
VITAL_SIGN_TYPES = {
    MeasurementType.BLOOD_PRESSURE,
    MeasurementType.PULSE,
    MeasurementType.TEMPERATURE,
    MeasurementType.OXYGEN_SATURATION,
    MeasurementType.WEIGHT,
}
UCUM_CODES = {
    "g/L": "g/L",
    "IU": "[iU]",
    "mmHg": "mm[Hg]",
    "bpm": "/min",
    "Cel": "Cel",
    "%": "%",
    "kg": "kg",
    "/10": "{score}",
}


@dataclass(frozen=True)
class ResourceContext:
    subject: JsonObject
    practitioner: JsonObject
    is_amendment: bool
    # A retraction identifies the record and carries none of its content.
    is_retraction: bool

    def get_status(self, status: str, amended_status: str | None = None) -> str:
        if self.is_retraction:
            return "entered-in-error"
        return amended_status if self.is_amendment and amended_status else status


def build_identifier(record_id: UUID) -> JsonObject:
    return {"system": "urn:ietf:rfc:3986", "value": record_id.urn}


def _build_concept(text: str | None, system: str, code: str | None) -> JsonObject:
    coding = {"system": system, "code": " ".join(code.split())} if code and code.strip() else None
    return {"coding": [coding], "text": text}


def _build_visit_reference(visit_id: UUID | None) -> JsonObject | None:
    """Refer by identifier, because a visit that is not done is never exported."""
    return {"type": "Encounter", "identifier": build_identifier(visit_id)} if visit_id else None


def _build_attachment(content_type: str, content: bytes, title: str | None = None) -> JsonObject:
    data = base64.b64encode(content).decode()
    return {"contentType": content_type, "data": data, "size": len(content), "title": title}


def _format_optional_instant(instant: datetime | None) -> str | None:
    return format_instant(instant) if instant else None


def build_encounter(visit: Visit, context: ResourceContext) -> JsonObject:
    encounter: JsonObject = {
        "resourceType": "Encounter",
        "status": context.get_status("finished"),
        "class": {"system": f"{HL7}/v3-ActCode", "code": "HH", "display": "home health"},
        "subject": context.subject,
        "participant": [{"individual": context.practitioner}],
        "appointment": [{"identifier": {"value": visit.external_ref}}],
    }
    if context.is_retraction:
        return encounter
    instants = sorted(filter(None, [visit.started_at, visit.completed_at]))
    return encounter | {
        "type": [
            _build_concept(care["label"], NGAP, care["actCode"])
            for care in visit.performed_care or []
            if care["isPerformed"]
        ],
        "period": {
            "start": _format_optional_instant(min(instants, default=None)),
            "end": _format_optional_instant(visit.completed_at),
        },
    }


def _build_document_reference(
    record: Note | Document,
    document_type: JsonObject,
    attachments: list[JsonObject],
    context: ResourceContext,
) -> JsonObject:
    return {
        "resourceType": "DocumentReference",
        "status": context.get_status("current"),
        "docStatus": context.get_status("final", "amended"),
        "type": document_type,
        "subject": context.subject,
        "date": format_instant(record.created_at),
        "author": [context.practitioner],
        "content": [
            {"attachment": attachment}
            for attachment in (
                [{"title": document_type["text"]}] if context.is_retraction else attachments
            )
        ],
        "context": {"encounter": [_build_visit_reference(record.visit_id)]},
    }


def build_note_reference(note: Note, context: ResourceContext) -> JsonObject:
    document_type = _build_concept("Transmission", LOINC, "34746-8")
    attachment = _build_attachment("text/plain; charset=utf-8", note.text.encode())
    return _build_document_reference(note, document_type, [attachment], context)


def build_document_reference(
    document: Document, scor_files: list[bytes], context: ResourceContext
) -> JsonObject:
    title = DOCUMENT_TITLES[document.type]
    code = "57833-6" if document.type == DocumentType.PRESCRIPTION else None
    attachments = [
        _build_attachment("application/pdf", content, f"{title} {index + 1}/{len(scor_files)}")
        for index, content in enumerate(scor_files)
    ]
    document_type = _build_concept(title, LOINC, code)
    return _build_document_reference(document, document_type, attachments, context)


def build_media(photo: MedicalPhoto, jpeg: bytes, context: ResourceContext) -> JsonObject:
    media: JsonObject = {
        "resourceType": "Media",
        "status": context.get_status("completed"),
        "type": _build_concept(None, f"{HL7}/media-type", "image"),
        "subject": context.subject,
        "encounter": _build_visit_reference(photo.visit_id),
        "createdDateTime": format_instant(photo.taken_at),
        "operator": context.practitioner,
        "content": {"contentType": "image/jpeg"},
    }
    if context.is_retraction:
        return media
    return media | {
        "bodySite": {"text": photo.body_site},
        "content": _build_attachment("image/jpeg", jpeg),
        "note": [{"text": photo.comment}],
    }


def _build_quantity(value: float, unit: str) -> JsonObject:
    code = UCUM_CODES.get(unit)
    return {"value": value, "unit": unit, "system": UCUM if code else None, "code": code}


def build_observation(measurement: Measurement, context: ResourceContext) -> JsonObject:
    code, name = OBSERVATION_CODES[measurement.type]
    category = "vital-signs" if measurement.type in VITAL_SIGN_TYPES else None
    observation: JsonObject = {
        "resourceType": "Observation",
        "status": context.get_status("final", "amended"),
        "category": [_build_concept(None, f"{HL7}/observation-category", category)],
        "code": _build_concept(name, LOINC, code),
        "subject": context.subject,
        "encounter": _build_visit_reference(measurement.visit_id),
        "effectiveDateTime": format_instant(measurement.measured_at),
        "performer": [context.practitioner],
    }
    if context.is_retraction:
        return observation
    if measurement.secondary_value is None:
        return observation | {"valueQuantity": _build_quantity(measurement.value, measurement.unit)}
    components = [
        ("Pression systolique", "8480-6", measurement.value),
        ("Pression diastolique", "8462-4", measurement.secondary_value),
    ]
    return observation | {
        "component": [
            {
                "code": _build_concept(text, LOINC, component_code),
                "valueQuantity": _build_quantity(value, measurement.unit),
            }
            for text, component_code, value in components
        ]
    }
