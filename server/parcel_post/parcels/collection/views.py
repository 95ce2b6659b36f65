from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.core.errors import RateLimitError, WrongCodeError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.parcels.collection import services
from parcel_post.parcels.collection.serializers import CollectionSerializer, ResendCodeSerializer
from parcel_post.parcels.errors import CodeLockedError, ParcelNotFoundError, ParcelNotWaitingError
from parcel_post.parcels.serializers import ParcelSerializer
from parcel_post.stations.permissions import get_station


class CollectView(APIView):
    @extend_schema(
        operation_id="collectParcel",
        request=CollectionSerializer,
        responses={
            200: ParcelSerializer,
            **describe_errors(
                WrongCodeError, ParcelNotFoundError, ParcelNotWaitingError, CodeLockedError
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Release a parcel for its collection code. A repeated success pays no second fee."""
        body = parse_input(CollectionSerializer, request.data)
        parcel = services.collect_parcel(
            station_id=get_station(request).pk,
            actor=get_user(request),
            parcel_id=body["parcel_id"],
            code=body["code"],
        )
        return Response(serialize_item(ParcelSerializer, parcel))


class ResendCodeView(APIView):
    @extend_schema(
        operation_id="resendCollectionCode",
        request=ResendCodeSerializer,
        responses={
            204: None,
            **describe_errors(ParcelNotFoundError, ParcelNotWaitingError, RateLimitError),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Replace the collection code and text it to the recipient, at most 3 times a day."""
        services.resend_collection_code(
            station_id=get_station(request).pk,
            parcel_id=id,
            **parse_input(ResendCodeSerializer, request.data),
        )
        return Response(status=204)
