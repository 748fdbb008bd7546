"""Validates SCOR files with veraPDF, which must be on PATH.

pytest collects this module only when it is named: `pytest tests/media/check_pdfa.py`.
"""

import subprocess

import pytest

from tests.media.sample_pages import (
    PALE_BLUE_INK,
    add_shadow,
    add_stamp,
    create_noise_page,
    draw_text_page,
    photograph_page,
)
from tournelle.media.scor import build_scor_document


@pytest.fixture(scope="module")
def sample_pages():
    return 2 * [
        photograph_page(add_shadow(add_stamp(draw_text_page()))),
        photograph_page(add_shadow(draw_text_page(PALE_BLUE_INK))),
        photograph_page(add_shadow(draw_text_page(font_size=17)), noise_sigma=12),
        photograph_page(draw_text_page(size=(900, 600))),
        create_noise_page(),
    ]


@pytest.mark.parametrize("page_count", [1, 2, 10])
def test_document_is_pdfa_1b(page_count, sample_pages, tmp_path):
    files = build_scor_document(sample_pages[:page_count]).files
    for index, file in enumerate(files):
        (tmp_path / f"{index}.pdf").write_bytes(file)

    command = ["verapdf", "--flavour", "1b", "--format", "text", "--verbose", *tmp_path.iterdir()]
    report = subprocess.run(command, capture_output=True, text=True, check=False).stdout

    assert [line.split()[0] for line in report.splitlines()] == ["PASS"] * len(files), report
    assert max(len(file) for file in files) <= 250_000
