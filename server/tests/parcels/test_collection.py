from datetime import timedelta
from uuid import uuid4

import pytest

from parcel_post.parcels.models import Parcel
from tests.factories import ParcelFactory
from tests.sms import get_other_code, read_code, read_texts


@pytest.fixture
def parcel(counter):
    return counter.receive_parcel()


@pytest.fixture
def code(parcel):
    return read_code(parcel.recipient_phone)


@pytest.fixture
def enter_wrong_codes(counter, parcel, code):
    return lambda count: [
        counter.collect_parcel(parcel, get_other_code(code)) for _ in range(count)
    ]


@pytest.fixture
def set_next_code(monkeypatch):
    return lambda code: monkeypatch.setattr(
        "parcel_post.parcels.collection.codes.generate_code", lambda: code
    )


def test_correct_code_collects_parcel_and_releases_fee(counter, station, parcel, code):
    assert counter.collect_parcel(parcel, code)["status"] == "collected"
    assert counter.get_wallet()["available"] == station.receive_fee


def test_collected_parcel_leaves_its_shelf(counter, parcel, code):
    counter.collect_parcel(parcel, code)

    assert counter.list_tracking_codes("/stored-parcels") == []


def test_id_check_is_required(counter, parcel, code):
    result = counter.collect_parcel(parcel, code, id_checked=False)

    assert result["fieldErrors"] == {"idChecked": "Check the customer’s ID first."}


def test_repeated_success_pays_no_second_fee(counter, station, parcel, code):
    first_result = counter.collect_parcel(parcel, code)

    assert counter.collect_parcel(parcel, code) == first_result
    assert counter.get_wallet()["lifetime"] == station.receive_fee


def test_wrong_code_for_collected_parcel_is_refused(counter, parcel, code):
    counter.collect_parcel(parcel, code)

    assert counter.collect_parcel(parcel, get_other_code(code))["code"] == "parcel_not_waiting"


def test_code_with_leading_zeros_collects_parcel(counter, set_next_code):
    set_next_code("004217")

    assert counter.collect_parcel(counter.receive_parcel(), "004217")["status"] == "collected"


@pytest.mark.parametrize("text", ["4217", "0042170", "OO4217"])
def test_malformed_code_uses_no_attempt(counter, parcel, enter_wrong_codes, text):
    assert counter.collect_parcel(parcel, text)["message"] == "The code has 6 digits."
    assert enter_wrong_codes(1)[0]["message"] == "Wrong code. 4 tries left."


def test_fifth_wrong_code_locks_parcel(counter, parcel, enter_wrong_codes):
    results = enter_wrong_codes(5)

    assert [result["code"] for result in results] == ["wrong_code"] * 4 + ["code_locked"]
    assert counter.get_parcel(parcel)["lockedUntil"] is not None


def test_correct_code_is_refused_during_lock(
    counter, parcel, code, enter_wrong_codes, time_machine
):
    enter_wrong_codes(5)
    time_machine.shift(timedelta(minutes=29))

    assert counter.collect_parcel(parcel, code)["code"] == "code_locked"


def test_lock_ends_after_thirty_minutes_despite_further_attempts(
    counter, parcel, code, enter_wrong_codes, time_machine
):
    enter_wrong_codes(5)
    time_machine.shift(timedelta(minutes=20))
    enter_wrong_codes(5)
    time_machine.shift(timedelta(minutes=10))

    assert counter.collect_parcel(parcel, code)["status"] == "collected"


def test_attempt_count_resets_when_lock_ends(enter_wrong_codes, time_machine):
    enter_wrong_codes(7)
    time_machine.shift(timedelta(minutes=30))

    assert enter_wrong_codes(1)[0]["message"] == "Wrong code. 4 tries left."


def test_lock_does_not_affect_other_parcels(counter, enter_wrong_codes):
    enter_wrong_codes(5)
    other_parcel = counter.receive_parcel()

    result = counter.collect_parcel(other_parcel, read_code(other_parcel.recipient_phone))

    assert result["status"] == "collected"


def test_code_is_neither_stored_nor_returned(counter, parcel, code):
    assert code not in Parcel.objects.values_list().get()
    assert code not in counter.get_parcel(parcel).values()


def test_resend_replaces_code(counter, parcel, code, set_next_code):
    set_next_code(get_other_code(code))

    counter.resend_code(parcel)

    new_code = read_code(parcel.recipient_phone)
    assert counter.collect_parcel(parcel, code)["code"] == "wrong_code"
    assert counter.collect_parcel(parcel, new_code)["status"] == "collected"


def test_resend_keeps_attempt_count(counter, parcel, enter_wrong_codes):
    enter_wrong_codes(3)

    counter.resend_code(parcel)

    assert enter_wrong_codes(1)[0]["message"] == "Wrong code. 1 try left."


def test_resend_keeps_lock(counter, parcel, enter_wrong_codes):
    enter_wrong_codes(5)

    counter.resend_code(parcel)

    new_code = read_code(parcel.recipient_phone)
    assert counter.collect_parcel(parcel, new_code)["code"] == "code_locked"


def test_fourth_resend_in_a_day_is_refused(counter, parcel):
    for _ in range(3):
        counter.resend_code(parcel)

    assert counter.resend_code(parcel)["code"] == "rate_limited"
    assert len(read_texts(parcel.recipient_phone)) == 1 + 3


def test_repeated_resend_request_sends_one_code(counter, parcel):
    request_id = uuid4()

    counter.resend_code(parcel, request_id)
    counter.resend_code(parcel, request_id)

    assert len(read_texts(parcel.recipient_phone)) == 1 + 1


@pytest.mark.parametrize("status", ["booked", "collected", "returned"])
def test_only_waiting_parcel_gets_new_code(counter, station, status):
    parcel = ParcelFactory(station=station, status=status)

    assert counter.resend_code(parcel)["code"] == "parcel_not_waiting"
