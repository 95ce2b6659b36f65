from parcel_post.core.errors import NotFoundError


class NoPlaceNearbyError(NotFoundError):
    code = "no_place_nearby"
    message = "We found no place in Nigeria near you. Type the address instead."
