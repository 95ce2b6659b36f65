from typing import Any

from rest_framework import serializers

from parcel_post.stations.models import MAX_SHELF_LABEL_LENGTH, Shelf


class ShelfSerializer(serializers.ModelSerializer[Any]):
    class Meta:
        model = Shelf
        fields = ["label"]


class ShelfUsageSerializer(ShelfSerializer):
    parcel_count = serializers.IntegerField()

    class Meta(ShelfSerializer.Meta):
        fields = ["label", "parcel_count"]


class StoredParcelQuerySerializer(serializers.Serializer[Any]):
    shelf = serializers.CharField(
        source="shelf_label", max_length=MAX_SHELF_LABEL_LENGTH, required=False
    )
