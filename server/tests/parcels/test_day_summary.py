from datetime import datetime

import pytest

from parcel_post.parcels.models import ParcelStatus
from tests.factories import ParcelFactory, StaffFactory

TODAY = "2026-03-02"
TOMORROW = "2026-03-03"


@pytest.fixture
def get_summary(counter):
    return lambda day=TODAY: counter.get_json("/day-summary", day=day)


def test_summary_totals_work_of_station(get_summary, station, partner):
    for status in ParcelStatus:
        ParcelFactory(station=station, status=status, price=2000, earning_amount=200)
        ParcelFactory(station=partner, status=status, price=2000)

    assert get_summary() == {
        "bookedCount": 5,
        "handedOffCount": 2,
        "cancelledCount": 1,
        "receivedCount": 3,
        "collectedCount": 1,
        "returnedCount": 1,
        "payments": [{"operatorName": "Bisi Adeola", "parcelCount": 5, "amount": 10_000}],
        "refundedAmount": 2000,
        "netPaymentAmount": 8000,
        "sendCommission": 800,
        "receiveFees": 400,
    }


def test_payments_are_grouped_by_operator(get_summary, station):
    member = StaffFactory(station=station)
    ParcelFactory(station=station, price=2000)
    ParcelFactory.create_batch(2, station=station, price=1500, created_by=member)

    assert get_summary()["payments"] == [
        {"operatorName": "Bisi Adeola", "parcelCount": 1, "amount": 2000},
        {"operatorName": "Emeka Obi", "parcelCount": 2, "amount": 3000},
    ]


def test_refund_counts_on_local_day_of_cancellation(counter, get_summary, station, time_machine):
    parcel = ParcelFactory(station=station, price=2000)
    time_machine.move_to(datetime.fromisoformat(f"{TODAY}T23:30Z"))

    counter.cancel_parcel(parcel)

    assert get_summary(TODAY)["netPaymentAmount"] == 2000
    assert get_summary(TOMORROW)["netPaymentAmount"] == -2000


def test_undone_scan_is_neither_booking_nor_hand_off(counter, get_summary):
    parcel = counter.book_parcel()
    pickup = counter.schedule_pickup()
    counter.scan_parcel(pickup, parcel)
    counter.undo_scan(pickup, parcel)

    summary = get_summary()

    assert (summary["bookedCount"], summary["handedOffCount"]) == (1, 0)


def test_return_is_not_counted_again_when_it_leaves(counter, get_summary, station):
    counter.hand_off_parcels(ParcelFactory(station=station, status="returned", shelf="A1"))

    assert get_summary()["returnedCount"] == 1


@pytest.mark.parametrize("day", [TOMORROW, "0001-01-01", "2026-02-30", "today"])
def test_future_or_invalid_day_is_refused(get_summary, day):
    assert list(get_summary(day)["fieldErrors"]) == ["day"]
