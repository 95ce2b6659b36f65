"""Keeps SMS texts in the GSM-7 alphabet: one other character would cut a segment to 67."""

from anyascii import anyascii

CONCATENATED_SEGMENT_LENGTH = 153
MAX_SEGMENT_COUNT = 3
MAX_SMS_LENGTH = CONCATENATED_SEGMENT_LENGTH * MAX_SEGMENT_COUNT
MAX_NAME_LENGTH = 40
MAX_ADDRESS_LENGTH = 90

# ASCII characters that GSM-7 lacks or encodes as two.
GSM_REPLACEMENTS = str.maketrans("[]{}\\|~^`", "()()//-''")


def convert_to_gsm(text: str) -> str:
    return " ".join(anyascii(text).translate(GSM_REPLACEMENTS).split())


def shorten_name(name: str) -> str:
    return _shorten_text(name, MAX_NAME_LENGTH)


def shorten_address(address: str) -> str:
    return _shorten_text(address, MAX_ADDRESS_LENGTH)


def _shorten_text(text: str, max_length: int) -> str:
    gsm_text = convert_to_gsm(text)
    return gsm_text if len(gsm_text) <= max_length else f"{gsm_text[: max_length - 2]}.."
