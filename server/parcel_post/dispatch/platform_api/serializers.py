from rest_framework import serializers

from parcel_post.parcels.models import InboundParcel, Parcel


class InboundParcelSerializer(serializers.ModelSerializer[InboundParcel]):
    station_id = serializers.UUIDField()

    class Meta:
        model = InboundParcel
        fields = [
            "tracking_code",
            "external_reference",
            "station_id",
            "insured_amount",
            "received_at",
        ]
        read_only_fields = fields


class DeliverySerializer(serializers.ModelSerializer[Parcel]):
    class Meta:
        model = Parcel
        fields = ["tracking_code", "status"]
        read_only_fields = fields
