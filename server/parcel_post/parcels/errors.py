from parcel_post.core.errors import NotFoundError, ServiceError


class ParcelNotFoundError(NotFoundError):
    code = "parcel_not_found"
    message = "Parcel not found"


class InvalidTransitionError(ServiceError):
    code = "invalid_transition"
    message = "The parcel’s status does not allow this."


class CodeLockedError(ServiceError):
    status_code = 423
    code = "code_locked"
    message = "The wrong code was entered 5 times. Try again in 30 minutes."


class QuoteExpiredError(ServiceError):
    code = "quote_expired"
    message = "This quote has expired. Get a new one."


class QuoteNotFoundError(NotFoundError):
    code = "quote_not_found"
    message = "We could not find this quote. Get a new one."


class DestinationUnavailableError(ServiceError):
    code = "destination_unavailable"
    message = "That station is not taking parcels. Pick another destination."


class OtherStationError(ServiceError):
    code = "other_station"
    message = "This parcel is for another station. Give it back to the person who brought it."


class OwnSendError(ServiceError):
    code = "own_send"
    message = "This parcel was sent from your station, so it cannot be received here."


class ParcelNotWaitingError(ServiceError):
    code = "parcel_not_waiting"
    message = "This parcel is no longer waiting for collection."


class ParcelNotOnShelfError(ServiceError):
    code = "parcel_not_on_shelf"
    message = "This parcel is not on a shelf."


class ShelfNotFoundError(NotFoundError):
    code = "shelf_not_found"
    message = "Your station has no such shelf."


class ShelfLimitError(ServiceError):
    code = "shelf_limit"
    message = "A station can have 60 shelves at most."


class PickupNotFoundError(NotFoundError):
    code = "pickup_not_found"
    message = "There is no such pickup. It may have been cancelled."


class PickupClosedError(ServiceError):
    code = "pickup_closed"
    message = "This pickup is already finished."


class NotOnPickupError(ServiceError):
    code = "not_on_pickup"
    message = "This parcel is not on this pickup."


class NothingScannedError(ServiceError):
    code = "nothing_scanned"
    message = "Scan at least one parcel first."


class UnscannedParcelsError(ServiceError):
    code = "unscanned_parcels"
    message = "Some parcels are not scanned. Scan them, or confirm that they stay."
