from collections.abc import Mapping
from typing import ClassVar


class ServiceError(Exception):
    """A refusal. `message` is shown to the user; `code` is stable, for programs."""

    status_code: ClassVar[int] = 409
    code: ClassVar[str]
    message: str

    def __init__(
        self, message: str | None = None, *, field_errors: Mapping[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        super().__init__(self.message)

    def to_dict(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code, "message": self.message}
        if self.field_errors:
            body["field_errors"] = dict(self.field_errors)
        return body


class InvalidInputError(ServiceError):
    status_code = 400
    code = "invalid_input"
    message = "Check the details and try again."

    @classmethod
    def for_field(cls, field_name: str, message: str) -> "InvalidInputError":
        return cls(message, field_errors={field_name: message})


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    message = "Wrong code."

    def __init__(self, *, remaining_attempt_count: int) -> None:
        unit = "try" if remaining_attempt_count == 1 else "tries"
        super().__init__(f"Wrong code. {remaining_attempt_count} {unit} left.")


class NotAuthenticatedError(ServiceError):
    status_code = 401
    code = "not_authenticated"
    message = "Sign in to continue."


class ForbiddenError(ServiceError):
    status_code = 403
    code = "forbidden"
    message = "You are not allowed to do this."


class NotFoundError(ServiceError):
    status_code = 404
    code = "not_found"
    message = "We could not find that."


class RequestTooLargeError(ServiceError):
    status_code = 413
    code = "request_too_large"
    message = "That is too much data to send at once."


class RateLimitError(ServiceError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests. Try again later."


class InternalError(ServiceError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ServiceError):
    status_code = 503
    code = "service_unavailable"
    message = "The service is not available right now. Try again."
