from dataclasses import dataclass

from django.db.models import Q, QuerySet, Sum

from parcel_post.core.periods import get_period_start
from parcel_post.stations.models import Station
from parcel_post.wallet.models import Earning, EarningState, Withdrawal, WithdrawalState


@dataclass(frozen=True)
class WalletTotals:
    available: int
    pending: int
    lifetime: int


def get_wallet_totals(*, station: Station) -> WalletTotals:
    # Withdrawals are read first. Available earnings only grow, so a commit between the two
    # queries cannot make the balance negative.
    withdrawn = sum_amounts(station.withdrawals.exclude(state=WithdrawalState.FAILED))
    totals = station.earnings.aggregate(
        earned=Sum("amount", filter=Q(state=EarningState.AVAILABLE), default=0),
        pending=Sum("amount", filter=Q(state=EarningState.PENDING), default=0),
    )
    earned, pending = totals["earned"], totals["pending"]
    return WalletTotals(available=earned - withdrawn, pending=pending, lifetime=earned + pending)


def sum_amounts(rows: QuerySet[Earning] | QuerySet[Withdrawal]) -> int:
    return int(rows.aggregate(total=Sum("amount", default=0))["total"])


def find_open_withdrawal(*, station: Station) -> Withdrawal | None:
    return station.withdrawals.filter(is_open=True).first()


def filter_earnings(*, station: Station, period: str) -> QuerySet[Earning]:
    return station.earnings.filter(created_at__gte=get_period_start(period))
