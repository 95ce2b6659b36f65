"""Opening hours are stored and sent as {weekday: {"open": "HH:MM", "close": "HH:MM"} | null}.

null is a closed day. `close` before `open` ends on the next day; equal times mean 24 hours.
"""

from datetime import datetime
from typing import Any

from rest_framework import serializers

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
MIN_OPEN_DAY_COUNT = 5
TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
TIME_ERRORS: dict[str, Any] = {"invalid": "Enter a time like 08:00."}


def is_open_at(opening_hours: dict[str, Any], local_time: datetime) -> bool:
    time = f"{local_time:%H:%M}"
    today = opening_hours[WEEKDAYS[local_time.weekday()]]
    yesterday = opening_hours[WEEKDAYS[local_time.weekday() - 1]]
    if yesterday and _ends_next_day(yesterday) and time < yesterday["close"]:
        return True
    return bool(
        today and today["open"] <= time and (_ends_next_day(today) or time < today["close"])
    )


def _ends_next_day(day_hours: dict[str, str]) -> bool:
    return day_hours["close"] <= day_hours["open"]


class DayHoursSerializer(serializers.Serializer[Any]):
    open = serializers.RegexField(TIME_PATTERN, error_messages=TIME_ERRORS)
    close = serializers.RegexField(TIME_PATTERN, error_messages=TIME_ERRORS)


class OpeningHoursSerializer(serializers.Serializer[Any]):
    mon = DayHoursSerializer(allow_null=True)
    tue = DayHoursSerializer(allow_null=True)
    wed = DayHoursSerializer(allow_null=True)
    thu = DayHoursSerializer(allow_null=True)
    fri = DayHoursSerializer(allow_null=True)
    sat = DayHoursSerializer(allow_null=True)
    sun = DayHoursSerializer(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if sum(hours is not None for hours in attrs.values()) < MIN_OPEN_DAY_COUNT:
            raise serializers.ValidationError(f"Open at least {MIN_OPEN_DAY_COUNT} days a week.")
        return attrs
