import re
import unicodedata

from bs4.dammit import UnicodeDammit

_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b-\u200f\u202a-\u202e\ufeff]")
_SPACES = re.compile(r"[^\S\n]+")
_WORD = re.compile(r"[^\W_]+")


def decode_text(content: bytes) -> str:
    """Decodes by the byte order mark, else as UTF-8, else as Windows-1252."""
    return UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""


def clean_text(text: str) -> str:
    """Composes accents, and removes control characters and repeated or outer spaces."""
    visible_text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return _SPACES.sub(" ", visible_text).strip()


def fold_text(text: str) -> str:
    """Returns the words of `text` in lower case, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(_WORD.findall(letters))


def normalize_key(reference: str) -> str:
    """Returns the form in which references are compared: spreadsheets save `0042` as `42`."""
    return (reference.lstrip("0") or "0") if reference.isdecimal() else reference
