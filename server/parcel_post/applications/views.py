from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.applications import errors, selectors, services
from parcel_post.applications.serializers import ApplicationSerializer
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input


class ApplicationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="getApplication",
        responses={200: ApplicationSerializer, **describe_errors(errors.ApplicationNotFoundError)},
    )
    def get(self, request: Request) -> Response:
        """Return the user's application."""
        application = selectors.get_application(owner=get_user(request))
        return Response(ApplicationSerializer(application).data)

    @extend_schema(
        operation_id="saveApplication",
        request=ApplicationSerializer,
        responses={
            200: ApplicationSerializer,
            **describe_errors(
                errors.UploadNotFoundError,
                errors.ApplicationNotEditableError,
                errors.AlreadyOperatorError,
            ),
        },
    )
    def put(self, request: Request) -> Response:
        """Create the application as a draft, or replace a draft or declined one."""
        application = services.save_application(
            owner_id=get_user(request).pk, fields=parse_input(ApplicationSerializer, request.data)
        )
        return Response(ApplicationSerializer(application).data)


class SubmitApplicationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="submitApplication",
        request=None,
        responses={
            200: ApplicationSerializer,
            **describe_errors(errors.ApplicationNotFoundError, errors.AlreadyOperatorError),
        },
    )
    def post(self, request: Request) -> Response:
        """Send a complete application to the reviewers. Repeating the request changes nothing."""
        application = services.submit_application(owner_id=get_user(request).pk)
        return Response(ApplicationSerializer(application).data)
