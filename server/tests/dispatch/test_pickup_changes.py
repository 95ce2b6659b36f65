from datetime import timedelta

import pytest

from parcel_post.dispatch.pickups import cancel_pickup, reassign_pickup, reissue_rider_code
from parcel_post.dispatch.tasks import schedule_pickups
from parcel_post.parcels.errors import PickupClosedError
from parcel_post.parcels.models import Pickup
from tests.factories import RiderFactory, UserFactory
from tests.sms import get_other_code, read_code, read_texts

CHANGES = {
    "reassign": lambda pickup: reassign_pickup(
        pickup=pickup, rider=RiderFactory(), actor=UserFactory()
    ),
    "reissue": lambda pickup: reissue_rider_code(pickup=pickup),
    "cancel": lambda pickup: cancel_pickup(pickup=pickup, actor=UserFactory()),
}


def test_reassigned_pickup_gets_new_time(pickup, time_machine):
    rider = RiderFactory()
    time_machine.shift(timedelta(hours=4))

    reassign_pickup(pickup=pickup, rider=rider, actor=UserFactory())

    assert "Mon 2 Mar, 14:30" in read_texts(rider.phone)[0]


def test_new_rider_finishes_reassigned_pickup(counter, pickup, parcel):
    rider = RiderFactory()
    reassign_pickup(pickup=pickup, rider=rider, actor=UserFactory())

    counter.scan_parcel(pickup, parcel)
    counter.finish_pickup(pickup, read_code(rider.phone))

    assert counter.get_status(parcel) == "in_transit"


@pytest.mark.parametrize("change_name", ["reassign", "cancel"])
def test_change_undoes_scans(counter, pickup, parcel, change_name):
    counter.scan_parcel(pickup, parcel)

    CHANGES[change_name](pickup)

    assert counter.list_event_statuses(parcel) == ["booked", "handed_off", "booked"]


@pytest.mark.parametrize("change_name", ["reassign", "cancel"])
def test_previous_rider_is_told_of_change(pickup, change_name):
    CHANGES[change_name](pickup)

    assert "Adeola Pharmacy is cancelled" in read_texts(pickup.rider_phone)[-1]


@pytest.mark.parametrize("change_name", ["reassign", "reissue"])
def test_change_invalidates_previous_code(counter, pickup, parcel, change_name):
    previous_code = read_code(pickup.rider_phone)

    CHANGES[change_name](pickup)
    counter.scan_parcel(pickup, parcel)

    assert counter.finish_pickup(pickup, previous_code)["code"] == "wrong_code"


@pytest.mark.parametrize("change_name", CHANGES)
def test_change_invalidates_previous_link(client, pickup, link, change_name):
    CHANGES[change_name](pickup)

    assert client.get(link).status_code == 404


def test_reissued_code_ends_lock(counter, pickup, parcel):
    counter.scan_parcel(pickup, parcel)
    for _ in range(5):
        counter.finish_pickup(pickup, get_other_code(read_code(pickup.rider_phone)))

    reissue_rider_code(pickup=pickup)
    counter.finish_pickup(pickup)

    assert counter.get_status(parcel) == "in_transit"


def test_parcels_of_cancelled_pickup_are_scheduled_again(pickup, parcel):
    cancel_pickup(pickup=pickup, actor=UserFactory())

    schedule_pickups()

    assert Pickup.objects.get(parcels=parcel) != pickup


@pytest.mark.parametrize("change_name", CHANGES)
def test_finished_pickup_cannot_be_changed(counter, pickup, parcel, change_name):
    counter.scan_parcel(pickup, parcel)
    counter.finish_pickup(pickup)

    with pytest.raises(PickupClosedError):
        CHANGES[change_name](pickup)
