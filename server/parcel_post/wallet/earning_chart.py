"""Sums a period's earnings, without reversed ones, into the bars of the wallet's chart."""

from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from django.db.models import DateTimeField, Expression, ExpressionWrapper, F, QuerySet, Sum
from django.db.models.functions import ExtractHour, TruncDate
from django.utils import timezone

from parcel_post.core.periods import DAY_COUNT_BY_PERIOD, Period, get_day_start, get_period_start
from parcel_post.stations.models import Station
from parcel_post.wallet.models import Earning, EarningState
from parcel_post.wallet.selectors import filter_earnings

HOURS_PER_BAR = 3


@dataclass(frozen=True)
class EarningBar:
    starts_at: datetime
    amount: int


def get_earning_bars(*, station: Station, period: str) -> list[EarningBar]:
    """Return a bar per 3 hours for a day, per month for a year, and otherwise per day."""
    earnings = filter_earnings(station=station, period=period).exclude(state=EarningState.REVERSED)
    if period == Period.DAY:
        amount_by_start = _sum_by_hours(earnings)
    else:
        amount_by_start = _sum_by_dates(earnings, Period(period))
    return [EarningBar(starts_at, amount) for starts_at, amount in amount_by_start.items()]


def _sum_by_hours(earnings: QuerySet[Earning]) -> Counter[datetime]:
    local_hour = ExtractHour(_build_local_time(), tzinfo=UTC)
    amount_by_hour = dict(earnings.values_list(local_hour).annotate(total=Sum("amount")))
    midnight = get_period_start(Period.DAY)
    amount_by_start: Counter[datetime] = Counter()
    for hour in range(24):
        starts_at = midnight + timedelta(hours=hour - hour % HOURS_PER_BAR)
        amount_by_start[starts_at] += amount_by_hour.get(hour, 0)
    return amount_by_start


def _sum_by_dates(earnings: QuerySet[Earning], period: Period) -> Counter[datetime]:
    local_date = TruncDate(_build_local_time(), tzinfo=UTC)
    amount_by_date: dict[date, int] = dict(
        earnings.values_list(local_date).annotate(total=Sum("amount"))
    )
    first_day = get_period_start(period).date()
    amount_by_start: Counter[datetime] = Counter()
    for day_index in range(DAY_COUNT_BY_PERIOD[period]):
        day = first_day + timedelta(days=day_index)
        starts_at = get_day_start(day.replace(day=1) if period == Period.YEAR else day)
        amount_by_start[starts_at] += amount_by_date.get(day, 0)
    return amount_by_start


def _build_local_time() -> Expression:
    """Shift created_at by Lagos's fixed offset; CONVERT_TZ needs MySQL's time zone tables."""
    utc_offset = timezone.localtime().utcoffset()
    return ExpressionWrapper(F("created_at") + utc_offset, output_field=DateTimeField())
