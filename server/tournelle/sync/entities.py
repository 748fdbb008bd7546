"""The registry of synced entities. An entity without a policy is read-only for devices."""

from dataclasses import dataclass
from typing import Any

from tournelle.media.models import Document, MedicalPhoto
from tournelle.media.policy import DocumentPolicy, MedicalPhotoPolicy
from tournelle.media.records import DocumentRecord, MedicalPhotoRecord
from tournelle.notes.models import Note
from tournelle.notes.policy import NotePolicy
from tournelle.notes.schemas import NoteRecord
from tournelle.patients.models import CarePlanItem, Measurement, Patient
from tournelle.patients.policy import CarePlanItemPolicy, MeasurementPolicy, PatientPolicy
from tournelle.patients.schemas import CarePlanItemRecord, MeasurementRecord, PatientRecord
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.records import PracticeRecord, PractitionerRecord
from tournelle.series.models import VisitSeries
from tournelle.series.policy import VisitSeriesPolicy
from tournelle.series.schemas import VisitSeriesRecord
from tournelle.sync.base import SyncedRecord, SyncedRow
from tournelle.sync.conflict_policy import ConflictPolicy
from tournelle.sync.models import Conflict
from tournelle.sync.policy import Policy
from tournelle.sync.schemas import ConflictRecord
from tournelle.visits.models import Visit
from tournelle.visits.policy import VisitPolicy
from tournelle.visits.schemas import VisitRecord


@dataclass(frozen=True)
class Entity:
    model: type[SyncedRow]
    record_schema: type[SyncedRecord]
    # The key of the entity's records in a pull.
    collection_name: str
    policy: Policy[Any] | None = None


ENTITIES = [
    Entity(Practice, PracticeRecord, "practices"),
    Entity(Practitioner, PractitionerRecord, "practitioners"),
    Entity(Patient, PatientRecord, "patients", PatientPolicy()),
    Entity(CarePlanItem, CarePlanItemRecord, "carePlanItems", CarePlanItemPolicy()),
    Entity(Visit, VisitRecord, "visits", VisitPolicy()),
    Entity(VisitSeries, VisitSeriesRecord, "visitSeries", VisitSeriesPolicy()),
    Entity(Note, NoteRecord, "notes", NotePolicy()),
    Entity(Document, DocumentRecord, "documents", DocumentPolicy()),
    Entity(MedicalPhoto, MedicalPhotoRecord, "medicalPhotos", MedicalPhotoPolicy()),
    Entity(Measurement, MeasurementRecord, "measurements", MeasurementPolicy()),
    Entity(Conflict, ConflictRecord, "conflicts", ConflictPolicy()),
]

ENTITIES_BY_NAME = {entity.model.entity_name: entity for entity in ENTITIES}
MODELS_BY_TABLE_NAME = {str(entity.model.__tablename__): entity.model for entity in ENTITIES}
