from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.parcels import errors
from parcel_post.parcels.booking import services
from parcel_post.parcels.booking.serializers import (
    BookingSerializer,
    NewQuoteSerializer,
    QuoteSerializer,
)
from parcel_post.parcels.serializers import ParcelSerializer
from parcel_post.parcels.views import ParcelListView
from parcel_post.stations.permissions import get_station


class QuoteView(APIView):
    @extend_schema(
        operation_id="createQuote",
        request=NewQuoteSerializer,
        responses={201: QuoteSerializer, **describe_errors(errors.DestinationUnavailableError)},
    )
    def post(self, request: Request) -> Response:
        """Price a send. The quote can be booked for 15 minutes."""
        quote = services.create_quote(
            station_id=get_station(request).pk, **parse_input(NewQuoteSerializer, request.data)
        )
        return Response(serialize_item(QuoteSerializer, quote), status=201)


class ParcelListAndBookingView(ParcelListView):
    @extend_schema(
        operation_id="bookParcel",
        request=BookingSerializer,
        responses={
            201: ParcelSerializer,
            **describe_errors(
                errors.QuoteNotFoundError,
                errors.QuoteExpiredError,
                errors.DestinationUnavailableError,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Book a quote. The same quote returns the same parcel."""
        parcel = services.book_parcel(
            station_id=get_station(request).pk,
            actor=get_user(request),
            **parse_input(BookingSerializer, request.data),
        )
        return Response(serialize_item(ParcelSerializer, parcel), status=201)


class CancelParcelView(APIView):
    @extend_schema(
        operation_id="cancelParcel",
        request=None,
        responses={
            200: ParcelSerializer,
            **describe_errors(errors.ParcelNotFoundError, errors.InvalidTransitionError),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Cancel a booked parcel and reverse its commission."""
        parcel = services.cancel_parcel(
            station_id=get_station(request).pk, actor=get_user(request), parcel_id=id
        )
        return Response(serialize_item(ParcelSerializer, parcel))
