"""An in-memory index of the loaded localities, by postcode, name and position."""

import heapq
import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA, Indel

from tournelle.geocoding.normalization import Words, expand_words, split_words
from tournelle.geocoding.positions import Position, get_center, get_distance_meters
from tournelle.geocoding.vocabulary import STOP_WORDS, TOWN_QUALIFIER_WORDS

NEARBY_RADIUS_METERS = 15_000
MAX_NEARBY_LOCALITY_COUNT = 60
MIN_LENGTH_FOR_ONE_TYPO = 5
MIN_LENGTH_FOR_TWO_TYPOS = 12

_DISTRICT_SUFFIX = re.compile(r" \d+(?:e|er) Arrondissement$", re.IGNORECASE)


@dataclass(frozen=True, eq=False)
class IndexedLocality:
    id: int
    insee_code: str
    postcode: str
    name: str
    former_name: str
    position: Position

    @property
    def town_name(self) -> str:
        return _DISTRICT_SUFFIX.sub("", self.name)

    @property
    def town_id(self) -> str:
        """The districts of Paris, Lyon and Marseille each have an INSEE code, but one town id."""
        return self.insee_code if self.town_name == self.name else self.town_name


Localities = frozenset[IndexedLocality]


def _build_name_key(words: Words) -> str:
    expanded_words = ["sur" if word == "s" else word for word in expand_words(words)]
    return "".join(expanded_words)


def _list_name_keys(name: str) -> set[str]:
    words = split_words(name)
    without_article = words[1:] if words and words[0] in STOP_WORDS else words
    return {_build_name_key(words), _build_name_key(without_article)} - {""}


def _list_short_name_keys(name: str) -> set[str]:
    words = split_words(name)
    for index in range(1, len(words)):
        if words[index] in TOWN_QUALIFIER_WORDS:
            return _list_name_keys(" ".join(words[:index]))
    return set()


def _list_affixes(key: str) -> tuple[str, str]:
    """A typo leaves the start or the end of a name intact, which narrows the search for it."""
    return f"^{key[:2]}", f"{key[-2:]}$"


class TownIndex:
    def __init__(self, localities: Iterable[IndexedLocality]) -> None:
        self._localities = list(localities)
        self._by_postcode: dict[str, set[IndexedLocality]] = defaultdict(set)
        self._by_town_id: dict[str, set[IndexedLocality]] = defaultdict(set)
        self._by_name: dict[str, set[IndexedLocality]] = defaultdict(set)
        self._by_short_name: dict[str, set[IndexedLocality]] = defaultdict(set)
        self._nearby_by_postcode: dict[str, Localities] = {}
        for locality in self._localities:
            self._by_postcode[locality.postcode].add(locality)
            self._by_town_id[locality.town_id].add(locality)
            for key in _list_name_keys(locality.town_name) | _list_name_keys(locality.former_name):
                self._by_name[key].add(locality)
            for key in _list_short_name_keys(locality.town_name):
                self._by_short_name[key].add(locality)
        self._name_keys_by_bucket: dict[tuple[str, int], list[str]] = defaultdict(list)
        for key in self._by_name:
            for affix in _list_affixes(key):
                self._name_keys_by_bucket[affix, len(key)].append(key)

    def find_by_postcode(self, postcode: str) -> Localities:
        return frozenset(self._by_postcode.get(postcode, ()))

    def find_by_truncated_postcode(
        self, digits: str, preferred_localities: Localities
    ) -> Localities:
        """Return the localities whose postcode is `digits` with one more digit."""
        return self.find_by_postcode(f"0{digits}") | {
            locality
            for locality in preferred_localities
            if Indel.distance(digits, locality.postcode) == 1
        }

    def expand_to_towns(self, localities: Localities) -> Localities:
        return localities.union(*(self._by_town_id[locality.town_id] for locality in localities))

    def find_nearby(self, postcode: str) -> Localities:
        """Return the towns of `postcode` and the localities closest to them."""
        postcode_localities = self.find_by_postcode(postcode)
        if postcode_localities and postcode not in self._nearby_by_postcode:
            center = get_center([locality.position for locality in postcode_localities])
            distances = {
                locality: get_distance_meters(center, locality.position)
                for locality in self._localities
            }
            closest = heapq.nsmallest(MAX_NEARBY_LOCALITY_COUNT, distances, distances.__getitem__)
            self._nearby_by_postcode[postcode] = self.expand_to_towns(postcode_localities) | {
                locality for locality in closest if distances[locality] <= NEARBY_RADIUS_METERS
            }
        return self._nearby_by_postcode.get(postcode, frozenset())

    def find_by_name(self, words: Words, preferred_localities: Localities) -> Localities:
        """Return the localities named `words`. One in `preferred_localities` hides its homonyms.

        Only a preferred locality is recognised by its short name, such as "Aulnay".
        """
        key = _build_name_key(words)
        named = frozenset(self._by_name.get(key, ()))
        preferred_matches = (named & preferred_localities) or (
            preferred_localities & self._by_short_name.get(key, set())
        )
        if preferred_matches:
            return (named & self.expand_to_towns(preferred_matches)) | preferred_matches
        return named

    def find_by_misspelled_name(self, words: Words) -> Localities:
        key = _build_name_key(words)
        candidates = [
            name_key
            for affix in _list_affixes(key)
            for length in range(len(key) - 2, len(key) + 3)
            for name_key in self._name_keys_by_bucket.get((affix, length), ())
        ]
        results = process.extract(key, candidates, scorer=OSA.distance, score_cutoff=2, limit=None)
        return frozenset(
            locality
            for name_key, typo_count, _ in results
            if typo_count == results[0][1]
            and len(name_key)
            >= (MIN_LENGTH_FOR_TWO_TYPOS if typo_count == 2 else MIN_LENGTH_FOR_ONE_TYPO)
            for locality in self._by_name[name_key]
        )
