import uuid
from typing import Any

from rest_framework import serializers

from parcel_post.core.serializers import OneTimeCodeField


class CollectionSerializer(serializers.Serializer[Any]):
    parcel_id = serializers.UUIDField()
    code = OneTimeCodeField()
    id_checked = serializers.BooleanField()

    def validate_id_checked(self, id_checked: bool) -> bool:
        if not id_checked:
            raise serializers.ValidationError("Check the customer’s ID first.")
        return id_checked


class ResendCodeSerializer(serializers.Serializer[Any]):
    request_id = serializers.UUIDField(
        required=False, help_text="Chosen by the caller; repeating it sends no second code."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"request_id": uuid.uuid4()} | attrs
