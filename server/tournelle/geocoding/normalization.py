"""Reduces street and town names to the form in which they are compared."""

import re
import unicodedata
from collections.abc import Sequence

from tournelle.geocoding.vocabulary import (
    HOUSE_NUMBER_SUFFIXES,
    STREET_TYPE_BY_ABBREVIATION,
    WORD_BY_ABBREVIATION,
)

Words = tuple[str, ...]

_LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"1er\b|[a-z]+|[0-9]+")
_COMPOUND_STREET_TYPES = {("rond", "point"): ("rondpoint",), ("lieu", "dit"): ()}


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents or ligatures."""
    return (
        _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower().translate(_LIGATURES)
    )


def split_words(text: str) -> Words:
    return tuple(_WORD.findall(fold_text(text)))


def expand_words(words: Sequence[str]) -> Words:
    return tuple(" ".join(WORD_BY_ABBREVIATION.get(word, word) for word in words).split())


def expand_street_words(words: Words) -> Words:
    """Expand the abbreviations in `words`, including that of a leading street type."""
    if words[:2] in _COMPOUND_STREET_TYPES:
        return expand_words((*_COMPOUND_STREET_TYPES[words[0], words[1]], *words[2:]))
    if words[:1] in (("lieudit",), ("ld",)):
        return expand_words(words[1:])
    return expand_words([STREET_TYPE_BY_ABBREVIATION.get(w, w) for w in words[:1]] + [*words[1:]])


def normalize_suffix(suffix: str) -> str:
    """Return one spelling for a house number suffix: the data has both "b" and "bis"."""
    folded_suffix = fold_text(suffix).strip()
    return HOUSE_NUMBER_SUFFIXES.get(folded_suffix, folded_suffix)
