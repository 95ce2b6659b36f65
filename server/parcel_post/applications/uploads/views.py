from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.applications import errors
from parcel_post.applications.uploads import services
from parcel_post.applications.uploads.responses import create_file_response
from parcel_post.applications.uploads.serializers import UploadSerializer
from parcel_post.core.errors import RateLimitError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class UploadListView(APIView):
    permission_classes = [IsAuthenticated]
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadFile",
        request=UploadSerializer,
        responses={
            201: UploadSerializer,
            **describe_errors(
                errors.InvalidFileError,
                errors.VideoTooLongError,
                errors.AlreadyOperatorError,
                errors.FileTooLargeError,
                RateLimitError,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Store a photo or video for the application. The same file gives the same upload."""
        # Checked before `request.data`, which reads the whole body.
        content_length = int(request.META.get("CONTENT_LENGTH") or 0)
        if content_length > services.MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise errors.FileTooLargeError
        upload = services.store_upload(
            owner_id=get_user(request).pk, **parse_input(UploadSerializer, request.data)
        )
        return Response(UploadSerializer(upload).data, status=201)


class UploadContentView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="downloadFile",
        responses={(200, "image/jpeg", "video/mp4"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> HttpResponseBase:
        """Return one of the user's own uploads."""
        upload = get_object_or_404(get_user(request).uploads, pk=id)
        return create_file_response(upload=upload, range_header=request.headers.get("Range", ""))
