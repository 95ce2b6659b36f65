import math
from typing import Any

from rest_framework import serializers

from parcel_post.places.selectors import Place
from parcel_post.places.states import STATE_CHOICES


class DegreesField(serializers.FloatField):
    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        super().__init__(min_value=-limit, max_value=limit, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN passes both range validators.
        if math.isnan(degrees):
            self.fail("invalid")
        return degrees


class SuggestionQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(source="text", max_length=255, allow_blank=True)


class PositionQuerySerializer(serializers.Serializer[Any]):
    lat = DegreesField(limit=90)
    lon = DegreesField(limit=180)


class PlaceSerializer(serializers.Serializer[Place]):
    address = serializers.CharField(help_text="Street, locality and state.")
    title = serializers.CharField(help_text="Street and locality.")
    region = serializers.CharField(help_text="Local government area, where known, and state.")
    state_code = serializers.ChoiceField(STATE_CHOICES, source="locality.state_code")
    lat = serializers.FloatField(source="locality.lat")
    lon = serializers.FloatField(source="locality.lon")
