from parcel_post.core.errors import ForbiddenError, NotFoundError, ServiceError


class StationRequiredError(ForbiddenError):
    code = "station_required"
    message = "Your shop must be approved first."


class StationInactiveError(ForbiddenError):
    code = "station_inactive"
    message = "This station is paused, so nothing can be changed. Contact Parcel Post."


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"
    message = "Only the shop owner can change this."


class StaffUnavailableError(ServiceError):
    code = "staff_unavailable"
    message = "This number already belongs to a station or has an application in review."


class StaffNotFoundError(NotFoundError):
    code = "staff_not_found"
    message = "This person is not on your staff."
