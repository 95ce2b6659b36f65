from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.core.errors import WrongCodeError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.parcels import errors
from parcel_post.parcels.hand_off import selectors, services
from parcel_post.parcels.hand_off.serializers import (
    FinishedPickupSerializer,
    FinishPickupSerializer,
    PickupParcelSerializer,
    PickupSerializer,
)
from parcel_post.parcels.serializers import ScanSerializer
from parcel_post.stations.permissions import get_station


class CurrentPickupView(APIView):
    @extend_schema(
        operation_id="getCurrentPickup",
        responses={200: PickupSerializer, **describe_errors(errors.PickupNotFoundError)},
    )
    def get(self, request: Request) -> Response:
        """Return the station's open pickup with its parcels."""
        pickup = selectors.get_open_pickup(station=get_station(request))
        return Response(serialize_item(PickupSerializer, pickup))


class ScanParcelView(APIView):
    is_scanned = True

    @extend_schema(
        operation_id="scanPickupParcel",
        description="Tick a parcel off the pickup. A repeated scan changes nothing.",
        request=ScanSerializer,
        responses={
            200: PickupParcelSerializer,
            **describe_errors(
                errors.PickupNotFoundError, errors.PickupClosedError, errors.NotOnPickupError
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        parcel = services.set_parcel_scanned(
            station_id=get_station(request).pk,
            actor=get_user(request),
            pickup_id=id,
            is_scanned=self.is_scanned,
            **parse_input(ScanSerializer, request.data),
        )
        return Response(serialize_item(PickupParcelSerializer, parcel))


@extend_schema_view(
    post=extend_schema(
        operation_id="undoPickupScan", description="Undo a scan while the pickup is open."
    )
)
class UndoScanView(ScanParcelView):
    is_scanned = False


class FinishPickupView(APIView):
    @extend_schema(
        operation_id="finishPickup",
        request=FinishPickupSerializer,
        responses={
            200: FinishedPickupSerializer,
            **describe_errors(
                WrongCodeError,
                errors.PickupNotFoundError,
                errors.PickupClosedError,
                errors.NothingScannedError,
                errors.UnscannedParcelsError,
                errors.CodeLockedError,
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Confirm with the rider code that the scanned parcels have left. Safe to repeat."""
        pickup = services.finish_pickup(
            station_id=get_station(request).pk,
            actor=get_user(request),
            pickup_id=id,
            **parse_input(FinishPickupSerializer, request.data),
        )
        return Response(serialize_item(FinishedPickupSerializer, pickup))
