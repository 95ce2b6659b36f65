import pytest
from django.core.exceptions import ValidationError

from parcel_post.core.phone_numbers import normalize_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "09120000001",
        "+234 912 000 0001",
        "2349120000001",
        "0912-000-0001",
        "+234 (0) 912 000 0001",
        "9120000001",
        "\u202a+234\u00a0912\u2011000\u20110001\u202c",
    ],
)
def test_spellings_normalize_to_one_number(text):
    assert normalize_phone_number(text) == "09120000001"


@pytest.mark.parametrize("text", ["0912000000", "091200000012", "8.03E+09", "0912000000\u0661", ""])
def test_invalid_number_is_refused(text):
    with pytest.raises(ValidationError, match="11 digits"):
        normalize_phone_number(text)
