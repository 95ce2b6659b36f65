from rest_framework import serializers

from parcel_post.accounts.models import User
from parcel_post.accounts.serializers import UserSerializer
from parcel_post.stations.models import Station
from parcel_post.stations.opening_hours import OpeningHoursSerializer


class OnboardingSerializer(serializers.Serializer[Station]):
    app = serializers.BooleanField(source="onboarding_app")
    handling = serializers.BooleanField(source="onboarding_handling")
    handoff = serializers.BooleanField(source="onboarding_handoff")


class StationSerializer(serializers.ModelSerializer[Station]):
    opening_hours = OpeningHoursSerializer()
    onboarding = OnboardingSerializer(source="*")

    class Meta:
        model = Station
        fields = [
            "id",
            "name",
            "address",
            "state_code",
            "lat",
            "lon",
            "opening_hours",
            "commission_rate",
            "receive_fee",
            "onboarding",
            "kit_status",
            "active",
        ]
        read_only_fields = fields


class ProfileSerializer(serializers.Serializer[User]):
    user = UserSerializer(source="*")
    station = StationSerializer(allow_null=True)


class PartnerStationSerializer(serializers.ModelSerializer[Station]):
    class Meta:
        model = Station
        fields = ["id", "name", "address", "state_code"]
        read_only_fields = fields
