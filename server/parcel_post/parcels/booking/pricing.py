import math
from decimal import ROUND_HALF_UP, Decimal

from parcel_post.parcels.models import Tariff


def calculate_weight_price(*, tariff: Tariff, weight_kg: Decimal) -> int:
    """Charge each started kilogram above the tariff's included weight."""
    return max(math.ceil(weight_kg) - tariff.included_weight_kg, 0) * tariff.price_per_extra_kg


def calculate_commission(*, price: int, commission_rate: Decimal) -> int:
    return int((price * commission_rate).quantize(Decimal(1), ROUND_HALF_UP))
