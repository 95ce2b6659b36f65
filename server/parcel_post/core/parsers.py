import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from parcel_post.core.errors import RequestTooLargeError

# Bounds the time of key conversion. The largest valid body, a full QR code, is about 7 KB.
MAX_JSON_BYTES = 64 * 1024


class StrictCamelCaseJSONParser(JSONParser):
    """Unlike the library's parser, refuses JSON that the rest of the server cannot process."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read()
        if len(body) > MAX_JSON_BYTES:
            raise RequestTooLargeError
        try:
            data = json.loads(body.decode())
            # Raises ValueError for NaN, infinity and lone surrogates, which json.loads accepts.
            json.dumps(data, allow_nan=False, ensure_ascii=False).encode()
            return underscoreize(data)
        except RecursionError:
            raise ParseError("The request's JSON is nested too deeply.") from None
        except ValueError as error:
            raise ParseError(f"The request is not valid JSON: {error}") from None
