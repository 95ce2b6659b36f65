"""Converts every API exception to the one error shape: {code, message, fieldErrors?}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import (
    PermissionDenied,
    RequestDataTooBig,
    TooManyFieldsSent,
    TooManyFilesSent,
    ValidationError,
)
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from parcel_post.core import errors

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if error := _to_service_error(exception):
        challenge = getattr(exception, "auth_header", None)
        headers = {"WWW-Authenticate": challenge} if challenge else None
        return Response(error.to_dict(), status=error.status_code, headers=headers)
    if isinstance(exception, exceptions.APIException):
        body = {"code": exception.default_code, "message": str(exception.detail)}
        return Response(body, status=exception.status_code)
    return None


def get_first_message(error: exceptions.ValidationError | ValidationError) -> str:
    detail = error.messages if isinstance(error, ValidationError) else error.detail
    _, message = next(_flatten_messages(detail))
    return message


def _to_service_error(exception: Exception) -> errors.ServiceError | None:
    match exception:
        case errors.ServiceError():
            return exception
        case exceptions.ValidationError():
            messages = dict(_flatten_messages(exception.detail))
            return errors.InvalidInputError(
                next(iter(messages.values())),
                field_errors={path: message for path, message in messages.items() if path},
            )
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case exceptions.PermissionDenied() | PermissionDenied():
            return errors.ForbiddenError()
        case Http404():
            return errors.NotFoundError()
        case RequestDataTooBig() | TooManyFieldsSent() | TooManyFilesSent():
            return errors.RequestTooLargeError()
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", exception)
            return errors.ServiceUnavailableError()
    return None


def _flatten_messages(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, first message) for each invalid field in `detail`."""
    match detail:
        case dict():
            for key, value in detail.items():
                is_field = key != api_settings.NON_FIELD_ERRORS_KEY
                yield from _flatten_messages(value, (*path, str(key)) if is_field else path)
        case [str() as message, *_] | (str() as message):
            yield ".".join(path), str(message)
        case list():
            yield from _flatten_messages(dict(enumerate(detail)), path)
