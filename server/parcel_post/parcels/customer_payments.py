"""The cash that customers pay shops for sends. It never touches the wallet.

A payment counts on the day of booking and a refund on the day of cancellation, so the figures of
a past day never change.
"""

from datetime import date
from typing import NamedTuple

from django.db.models import Count, QuerySet, Sum

from parcel_post.core.periods import build_day_range_condition
from parcel_post.parcels.models import Direction, Parcel, ParcelStatus
from parcel_post.stations.models import Station


class PaymentTotal(NamedTuple):
    operator_name: str
    parcel_count: int
    amount: int


class StationPaymentTotal(NamedTuple):
    station_name: str
    send_count: int
    paid_amount: int
    refunded_amount: int


def get_paid_sends(*, first_day: date, last_day: date) -> QuerySet[Parcel]:
    is_in_range = build_day_range_condition("created_at", first_day, last_day)
    return Parcel.objects.filter(is_in_range, direction=Direction.SEND)


def get_refunded_sends(*, first_day: date, last_day: date) -> QuerySet[Parcel]:
    # `cancelled` is a final status, so updated_at is the time of cancellation.
    is_in_range = build_day_range_condition("updated_at", first_day, last_day)
    return Parcel.objects.filter(is_in_range, status=ParcelStatus.CANCELLED)


def sum_prices(sends: QuerySet[Parcel]) -> int:
    return int(sends.aggregate(total=Sum("price", default=0))["total"])


def sum_by_operator(sends: QuerySet[Parcel]) -> list[PaymentTotal]:
    rows = sends.values_list("created_by", "created_by__display_name").annotate(
        parcel_count=Count("*"), amount=Sum("price")
    )
    return sorted(PaymentTotal(name, count, amount) for _, name, count, amount in rows)


def sum_by_station(*, first_day: date, last_day: date) -> list[StationPaymentTotal]:
    paid_sends = get_paid_sends(first_day=first_day, last_day=last_day).values_list("station")
    refunded_sends = get_refunded_sends(first_day=first_day, last_day=last_day).values_list(
        "station"
    )
    paid = {
        station_id: (send_count, amount)
        for station_id, send_count, amount in paid_sends.annotate(
            count=Count("*"), amount=Sum("price")
        )
    }
    refunded = dict(refunded_sends.annotate(amount=Sum("price")))
    stations = Station.objects.filter(pk__in=[*paid, *refunded]).order_by("name")
    return [
        StationPaymentTotal(name, *paid.get(station_id, (0, 0)), refunded.get(station_id, 0))
        for station_id, name in stations.values_list("pk", "name")
    ]
