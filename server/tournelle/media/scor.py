"""Builds SCOR files: PDF/A-1b, 1 bit, A4, at least 150 dpi and at most 250 KB each."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import img2pdf  # type: ignore[import-untyped]
from PIL import Image, ImageFilter, ImageOps

from tournelle.media.binarization import binarize_page

MAX_FILE_BYTES = 250_000
MIN_DPI = 150
A4_INCHES = (210 / 25.4, 297 / 25.4)
# PDF/A-1 requires a version 2 profile, which Pillow's built-in sRGB profile is not.
ICC_PROFILE_PATH = Path(__file__).parent / "assets" / "sRGB.icc"
TIFF_ROWS_PER_STRIP_TAG = 278


@dataclass(frozen=True)
class ScorDocument:
    files: list[bytes]
    """The PDF files, in page order."""
    previews: list[bytes]
    """One PNG for each page, with exactly the pixels that the PDF files hold."""


def build_scor_document(jpeg_pages: Sequence[bytes]) -> ScorDocument:
    tiff_pages = [_convert_page(jpeg) for jpeg in jpeg_pages]
    return ScorDocument(
        files=_split_into_files(tiff_pages),
        previews=[_encode_png(tiff) for tiff in tiff_pages],
    )


def _convert_page(jpeg: bytes) -> bytes:
    """Return `jpeg` as a Group 4 TIFF, smoothed just enough to fit in one file."""
    page = _scale_to_min_dpi(ImageOps.exif_transpose(Image.open(BytesIO(jpeg))).convert("RGB"))
    tiff = _encode_group4(binarize_page(page))
    blur_radius = 0.7
    # Terminates because a large blur_radius leaves a uniform page.
    while len(_build_pdf([tiff])) > MAX_FILE_BYTES:
        tiff = _encode_group4(binarize_page(page.filter(ImageFilter.GaussianBlur(blur_radius))))
        blur_radius *= 1.5
    return tiff


def _scale_to_min_dpi(page: Image.Image) -> Image.Image:
    dpi = max(min(page.size) / A4_INCHES[0], max(page.size) / A4_INCHES[1])
    if dpi >= MIN_DPI:
        return page
    scale = MIN_DPI / dpi
    size = (math.ceil(page.width * scale), math.ceil(page.height * scale))
    return page.resize(size, Image.Resampling.BICUBIC)


def _split_into_files(tiff_pages: Sequence[bytes]) -> list[bytes]:
    files: list[bytes] = []
    current_pages: list[bytes] = []
    for tiff in tiff_pages:
        if current_pages and len(pdf := _build_pdf([*current_pages, tiff])) <= MAX_FILE_BYTES:
            current_pages.append(tiff)
            files[-1] = pdf
        else:
            current_pages = [tiff]
            files.append(_build_pdf(current_pages))
    return files


def _encode_group4(page: Image.Image) -> bytes:
    output = BytesIO()
    # img2pdf embeds a single-strip TIFF without encoding it again.
    page.save(output, "TIFF", compression="group4", tiffinfo={TIFF_ROWS_PER_STRIP_TAG: page.height})
    return output.getvalue()


def _encode_png(tiff: bytes) -> bytes:
    output = BytesIO()
    Image.open(BytesIO(tiff)).save(output, "PNG")
    return output.getvalue()


def _build_pdf(tiff_pages: Sequence[bytes]) -> bytes:
    page_size = tuple(img2pdf.in_to_pt(length) for length in A4_INCHES)
    pdf: bytes = img2pdf.convert(
        list(tiff_pages),
        layout_fun=img2pdf.get_layout_fun(page_size, auto_orient=True),
        pdfa=str(ICC_PROFILE_PATH),
    )
    return pdf
