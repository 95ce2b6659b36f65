from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item, serialize_list
from parcel_post.places import selectors
from parcel_post.places.errors import NoPlaceNearbyError
from parcel_post.places.serializers import (
    PlaceSerializer,
    PositionQuerySerializer,
    SuggestionQuerySerializer,
)


class PlaceSuggestionsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="suggestPlaces",
        parameters=[SuggestionQuerySerializer],
        responses=PlaceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Complete the locality in a typed address, and keep the street part."""
        query = parse_input(SuggestionQuerySerializer, request.query_params)
        return Response(serialize_list(PlaceSerializer, selectors.suggest_places(**query)))


class NearestPlaceView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="getNearestPlace",
        parameters=[PositionQuerySerializer],
        responses={200: PlaceSerializer, **describe_errors(NoPlaceNearbyError)},
    )
    def get(self, request: Request) -> Response:
        """Return the town or local government area that is nearest to a position."""
        position = parse_input(PositionQuerySerializer, request.query_params)
        place = selectors.find_nearest_place(**position)
        if place is None:
            raise NoPlaceNearbyError
        return Response(serialize_item(PlaceSerializer, place))
