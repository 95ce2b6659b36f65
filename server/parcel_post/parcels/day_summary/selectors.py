from dataclasses import dataclass
from datetime import date

from django.db.models import Count

from parcel_post.core.periods import build_day_range_condition
from parcel_post.parcels.customer_payments import (
    PaymentTotal,
    get_paid_sends,
    get_refunded_sends,
    sum_by_operator,
    sum_prices,
)
from parcel_post.parcels.models import ParcelStatus
from parcel_post.stations.models import Station
from parcel_post.wallet.models import EarningKind, EarningState
from parcel_post.wallet.selectors import sum_amounts


@dataclass(frozen=True)
class DaySummary:
    booked_count: int
    handed_off_count: int
    cancelled_count: int
    received_count: int
    collected_count: int
    returned_count: int
    payments: list[PaymentTotal]
    refunded_amount: int
    send_commission: int
    receive_fees: int

    @property
    def net_payment_amount(self) -> int:
        return sum(payment.amount for payment in self.payments) - self.refunded_amount


def get_day_summary(*, station: Station, day: date) -> DaySummary:
    events = station.parcel_events.filter(build_day_range_condition("at", day, day))
    count_by_status = dict(events.values_list("status").annotate(count=Count("*")))
    payments = sum_by_operator(get_paid_sends(first_day=day, last_day=day).filter(station=station))
    refunds = get_refunded_sends(first_day=day, last_day=day).filter(station=station)
    earnings = station.earnings.filter(build_day_range_condition("created_at", day, day)).exclude(
        state=EarningState.REVERSED
    )
    return DaySummary(
        # Not counted from events: an undone scan also writes a `booked` event.
        booked_count=sum(payment.parcel_count for payment in payments),
        handed_off_count=count_by_status.get(ParcelStatus.IN_TRANSIT, 0),
        cancelled_count=count_by_status.get(ParcelStatus.CANCELLED, 0),
        received_count=count_by_status.get(ParcelStatus.AT_STATION, 0),
        collected_count=count_by_status.get(ParcelStatus.COLLECTED, 0),
        # A `returned` event with an actor records that the parcel left the shop.
        returned_count=events.filter(status=ParcelStatus.RETURNED, actor=None).count(),
        payments=payments,
        refunded_amount=sum_prices(refunds),
        send_commission=sum_amounts(earnings.filter(kind=EarningKind.SEND_COMMISSION)),
        receive_fees=sum_amounts(earnings.filter(kind=EarningKind.RECEIVE_FEE)),
    )
