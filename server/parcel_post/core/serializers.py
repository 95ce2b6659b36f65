"""Serializer fields and helpers that several apps share."""

import re
from collections.abc import Iterable
from typing import Any, TypeVar

from rest_framework import serializers

from parcel_post.core.money import MAX_AMOUNT, format_money
from parcel_post.core.periods import Period
from parcel_post.core.phone_numbers import normalize_phone_number

T = TypeVar("T")


def parse_input(serializer_type: type[serializers.Serializer[Any]], data: object) -> dict[str, Any]:
    """Validate a request body or query string, and return the validated values."""
    serializer = serializer_type(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def serialize_list(
    serializer_type: type[serializers.BaseSerializer[T]], items: Iterable[T]
) -> list[Any]:
    serializer = serializer_type()
    return [serializer.to_representation(item) for item in items]


class PeriodQuerySerializer(serializers.Serializer[Any]):
    period = serializers.ChoiceField(Period.choices)


class PhoneNumberField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_phone_number(super().to_internal_value(data))


class OneTimeCodeField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("The code has 6 digits.")
        return code


class AmountField(serializers.IntegerField):
    """A non-negative amount in kobo."""

    default_error_messages = {
        "min_value": "The amount cannot be negative.",
        "max_value": f"The amount cannot be more than {format_money(MAX_AMOUNT)}.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_AMOUNT, **kwargs)
