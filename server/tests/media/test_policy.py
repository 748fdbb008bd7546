from sqlmodel import select

from tests import factories
from tests.changes import (
    build_create,
    build_delete,
    build_instant,
    build_update,
    get_outcome,
    push_change,
)
from tournelle.media.models import MediaJob


def build_document_create(visit, **fields):
    defaults = {
        "patientId": visit.patient_id,
        "visitId": visit.id,
        "type": "prescription",
        "pages": 2,
        "createdAt": build_instant("08:00"),
    }
    return build_create("document", **defaults | fields)


def test_new_document_is_local_whatever_the_device_says(nurse_client, visit):
    result = push_change(nurse_client, build_document_create(visit, uploadState="exported"))

    assert result["record"]["uploadState"] == "local"


def test_document_of_eleven_pages_is_refused(nurse_client, visit):
    result = push_change(nurse_client, build_document_create(visit, pages=11))

    assert get_outcome(result) == (422, "invalid_input")


def test_photo_needs_no_visit(nurse_client, nurse, patient):
    fields = {"patientId": patient.id, "bodySite": "Sacrum", "takenAt": build_instant("08:00")}

    result = push_change(nurse_client, build_create("medicalPhoto", **fields))

    assert result["record"]["authorId"] == str(nurse.id)


def test_document_cannot_take_the_id_of_a_photo(nurse_client, visit, medical_photo):
    change = build_document_create(visit) | {"entityId": str(medical_photo.id)}

    assert get_outcome(push_change(nurse_client, change)) == (422, "invalid_input")


def test_document_cannot_be_edited(nurse_client, two_page_document):
    result = push_change(nurse_client, build_update(two_page_document, pages=1))

    assert get_outcome(result) == (403, "operation_not_allowed")


def test_deletion_schedules_the_erasure_of_the_files(nurse_client, session, medical_photo):
    push_change(nurse_client, build_delete(medical_photo))

    assert session.exec(select(MediaJob.entity_id)).all() == [medical_photo.id]


def test_deletion_after_export_is_a_conflict(nurse_client, session, medical_photo):
    factories.update_row(session, medical_photo, upload_state="exported")

    result = push_change(nurse_client, build_delete(medical_photo))

    assert get_outcome(result) == (409, "already_exported")
