"""The bundled localities: states, local government areas (LGAs), towns, districts and wards."""

import bisect
import csv
import functools
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum
from operator import attrgetter
from pathlib import Path

import naija_data

from parcel_post.core.text import split_words
from parcel_post.places.states import STATES_BY_CODE, get_postal_name

TOWNS_PATH = Path(__file__).parent / "data" / "geonames_towns.csv"
DISTRICTS_PATH = Path(__file__).parent / "data" / "city_districts.csv"

# Electoral wards have names like "Ikoyi II", "Lekki/Ikate And Environs" and "Ward IV, N5A".
WARD_SUFFIX_PATTERN = re.compile(r"(\s+(And Environs|Ward|Phase|&|[IVX]+|['\"]?[A-Z]['\"]?|\d+))+$")
UNNAMED_WARD_PATTERN = re.compile(r"^Ward\b|\d|^.{0,2}$")


class LocalityKind(IntEnum):
    """In the order of preference among equally good matches."""

    STATE = 0
    TOWN = 1
    LGA = 2
    DISTRICT = 3
    WARD = 4


@dataclass(frozen=True)
class Locality:
    name: str
    kind: LocalityKind
    state_code: str
    lat: float
    lon: float
    lga_name: str = ""

    @functools.cached_property
    def search_key(self) -> str:
        return " ".join(split_words(self.name))


@functools.cache
def get_localities() -> list[Locality]:
    """Return one locality per name and state, sorted by search_key."""
    localities: dict[tuple[str, str], Locality] = {}
    for locality in [*_read_states(), *get_towns_and_lgas(), *_read_districts(), *_read_wards()]:
        localities.setdefault((locality.search_key, locality.state_code), locality)
    return sorted(localities.values(), key=attrgetter("search_key"))


@functools.cache
def get_towns_and_lgas() -> list[Locality]:
    """Return every town and LGA, including those that share their state's name."""
    return [*_read_towns(), *_read_lgas()]


def find_localities(prefix: str) -> list[Locality]:
    localities = get_localities()
    start = bisect.bisect_left(localities, prefix, key=attrgetter("search_key"))
    # "~" sorts after every character of a search_key.
    end = bisect.bisect_left(localities, f"{prefix}~", key=attrgetter("search_key"))
    return localities[start:end]


def _get_centre(area: naija_data.State | naija_data.LGA) -> tuple[float, float]:
    if area.lat is None or area.lon is None:
        raise ValueError(f"naija_data has no coordinates for {area.name}")
    return area.lat, area.lon


def _create_locality_in_lga(name: str, kind: LocalityKind, lga: naija_data.LGA) -> Locality:
    """Districts and wards have no coordinates, so they take those of `lga`."""
    return Locality(name, kind, lga.state_code, *_get_centre(lga), lga.name)


def _read_csv(path: Path) -> Iterator[dict[str, str]]:
    return csv.DictReader(path.read_text(encoding="utf-8").splitlines())


def _read_states() -> Iterator[Locality]:
    for code, state in STATES_BY_CODE.items():
        yield Locality(get_postal_name(code), LocalityKind.STATE, code, *_get_centre(state))


def _read_towns() -> Iterator[Locality]:
    for row in _read_csv(TOWNS_PATH):
        lat, lon = float(row["lat"]), float(row["lon"])
        yield Locality(row["name"], LocalityKind.TOWN, row["state_code"], lat, lon)


def _read_lgas() -> Iterator[Locality]:
    for lga in naija_data.lgas():
        yield Locality(lga.name, LocalityKind.LGA, lga.state_code, *_get_centre(lga))


def _read_districts() -> Iterator[Locality]:
    lgas = {(lga.state_code, lga.name): lga for lga in naija_data.lgas()}
    for row in _read_csv(DISTRICTS_PATH):
        lga = lgas[row["state_code"], row["lga_name"]]
        yield _create_locality_in_lga(row["name"], LocalityKind.DISTRICT, lga)


def _read_wards() -> Iterator[Locality]:
    for lga in naija_data.lgas():
        for ward in naija_data.wards(lga.code):
            for part in ward.name.split("/"):
                name = WARD_SUFFIX_PATTERN.sub("", part.strip())
                if not UNNAMED_WARD_PATTERN.search(name):
                    yield _create_locality_in_lga(name, LocalityKind.WARD, lga)
