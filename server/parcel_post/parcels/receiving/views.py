from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.parcels import errors
from parcel_post.parcels.receiving import services
from parcel_post.parcels.receiving.serializers import (
    InboundCountSerializer,
    ReceiveResultSerializer,
    ReceiveScanSerializer,
)
from parcel_post.parcels.serializers import ScanSerializer
from parcel_post.stations.permissions import get_station


class ReceiveScanView(APIView):
    @extend_schema(
        operation_id="receiveParcel",
        request=ReceiveScanSerializer,
        responses={
            200: ReceiveResultSerializer,
            **describe_errors(
                errors.ParcelNotFoundError,
                errors.ShelfNotFoundError,
                errors.OtherStationError,
                errors.OwnSendError,
                errors.ParcelNotWaitingError,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Put an expected parcel on a shelf, and text the recipient the collection code."""
        result = services.receive_parcel(
            station_id=get_station(request).pk,
            actor=get_user(request),
            **parse_input(ReceiveScanSerializer, request.data),
        )
        return Response(serialize_item(ReceiveResultSerializer, result))


class UnknownParcelReportView(APIView):
    @extend_schema(
        operation_id="reportUnknownParcel", request=ScanSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Ask dispatch to trace a code that was not found. No parcel is created."""
        services.report_unknown_parcel(
            station_id=get_station(request).pk,
            actor=get_user(request),
            **parse_input(ScanSerializer, request.data),
        )
        return Response(status=204)


class InboundCountView(APIView):
    @extend_schema(operation_id="countInboundParcels", responses=InboundCountSerializer)
    def get(self, request: Request) -> Response:
        """Count the parcels that the station still expects."""
        expected_parcels = get_station(request).inbound_parcels.filter(received_at=None)
        return Response({"count": expected_parcels.count()})
