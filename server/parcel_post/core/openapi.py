"""Describes error responses in the OpenAPI file."""

from collections import defaultdict
from typing import Any

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from parcel_post.core.errors import ServiceError

COMMON_ERROR_DESCRIPTION = (
    "An error that any route can return: `invalid_input` or `parse_error` (400), "
    "`not_authenticated` (401), `station_required`, `station_inactive` or `owner_required` (403), "
    "`not_found` (404), `request_too_large` (413), `service_unavailable` (503)."
)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier of the cause.")
    message = serializers.CharField(help_text="Text to show to the user.")
    field_errors = serializers.DictField(
        child=serializers.CharField(), required=False, help_text="Message by dotted field path."
    )


def describe_errors(*error_types: type[ServiceError]) -> dict[int, OpenApiResponse]:
    """Return `responses` entries of `extend_schema` for a route's own refusals."""
    lines_by_status: dict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        lines_by_status[error_type.status_code].append(f"`{error_type.code}`: {error_type.message}")
    return {
        status_code: OpenApiResponse(ErrorSerializer, description="\n\n".join(lines))
        for status_code, lines in lines_by_status.items()
    }


def add_common_errors(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """Postprocessing hook that gives every operation the default error response."""
    result["components"]["responses"] = {
        "CommonError": {
            "description": COMMON_ERROR_DESCRIPTION,
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/CommonError"}
    return result
