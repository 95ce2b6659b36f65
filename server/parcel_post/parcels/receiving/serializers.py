from typing import Any

from rest_framework import serializers

from parcel_post.parcels.receiving.services import ReceiveResult
from parcel_post.parcels.serializers import ParcelSummarySerializer, ScanSerializer
from parcel_post.stations.models import MAX_SHELF_LABEL_LENGTH


class ReceiveScanSerializer(ScanSerializer):
    shelf = serializers.CharField(source="shelf_label", max_length=MAX_SHELF_LABEL_LENGTH)


class ReceiveResultSerializer(serializers.Serializer[ReceiveResult]):
    parcel = ParcelSummarySerializer()
    is_repeat = serializers.BooleanField(help_text="The parcel was already on its shelf.")


class InboundCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
