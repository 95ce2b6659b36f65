import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

from parcel_post.core.text import split_words
from parcel_post.places.localities import (
    Locality,
    LocalityKind,
    find_localities,
    get_towns_and_lgas,
)
from parcel_post.places.states import get_postal_name

MAX_SUGGESTION_COUNT = 5
MAX_LOCALITY_WORD_COUNT = 4
MIN_PREFIX_LENGTH = 2
# About 110 km. A position that is farther from every locality is outside Nigeria.
MAX_NEAREST_DEGREES = 1.0
# Lagos and Abuja receive most parcels, so their localities precede namesakes elsewhere.
BUSIEST_STATE_CODES = ["LA", "FC"]

COUNTRY_SUFFIX_PATTERN = re.compile(
    r"([\s,]+(state|f\.?c\.?t\.?))?([\s,]+\d{6})?([\s,]+nigeria)?[\s,.]*$", re.IGNORECASE
)
DISTRICT_NUMBER_PATTERN = re.compile(r"(\s(phase|zone))?\s(\d{1,2}|ii|iii)$", re.IGNORECASE)
NAME_BY_SPELLING_PATTERN = {
    r"cross rivers": "Cross River",
    r"nassarawa state": "Nasarawa",
    r"portharcourt|\bp\.?h\.?$": "Port Harcourt",
    r"\bv[./]i\b\.?": "Victoria Island",
    r"\s*-\s*(lagos|abuja)\b(?=[\s,.]*($|state|nigeria))": r", \1",
}
WORD_PATTERN = re.compile(r"[^\s,]+")


@dataclass(frozen=True)
class Place:
    street: str
    locality: Locality
    district_number: str = ""

    @property
    def title(self) -> str:
        return _join_parts(self.street, self.locality.name + self.district_number)

    @property
    def region(self) -> str:
        return _join_parts(self.locality.lga_name, get_postal_name(self.locality.state_code))

    @property
    def address(self) -> str:
        if self.locality.name == get_postal_name(self.locality.state_code):
            return self.title
        return _join_parts(self.title, get_postal_name(self.locality.state_code))


def suggest_places(*, text: str) -> list[Place]:
    """Complete the locality at the end of `text`, and keep what precedes it as the street."""
    for pattern, name in NAME_BY_SPELLING_PATTERN.items():
        text = re.sub(pattern, name, text, flags=re.IGNORECASE)
    places = _match_last_words(COUNTRY_SUFFIX_PATTERN.sub("", text))
    if places and places[0].locality.kind == LocalityKind.STATE:
        state = places[0]
        places_in_state = [
            place
            for place in _match_last_words(state.street)
            if place.locality.state_code == state.locality.state_code
        ]
        places = [*places_in_state[: MAX_SUGGESTION_COUNT - 1], *places]
    place_by_address: dict[str, Place] = {}
    for place in places:
        place_by_address.setdefault(place.address, place)
    return list(place_by_address.values())[:MAX_SUGGESTION_COUNT]


def find_nearest_place(*, lat: float, lon: float) -> Place | None:
    def measure_distance(locality: Locality) -> float:
        # At Nigeria's latitudes a degree of longitude is within 3% of a degree of latitude.
        return math.hypot(locality.lat - lat, locality.lon - lon)

    nearest = min(get_towns_and_lgas(), key=measure_distance)
    return Place("", nearest) if measure_distance(nearest) <= MAX_NEAREST_DEGREES else None


def _match_last_words(text: str) -> list[Place]:
    """Return the places whose name starts with the last words of `text`, best match first."""
    district_number = match[0] if (match := DISTRICT_NUMBER_PATTERN.search(text)) else ""
    return [
        Place(street, locality, district_number)
        for street, prefix in _split_street_and_prefix(text.removesuffix(district_number))
        for locality in _rank_localities(prefix)
    ]


def _split_street_and_prefix(text: str) -> Iterator[tuple[str, str]]:
    """Yield each way to read the words after the last comma as a locality, longest first."""
    words = list(WORD_PATTERN.finditer(text, text.rfind(",") + 1))
    for word in words[-MAX_LOCALITY_WORD_COUNT:]:
        prefix = " ".join(split_words(text[word.start() :]))
        if len(prefix) >= MIN_PREFIX_LENGTH:
            yield text[: word.start()].rstrip(", "), prefix


def _rank_localities(prefix: str) -> list[Locality]:
    def get_rank(locality: Locality) -> tuple[object, ...]:
        state_rank = [locality.state_code != code for code in BUSIEST_STATE_CODES]
        is_state = locality.kind == LocalityKind.STATE
        return locality.search_key != prefix, not is_state, state_rank, locality.kind

    return sorted(find_localities(prefix), key=get_rank)


def _join_parts(*parts: str) -> str:
    return ", ".join(part for part in parts if part)
