from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from parcel_post.accounts.authentication import get_user
from parcel_post.accounts.models import Role
from parcel_post.stations.errors import (
    OwnerRequiredError,
    StationInactiveError,
    StationRequiredError,
)
from parcel_post.stations.models import Station

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


def get_station(request: Request) -> Station:
    station = get_user(request).station
    if station is None:
        raise StationRequiredError
    return station


class IsStationOperator(BasePermission):
    """The default permission: owner and staff read, and write while the station is active."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not get_station(request).active and request.method not in SAFE_METHODS:
            raise StationInactiveError
        return True


class IsStationOwnerOrReadOnly(IsStationOperator):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        super().has_permission(request, view)
        if get_user(request).role != Role.OWNER and request.method not in SAFE_METHODS:
            raise OwnerRequiredError
        return True
