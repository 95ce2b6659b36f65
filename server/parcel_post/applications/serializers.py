from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from parcel_post.applications.models import Application
from parcel_post.core.serializers import PhoneNumberField
from parcel_post.core.text import split_words
from parcel_post.places.serializers import DegreesField
from parcel_post.places.states import STATES_BY_CODE
from parcel_post.stations.opening_hours import OpeningHoursSerializer

UPLOAD_PATH_PREFIX = "/uploads/"
REGISTRATION_NO_LENGTHS = range(4, 31)


@extend_schema_field(str)
class UploadPathField(serializers.Field[UUID, Any, str, Any]):
    """The `path` of an upload in JSON, and its id in Python."""

    def __init__(self, *, source: str) -> None:
        super().__init__(source=source, allow_null=True)

    def to_internal_value(self, data: Any) -> UUID:
        try:
            return UUID(str(data).removeprefix(UPLOAD_PATH_PREFIX))
        except ValueError:
            raise serializers.ValidationError("Upload this file again.") from None

    def get_attribute(self, instance: Application) -> UUID | None:
        upload_id: UUID | None = getattr(instance, f"{self.source}_id")
        return upload_id

    def to_representation(self, value: UUID) -> str:
        return f"{UPLOAD_PATH_PREFIX}{value}"


class ApplicationSerializer(serializers.ModelSerializer[Application]):
    contact_phone = PhoneNumberField()
    lat = DegreesField(limit=90, allow_null=True, help_text="null selects the state's centre.")
    lon = DegreesField(limit=180, allow_null=True)
    opening_hours = OpeningHoursSerializer()
    storage_confirmed = serializers.BooleanField()
    device_confirmed = serializers.BooleanField()
    storefront_photo_path = UploadPathField(source="storefront_photo")
    certificate_path = UploadPathField(source="certificate")
    video_path = UploadPathField(source="video")
    video_seconds = serializers.IntegerField(
        source="video.duration_seconds", read_only=True, allow_null=True
    )

    class Meta:
        model = Application
        read_only_fields = ["id", "status", "reviewer_note", "submitted_at", "decided_at"]
        fields = [
            *read_only_fields,
            "owner_name",
            "contact_phone",
            "shop_name",
            "shop_type",
            "address",
            "state_code",
            "lat",
            "lon",
            "opening_hours",
            "registration_no",
            "storage_confirmed",
            "device_confirmed",
            "storefront_photo_path",
            "certificate_path",
            "video_path",
            "video_seconds",
        ]

    def validate_registration_no(self, text: str) -> str:
        registration_no = "".join(split_words(text)).upper()
        if len(registration_no) not in REGISTRATION_NO_LENGTHS:
            raise serializers.ValidationError(
                "Enter the number on your certificate, like RC1234567."
            )
        return registration_no

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["lat"] is None or attrs["lon"] is None:
            state = STATES_BY_CODE[attrs["state_code"]]
            return attrs | {"lat": state.lat, "lon": state.lon}
        return attrs
