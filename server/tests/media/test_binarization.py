from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageFilter

from tests.media.sample_pages import (
    BLACK_INK,
    PALE_BLUE_INK,
    add_shadow,
    add_stamp,
    draw_text_page,
    photograph_page,
)
from tournelle.media.binarization import binarize_page

STAMP_AREA = np.s_[600:900, 200:900]


def find_black_pixels(page):
    return ~np.asarray(binarize_page(Image.open(BytesIO(photograph_page(page)))))


def find_text_pixels():
    return np.asarray(draw_text_page().convert("L")) < 80


def find_paper_pixels():
    return np.asarray(draw_text_page().convert("L").filter(ImageFilter.MinFilter(3))) == 255


@pytest.mark.parametrize("ink", [BLACK_INK, PALE_BLUE_INK], ids=["black", "pale blue"])
def test_writing_is_black_on_a_shadowed_page(ink):
    is_black = find_black_pixels(add_shadow(draw_text_page(ink)))

    assert is_black[find_text_pixels()].mean() > 0.95


def test_shadowed_paper_is_white():
    is_black = find_black_pixels(add_shadow(draw_text_page()))

    assert is_black[find_paper_pixels()].mean() < 0.005


def test_writing_under_a_stamp_is_black():
    is_black = find_black_pixels(add_stamp(draw_text_page()))

    assert is_black[STAMP_AREA][find_text_pixels()[STAMP_AREA]].mean() > 0.95


def test_stamp_over_writing_is_a_halftone():
    stamp = add_stamp(Image.new("RGB", draw_text_page().size, "white"))
    is_stamp = (np.asarray(stamp.convert("L")) < 160) & find_paper_pixels()

    is_black = find_black_pixels(add_stamp(draw_text_page()))

    assert 0.15 < is_black[is_stamp].mean() < 0.6


def test_stamp_on_blank_paper_is_solid():
    stamp = add_stamp(Image.new("RGB", draw_text_page().size, "white"))

    assert find_black_pixels(stamp)[np.asarray(stamp.convert("L")) < 160].mean() > 0.95
