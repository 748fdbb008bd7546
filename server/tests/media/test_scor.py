from io import BytesIO

import pikepdf
import pytest
from PIL import ExifTags, Image

from tests.media.sample_pages import create_noise_page, draw_text_page, encode_jpeg, photograph_page
from tournelle.media.scor import build_scor_document

A4_POINTS = [0, 0, 595.28, 841.89]


def build_single_file(jpeg):
    (file,) = build_scor_document([jpeg]).files
    return pikepdf.open(BytesIO(file))


def get_image(page):
    (image,) = page.Resources.XObject.values()
    return image


def get_page_box(pdf):
    return [float(value) for value in pdf.pages[0].MediaBox]


def test_page_is_a4():
    pdf = build_single_file(encode_jpeg(draw_text_page()))

    assert get_page_box(pdf) == pytest.approx(A4_POINTS, abs=0.01)


def test_landscape_page_stays_landscape():
    pdf = build_single_file(encode_jpeg(draw_text_page(size=(2000, 1414))))

    assert get_page_box(pdf) == pytest.approx([0, 0, 841.89, 595.28], abs=0.01)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    pdf = build_single_file(encode_jpeg(draw_text_page(size=(2000, 1414)), exif=exif))

    assert get_page_box(pdf) == pytest.approx(A4_POINTS, abs=0.01)


def test_image_has_one_bit_per_pixel():
    pdf = build_single_file(encode_jpeg(draw_text_page()))

    assert get_image(pdf.pages[0]).BitsPerComponent == 1


def test_page_keeps_the_source_resolution():
    pdf = build_single_file(encode_jpeg(draw_text_page()))

    assert get_image(pdf.pages[0]).Height == 2000


def test_small_page_is_scaled_to_150_dpi():
    pdf = build_single_file(encode_jpeg(draw_text_page(size=(600, 849))))

    assert get_image(pdf.pages[0]).Height / (297 / 25.4) == pytest.approx(150.5, abs=0.5)


def test_noise_page_fits_in_250_kb():
    (file,) = build_scor_document([create_noise_page()]).files

    assert len(file) <= 250_000


def test_long_document_is_split_in_page_order():
    widths = list(range(1400, 1410))
    pages = [photograph_page(draw_text_page(size=(width, 2000), font_size=17)) for width in widths]

    files = build_scor_document(pages).files

    pdfs = [pikepdf.open(BytesIO(file)) for file in files]
    assert len(files) > 1
    assert max(len(file) for file in files) <= 250_000
    assert [get_image(page).Width for pdf in pdfs for page in pdf.pages] == widths


def test_preview_has_the_pixels_of_the_file():
    document = build_scor_document([encode_jpeg(draw_text_page())])

    pdf = pikepdf.open(BytesIO(document.files[0]))
    embedded_image = pikepdf.PdfImage(get_image(pdf.pages[0])).as_pil_image()
    assert Image.open(BytesIO(document.previews[0])).tobytes() == embedded_image.tobytes()
