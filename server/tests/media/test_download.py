from io import BytesIO

import pytest
from PIL import Image

from tests import factories
from tests.media.sample_pages import draw_text_page, encode_jpeg
from tests.media.uploads import JPEG, upload_page
from tests.responses import get_error


@pytest.fixture
def photo_url(nurse_client, medical_photo):
    upload_page(nurse_client, medical_photo)
    return f"/media/{medical_photo.id}/pages/1"


def test_colleague_downloads_a_page(coordinator_client, photo_url):
    response = coordinator_client.get(photo_url)

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_thumbnail_is_reduced_to_480_px(nurse_client, medical_photo):
    upload_page(nurse_client, medical_photo, 1, encode_jpeg(draw_text_page(size=(1500, 2000))))

    response = nurse_client.get(f"/media/{medical_photo.id}/pages/1/thumbnail")

    assert Image.open(BytesIO(response.content)).size == (360, 480)


def test_download_is_not_cacheable(nurse_client, photo_url):
    assert nurse_client.get(photo_url).headers["Cache-Control"] == "no-store"


def test_download_needs_a_token(client, photo_url):
    assert client.get(photo_url).status_code == 401


def test_other_practice_cannot_download(session, sign_in_as, photo_url):
    outsider = factories.create_practitioner(session, factories.create_practice(session))

    assert get_error(sign_in_as(outsider).get(photo_url)) == (404, "not_found")


def test_deleted_photo_cannot_be_downloaded(nurse_client, medical_photo, photo_url):
    nurse_client.delete(f"/media/{medical_photo.id}")

    assert get_error(nurse_client.get(photo_url)) == (404, "not_found")


def test_page_that_is_not_uploaded_is_not_ready(nurse_client, medical_photo):
    response = nurse_client.get(f"/media/{medical_photo.id}/pages/1")

    assert get_error(response) == (404, "media_not_ready")
