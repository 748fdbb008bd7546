"""Drawn stand-ins for a scan and a photo. The text is ASCII, which Pillow's own font covers."""

from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont

PIXELS_PER_MM = 12
INK_COLOR = (35, 35, 45)
PRESCRIPTION_TEXT = """Dr Claire MOREL (ordonnance fictive)
4 place Graslin, 44000 Nantes

Le {day:%d/%m/%Y}
M. Henri LEFEVRE

Faire pratiquer par IDE, au domicile du patient,
tous les jours, dimanches compris, pendant 1 mois :

- Pansement de la jambe gauche
- Hydrocellulaire 10 x 10 cm
- Pose de bandes de contention"""


def draw_prescription(day: date) -> bytes:
    page = Image.new("RGB", (1414, 2000), (244, 241, 233))
    text = PRESCRIPTION_TEXT.format(day=day)
    ImageDraw.Draw(page).text((140, 180), text, INK_COLOR, ImageFont.load_default(44), spacing=44)
    return encode_jpeg(page)


def draw_ulcer(width_mm: int) -> bytes:
    """Return a leg with an ulcer `width_mm` wide, above a centimetre ruler."""
    photo = Image.new("RGB", (1200, 1600), (150, 185, 200))
    draw = ImageDraw.Draw(photo)
    draw.polygon([(90, 0), (1110, 0), (1000, 1600), (200, 1600)], (224, 178, 152))
    for scale, color in ((1.35, (214, 142, 128)), (1, (172, 62, 60)), (0.55, (198, 88, 82))):
        radius = width_mm * PIXELS_PER_MM * scale / 2
        draw.ellipse((600 - radius, 700 - radius * 1.2, 600 + radius, 700 + radius * 1.2), color)
    photo = photo.filter(ImageFilter.GaussianBlur(10))

    draw = ImageDraw.Draw(photo)
    draw.rectangle((260, 1180, 940, 1300), "white")
    for length_cm in range(6):
        left = 300 + length_cm * 10 * PIXELS_PER_MM
        draw.line((left, 1180, left, 1225), INK_COLOR, 4)
        draw.text((left, 1260), str(length_cm), INK_COLOR, ImageFont.load_default(40), "mm")
    return encode_jpeg(photo)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
