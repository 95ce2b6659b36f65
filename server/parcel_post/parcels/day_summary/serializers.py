from typing import Any

from rest_framework import serializers

from parcel_post.core.periods import validate_past_day
from parcel_post.parcels.customer_payments import PaymentTotal
from parcel_post.parcels.day_summary.selectors import DaySummary


class DayQuerySerializer(serializers.Serializer[Any]):
    day = serializers.DateField(validators=[validate_past_day], help_text="In Africa/Lagos.")


class PaymentTotalSerializer(serializers.Serializer[PaymentTotal]):
    operator_name = serializers.CharField()
    parcel_count = serializers.IntegerField()
    amount = serializers.IntegerField()


class DaySummarySerializer(serializers.Serializer[DaySummary]):
    booked_count = serializers.IntegerField()
    handed_off_count = serializers.IntegerField()
    cancelled_count = serializers.IntegerField()
    received_count = serializers.IntegerField()
    collected_count = serializers.IntegerField()
    returned_count = serializers.IntegerField()
    payments = PaymentTotalSerializer(many=True)
    refunded_amount = serializers.IntegerField()
    net_payment_amount = serializers.IntegerField()
    send_commission = serializers.IntegerField()
    receive_fees = serializers.IntegerField()
