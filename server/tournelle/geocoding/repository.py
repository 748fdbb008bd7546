"""Reads the address data, and caches its name indexes in the process."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlalchemy import tuple_
from sqlmodel import Session, col, func, select

from tournelle.geocoding.models import Locality, Street
from tournelle.geocoding.positions import HouseNumber, Position
from tournelle.geocoding.street_names import StreetNameIndex
from tournelle.geocoding.towns import IndexedLocality, TownIndex

# A locality averages 60 streets in France, so the cache stays near 100 MB.
MAX_CACHED_LOCALITY_COUNT = 2_000

StreetId = tuple[int, str]


@dataclass
class _Cache:
    # The database and its highest locality id, which every load increases.
    version: tuple[str, int | None]
    towns: TownIndex
    street_indexes: dict[int, StreetNameIndex] = field(default_factory=dict)


_cache: _Cache | None = None


class AddressRepository:
    def __init__(self, session: Session) -> None:
        global _cache
        self._session = session
        version = session.exec(select(func.current_database(), func.max(Locality.id))).one()
        if _cache is None or _cache.version != version:
            _cache = _Cache(version, self._load_town_index())
        self._cache = _cache

    @property
    def is_empty(self) -> bool:
        return self._cache.version[1] is None

    @property
    def towns(self) -> TownIndex:
        return self._cache.towns

    def get_street_indexes(self, locality_ids: Collection[int]) -> dict[int, StreetNameIndex]:
        cached_indexes = self._cache.street_indexes
        indexes = {id_: cached_indexes[id_] for id_ in locality_ids if id_ in cached_indexes}
        names_by_id: dict[int, list[str]] = {id_: [] for id_ in locality_ids if id_ not in indexes}
        if names_by_id:
            statement = select(Street.locality_id, Street.name).where(
                col(Street.locality_id).in_(names_by_id)
            )
            for locality_id, name in self._session.exec(statement):
                names_by_id[locality_id].append(name)
            indexes |= {id_: StreetNameIndex(names) for id_, names in names_by_id.items()}
            # The dictionary is replaced, never mutated, because other threads are reading it.
            is_full = len(cached_indexes) >= MAX_CACHED_LOCALITY_COUNT
            self._cache.street_indexes = indexes if is_full else cached_indexes | indexes
        return indexes

    def get_house_numbers(
        self, street_ids: Collection[StreetId]
    ) -> dict[StreetId, list[HouseNumber]]:
        statement = select(Street.locality_id, Street.name, Street.house_numbers).where(
            tuple_(col(Street.locality_id), col(Street.name)).in_(street_ids)
        )
        return {
            (locality_id, name): [
                HouseNumber(number, suffix, Position(lat, lng)) for number, suffix, lat, lng in rows
            ]
            for locality_id, name, rows in self._session.exec(statement)
        }

    def _load_town_index(self) -> TownIndex:
        return TownIndex(
            IndexedLocality(
                id=row.id,
                insee_code=row.insee_code,
                postcode=row.postcode,
                name=row.name,
                former_name=row.former_name,
                position=Position(row.lat, row.lng),
            )
            for row in self._session.exec(select(Locality))
            if row.id is not None
        )
