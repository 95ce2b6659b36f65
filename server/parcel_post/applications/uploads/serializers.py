from rest_framework import serializers

from parcel_post.applications.models import Upload, UploadKind


class UploadSerializer(serializers.Serializer[Upload]):
    kind = serializers.ChoiceField(UploadKind.choices)
    file = serializers.FileField(write_only=True)
    path = serializers.CharField(read_only=True, help_text="Goes into the application.")
    duration_seconds = serializers.IntegerField(read_only=True, allow_null=True)
