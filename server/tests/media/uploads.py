from PIL import Image

from tests.media.sample_pages import encode_jpeg

JPEG = encode_jpeg(Image.effect_noise((300, 400), 10))


def upload_page(client, row, page_number=1, content=JPEG):
    return client.post(
        "/media",
        data={"entityId": str(row.id), "pageNumber": page_number},
        files={"file": ("page.jpg", content, "image/jpeg")},
    )


def upload_document(client, document):
    for page_number in range(1, document.pages + 1):
        response = upload_page(client, document, page_number)
    return response
