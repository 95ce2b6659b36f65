from parcel_post.core.errors import ServiceError


class StationStillActiveError(ServiceError):
    code = "station_still_active"
    message = "Parcels are retrieved only from an inactive station."


class ReferenceConflictError(ServiceError):
    code = "reference_conflict"
    message = "This reference is already used for a parcel with other details."
