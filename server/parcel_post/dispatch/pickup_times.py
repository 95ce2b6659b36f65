from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from parcel_post.stations.opening_hours import is_open_at

RIDER_LEAD_TIME = timedelta(hours=1)
SLOT_DURATION = timedelta(minutes=30)
SLOTS_PER_WEEK = timedelta(weeks=1) // SLOT_DURATION


def find_pickup_time(*, opening_hours: dict[str, Any], now: datetime) -> datetime | None:
    """Return the first half hour after the rider's lead time during which the shop is open."""
    earliest = timezone.localtime(now + RIDER_LEAD_TIME)
    full_hour = earliest.replace(minute=0, second=0, microsecond=0)
    for index in range(SLOTS_PER_WEEK + 2):
        start = full_hour + index * SLOT_DURATION
        last_minute = start + SLOT_DURATION - timedelta(minutes=1)
        is_open = is_open_at(opening_hours, start) and is_open_at(opening_hours, last_minute)
        if start >= earliest and is_open:
            return start
    return None
