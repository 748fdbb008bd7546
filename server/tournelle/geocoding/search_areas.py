"""Decides in which localities a parsed address is searched.

Every word after the street must be explained as a town or as a building detail. Otherwise the
address may name a town that is not loaded, and a street of the same name would be a wrong pin.
"""

from collections.abc import Iterator
from dataclasses import dataclass

from tournelle.geocoding.normalization import Words
from tournelle.geocoding.parsing import ParsedAddress
from tournelle.geocoding.towns import Localities, TownIndex
from tournelle.geocoding.vocabulary import CIVILITIES, COMPLEMENT_WORDS, STOP_WORDS

MAX_TOWN_WORD_COUNT = 8
MIN_JOINED_TOWN_LENGTH = 5


@dataclass(frozen=True)
class SearchArea:
    street_words: Words
    localities: Localities
    # Those of the address's postcode, or else of the practice's. They settle homonymous streets.
    preferred_localities: Localities
    # False when the town is inferred from the practice or from a damaged postcode.
    is_town_stated: bool


class SearchAreaFinder:
    def __init__(self, towns: TownIndex, address: ParsedAddress, practice_postcode: str) -> None:
        self._towns = towns
        self._address = address
        self._practice_localities = towns.find_by_postcode(practice_postcode)
        self._nearby_localities = towns.find_nearby(practice_postcode)
        self._postcode_localities = towns.find_by_postcode(address.postcode or "")

    def list_areas(self) -> list[SearchArea]:
        """Return one area for each way to read the address."""
        address = self._address
        if address.postal_town_words:
            # The town may be repeated before the postcode, or followed by a complement.
            towns = self._find_towns(_remove_complement(address.postal_town_words))
            areas = [self._create_stated_area(address.street_words, towns)] if towns else []
            if areas or address.postal_town_words[0] not in COMPLEMENT_WORDS:
                return areas
        for town_words in self._list_separate_town_words():
            if towns := self._find_towns(town_words):
                return [self._create_stated_area(address.street_words, towns)]
        return [*self._list_areas_ending_with_town(), *self._list_areas_without_town_name()]

    def _list_separate_town_words(self) -> Iterator[Words]:
        for segment in reversed(self._address.trailing_segments):
            yield segment
            if segment[0] in COMPLEMENT_WORDS:
                yield from (
                    segment[index:] for index in range(2, len(segment))[-MAX_TOWN_WORD_COUNT:]
                )
            elif not self._address.postcode:
                return
        yield from self._address.leading_segments

    def _list_areas_ending_with_town(self) -> Iterator[SearchArea]:
        if self._has_unexplained_segment(self._address.trailing_segments):
            return
        words = self._address.street_words
        for index in range(max(1, len(words) - MAX_TOWN_WORD_COUNT), len(words)):
            if towns := self._find_towns(words[index:]):
                yield self._create_stated_area(words[:index], towns)
            # A missing space joins the town to the street's last word.
            word = words[index]
            for offset in range(2, len(word) - 1):
                town_words = (word[offset:], *words[index + 1 :])
                is_long = len("".join(town_words)) >= MIN_JOINED_TOWN_LENGTH
                if is_long and (towns := self._find_towns(town_words, allow_typos=False)):
                    yield self._create_stated_area((*words[:index], word[:offset]), towns)

    def _list_areas_without_town_name(self) -> Iterator[SearchArea]:
        address = self._address
        words = address.street_words
        if address.postcode:
            yield self._create_stated_area(
                words, self._towns.expand_to_towns(self._postcode_localities)
            )
            return
        if self._has_unexplained_segment(address.trailing_segments) or any(
            segment[0] not in COMPLEMENT_WORDS for segment in address.leading_segments
        ):
            return
        yield SearchArea(
            words, self._nearby_localities, self._practice_localities, is_town_stated=False
        )
        if words and words[-1].isdigit() and len(words[-1]) == 4:
            localities = self._towns.find_by_truncated_postcode(words[-1], self._nearby_localities)
            yield SearchArea(words[:-1], localities, frozenset(), is_town_stated=False)

    def _has_unexplained_segment(self, segments: tuple[Words, ...]) -> bool:
        return not self._address.postcode and not all(map(_is_short_complement, segments))

    def _create_stated_area(self, street_words: Words, localities: Localities) -> SearchArea:
        return SearchArea(street_words, localities, self._postcode_localities, is_town_stated=True)

    def _find_towns(self, words: Words, *, allow_typos: bool = True) -> Localities:
        """Return the localities named `words` that agree with the address's postcode."""
        preferred_localities = self._postcode_localities or self._nearby_localities
        localities = self._towns.find_by_name(words, preferred_localities)
        if not localities and words[-1] == "france":
            localities = self._towns.find_by_name(words[:-1], preferred_localities)
        if not localities and allow_typos:
            localities = self._towns.find_by_misspelled_name(words)
        postcode = self._address.postcode
        if not postcode:
            return localities
        if self._postcode_localities:
            return localities & self._towns.expand_to_towns(self._postcode_localities)
        # A CEDEX or mistyped postcode still identifies the department.
        return frozenset(item for item in localities if item.postcode[:2] == postcode[:2])


def _remove_complement(words: Words) -> Words:
    indexes = (index for index, word in enumerate(words) if index and word in ("chez", "residence"))
    return words[: next(indexes, None)]


def _is_short_complement(segment: Words) -> bool:
    """Return whether `segment` names a building or a host and is too short to end with a town."""
    name_words = [word for word in segment[1:] if word not in STOP_WORDS | CIVILITIES]
    return segment[0] in COMPLEMENT_WORDS and len(name_words) <= 1
