"""Each export is validated by fhir.resources, whose R4B models match R4 for these resources."""

import base64

import pytest
from fhir.resources.R4B.bundle import Bundle

from tests import factories
from tests.connector.samples import build_patient, list_rows
from tests.factories import create_done_visit
from tests.fixtures.connector import get_resource
from tournelle.clock import get_current_time
from tournelle.media.models import Document, DocumentType, MedicalPhoto, UploadState
from tournelle.media.service import locate_files
from tournelle.patients.models import Measurement, MeasurementType, Patient


@pytest.fixture
def create_record(session, patient, nurse):
    visit = factories.create_visit(session, patient, nurse)

    def create_visit_record(model, **values):
        ids = {"patient_id": patient.id, "visit_id": visit.id, "author_id": nurse.id}
        return factories.create_row(session, model(practice_id=nurse.practice_id, **ids | values))

    return create_visit_record


def create_media_directory(record):
    files = locate_files(record)
    files.directory.mkdir(parents=True)
    return files


@pytest.fixture
def unbuilt_document(create_record):
    values = {"type": DocumentType.PRESCRIPTION, "pages": 2, "created_at": get_current_time()}
    return create_record(Document, upload_state=UploadState.UPLOADED, **values)


@pytest.fixture
def document(unbuilt_document):
    files = create_media_directory(unbuilt_document)
    files.write_scor_files(files=[b"%PDF-1", b"%PDF-2"], previews=[])
    return unbuilt_document


@pytest.fixture
def photo(create_record):
    values = {"body_site": "Talon gauche", "taken_at": get_current_time()}
    photo = create_record(MedicalPhoto, upload_state=UploadState.UPLOADED, **values)
    create_media_directory(photo).get_page_path().write_bytes(b"\xff\xd8jpeg")
    return photo


@pytest.fixture
def measurement(create_record):
    values = {"value": 135, "secondary_value": 80, "unit": "mmHg"}
    values["measured_at"] = get_current_time()
    return create_record(Measurement, type=MeasurementType.BLOOD_PRESSURE, **values)


@pytest.fixture
def visit(session, patient, nurse):
    return create_done_visit(session, patient, nurse)


def fetch_valid_resource(software):
    [bundle] = software.fetch_bundles()
    Bundle.model_validate(bundle)
    return get_resource(bundle)


def decode_attachments(resource):
    return [base64.b64decode(content["attachment"]["data"]) for content in resource["content"]]


def test_a_done_visit_is_an_encounter_with_only_the_acts_performed(session, software, visit):
    omitted = {"label": "Insuline", "actCode": None, "instructions": None, "isPerformed": False}
    factories.update_row(session, visit, performed_care=[*visit.performed_care, omitted])

    encounter = fetch_valid_resource(software)

    assert (encounter["resourceType"], encounter["id"]) == ("Encounter", str(visit.id))
    assert [(act["text"], act["coding"][0]["code"]) for act in encounter["type"]] == [
        ("Pansement", "AMI 2")
    ]


def test_a_note_is_a_document_reference_with_its_text(software, note):
    assert decode_attachments(fetch_valid_resource(software)) == [b"Plaie propre."]


def test_a_document_carries_its_scor_files_in_order(software, document):
    assert decode_attachments(fetch_valid_resource(software)) == [b"%PDF-1", b"%PDF-2"]


def test_a_document_waits_for_its_scor_files(software, unbuilt_document):
    assert software.fetch_bundles() == []


def test_a_photo_is_a_media_with_its_jpeg(software, photo):
    media = fetch_valid_resource(software)

    assert base64.b64decode(media["content"]["data"]) == b"\xff\xd8jpeg"
    assert media["bodySite"] == {"text": "Talon gauche"}


def test_a_blood_pressure_has_two_components(software, measurement):
    components = fetch_valid_resource(software)["component"]

    assert [
        (component["code"]["coding"][0]["code"], component["valueQuantity"]["value"])
        for component in components
    ] == [("8480-6", 135), ("8462-4", 80)]


@pytest.mark.parametrize("measurement_type", sorted(set(MeasurementType) - {"bloodPressure"}))
def test_every_measurement_type_is_an_observation(software, create_record, measurement_type):
    values = {"value": 0, "unit": "/10", "measured_at": get_current_time()}
    create_record(Measurement, type=measurement_type, **values)

    assert fetch_valid_resource(software)["valueQuantity"]["value"] == 0


@pytest.mark.parametrize("name", ["visit", "note", "document", "photo", "measurement"])
def test_a_retraction_is_valid_and_has_no_content(request, session, software, name):
    record = request.getfixturevalue(name)
    software.fetch_bundles()
    factories.update_row(session, record, deleted_at=get_current_time())

    resource = fetch_valid_resource(software)

    assert resource["status"] == "entered-in-error"
    assert not any(key in str(resource) for key in ("'data'", "valueQuantity", "Pansement"))


@pytest.mark.parametrize("name", ["document", "photo"])
def test_confirmation_sets_the_upload_state(request, session, software, name):
    record = request.getfixturevalue(name)

    software.consume_exports()

    assert factories.reload_row(session, record).upload_state == UploadState.EXPORTED


def test_a_patient_that_came_as_fhir_is_referred_to_by_her_own_id(
    session, software, run_import, nurse
):
    run_import(build_patient())
    factories.create_note(session, list_rows(session, Patient)[0], nurse)

    assert fetch_valid_resource(software)["subject"]["reference"] == "Patient/7"


def test_any_other_patient_is_described_in_the_resource(software, note):
    resource = fetch_valid_resource(software)

    assert resource["subject"]["reference"] == "#patient"
    assert resource["contained"][0]["identifier"][0] == {"value": "P1"}
