"""Serializer fields and helpers that several apps share."""

import functools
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
    if data is None:
        raise serializers.ValidationError("No data provided")
    return dict(_get_shared_serializer(serializer_type).run_validation(data))


def serialize_item(serializer_type: type[serializers.Serializer[T]], item: T) -> dict[str, Any]:
    return _get_shared_serializer(serializer_type).to_representation(item)


def serialize_list(
    serializer_type: type[serializers.Serializer[T]], items: Iterable[T]
) -> list[dict[str, Any]]:
    return [serialize_item(serializer_type, item) for item in items]


@functools.cache
def _get_shared_serializer(
    serializer_type: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Return one instance per type, because each instance builds all of its fields again.

    Threads share the instance, so a serializer must keep no per-request state on `self`.
    """
    return serializer_type()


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
