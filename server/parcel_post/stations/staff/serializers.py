from typing import Any

from rest_framework import serializers

from parcel_post.core.serializers import OneTimeCodeField, PhoneNumberField


class StaffPhoneSerializer(serializers.Serializer[Any]):
    phone = PhoneNumberField()


class StaffMemberSerializer(StaffPhoneSerializer):
    name = serializers.CharField(max_length=80)
    code = OneTimeCodeField(help_text="The code that was sent to `phone`.")
