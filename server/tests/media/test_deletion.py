from tests import factories
from tests.responses import get_error


def test_author_deletes_before_export(nurse_client, session, medical_photo):
    assert nurse_client.delete(f"/media/{medical_photo.id}").status_code == 204
    assert factories.reload_row(session, medical_photo).deleted_at is not None


def test_repeated_deletion_succeeds(nurse_client, medical_photo):
    nurse_client.delete(f"/media/{medical_photo.id}")

    assert nurse_client.delete(f"/media/{medical_photo.id}").status_code == 204


def test_deletion_after_export_is_a_conflict(nurse_client, session, two_page_document):
    factories.update_row(session, two_page_document, upload_state="exported")

    response = nurse_client.delete(f"/media/{two_page_document.id}")

    assert get_error(response) == (409, "already_exported")


def test_only_the_author_deletes(coordinator_client, medical_photo):
    assert get_error(coordinator_client.delete(f"/media/{medical_photo.id}")) == (403, "not_author")
