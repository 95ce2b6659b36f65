from typing import Any

from rest_framework import serializers

from parcel_post.parcels.booking.pricing import calculate_commission
from parcel_post.parcels.models import Quote
from parcel_post.parcels.serializers import ShipmentDetailsSerializer
from parcel_post.places.states import STATE_CHOICES


class NewQuoteSerializer(ShipmentDetailsSerializer):
    destination = serializers.CharField(max_length=340)
    destination_state_code = serializers.ChoiceField(STATE_CHOICES)
    destination_station_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="A partner station; overrides the address."
    )


class QuoteSerializer(serializers.ModelSerializer[Quote]):
    price = serializers.IntegerField()
    commission = serializers.SerializerMethodField()

    class Meta:
        model = Quote
        fields = [
            "id",
            "sender_name",
            "recipient_name",
            "destination",
            "zone",
            "size_band",
            "weight_kg",
            "base_price",
            "weight_price",
            "price",
            "commission",
            "declared_value",
            "insured_amount",
            "insurance_limit",
            "expires_at",
        ]
        read_only_fields = fields

    def get_commission(self, quote: Quote) -> int:
        return calculate_commission(
            price=quote.price, commission_rate=quote.station.commission_rate
        )


class BookingSerializer(serializers.Serializer[Any]):
    quote_id = serializers.UUIDField()
