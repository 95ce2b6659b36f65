import re

from django.core.exceptions import ValidationError

# Includes the typographic dashes and direction marks that contact apps copy with a number.
SEPARATOR_PATTERN = re.compile(r"[\s().\-\u200e-\u2015\u202a-\u202e]")
NUMBER_PATTERN = re.compile(r"(?:(?:\+|00)?2340?|0|(?=[789]))([1-9][0-9]{9})")


def normalize_phone_number(text: str) -> str:
    """Return the 11-digit national form of a Nigerian number, or raise ValidationError."""
    match = NUMBER_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise ValidationError("Enter a phone number with 11 digits, like 0803 555 0142.")
    return f"0{match[1]}"
