"""Compares a typed street name with the names of one locality."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import IntEnum
from itertools import dropwhile

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tournelle.geocoding.normalization import Words, expand_street_words, split_words
from tournelle.geocoding.vocabulary import OPTIONAL_NAME_WORDS, STOP_WORDS, STREET_TYPES

# Short names differ from each other by a single letter, so they tolerate fewer typos.
MIN_LENGTH_FOR_KEYING_ERROR = 4
MIN_LENGTH_FOR_ONE_TYPO = 6
MIN_LENGTH_FOR_TWO_TYPOS = 12

_DOUBLED_LETTER = re.compile(r"(.)\1+")


class Similarity(IntEnum):
    """How a typed name differs from a street's name. A lower value is a better match."""

    IDENTICAL = 0
    DIFFERENT_ARTICLES = 1
    KEYING_ERROR = 2
    ONE_TYPO = 3
    INCOMPLETE = 4
    TWO_TYPOS = 5

    @property
    def is_exact(self) -> bool:
        return self <= Similarity.DIFFERENT_ARTICLES


@dataclass(frozen=True, slots=True)
class StreetKeys:
    """Forms of one name. They have no spaces, so that joined or split words still match."""

    street_type: str  # "avenue"
    full: str  # "avenuedugeneraldegaulle"
    without_articles: str  # "avenuegeneralgaulle"
    without_type: str  # "generalgaulle"
    without_titles: str  # "avenuedegaulle"
    distinctive: str  # "gaulle"


def build_street_keys(words: Words) -> StreetKeys:
    words = expand_street_words(words)
    street_type = words[0] if words and words[0] in STREET_TYPES else ""
    name_words = words[1:] if street_type else words
    significant_words = [word for word in name_words if word not in STOP_WORDS]
    without_type = "".join(significant_words)
    distinctive_words = dropwhile(OPTIONAL_NAME_WORDS.__contains__, significant_words[:-1])
    distinctive = "".join([*distinctive_words, *significant_words[-1:]])
    return StreetKeys(
        street_type=street_type,
        full="".join(words),
        without_articles=street_type + without_type,
        without_type=without_type,
        without_titles=street_type + "".join(_remove_titles(name_words)),
        distinctive=distinctive.removeprefix("sainte").removeprefix("saint") or distinctive,
    )


def _remove_titles(name_words: Words) -> Words:
    start_index = 0
    for index, word in enumerate(name_words[:-1]):
        if word in OPTIONAL_NAME_WORDS:
            start_index = index + 1
        elif word not in STOP_WORDS:
            break
    return name_words[start_index:]


class StreetNameIndex:
    def __init__(self, names: Iterable[str]) -> None:
        self._names = list(names)
        self._keys = [build_street_keys(split_words(name)) for name in self._names]
        self._full_keys = [keys.full for keys in self._keys]
        self._keys_without_articles = [keys.without_articles for keys in self._keys]
        self._indexes_by_incomplete_key: dict[str, list[int]] = {}
        for index, keys in enumerate(self._keys):
            for key in (keys.without_type, keys.without_titles):
                self._indexes_by_incomplete_key.setdefault(key, []).append(index)

    def find_similar_names(self, query: StreetKeys) -> Iterator[tuple[str, Similarity]]:
        indexes = {
            *_find_near_indexes(query.full, self._full_keys),
            *_find_near_indexes(query.without_articles, self._keys_without_articles),
            *self._indexes_by_incomplete_key.get(query.full, ()),
            *self._indexes_by_incomplete_key.get(query.without_articles, ()),
        }
        for index in sorted(indexes):
            similarity = _compare_keys(query, self._keys[index])
            if similarity is not None:
                yield self._names[index], similarity


def _find_near_indexes(key: str, keys: list[str]) -> list[int]:
    results = process.extract(key, keys, scorer=OSA.distance, score_cutoff=2, limit=None)
    return [index for _, _, index in results]


def _compare_keys(query: StreetKeys, street: StreetKeys) -> Similarity | None:
    if query.full == street.full:
        return Similarity.IDENTICAL
    if query.without_articles == street.without_articles:
        return Similarity.DIFFERENT_ARTICLES
    if query.full == street.without_titles or query.without_articles == street.without_type:
        return Similarity.INCOMPLETE
    # "Rue Pasteur" is not "Route Pasteur", although "port" is a plausible typo for "porte".
    is_other_type = query.street_type and query.street_type != street.street_type
    if is_other_type and OSA.distance(query.full, street.full) > 1:
        return None
    if _get_digits(query.full) != _get_digits(street.full):
        return None
    return _count_typos(query, street)


def _get_digits(key: str) -> list[str]:
    return [character for character in key if character.isdigit()]


def _count_typos(query: StreetKeys, street: StreetKeys) -> Similarity | None:
    name_length = len(street.distinctive)
    is_name_intact = query.without_articles.endswith(street.distinctive)
    tolerates_keying_error = is_name_intact or name_length >= MIN_LENGTH_FOR_KEYING_ERROR
    if tolerates_keying_error and _is_keying_error(query.full, street.full):
        return Similarity.KEYING_ERROR
    if tolerates_keying_error and _is_keying_error(query.without_articles, street.without_articles):
        return Similarity.ONE_TYPO
    typo_count = min(
        OSA.distance(query.full, street.full),
        OSA.distance(query.without_articles, street.without_articles),
    )
    if typo_count == 1 and (is_name_intact or name_length >= MIN_LENGTH_FOR_ONE_TYPO):
        return Similarity.ONE_TYPO
    if typo_count == 2 and name_length >= MIN_LENGTH_FOR_TWO_TYPOS:
        return Similarity.TWO_TYPOS
    return None


def _is_keying_error(typed: str, expected: str) -> bool:
    """Return whether `typed` has one omitted, doubled or transposed letter.

    Unlike a replaced letter ("Vergers", "Bergers"), these rarely produce another real name.
    """
    return OSA.distance(typed, expected) == 1 and (
        len(typed) < len(expected)
        or sorted(typed) == sorted(expected)
        or _DOUBLED_LETTER.sub(r"\1", typed) == _DOUBLED_LETTER.sub(r"\1", expected)
    )
