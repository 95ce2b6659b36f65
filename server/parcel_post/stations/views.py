from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.core.serializers import parse_input, serialize_item, serialize_list
from parcel_post.places.serializers import SuggestionQuerySerializer
from parcel_post.stations import selectors, services
from parcel_post.stations.opening_hours import OpeningHoursSerializer
from parcel_post.stations.permissions import IsStationOwnerOrReadOnly, get_station
from parcel_post.stations.serializers import (
    PartnerStationSerializer,
    ProfileSerializer,
    StationSerializer,
)


class ProfileView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user, and their station once it is approved."""
        user = selectors.get_user_with_station(user_id=get_user(request).pk)
        return Response(serialize_item(ProfileSerializer, user))


class OpeningHoursView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(
        operation_id="setOpeningHours", request=OpeningHoursSerializer, responses=StationSerializer
    )
    def put(self, request: Request) -> Response:
        """Replace the station's opening hours. Only the owner may."""
        station = services.set_opening_hours(
            station_id=get_station(request).pk,
            opening_hours=parse_input(OpeningHoursSerializer, request.data),
        )
        return Response(serialize_item(StationSerializer, station))


class PartnerStationSuggestionsView(APIView):
    @extend_schema(
        operation_id="suggestPartnerStations",
        parameters=[SuggestionQuerySerializer],
        responses=PartnerStationSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Find the stations that a send can be addressed to, by name or address."""
        stations = selectors.suggest_partner_stations(
            station=get_station(request),
            **parse_input(SuggestionQuerySerializer, request.query_params),
        )
        return Response(serialize_list(PartnerStationSerializer, stations))
