from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.openapi import describe_errors
from parcel_post.core.pagination import NewestFirstPagination
from parcel_post.core.serializers import parse_input, serialize_item, serialize_list
from parcel_post.parcels import errors
from parcel_post.parcels.models import Parcel
from parcel_post.parcels.serializers import (
    SUMMARY_COLUMNS,
    ParcelSerializer,
    ParcelSummarySerializer,
)
from parcel_post.parcels.shelves import selectors, services
from parcel_post.parcels.shelves.serializers import (
    ShelfSerializer,
    ShelfUsageSerializer,
    StoredParcelQuerySerializer,
)
from parcel_post.stations.permissions import get_station


class ShelfListView(APIView):
    @extend_schema(operation_id="listShelves", responses=ShelfUsageSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the station's shelves, with the number of parcels on each."""
        shelves = selectors.list_shelves(station=get_station(request))
        return Response(serialize_list(ShelfUsageSerializer, shelves))

    @extend_schema(
        operation_id="createShelf",
        request=ShelfSerializer,
        responses={201: ShelfSerializer, **describe_errors(errors.ShelfLimitError)},
    )
    def post(self, request: Request) -> Response:
        """Add a shelf. An existing label returns that shelf."""
        shelf = services.create_shelf(
            station_id=get_station(request).pk, **parse_input(ShelfSerializer, request.data)
        )
        return Response(serialize_item(ShelfSerializer, shelf), status=201)


class ParcelShelfView(APIView):
    @extend_schema(
        operation_id="moveParcel",
        request=ShelfSerializer,
        responses={
            200: ParcelSerializer,
            **describe_errors(
                errors.ParcelNotFoundError, errors.ShelfNotFoundError, errors.ParcelNotOnShelfError
            ),
        },
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Move a parcel to another shelf."""
        parcel = services.move_parcel(
            station_id=get_station(request).pk,
            parcel_id=id,
            **parse_input(ShelfSerializer, request.data),
        )
        return Response(serialize_item(ParcelSerializer, parcel))


class OldestFirstPagination(NewestFirstPagination):
    ordering = ("created_at", "id")


@extend_schema_view(
    get=extend_schema(
        operation_id="listStoredParcels",
        description="List the parcels that are physically in the shop, oldest first.",
        parameters=[StoredParcelQuerySerializer],
    )
)
class StoredParcelListView(ListAPIView[Parcel]):
    serializer_class = ParcelSummarySerializer
    pagination_class = OldestFirstPagination

    # Any, because DRF's stubs do not allow a values() queryset here.
    def get_queryset(self) -> Any:
        query = parse_input(StoredParcelQuerySerializer, self.request.query_params)
        parcels = selectors.filter_stored_parcels(station=get_station(self.request), **query)
        return parcels.values(*SUMMARY_COLUMNS)
