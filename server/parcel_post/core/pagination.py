from datetime import datetime, timedelta
from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from parcel_post.core.errors import InvalidInputError


class NewestFirstPagination(CursorPagination):
    """Pages of {results, nextCursor}. A subclass may order by another datetime field."""

    page_size = 20
    # The id keeps rows with equal timestamps in the same order on every page.
    ordering = ("-created_at", "-id")

    def decode_cursor(self, request: Request) -> Cursor | None:
        try:
            cursor = super().decode_cursor(request)
            if cursor and cursor.position is not None:
                _validate_position(str(cursor.position))
        except (NotFound, ValueError):
            raise InvalidInputError.for_field("cursor", "Reload the list to see more.") from None
        return cursor

    def get_paginated_response(self, data: Any) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
        return Response({"results": data, "next_cursor": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next_cursor"],
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
        }


def _validate_position(position: str) -> None:
    if datetime.fromisoformat(position).utcoffset() != timedelta(0):
        raise ValueError(f"position must be a UTC timestamp, got {position!r}")
