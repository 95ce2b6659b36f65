from parcel_post.core.errors import (
    InvalidInputError,
    NotFoundError,
    RequestTooLargeError,
    ServiceError,
)


class ApplicationNotFoundError(NotFoundError):
    code = "application_not_found"
    message = "No application yet"


class ApplicationNotEditableError(ServiceError):
    code = "application_not_editable"
    message = "This application was already submitted, so it cannot be changed."


class ApplicationNotPendingError(ServiceError):
    code = "application_not_pending"
    message = "This application is not waiting for a decision."


class AlreadyOperatorError(ServiceError):
    code = "already_operator"
    message = "You already work at a station, so you cannot apply."


class UploadNotFoundError(NotFoundError):
    code = "upload_not_found"
    message = "A file is no longer on our server. Add it again."


class InvalidFileError(InvalidInputError):
    code = "invalid_file"
    message = "This file cannot be read."


class VideoTooLongError(InvalidInputError):
    code = "video_too_long"
    message = "Video must be 60 seconds or less"


class FileTooLargeError(RequestTooLargeError):
    code = "file_too_large"
    message = "Video must be 250 MB or less"
