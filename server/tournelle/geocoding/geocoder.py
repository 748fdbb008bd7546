"""Turns an address into a position. A weak or ambiguous match gives no position."""

from dataclasses import dataclass

from tournelle.geocoding.parsing import ParsedAddress, parse_address
from tournelle.geocoding.positions import (
    MAX_STREET_RADIUS_METERS,
    HouseNumber,
    Position,
    get_common_position,
)
from tournelle.geocoding.repository import AddressRepository
from tournelle.geocoding.search_areas import SearchArea, SearchAreaFinder
from tournelle.geocoding.street_names import Similarity, build_street_keys
from tournelle.geocoding.towns import IndexedLocality


@dataclass(frozen=True)
class _StreetMatch:
    area: SearchArea
    locality: IndexedLocality
    name: str
    similarity: Similarity

    @property
    def is_preferred(self) -> bool:
        return self.locality in self.area.preferred_localities

    @property
    def contradicts_postcode(self) -> bool:
        area = self.area
        return area.is_town_stated and bool(area.preferred_localities) and not self.is_preferred


def locate_address(
    repository: AddressRepository, *, address: str, practice_postcode: str
) -> Position | None:
    parsed_address = parse_address(address)
    if parsed_address is None:
        return None
    areas = SearchAreaFinder(repository.towns, parsed_address, practice_postcode).list_areas()
    matches = _find_best_matches(repository, areas)
    if not matches:
        return None
    house_numbers = repository.get_house_numbers({(m.locality.id, m.name) for m in matches})
    return _choose_position(
        parsed_address, {m: house_numbers.get((m.locality.id, m.name), []) for m in matches}
    )


def _find_best_matches(
    repository: AddressRepository, areas: list[SearchArea]
) -> list[_StreetMatch]:
    matches: list[_StreetMatch] = []
    for area in areas:
        query = build_street_keys(area.street_words)
        if not query.without_type:
            continue
        indexes = repository.get_street_indexes([locality.id for locality in area.localities])
        matches += [
            _StreetMatch(area, locality, name, similarity)
            for locality in area.localities
            for name, similarity in indexes[locality.id].find_similar_names(query)
        ]
    cutoff = min((match.similarity for match in matches), default=Similarity.IDENTICAL)
    if cutoff == Similarity.KEYING_ERROR:
        # Any other name at the same distance makes the match ambiguous.
        cutoff = Similarity.ONE_TYPO
    return [match for match in matches if match.similarity <= cutoff and _is_reliable(match)]


def _is_reliable(match: _StreetMatch) -> bool:
    """Return False when both the street name and the town are inexact."""
    if match.contradicts_postcode:
        return match.similarity.is_exact
    return match.area.is_town_stated or match.similarity <= Similarity.KEYING_ERROR


def _choose_position(
    address: ParsedAddress, house_numbers: dict[_StreetMatch, list[HouseNumber]]
) -> Position | None:
    if address.number is None:
        return _choose_street_position(house_numbers)
    entrances = [
        (match, entrance)
        for match, street_numbers in house_numbers.items()
        for entrance in street_numbers
        if entrance.number == address.number
    ]
    candidates = [
        (match, entrance) for match, entrance in entrances if entrance.suffix == address.suffix
    ]
    if not candidates and not address.suffix:
        # The data may list number 12 only as its entrances 12 A and 12 B.
        candidates = [
            (match, entrance) for match, entrance in entrances if match.area.is_town_stated
        ]
    preferred_positions = [
        entrance.position for match, entrance in candidates if match.is_preferred
    ]
    return get_common_position(
        preferred_positions or [entrance.position for _, entrance in candidates]
    )


def _choose_street_position(
    house_numbers: dict[_StreetMatch, list[HouseNumber]],
) -> Position | None:
    """Return the middle of a short street or of a hamlet, for an address without a number."""
    positions = [
        entrance.position
        for match, street_numbers in house_numbers.items()
        if not match.contradicts_postcode
        and (
            match.similarity.is_exact
            or (match.similarity <= Similarity.ONE_TYPO and match.area.is_town_stated)
        )
        for entrance in street_numbers
    ]
    return get_common_position(positions, MAX_STREET_RADIUS_METERS)
