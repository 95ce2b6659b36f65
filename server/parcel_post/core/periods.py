"""Local day boundaries, computed in Python because MySQL may have no time zone tables."""

from datetime import date, datetime, time, timedelta

from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone


class Period(models.TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


EARLIEST_DAY = date(2000, 1, 1)
DAY_COUNT_BY_PERIOD = {Period.DAY: 1, Period.WEEK: 7, Period.MONTH: 30, Period.YEAR: 365}


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, tzinfo=timezone.get_default_timezone())


def get_period_start(period: str) -> datetime:
    """Return the first instant of `period`, which ends with today."""
    day_count = DAY_COUNT_BY_PERIOD[Period(period)]
    return get_day_start(timezone.localdate() - timedelta(days=day_count - 1))


def build_day_range_condition(field_name: str, first_day: date, last_day: date) -> models.Q:
    """Match rows whose datetime `field_name` is on a local day from `first_day` to `last_day`."""
    start, end = get_day_start(first_day), get_day_start(last_day + timedelta(days=1))
    return models.Q(**{f"{field_name}__gte": start, f"{field_name}__lt": end})


def validate_past_day(day: date) -> None:
    if not EARLIEST_DAY <= day <= timezone.localdate():
        raise ValidationError("Pick today or an earlier day.")
