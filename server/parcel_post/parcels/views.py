from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.openapi import describe_errors
from parcel_post.core.pagination import NewestFirstPagination
from parcel_post.core.serializers import PeriodQuerySerializer, parse_input, serialize_item
from parcel_post.parcels import selectors
from parcel_post.parcels.errors import ParcelNotFoundError
from parcel_post.parcels.models import Parcel
from parcel_post.parcels.serializers import (
    SUMMARY_COLUMNS,
    ParcelCountsSerializer,
    ParcelQuerySerializer,
    ParcelSerializer,
    ParcelSummarySerializer,
    SenderQuerySerializer,
    SenderSerializer,
)
from parcel_post.stations.permissions import get_station


@extend_schema_view(
    get=extend_schema(
        operation_id="listParcels",
        description="List the station's parcels, newest first.",
        parameters=[ParcelQuerySerializer],
    )
)
class ParcelListView(ListAPIView[Parcel]):
    serializer_class = ParcelSummarySerializer
    pagination_class = NewestFirstPagination

    # Any, because DRF's stubs do not allow a values() queryset here.
    def get_queryset(self) -> Any:
        filters = parse_input(ParcelQuerySerializer, self.request.query_params)
        parcels = selectors.filter_parcels(station=get_station(self.request), **filters)
        return parcels.values(*SUMMARY_COLUMNS)


class ParcelCountsView(APIView):
    @extend_schema(
        operation_id="countParcels",
        parameters=[PeriodQuerySerializer],
        responses=ParcelCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Count the parcels of each dashboard tab that were created in the period."""
        counts = selectors.count_parcels_by_tab(
            station=get_station(request), **parse_input(PeriodQuerySerializer, request.query_params)
        )
        return Response(serialize_item(ParcelCountsSerializer, counts))


class ParcelDetailView(APIView):
    @extend_schema(
        operation_id="getParcel",
        responses={200: ParcelSerializer, **describe_errors(ParcelNotFoundError)},
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Return a parcel with its timeline and earning."""
        parcel = selectors.get_parcel_with_earning(station=get_station(request), parcel_id=id)
        return Response(serialize_item(ParcelSerializer, parcel))


class SenderView(APIView):
    @extend_schema(
        operation_id="findSender", parameters=[SenderQuerySerializer], responses=SenderSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the name that a returning sender last gave at this station."""
        query = parse_input(SenderQuerySerializer, request.query_params)
        return Response({"name": selectors.find_sender_name(station=get_station(request), **query)})
