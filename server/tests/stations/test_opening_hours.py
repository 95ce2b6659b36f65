from datetime import datetime

import pytest

from parcel_post.stations.opening_hours import is_open_at
from tests.factories import OPENING_HOURS

DAYTIME = {"open": "09:00", "close": "18:00"}
OVERNIGHT = {"open": "18:00", "close": "02:00"}
ALL_DAY = {"open": "00:00", "close": "00:00"}
SUNDAY = "2026-03-01"
MONDAY = "2026-03-02"


@pytest.fixture
def set_hours(owner_client):
    return lambda **changes: owner_client.put("/station/opening-hours", OPENING_HOURS | changes)


@pytest.mark.parametrize("hours", [None, OVERNIGHT, ALL_DAY])
def test_closed_overnight_and_24_hour_days_are_saved(owner_client, set_hours, hours):
    set_hours(sat=hours)

    saved_hours = owner_client.get("/me").json()["station"]["openingHours"]
    assert saved_hours == OPENING_HOURS | {"sat": hours}


def test_four_open_days_are_refused(set_hours):
    assert set_hours(fri=None, sat=None).json()["message"] == "Open at least 5 days a week."


def test_missing_weekday_is_refused(owner_client):
    hours = dict.fromkeys(["mon", "tue", "wed", "thu", "fri", "sat"], DAYTIME)

    assert list(owner_client.put("/station/opening-hours", hours).json()["fieldErrors"]) == ["sun"]


@pytest.mark.parametrize("time", ["8:00", "24:00", "08:60", "8am"])
def test_invalid_time_is_refused(set_hours, time):
    response = set_hours(mon={"open": time, "close": "20:00"})

    assert response.json()["fieldErrors"] == {"mon.open": "Enter a time like 08:00."}


@pytest.mark.parametrize(
    ("sunday_hours", "local_time", "expected"),
    [
        (None, f"{SUNDAY}T12:00", False),
        (DAYTIME, f"{SUNDAY}T08:59", False),
        (DAYTIME, f"{SUNDAY}T09:00", True),
        (DAYTIME, f"{SUNDAY}T18:00", False),
        (OVERNIGHT, f"{SUNDAY}T01:00", False),
        (OVERNIGHT, f"{MONDAY}T01:59", True),
        (OVERNIGHT, f"{MONDAY}T02:00", False),
        (ALL_DAY, f"{SUNDAY}T23:59", True),
        (ALL_DAY, f"{MONDAY}T00:00", False),
    ],
)
def test_station_is_open_from_opening_until_closing(sunday_hours, local_time, expected):
    hours = OPENING_HOURS | {"sun": sunday_hours}

    assert is_open_at(hours, datetime.fromisoformat(local_time)) is expected
