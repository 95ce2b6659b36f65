from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.errors import InternalError, NotFoundError, ServiceUnavailableError
from parcel_post.core.openapi import describe_errors


class PublicView(APIView):
    """Needs no token and ignores a stale one, which would otherwise cause a 401."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(
        operation_id="checkHealth",
        responses={204: None, **describe_errors(ServiceUnavailableError)},
    )
    def get(self, request: Request) -> Response:
        """Succeeds when the server can reach its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if _is_browser_request(request):
        return defaults.page_not_found(request, exception)
    return JsonResponse(NotFoundError().to_dict(), status=404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if _is_browser_request(request):
        return defaults.server_error(request)
    return JsonResponse(InternalError().to_dict(), status=500)


def _is_browser_request(request: HttpRequest) -> bool:
    return "text/html" in request.headers.get("Accept", "")
