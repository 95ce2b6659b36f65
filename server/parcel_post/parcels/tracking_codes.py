import re

from django.utils.crypto import get_random_string

from parcel_post.parcels.models import InboundParcel, Parcel

PREFIX = "PP"
RANDOM_LENGTH = 8
CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
TRACKING_CODE_PATTERN = re.compile(f"{PREFIX}[{CROCKFORD_ALPHABET}]{{{RANDOM_LENGTH}}}")
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")
AMBIGUOUS_CHARACTERS = str.maketrans("OIL", "011")


def clean_tracking_code(text: str) -> str:
    """Remove separators, and correct case and ambiguous letters, in a whole or partial code."""
    return SEPARATOR_PATTERN.sub("", text).upper().translate(AMBIGUOUS_CHARACTERS)


def normalize_tracking_code(text: str) -> str | None:
    """Return the canonical form of typed or scanned `text`, or None if it is no tracking code."""
    code = clean_tracking_code(text)
    return code if TRACKING_CODE_PATTERN.fullmatch(code) else None


def generate_tracking_codes(count: int) -> list[str]:
    """Return `count` distinct codes that no parcel or inbound parcel has."""
    codes: set[str] = set()
    while missing_count := count - len(codes):
        candidates = {
            PREFIX + get_random_string(RANDOM_LENGTH, CROCKFORD_ALPHABET)
            for _ in range(missing_count)
        }
        for model in (Parcel, InboundParcel):
            rows = model.objects.filter(tracking_code__in=candidates)
            candidates -= set(rows.values_list("tracking_code", flat=True))
        codes |= candidates
    return list(codes)
