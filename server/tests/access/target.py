"""The practice whose data the access tests try to reach."""

from dataclasses import dataclass

from sqlalchemy import String, cast, select
from sqlmodel import SQLModel

from tests import factories
from tests.changes import pull_page
from tests.factories import create_done_visit
from tests.fixtures.accounts import SignedInClient
from tests.fixtures.connector import SoftwareClient
from tests.media.uploads import upload_page
from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.media.models import Document, DocumentType
from tournelle.media.tasks import run_media_job
from tournelle.patients.models import Patient
from tournelle.practices.models import Practice, Practitioner
from tournelle.visits.models import Visit

# Every text of the practice's records holds this word, and no request of the tests does.
MARKER = "Zyxwvu"


@dataclass
class TargetPractice:
    practice: Practice
    nurse: Practitioner
    patient: Patient
    visit: Visit
    document: Document
    # The nurse's device. She has the planning right, so every route accepts her.
    client: SignedInClient
    software: SoftwareClient
    export_id: str

    def get_path_values(self):
        """Return the value of each path parameter, by its name in the OpenAPI document."""
        return {
            "device_id": self.client.device_id,
            "entityId": self.document.id,
            "export_id": self.export_id,
            "pageNumber": 1,
            "partNumber": 1,
            "practitioner_id": self.nurse.id,
            "visit_id": self.visit.id,
        }

    def list_secrets(self):
        ids = [self.nurse.id, self.patient.id, self.visit.id, self.client.device_id]
        return [MARKER, self.practice.join_code, self.software.key, self.export_id, *map(str, ids)]


def create_target(session, practice, software, sign_in_as, enqueued_job_ids):
    nurse = factories.create_practitioner(session, practice, display_name=MARKER, can_plan=True)
    client = sign_in_as(nurse, device_name=MARKER)
    patient = factories.create_patient(session, practice, last_name=MARKER, address=MARKER)
    visit = create_done_visit(session, patient, nurse, care_items=[MARKER])
    factories.create_note(session, patient, nurse, text=MARKER)
    document = Document(
        practice_id=practice.id,
        patient_id=patient.id,
        visit_id=visit.id,
        author_id=nurse.id,
        type=DocumentType.PRESCRIPTION,
        pages=1,
        created_at=get_current_time(),
    )
    factories.create_row(session, document)
    upload_page(client, document).raise_for_status()
    run_media_job(str(enqueued_job_ids.pop()))
    pull_page(client, since=pull_page(client)["rev"])
    export_id = software.list_exports()[0]["exportId"]
    return TargetPractice(practice, nurse, patient, visit, document, client, software, export_id)


def read_snapshot(engine, target, *, ignored_table_names=()):
    """Return the practice's files, and each row that holds its id or that of the nurse."""
    ids = [target.practice.id, target.nurse.id, target.client.account.id]
    snapshot = {
        path: path.read_bytes()
        for path in get_settings().media_directory.rglob("*")
        if path.is_file() and str(target.practice.id) in str(path)
    }
    with engine.connect() as connection:
        for table in SQLModel.metadata.sorted_tables:
            rows = connection.scalars(select(cast(table.table_valued(), String)).select_from(table))
            owner_ids = ids[1:] if table.name in ignored_table_names else ids
            snapshot[table.name] = sorted(
                row for row in rows if any(str(owner_id) in row for owner_id in owner_ids)
            )
    return snapshot
