import errno
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from types import SimpleNamespace
from unittest.mock import Mock
from uuid import uuid4

import pytest
from PIL import Image

from tests import factories
from tests.media.sample_pages import encode_jpeg
from tests.media.uploads import JPEG, upload_document, upload_page
from tests.responses import get_error
from tournelle.media.service import locate_files

pytestmark = pytest.mark.usefixtures("enqueued_job_ids")


def encode_png():
    output = BytesIO()
    Image.new("RGB", (10, 10)).save(output, "PNG")
    return output.getvalue()


def test_photo_is_uploaded_with_its_only_page(nurse_client, medical_photo):
    response = upload_page(nurse_client, medical_photo)

    assert response.json() == {"id": str(medical_photo.id), "state": "uploaded"}
    assert locate_files(medical_photo).get_page_path().read_bytes() == JPEG


def test_document_stays_local_while_a_page_is_missing(nurse_client, two_page_document):
    upload_page(nurse_client, two_page_document, 2)

    assert upload_page(nurse_client, two_page_document, 2).json()["state"] == "local"


def test_last_page_marks_the_record_as_uploaded(nurse_client, session, two_page_document):
    upload_document(nurse_client, two_page_document)

    assert factories.reload_row(session, two_page_document).upload_state == "uploaded"


def test_concurrent_copies_of_a_page_make_one_file_and_one_revision(
    nurse_client, session, medical_photo
):
    initial_rev = factories.reload_row(session, medical_photo).rev

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(upload_page, [nurse_client] * 4, [medical_photo] * 4))

    files = locate_files(medical_photo)
    assert {response.json()["state"] for response in responses} == {"uploaded"}
    assert list(files.directory.iterdir()) == [files.get_page_path()]
    assert factories.reload_row(session, medical_photo).rev == initial_rev + 1


def test_stored_page_cannot_be_replaced(nurse_client, medical_photo):
    upload_page(nurse_client, medical_photo)

    response = upload_page(nurse_client, medical_photo, 1, encode_jpeg(Image.new("L", (9, 9))))

    assert get_error(response) == (409, "edit_conflict")
    assert locate_files(medical_photo).get_page_path().read_bytes() == JPEG


def test_upload_does_not_undo_an_export(nurse_client, session, medical_photo):
    factories.update_row(session, medical_photo, upload_state="exported")

    assert upload_page(nurse_client, medical_photo).json()["state"] == "exported"


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "image_not_jpeg"), id="empty"),
        pytest.param(encode_png(), (422, "image_not_jpeg"), id="PNG"),
        pytest.param(JPEG[:100], (422, "image_not_jpeg"), id="truncated header"),
        pytest.param(JPEG[:-200], (422, "image_truncated"), id="truncated data"),
        pytest.param(encode_jpeg(Image.new("L", (9, 2001))), (422, "image_too_large"), id="tall"),
        pytest.param(JPEG.ljust(1_500_000), (413, "payload_too_large"), id="1.5 MB"),
    ],
)
def test_invalid_file_is_refused(content, expected_error, nurse_client, medical_photo):
    response = upload_page(nurse_client, medical_photo, 1, content)

    assert get_error(response) == expected_error
    assert locate_files(medical_photo).list_page_paths() == []


def test_oversized_body_is_refused_from_its_content_length(nurse_client):
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": "2000000"}

    response = nurse_client.post("/media", content=b"", headers=headers)

    assert get_error(response) == (413, "payload_too_large")


def test_page_beyond_the_page_count_is_refused(nurse_client, two_page_document):
    assert get_error(upload_page(nurse_client, two_page_document, 3)) == (422, "invalid_input")


def test_upload_before_its_record_is_a_missing_reference(nurse_client):
    response = upload_page(nurse_client, SimpleNamespace(id=uuid4()))

    assert get_error(response) == (424, "missing_reference")


def test_only_the_author_uploads(coordinator_client, medical_photo):
    assert get_error(upload_page(coordinator_client, medical_photo)) == (403, "not_author")


def test_upload_to_a_deleted_record_is_refused(nurse_client, medical_photo):
    nurse_client.delete(f"/media/{medical_photo.id}")

    assert get_error(upload_page(nurse_client, medical_photo)) == (409, "record_deleted")


def test_full_disk_is_reported_and_leaves_no_file(nurse_client, medical_photo, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    response = upload_page(nurse_client, medical_photo)

    assert get_error(response) == (507, "media_storage_full")
    assert list(locate_files(medical_photo).directory.iterdir()) == []
