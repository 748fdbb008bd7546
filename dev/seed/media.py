"""A prescription and two photos of an ulcer, which go through the server's upload steps."""

from datetime import timedelta
from uuid import uuid5

import anyio
from sqlmodel import Session, col, select

from dev.seed.images import draw_prescription, draw_ulcer
from dev.seed.rounds import get_instant, get_patient_id
from tournelle.media import service
from tournelle.media.models import Document, DocumentType, MedicalPhoto
from tournelle.practices.models import Practice
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.writer import open_writer
from tournelle.visits.models import Visit, VisitStatus

PATIENT_NAME = "Henri Lefèvre"


def seed_media(session: Session, practice: Practice) -> None:
    """Attach the images to the patient's first completed visits, unless they exist."""
    statement = select(Visit).where(
        Visit.patient_id == get_patient_id(practice, PATIENT_NAME),
        Visit.status == VisitStatus.DONE,
    )
    visits = session.exec(statement.order_by(col(Visit.date)).limit(3)).all()
    first_visit, last_visit = visits[0], visits[-1]
    prescription = Document(
        **build_common_fields(first_visit, "prescription"),
        type=DocumentType.PRESCRIPTION,
        pages=1,
        created_at=get_instant(practice, first_visit.date, first_visit.time),
    )
    store_media(session, prescription, draw_prescription(first_visit.date - timedelta(days=1)))
    for visit, width_mm in ((first_visit, 38), (last_visit, 31)):
        photo = MedicalPhoto(
            **build_common_fields(visit, f"ulcer/{width_mm}"),
            body_site="Jambe gauche",
            comment=f"Ulcère de {width_mm} mm, berges propres.",
            taken_at=get_instant(practice, visit.date, visit.time),
        )
        store_media(session, photo, draw_ulcer(width_mm))


def build_common_fields(visit: Visit, name: str) -> Values:
    media_id = uuid5(visit.patient_id, name)
    return {
        "id": media_id,
        "practice_id": visit.practice_id,
        "patient_id": visit.patient_id,
        "visit_id": visit.id,
        "author_id": visit.practitioner_id,
        "image_blob_ref": str(media_id),
    }


def store_media(session: Session, row: service.MediaRow, jpeg: bytes) -> None:
    if service.find_media_row(session, practice_id=row.practice_id, entity_id=row.id):
        return
    with open_writer(session, practice_id=row.practice_id) as writer:
        writer.create_row(row, author=Author())
    anyio.run(service.locate_files(row).write_page, 1, jpeg)
    _, job = service.complete_upload(session, row=row)
    if job:
        session.flush()
        service.run_job(session, job)
