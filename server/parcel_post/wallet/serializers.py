from typing import Any

from rest_framework import serializers

from parcel_post.wallet.earning_chart import EarningBar
from parcel_post.wallet.models import Earning
from parcel_post.wallet.withdrawals.serializers import WithdrawalSerializer


class WalletSerializer(serializers.Serializer[Any]):
    available = serializers.IntegerField()
    pending = serializers.IntegerField()
    lifetime = serializers.IntegerField()
    minimum_withdrawal = serializers.IntegerField()
    open_withdrawal = WithdrawalSerializer(allow_null=True)


class EarningSerializer(serializers.ModelSerializer[Earning]):
    parcel_id = serializers.UUIDField()
    tracking_code = serializers.CharField()

    class Meta:
        model = Earning
        fields = ["id", "parcel_id", "tracking_code", "kind", "amount", "state", "created_at"]
        read_only_fields = fields


class EarningBarSerializer(serializers.Serializer[EarningBar]):
    starts_at = serializers.DateTimeField()
    amount = serializers.IntegerField()
