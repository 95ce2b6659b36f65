from datetime import datetime

import pytest

from parcel_post.dispatch.pickup_times import find_pickup_time
from parcel_post.dispatch.tasks import schedule_pickups
from parcel_post.parcels.models import Pickup
from tests.concurrency import run_concurrently
from tests.factories import OPENING_HOURS, ParcelFactory, RiderFactory
from tests.sms import read_texts

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("monday_hours", "local_now", "expected_time"),
    [
        pytest.param("08:00-20:00", "03-02T09:00", "Mon 10:00", id="one hour ahead"),
        pytest.param("08:00-20:00", "03-02T09:10", "Mon 10:30", id="next half hour"),
        pytest.param("08:15-20:00", "03-02T05:00", "Mon 08:30", id="before opening"),
        pytest.param("08:00-20:00", "03-02T18:30", "Mon 19:30", id="last half hour"),
        pytest.param("08:00-19:45", "03-02T18:30", "Tue 08:00", id="too near closing"),
        pytest.param("08:00-20:00", "02-28T17:30", "Mon 08:00", id="closed on Sunday"),
        pytest.param("18:00-02:00", "03-02T00:00", "Mon 18:00", id="before overnight day"),
        pytest.param("18:00-02:00", "03-02T23:30", "Tue 00:30", id="overnight"),
        pytest.param("18:00-02:00", "03-03T01:00", "Tue 08:00", id="after overnight day"),
        pytest.param("00:00-00:00", "03-02T02:00", "Mon 03:00", id="24 hours"),
        pytest.param("00:00-00:00", "03-02T23:00", "Tue 08:00", id="after 24-hour day"),
    ],
)
def test_pickup_time_is_within_opening_hours(monday_hours, local_now, expected_time):
    opening_time, closing_time = monday_hours.split("-")

    pickup_time = find_pickup_time(
        opening_hours=OPENING_HOURS | {"mon": {"open": opening_time, "close": closing_time}},
        now=datetime.fromisoformat(f"2026-{local_now}+01:00"),
    )

    assert f"{pickup_time:%a %H:%M}" == expected_time


@pytest.mark.parametrize(
    ("parcel_fields", "expected_count"),
    [
        ({"status": "booked"}, 1),
        ({"status": "returned", "shelf": "A1"}, 1),
        ({"status": "returned", "shelf": ""}, 0),
        ({"status": "at_station", "shelf": "A1"}, 0),
        ({"status": "cancelled"}, 0),
        ({"status": "booked", "station__active": False}, 0),
    ],
    ids=str,
)
def test_pickup_needs_outgoing_parcel_at_active_station(parcel_fields, expected_count):
    RiderFactory()
    ParcelFactory(**parcel_fields)

    schedule_pickups()

    assert Pickup.objects.count() == expected_count


@pytest.mark.parametrize("rider_fields", [{"state_code": "KN"}, {"active": False}], ids=str)
def test_pickup_needs_active_rider_in_same_state(parcel, rider_fields):
    RiderFactory(**rider_fields)

    schedule_pickups()

    assert not Pickup.objects.exists()


def test_pickups_are_shared_evenly_between_riders():
    riders = RiderFactory.create_batch(2)
    ParcelFactory.create_batch(4)

    schedule_pickups()

    assert [rider.pickups.count() for rider in riders] == [2, 2]


def test_rider_is_told_time_shop_and_address(pickup):
    [text] = read_texts(pickup.rider_phone)

    assert "Mon 2 Mar, 10:30 at Adeola Pharmacy, 14 Commercial Avenue, Yaba, Lagos" in text


def test_second_run_adds_new_parcel_without_second_sms(station, pickup, parcel):
    returned_parcel = ParcelFactory(station=station, status="returned", shelf="A1")

    schedule_pickups()

    assert set(Pickup.objects.get().parcels.all()) == {parcel, returned_parcel}
    assert len(read_texts(pickup.rider_phone)) == 1


def test_parcel_does_not_join_pickup_after_first_scan(counter, station, pickup, parcel):
    counter.scan_parcel(pickup, parcel)
    ParcelFactory(station=station)

    schedule_pickups()

    assert list(Pickup.objects.get().parcels.all()) == [parcel]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_create_one_pickup(parcel):
    rider = RiderFactory()

    run_concurrently(*[schedule_pickups] * 4)

    assert Pickup.objects.count() == len(read_texts(rider.phone)) == 1
