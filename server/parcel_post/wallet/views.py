from dataclasses import asdict
from typing import Any

from django.conf import settings
from django.db.models import F
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.core.pagination import NewestFirstPagination
from parcel_post.core.serializers import (
    PeriodQuerySerializer,
    parse_input,
    serialize_item,
    serialize_list,
)
from parcel_post.stations.permissions import get_station
from parcel_post.wallet import selectors
from parcel_post.wallet.earning_chart import get_earning_bars
from parcel_post.wallet.models import Earning
from parcel_post.wallet.serializers import EarningBarSerializer, EarningSerializer, WalletSerializer


class WalletView(APIView):
    @extend_schema(operation_id="getWallet", responses=WalletSerializer)
    def get(self, request: Request) -> Response:
        """Return the station's totals, and the withdrawal that is requested or processing."""
        station = get_station(request)
        wallet = {
            **asdict(selectors.get_wallet_totals(station=station)),
            "minimum_withdrawal": settings.MINIMUM_WITHDRAWAL_AMOUNT,
            "open_withdrawal": selectors.find_open_withdrawal(station=station),
        }
        return Response(serialize_item(WalletSerializer, wallet))


@extend_schema_view(
    get=extend_schema(
        operation_id="listEarnings",
        description="List the earnings of a period, newest first.",
        parameters=[PeriodQuerySerializer],
    )
)
class EarningListView(ListAPIView[Earning]):
    serializer_class = EarningSerializer
    pagination_class = NewestFirstPagination

    # Any, because DRF's stubs do not allow a values() queryset here.
    def get_queryset(self) -> Any:
        query = parse_input(PeriodQuerySerializer, self.request.query_params)
        earnings = selectors.filter_earnings(station=get_station(self.request), **query)
        rows = earnings.annotate(tracking_code=F("parcel__tracking_code"))
        return rows.values(*EarningSerializer.Meta.fields)


class EarningChartView(APIView):
    @extend_schema(
        operation_id="getEarningChart",
        parameters=[PeriodQuerySerializer],
        responses=EarningBarSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Sum a period's earnings per 3 hours (day), per day (week, month) or per month (year)."""
        query = parse_input(PeriodQuerySerializer, request.query_params)
        bars = get_earning_bars(station=get_station(request), **query)
        return Response(serialize_list(EarningBarSerializer, bars))
