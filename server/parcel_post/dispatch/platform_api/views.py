from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input
from parcel_post.dispatch.errors import ReferenceConflictError
from parcel_post.dispatch.inbound import register_inbound_parcels
from parcel_post.dispatch.platform_api.authentication import (
    HasPlatformKey,
    PlatformKeyAuthentication,
    get_courier,
)
from parcel_post.dispatch.platform_api.serializers import (
    DeliverySerializer,
    InboundParcelSerializer,
)
from parcel_post.dispatch.serializers import NewInboundParcelSerializer
from parcel_post.parcels import errors
from parcel_post.parcels.delivery import mark_send_delivered
from parcel_post.parcels.serializers import ScanSerializer


class PlatformView(APIView):
    authentication_classes = [PlatformKeyAuthentication]
    permission_classes = [HasPlatformKey]


class InboundParcelView(PlatformView):
    @extend_schema(
        operation_id="registerInboundParcel",
        request=NewInboundParcelSerializer,
        responses={
            200: InboundParcelSerializer,
            201: InboundParcelSerializer,
            **describe_errors(ReferenceConflictError, errors.DestinationUnavailableError),
        },
    )
    def post(self, request: Request) -> Response:
        """Announce a parcel to a station. A repeated request returns the same parcel with 200."""
        created, existing = register_inbound_parcels(
            courier=get_courier(request),
            items=[parse_input(NewInboundParcelSerializer, request.data)],
        )
        [parcel] = created or existing
        return Response(InboundParcelSerializer(parcel).data, status=201 if created else 200)


class DeliveryView(PlatformView):
    @extend_schema(
        operation_id="recordDelivery",
        request=ScanSerializer,
        responses={
            200: DeliverySerializer,
            **describe_errors(errors.ParcelNotFoundError, errors.InvalidTransitionError),
        },
    )
    def post(self, request: Request) -> Response:
        """Mark a send that is in transit as delivered. Safe to repeat."""
        parcel = mark_send_delivered(**parse_input(ScanSerializer, request.data))
        return Response(DeliverySerializer(parcel).data)
