from io import BytesIO
from unittest.mock import Mock

import pikepdf
import pytest
from sqlmodel import select

from tests.media.uploads import upload_document, upload_page
from tournelle.media.models import MediaJob
from tournelle.media.service import locate_files
from tournelle.media.tasks import run_media_job, sweep_media_jobs


@pytest.fixture(autouse=True)
def run_delayed_jobs_inline(monkeypatch):
    monkeypatch.setattr(run_media_job, "delay", run_media_job)


@pytest.fixture
def built_document(nurse_client, two_page_document, enqueued_job_ids):
    upload_document(nurse_client, two_page_document)
    (job_id,) = enqueued_job_ids
    run_media_job(str(job_id))
    return two_page_document


def test_job_builds_the_scor_file(nurse_client, built_document):
    response = nurse_client.get(f"/media/{built_document.id}/scor/1")

    assert len(pikepdf.open(BytesIO(response.content)).pages) == 2


def test_job_builds_a_preview_of_each_page(nurse_client, built_document):
    response = nurse_client.get(f"/media/{built_document.id}/pages/2/scor")

    assert response.headers["Content-Type"] == "image/png"


def test_finished_job_is_removed(session, built_document):
    assert session.exec(select(MediaJob)).all() == []


def test_sweep_builds_a_document_uploaded_while_the_broker_was_down(
    nurse_client, two_page_document, unreachable_broker
):
    assert upload_document(nurse_client, two_page_document).json()["state"] == "uploaded"

    sweep_media_jobs()

    assert len(locate_files(two_page_document).list_scor_paths()) == 1


def test_sweep_retries_a_failed_build(
    nurse_client, two_page_document, enqueued_job_ids, monkeypatch
):
    upload_document(nurse_client, two_page_document)
    with monkeypatch.context() as patch:
        patch.setattr("os.fsync", Mock(side_effect=OSError("No space left")))
        with pytest.raises(OSError, match="No space left"):
            sweep_media_jobs()

    sweep_media_jobs()

    assert len(locate_files(two_page_document).list_scor_paths()) == 1


def test_sweep_erases_the_files_of_a_deleted_photo(nurse_client, medical_photo):
    upload_page(nurse_client, medical_photo)
    nurse_client.delete(f"/media/{medical_photo.id}")

    sweep_media_jobs()

    assert not locate_files(medical_photo).directory.exists()
