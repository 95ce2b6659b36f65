import re
from decimal import Decimal

from django.core.exceptions import ValidationError

KOBO_PER_NAIRA = 100
MAX_AMOUNT = 1_000_000_000 * KOBO_PER_NAIRA

CURRENCY_PATTERN = re.compile(r"₦|NGN|^N|\s", re.IGNORECASE)
# "1.234" matches none of these, because it can mean either 1234 or 1.234.
AMOUNT_PATTERNS = [
    re.compile(r"([0-9]{1,15})(?:[.,]([0-9]{0,2}))?"),
    re.compile(r"([0-9]{1,3}(?:,[0-9]{3}){1,4})(?:\.([0-9]{0,2}))?"),
    re.compile(r"([0-9]{1,3}(?:\.[0-9]{3}){1,4}),([0-9]{0,2})"),
]


def format_money(amount: int) -> str:
    return f"₦{convert_to_naira(amount):,.2f}"


def convert_to_naira(amount: int) -> Decimal:
    return Decimal(amount) / KOBO_PER_NAIRA


def parse_amount(text: str) -> int:
    """Convert typed naira to kobo, or raise ValidationError."""
    number = CURRENCY_PATTERN.sub("", text.strip())
    for pattern in AMOUNT_PATTERNS:
        if match := pattern.fullmatch(number):
            naira = int(re.sub(r"[.,]", "", match[1]))
            return naira * KOBO_PER_NAIRA + int((match[2] or "").ljust(2, "0"))
    raise ValidationError("Enter an amount in naira, like 1,500.00.")
