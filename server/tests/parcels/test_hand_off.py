from datetime import timedelta

import pytest

from tests.factories import ParcelFactory
from tests.sms import get_other_code, read_code


@pytest.fixture
def parcels(station):
    return ParcelFactory.create_batch(3, station=station, earning_amount=200)


@pytest.fixture
def pickup(counter, parcels):
    return counter.schedule_pickup()


@pytest.fixture
def scanned_pickup(counter, pickup, parcels):
    counter.scan_parcels(pickup, parcels)
    return pickup


@pytest.fixture
def wrong_code(pickup):
    return get_other_code(read_code(pickup.rider_phone))


@pytest.fixture
def locked_pickup(counter, scanned_pickup, wrong_code):
    for _ in range(5):
        counter.finish_pickup(scanned_pickup, wrong_code)
    return scanned_pickup


def get_ids(parcels):
    return [str(parcel.pk) for parcel in parcels]


def test_current_pickup_has_rider_and_expected_parcels(counter, pickup, parcels):
    result = counter.get_pickup()

    assert result["riderName"] == pickup.rider.name
    assert result["expectedParcelIds"] == get_ids(parcels)


def test_current_pickup_shows_earlier_scans(counter, pickup, parcels):
    counter.scan_parcel(pickup, parcels[1])

    result = counter.get_pickup()

    assert result["status"] == "in_progress"
    assert [parcel["isScanned"] for parcel in result["parcels"]] == [False, True, False]


def test_typed_code_marks_parcel_handed_off(counter, station):
    parcel = ParcelFactory(station=station, tracking_code="PP0SM26HXF")
    pickup = counter.schedule_pickup()

    counter.post_json(f"/pickups/{pickup.pk}/scan", trackingCode="pp-Osm2 6hxf")

    assert counter.get_status(parcel) == "handed_off"


def test_duplicate_scan_is_ignored(counter, pickup, parcels):
    first_result = counter.scan_parcel(pickup, parcels[0])

    assert counter.scan_parcel(pickup, parcels[0]) == first_result
    assert counter.list_event_statuses(parcels[0]) == ["booked", "handed_off"]


def test_parcel_booked_before_first_scan_joins_pickup(counter, pickup):
    assert counter.scan_parcel(pickup, counter.book_parcel())["isScanned"]


def test_parcel_booked_after_first_scan_is_not_on_pickup(counter, pickup, parcels):
    counter.scan_parcel(pickup, parcels[0])
    late_parcel = counter.book_parcel()

    assert counter.scan_parcel(pickup, late_parcel)["code"] == "not_on_pickup"
    assert counter.get_status(late_parcel) == "booked"


@pytest.mark.usefixtures("pickup")
def test_cancelled_parcel_leaves_pickup(counter, parcels):
    counter.cancel_parcel(parcels[0])

    assert counter.get_pickup()["expectedParcelIds"] == get_ids(parcels[1:])


@pytest.mark.usefixtures("pickup")
def test_pickup_without_parcels_is_removed(counter, parcels):
    for parcel in parcels:
        counter.cancel_parcel(parcel)

    assert counter.get_pickup()["code"] == "pickup_not_found"


@pytest.mark.parametrize("request_count", [1, 2])
def test_undo_returns_parcel_to_booked_once(counter, scanned_pickup, parcels, request_count):
    for _ in range(request_count):
        result = counter.undo_scan(scanned_pickup, parcels[0])

    assert not result["isScanned"]
    assert counter.list_event_statuses(parcels[0]) == ["booked", "handed_off", "booked"]


def test_rider_code_puts_parcels_in_transit_and_releases_commissions(
    counter, scanned_pickup, parcels
):
    result = counter.finish_pickup(scanned_pickup)

    assert [counter.get_status(parcel) for parcel in parcels] == ["in_transit"] * 3
    assert counter.get_wallet()["available"] == result["commission"] == 600


def test_finish_needs_a_scanned_parcel(counter, pickup):
    assert counter.finish_pickup(pickup, allowUnscanned=True)["code"] == "nothing_scanned"


def test_finish_with_unscanned_parcels_needs_confirmation(counter, pickup, parcels):
    counter.scan_parcel(pickup, parcels[0])

    assert counter.finish_pickup(pickup)["code"] == "unscanned_parcels"


def test_unscanned_parcels_stay_booked_and_join_next_pickup(counter, station):
    parcels = ParcelFactory.create_batch(12, station=station)

    result = counter.hand_off_parcels(*parcels[:7])
    counter.schedule_pickup()

    assert result["parcelCount"] == 7
    assert [counter.get_status(parcel) for parcel in parcels] == ["in_transit"] * 7 + ["booked"] * 5
    assert counter.get_pickup()["expectedParcelIds"] == get_ids(parcels[7:])


def test_wrong_rider_code_releases_nothing(counter, scanned_pickup, wrong_code):
    result = counter.finish_pickup(scanned_pickup, wrong_code)

    assert result["message"] == "Wrong code. 4 tries left."
    assert counter.get_wallet()["available"] == 0


def test_correct_rider_code_is_refused_during_lock(counter, locked_pickup):
    assert counter.finish_pickup(locked_pickup)["code"] == "code_locked"


def test_rider_code_lock_ends_after_thirty_minutes(counter, locked_pickup, time_machine):
    time_machine.shift(timedelta(minutes=30))

    assert counter.finish_pickup(locked_pickup)["parcelCount"] == 3


def test_repeated_finish_changes_nothing(counter, scanned_pickup, parcels):
    first_result = counter.finish_pickup(scanned_pickup)

    assert counter.finish_pickup(scanned_pickup) == first_result
    assert counter.list_event_statuses(parcels[0]) == ["booked", "handed_off", "in_transit"]


def test_wrong_code_for_finished_pickup_is_refused(counter, scanned_pickup, wrong_code):
    counter.finish_pickup(scanned_pickup)

    assert counter.finish_pickup(scanned_pickup, wrong_code)["code"] == "pickup_closed"


def test_scan_cannot_be_undone_after_finish(counter, scanned_pickup, parcels):
    counter.finish_pickup(scanned_pickup)

    assert counter.undo_scan(scanned_pickup, parcels[0])["code"] == "pickup_closed"
