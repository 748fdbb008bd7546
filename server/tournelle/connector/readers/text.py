import re
import unicodedata

from bs4.dammit import UnicodeDammit

_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b-\u200f\u202a-\u202e\ufeff]")
_SPACES = re.compile(r"[^\S\n]+")
_FORMATTED_INTEGER = re.compile(r"(\d{1,3}(?:[ ,.]\d{3})+|\d+)(?:[.,]0+)?")
_WORD = re.compile(r"[^\W_]+")


def decode_text(content: bytes) -> str:
    """Decode by the byte order mark, else as UTF-8, else as Windows-1252."""
    return UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""


def clean_text(text: str) -> str:
    """Compose accents, and remove control characters and repeated or outer spaces."""
    if text.isascii() and text.isprintable() and "  " not in text:
        return text.strip()
    visible_text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return _SPACES.sub(" ", visible_text).strip()


def fold_text(text: str) -> str:
    """Return the words of `text` in lower case, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(_WORD.findall(letters))


def normalize_key(reference: str) -> str:
    """Return the form in which references are compared.

    A spreadsheet can save `01041` as `1041`, `1 041` or `1041,00`.
    """
    match = _FORMATTED_INTEGER.fullmatch(reference)
    if not match:
        return reference
    return re.sub(r"\D", "", match[1]).lstrip("0") or "0"
