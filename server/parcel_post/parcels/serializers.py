from decimal import Decimal
from typing import Any

from rest_framework import serializers

from parcel_post.core.periods import Period
from parcel_post.core.serializers import AmountField, PhoneNumberField
from parcel_post.parcels.models import Parcel, ParcelEvent, ParcelStatus, SizeBand
from parcel_post.parcels.models.shipment import MAX_WEIGHT_KG
from parcel_post.parcels.selectors import Tab
from parcel_post.wallet.models import Earning

WEIGHT_RANGE_MESSAGE = f"Weight must be more than 0 and at most {MAX_WEIGHT_KG} kg."


class ShipmentDetailsSerializer(serializers.Serializer[Any]):
    sender_name = serializers.CharField(max_length=80)
    sender_phone = PhoneNumberField()
    recipient_name = serializers.CharField(max_length=80)
    recipient_phone = PhoneNumberField()
    weight_kg = serializers.DecimalField(
        max_digits=5,
        decimal_places=3,
        min_value=Decimal("0.001"),
        max_value=Decimal(MAX_WEIGHT_KG),
        error_messages=dict.fromkeys(
            ["min_value", "max_value", "max_digits", "max_whole_digits"], WEIGHT_RANGE_MESSAGE
        ),
    )
    size_band = serializers.ChoiceField(
        SizeBand.choices, error_messages={"invalid_choice": "Size must be S, M or L."}
    )
    declared_value = AmountField()
    contents = serializers.CharField(max_length=200)


class ScanSerializer(serializers.Serializer[Any]):
    tracking_code = serializers.CharField(source="scanned_text", help_text="As scanned or typed.")


class SenderQuerySerializer(serializers.Serializer[Any]):
    phone = PhoneNumberField()


class SenderSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(allow_null=True)


class ParcelQuerySerializer(serializers.Serializer[Any]):
    period = serializers.ChoiceField(Period.choices, required=False)
    tab = serializers.ChoiceField(Tab.choices, required=False)
    status = serializers.ChoiceField(ParcelStatus.choices, required=False)
    q = serializers.CharField(
        source="search_text",
        max_length=100,
        required=False,
        allow_blank=True,
        help_text=(
            "A sender's or recipient's phone number, the recipient's last 4 digits, or the start "
            "of a tracking code, recipient's number or recipient's name. With the status "
            "at_station, also the start of any later word of that name."
        ),
    )


class ParcelCountsSerializer(serializers.Serializer[Any]):
    in_progress = serializers.IntegerField()
    completed = serializers.IntegerField()
    cancelled = serializers.IntegerField()


class ParcelSummarySerializer(serializers.ModelSerializer[Parcel]):
    class Meta:
        model = Parcel
        fields = [
            "id",
            "tracking_code",
            "direction",
            "status",
            "recipient_name",
            "recipient_phone",
            "size_band",
            "shelf",
            "collect_by",
            "created_at",
        ]
        read_only_fields = fields


SUMMARY_COLUMNS = ParcelSummarySerializer.Meta.fields


class ParcelEventSerializer(serializers.ModelSerializer[ParcelEvent]):
    class Meta:
        model = ParcelEvent
        fields = ["id", "status", "actor_name", "note", "at"]
        read_only_fields = fields


class ParcelEarningSerializer(serializers.ModelSerializer[Earning]):
    class Meta:
        model = Earning
        fields = ["kind", "amount", "state"]
        read_only_fields = fields


class ParcelSerializer(serializers.ModelSerializer[Parcel]):
    pickup_id = serializers.UUIDField(allow_null=True)
    locked_until = serializers.DateTimeField(allow_null=True)
    earning = ParcelEarningSerializer()
    events = ParcelEventSerializer(many=True)

    class Meta:
        model = Parcel
        fields = [
            *ParcelSummarySerializer.Meta.fields,
            "sender_name",
            "sender_phone",
            "destination",
            "weight_kg",
            "declared_value",
            "contents",
            "price",
            "insured",
            "insured_amount",
            "pickup_id",
            "locked_until",
            "updated_at",
            "earning",
            "events",
        ]
        read_only_fields = fields
