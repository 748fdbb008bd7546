import math
from collections.abc import Sequence
from statistics import fmean
from typing import NamedTuple

METERS_PER_DEGREE = 111_195
# Entrances further apart than this are different addresses.
MAX_ENTRANCE_DISTANCE_METERS = 150
# Beyond this radius, the middle of a street says too little about an address without a number.
MAX_STREET_RADIUS_METERS = 750


class Position(NamedTuple):
    lat: float
    lng: float


class HouseNumber(NamedTuple):
    number: int
    suffix: str
    position: Position


def get_distance_meters(first: Position, second: Position) -> float:
    """Return the equirectangular distance, which is accurate at the scale of a region."""
    lng_difference = (first.lng - second.lng) * math.cos(math.radians(first.lat))
    return METERS_PER_DEGREE * math.hypot(first.lat - second.lat, lng_difference)


def get_center(positions: Sequence[Position]) -> Position:
    return Position(fmean(p.lat for p in positions), fmean(p.lng for p in positions))


def get_common_position(
    positions: Sequence[Position], radius_meters: float = MAX_ENTRANCE_DISTANCE_METERS
) -> Position | None:
    """Return the most central of `positions`, or None unless all are within `radius_meters`."""
    if not positions:
        return None
    center = get_center(positions)
    central = min(sorted(positions), key=lambda position: get_distance_meters(position, center))
    is_compact = all(get_distance_meters(central, p) <= radius_meters for p in positions)
    return central if is_compact else None
