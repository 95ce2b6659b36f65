from datetime import datetime

import pytest

from parcel_post.dispatch.models import Courier
from tests.factories import ParcelFactory
from tests.sms import read_texts


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Start each test on Monday 2 March 2026, at 09:10 in Lagos."""
    time_machine.move_to(datetime.fromisoformat("2026-03-02T08:10Z"))


@pytest.fixture
def parcel(station):
    return ParcelFactory(station=station)


@pytest.fixture
def pickup(counter, parcel):
    return counter.schedule_pickup()


@pytest.fixture
def courier(db):
    return Courier.objects.create(name="Swift Couriers")


@pytest.fixture
def link(pickup):
    """The link that ends the rider's first SMS."""
    return read_texts(pickup.rider_phone)[0].split()[-1]
