from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from parcel_post.parcels.models import Parcel
from tests.factories import ParcelFactory, RiderFactory


@pytest.fixture
def parcel(station):
    return ParcelFactory(station=station)


def insert_pickup(station, status):
    station.pickups.create(
        status=status,
        rider=RiderFactory(),
        rider_link_digest=uuid4().hex,
        scheduled_for=timezone.now(),
    )


@pytest.mark.parametrize("status", ["scheduled", "in_progress"])
def test_database_refuses_second_open_pickup(station, status):
    insert_pickup(station, status)

    with pytest.raises(IntegrityError, match="one_open_pickup_per_station"):
        insert_pickup(station, "scheduled")


def test_database_refuses_second_send_with_same_tracking_code(parcel):
    with pytest.raises(IntegrityError, match="parcel_code_per_direction"):
        ParcelFactory(tracking_code=parcel.tracking_code)


def test_database_refuses_second_parcel_for_quote(counter):
    quote = counter.book_parcel().quote

    with pytest.raises(IntegrityError, match="quote_id"):
        ParcelFactory(quote=quote)


def test_database_refuses_second_earning_for_parcel(station, parcel):
    with pytest.raises(IntegrityError, match="parcel_id"):
        station.earnings.create(parcel=parcel, kind="send_commission", amount=200)


@pytest.mark.parametrize(
    ("changes", "expected_constraint"),
    [
        ({"status": "collected"}, "parcel_status_fits_direction"),
        ({"weight_kg": 31}, "parcel_weight_in_range"),
        ({"declared_value": 0}, "parcel_cover_within_value"),
        ({"price": -1}, "parcel_price_not_negative"),
    ],
)
def test_database_refuses_invalid_send(parcel, changes, expected_constraint):
    with pytest.raises(IntegrityError, match=expected_constraint):
        Parcel.objects.filter(pk=parcel.pk).update(**changes)
