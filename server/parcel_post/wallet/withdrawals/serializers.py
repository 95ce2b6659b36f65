from typing import Any

from rest_framework import serializers

from parcel_post.core.serializers import AmountField
from parcel_post.wallet.models import Withdrawal


class NewWithdrawalSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="withdrawal_id", help_text="Chosen by the caller.")
    amount = AmountField()


class WithdrawalSerializer(serializers.ModelSerializer[Withdrawal]):
    class Meta:
        model = Withdrawal
        fields = [
            "id",
            "amount",
            "state",
            "failure_reason",
            "bank_name",
            "account_number",
            "requested_at",
        ]
        read_only_fields = fields
