"""Which records are exported, and which of their values the software receives."""

import hashlib

from tournelle.media.models import Document, MedicalPhoto, UploadState
from tournelle.notes.models import Note
from tournelle.patients.models import Measurement
from tournelle.sync.base import EntityName, ExportState, Values
from tournelle.sync.serialization import encode_json
from tournelle.visits.models import Visit, VisitStatus

ExportedRecord = Visit | Note | Document | MedicalPhoto | Measurement

EXPORTED_COLUMNS: dict[type[ExportedRecord], tuple[str, ...]] = {
    Visit: ("practitioner_id", "date", "time", "started_at", "completed_at", "performed_care"),
    Note: ("text", "visit_id"),
    Document: ("type", "visit_id"),
    MedicalPhoto: ("body_site", "comment", "visit_id"),
    Measurement: ("type", "value", "secondary_value", "unit", "measured_at", "visit_id"),
}
MODELS_BY_ENTITY: dict[EntityName, type[ExportedRecord]] = {
    model.entity_name: model for model in EXPORTED_COLUMNS
}


def is_exportable(record: ExportedRecord) -> bool:
    if record.deleted_at:
        return False
    if isinstance(record, Visit):
        return record.status == VisitStatus.DONE
    if isinstance(record, Document | MedicalPhoto):
        return record.upload_state != UploadState.LOCAL
    return True


def hash_content(record: ExportedRecord) -> str | None:
    """Return a hash of the exported values, or None if the software should not hold the record."""
    if not is_exportable(record):
        return None
    values = [getattr(record, name) for name in EXPORTED_COLUMNS[type(record)]]
    return hashlib.sha256(encode_json(values)).hexdigest()


def get_exported_state(record: ExportedRecord) -> Values:
    if isinstance(record, Document | MedicalPhoto):
        return {"upload_state": UploadState.EXPORTED}
    return {"export_state": ExportState.EXPORTED}
