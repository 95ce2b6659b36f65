from datetime import datetime, timedelta

import pytest

from parcel_post.parcels.returns.tasks import return_overdue_parcels, send_collection_reminders
from parcel_post.stations.services import update_station
from tests.sms import read_code, read_texts


@pytest.fixture
def parcel(counter):
    return counter.receive_parcel()


@pytest.fixture
def code(parcel):
    return read_code(parcel.recipient_phone)


@pytest.fixture
def returned_parcel(parcel, time_machine):
    time_machine.shift(timedelta(days=15))
    return_overdue_parcels()
    return parcel


def count_reminders(parcel):
    return sum("reminder" in text for text in read_texts(parcel.recipient_phone))


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        ("2026-03-16T22:55Z", "at_station"),
        ("2026-03-16T23:00Z", "returned"),
        ("2026-05-01T12:00Z", "returned"),
    ],
)
def test_parcel_is_returned_after_fourteenth_local_day(
    counter, parcel, time_machine, now, expected_status
):
    time_machine.move_to(datetime.fromisoformat(now))

    return_overdue_parcels()

    assert counter.get_status(parcel) == expected_status


def test_return_reverses_receive_fee(counter, returned_parcel):
    assert counter.get_parcel(returned_parcel)["earning"]["state"] == "reversed"


def test_second_return_run_changes_nothing(counter, returned_parcel):
    return_overdue_parcels()

    assert counter.list_event_statuses(returned_parcel) == ["at_station", "returned"]


def test_returned_parcel_cannot_be_collected(counter, parcel, code, time_machine):
    time_machine.shift(timedelta(days=15))
    return_overdue_parcels()

    assert counter.collect_parcel(parcel, code)["code"] == "parcel_not_waiting"


def test_returned_parcel_stays_on_shelf_until_pickup_is_finished(counter, returned_parcel):
    counter.scan_parcel(counter.schedule_pickup(), returned_parcel)

    assert counter.list_tracking_codes("/stored-parcels") == [returned_parcel.tracking_code]


def test_returned_parcel_leaves_shop_on_one_pickup(counter, returned_parcel):
    counter.hand_off_parcels(returned_parcel)

    assert counter.list_tracking_codes("/stored-parcels") == []
    assert counter.schedule_pickup() is None


def test_handed_off_return_stays_returned_and_earns_nothing(counter, returned_parcel):
    result = counter.hand_off_parcels(returned_parcel)

    assert counter.get_status(returned_parcel) == "returned"
    assert counter.get_wallet()["lifetime"] == result["commission"] == 0


def test_reminders_are_sent_on_days_3_7_and_12(parcel, time_machine):
    reminder_days = []

    for day in range(1, 16):
        time_machine.shift(timedelta(days=1))
        send_collection_reminders()
        if count_reminders(parcel) > len(reminder_days):
            reminder_days.append(day)

    assert reminder_days == [3, 7, 12]


@pytest.mark.parametrize(("day", "expected_count"), [(3, 1), (5, 1), (14, 1), (15, 0)])
def test_repeated_or_late_run_sends_at_most_one_reminder(parcel, time_machine, day, expected_count):
    time_machine.shift(timedelta(days=day))

    send_collection_reminders()
    send_collection_reminders()

    assert count_reminders(parcel) == expected_count


def test_collected_parcel_gets_no_reminder(counter, parcel, code, time_machine):
    counter.collect_parcel(parcel, code)
    time_machine.shift(timedelta(days=3))

    send_collection_reminders()

    assert count_reminders(parcel) == 0


def test_inactive_station_sends_no_reminder(station, parcel, time_machine):
    update_station(station_id=station.pk, active=False)
    time_machine.shift(timedelta(days=3))

    send_collection_reminders()

    assert count_reminders(parcel) == 0
