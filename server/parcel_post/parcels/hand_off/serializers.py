from typing import Any
from uuid import UUID

from rest_framework import serializers

from parcel_post.core.serializers import OneTimeCodeField
from parcel_post.parcels.hand_off.selectors import sum_released_commission
from parcel_post.parcels.models import Parcel, Pickup


class PickupParcelSerializer(serializers.ModelSerializer[Parcel]):
    is_scanned = serializers.BooleanField()

    class Meta:
        model = Parcel
        fields = [
            "id",
            "tracking_code",
            "direction",
            "recipient_name",
            "size_band",
            "shelf",
            "is_scanned",
        ]
        read_only_fields = fields


class PickupSerializer(serializers.ModelSerializer[Pickup]):
    locked_until = serializers.DateTimeField(allow_null=True)
    expected_parcel_ids = serializers.SerializerMethodField()
    parcels = PickupParcelSerializer(many=True)

    class Meta:
        model = Pickup
        fields = [
            "id",
            "status",
            "rider_name",
            "rider_phone",
            "scheduled_for",
            "locked_until",
            "expected_parcel_ids",
            "parcels",
        ]
        read_only_fields = fields

    def get_expected_parcel_ids(self, pickup: Pickup) -> list[UUID]:
        return [parcel.pk for parcel in pickup.parcels.all()]


class FinishPickupSerializer(serializers.Serializer[Any]):
    rider_code = OneTimeCodeField()
    allow_unscanned = serializers.BooleanField(
        required=False, help_text="Confirms that unscanned parcels stay for the next pickup."
    )


class FinishedPickupSerializer(serializers.Serializer[Pickup]):
    rider_name = serializers.CharField()
    finished_at = serializers.DateTimeField()
    parcel_count = serializers.IntegerField(source="parcels.count")
    commission = serializers.SerializerMethodField(help_text="The amount that became available.")

    def get_commission(self, pickup: Pickup) -> int:
        return sum_released_commission(pickup=pickup)
