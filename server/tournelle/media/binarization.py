"""Converts a photographed page to black and white with a local threshold."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

Pixels = NDArray[np.uint8]
Mask = NDArray[np.bool_]

# Window sizes are in pixels. Dark regions wider than this one are shadows, not ink.
BACKGROUND_WINDOW_SIZE = 33
# About the height of a line of writing.
LINE_WINDOW_SIZE = 61
# Wider than a pen stroke, narrower than the stroke of a stamp.
STROKE_WINDOW_SIZE = 5
# Density is the fraction of the paper's brightness that a pixel absorbs, scaled to 0-255.
MIN_INK_DENSITY = 30
# Ink is darker than the paper by at least this multiple of the median pixel's difference.
NOISE_MARGIN = 2.5
# Beside a dark stroke, a pixel under this fraction of its density is blur or a stamp.
MIN_RELATIVE_DENSITY = 0.55


def binarize_page(page: Image.Image) -> Image.Image:
    """Return the RGB image `page` in mode "1", with ink black and paper white."""
    channels = page.split()
    pixels = np.stack([np.asarray(channel) for channel in channels])
    background = np.stack([_estimate_background(channel) for channel in channels])
    difference = background - np.minimum(pixels, background)
    density = (difference * (255 / (background + np.float32(1)))).astype(np.uint8)

    # The strongest channel reveals pale coloured ink: blue absorbs red, and red absorbs green.
    max_difference = difference.max(axis=0)
    noise_level = NOISE_MARGIN * float(np.median(max_difference[::4, ::4]))
    is_marked = (density.max(axis=0) > MIN_INK_DENSITY) & (max_difference > noise_level)

    # The mean of the channels separates dark writing from a coloured stamp on top of it.
    mean_density = (density.sum(axis=0, dtype=np.uint16) // 3).astype(np.uint8)
    is_ink = is_marked & ~_find_paler_pixels(mean_density, STROKE_WINDOW_SIZE)

    # A stamp that crosses writing becomes a 25% halftone, so that both stay legible.
    is_stamp = _find_wide_strokes(is_marked) & _find_paler_pixels(mean_density, LINE_WINDOW_SIZE)
    is_stamp[::2, ::2] = False
    return Image.fromarray(~is_ink | is_stamp)


def _estimate_background(channel: Image.Image) -> Pixels:
    """Return the local paper brightness: a closing erases strokes and keeps shadow edges sharp."""
    smoothed = np.asarray(channel.filter(ImageFilter.BoxBlur(1)))
    dilated = _filter_window(smoothed, BACKGROUND_WINDOW_SIZE, np.maximum)
    return _filter_window(dilated, BACKGROUND_WINDOW_SIZE, np.minimum)


def _find_paler_pixels(density: Pixels, window_size: int) -> Mask:
    return density < _filter_window(density, window_size, np.maximum) * MIN_RELATIVE_DENSITY


def _find_wide_strokes(mask: Mask) -> Mask:
    eroded = _filter_window(mask.astype(np.uint8), STROKE_WINDOW_SIZE + 2, np.minimum)
    return _filter_window(eroded, STROKE_WINDOW_SIZE + 2, np.maximum).astype(bool)


def _filter_window(pixels: Pixels, window_size: int, combine: np.ufunc) -> Pixels:
    """Return the maximum or minimum of each square window, in O(log window_size) passes."""
    result = np.pad(pixels, window_size // 2, mode="edge")
    covered_size = 1
    while covered_size < window_size:
        offset = min(covered_size, window_size - covered_size)
        result = combine(result[offset:], result[:-offset])
        result = combine(result[:, offset:], result[:, :-offset])
        covered_size += offset
    return result
