from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.parcels.day_summary.selectors import get_day_summary
from parcel_post.parcels.day_summary.serializers import DayQuerySerializer, DaySummarySerializer
from parcel_post.stations.permissions import get_station


class DaySummaryView(APIView):
    @extend_schema(
        operation_id="getDaySummary",
        parameters=[DayQuerySerializer],
        responses=DaySummarySerializer,
    )
    def get(self, request: Request) -> Response:
        """Return a day's counts, what customers paid each operator, and the earnings."""
        query = parse_input(DayQuerySerializer, request.query_params)
        summary = get_day_summary(station=get_station(request), **query)
        return Response(serialize_item(DaySummarySerializer, summary))
