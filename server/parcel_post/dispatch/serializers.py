from rest_framework import serializers

from parcel_post.parcels.serializers import ShipmentDetailsSerializer


class NewInboundParcelSerializer(ShipmentDetailsSerializer):
    """The rules of an inbound parcel, for the platform API, manifests and the console."""

    external_reference = serializers.CharField(max_length=64, help_text="Unique per courier.")
    station_id = serializers.UUIDField()
