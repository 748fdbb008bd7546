"""Synthetic photographs of a prescription, with the defects of a page shot at a patient's home."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont

PAGE_SIZE = (1414, 2000)
BLACK_INK = (35, 35, 40)
PALE_BLUE_INK = (160, 185, 230)
STAMP_INK = (125, 135, 215)
PRESCRIPTION_LINES = [
    "Faire pratiquer par IDE a domicile, 7 jours sur 7 :",
    "Insuline glargine 18 UI le soir, pendant 3 mois",
    "Glycemie capillaire matin et soir (0,90 a 1,80 g/L)",
    "Pansement d'ulcere jambe gauche tous les 2 jours",
]


def draw_text_page(ink=BLACK_INK, size=PAGE_SIZE, font_size=34):
    page = Image.new("RGB", size, "white")
    draw = ImageDraw.Draw(page)
    font = ImageFont.load_default(font_size)
    for index, top in enumerate(range(150, size[1] - 150, font_size * 2)):
        draw.text((120, top), PRESCRIPTION_LINES[index % 4] * (34 // font_size), ink, font)
    return page


def add_stamp(page):
    stamp = Image.new("RGB", page.size, "white")
    draw = ImageDraw.Draw(stamp)
    draw.rounded_rectangle((200, 600, 900, 900), 24, outline=STAMP_INK, width=8)
    text = "Dr MOREL\nMEDECINE GENERALE\n44 1 00000 0"
    draw.text((240, 630), text, STAMP_INK, ImageFont.load_default(62), stroke_width=1)
    return ImageChops.multiply(page, stamp.rotate(8, Image.Resampling.BICUBIC, fillcolor="white"))


def add_shadow(page):
    shadow = Image.new("RGB", page.size, "white")
    ImageDraw.Draw(shadow).ellipse((-500, 700, 800, 2600), fill=(100, 102, 112))
    return ImageChops.multiply(page, shadow.filter(ImageFilter.GaussianBlur(6)))


def photograph_page(page, noise_sigma=3):
    """Return `page` as a JPEG with a warm tint, lens blur and sensor noise."""
    pixels = np.asarray(page.filter(ImageFilter.GaussianBlur(0.7))) * np.array([0.92, 0.89, 0.82])
    pixels += np.random.default_rng(0).normal(0, noise_sigma, (page.height, page.width, 1))
    return encode_jpeg(Image.fromarray(pixels.clip(0, 255).astype(np.uint8)))


def create_noise_page():
    """Return the worst case for Group 4: sparse black pixels at random positions."""
    is_white = np.random.default_rng(0).random((2000, 2000)) > 0.3
    return encode_jpeg(Image.fromarray(is_white).convert("RGB"))


def encode_jpeg(image, **options):
    output = BytesIO()
    image.save(output, "JPEG", quality=80, **options)
    return output.getvalue()
