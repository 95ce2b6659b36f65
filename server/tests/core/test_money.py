import pytest
from django.core.exceptions import ValidationError

from parcel_post.core.money import format_money, parse_amount


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("1,024.10", 102_410),
        ("₦3,000", 300_000),
        ("3000.", 300_000),
        ("1500,50", 150_050),
        ("N 3 000", 300_000),
        ("ngn1,000,000", 100_000_000),
        ("1.500,5", 150_050),
        ("0.07", 7),
    ],
)
def test_typed_naira_is_parsed_to_kobo(text, expected_amount):
    assert parse_amount(text) == expected_amount


@pytest.mark.parametrize("text", ["", "₦", "-5", "1.234", "1,2,3", "1e3", "3k"])
def test_invalid_or_ambiguous_amount_is_refused(text):
    with pytest.raises(ValidationError):
        parse_amount(text)


@pytest.mark.parametrize(
    ("amount", "expected_text"), [(0, "₦0.00"), (2000, "₦20.00"), (102_410, "₦1,024.10")]
)
def test_kobo_is_formatted_as_naira(amount, expected_text):
    assert format_money(amount) == expected_text
