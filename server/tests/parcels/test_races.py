from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from parcel_post.core.errors import ServiceError, WrongCodeError
from parcel_post.parcels.booking.services import book_parcel, cancel_parcel
from parcel_post.parcels.collection.services import collect_parcel
from parcel_post.parcels.errors import CodeLockedError
from parcel_post.parcels.hand_off.services import finish_pickup, set_parcel_scanned
from parcel_post.parcels.models import Parcel
from parcel_post.parcels.receiving.services import receive_parcel, report_unknown_parcel
from parcel_post.parcels.returns.tasks import return_overdue_parcels, send_collection_reminders
from parcel_post.parcels.shelves.services import create_shelf, move_parcel
from tests.concurrency import run_concurrently
from tests.factories import InboundParcelFactory
from tests.sms import get_other_code, read_code, read_texts

pytestmark = pytest.mark.django_db(transaction=True)


def bind_operator(service, station, **arguments):
    return partial(service, station_id=station.pk, actor=station.application.owner, **arguments)


def prepare_booking(counter, **changes):
    quote = counter.request_quote(**changes)
    return bind_operator(book_parcel, counter.station, quote_id=quote["id"])


def prepare_receive(station, tracking_code):
    return bind_operator(receive_parcel, station, scanned_text=tracking_code, shelf_label="A1")


def prepare_collect(parcel):
    code = read_code(parcel.recipient_phone)
    return bind_operator(collect_parcel, parcel.station, parcel_id=parcel.pk, code=code)


def prepare_finish(counter, parcel):
    pickup = counter.schedule_pickup()
    counter.scan_parcel(pickup, parcel)
    code = read_code(pickup.rider_phone)
    return bind_operator(finish_pickup, counter.station, pickup_id=pickup.pk, rider_code=code)


def test_two_confirms_of_one_quote_book_one_parcel(counter):
    book = prepare_booking(counter)

    results = run_concurrently(book, book)

    assert results == [Parcel.objects.get()] * 2


def test_either_cancel_or_hand_off_scan_succeeds(counter, station):
    parcel = counter.book_parcel()
    pickup = counter.schedule_pickup()

    results = run_concurrently(
        bind_operator(cancel_parcel, station, parcel_id=parcel.pk),
        bind_operator(
            set_parcel_scanned,
            station,
            pickup_id=pickup.pk,
            scanned_text=parcel.tracking_code,
            is_scanned=True,
        ),
    )

    assert sum(isinstance(result, ServiceError) for result in results) == 1
    assert (counter.list_event_statuses(parcel), parcel.earning.state) in [
        (["booked", "cancelled"], "reversed"),
        (["booked", "handed_off"], "pending"),
    ]


def test_two_receives_create_one_parcel(station):
    inbound_parcel = InboundParcelFactory(station=station)
    receive = prepare_receive(station, inbound_parcel.tracking_code)

    results = run_concurrently(receive, receive)

    assert {result.is_repeat for result in results} == {False, True}
    assert len(read_texts(inbound_parcel.recipient_phone)) == 1


def test_ten_reports_of_one_code_create_one_report(station):
    report = bind_operator(report_unknown_parcel, station, scanned_text="PP99999999")

    run_concurrently(*[report] * 10)

    assert station.unknown_parcel_reports.count() == 1


def test_two_requests_for_one_label_create_one_shelf(station):
    results = run_concurrently(*[partial(create_shelf, station_id=station.pk, label="C1")] * 2)

    assert results == [station.shelves.get(label="C1")] * 2


def test_two_collects_record_one_collection(counter):
    parcel = counter.receive_parcel()
    collect = prepare_collect(parcel)

    results = run_concurrently(collect, collect)

    assert results == [parcel, parcel]
    assert counter.list_event_statuses(parcel) == ["at_station", "collected"]


def test_parcel_moved_during_collection_leaves_shelves(counter, station):
    parcel = counter.receive_parcel()
    move = partial(move_parcel, station_id=station.pk, parcel_id=parcel.pk, label="A1")

    run_concurrently(prepare_collect(parcel), move)

    assert counter.list_tracking_codes("/stored-parcels") == []


def test_twenty_wrong_collection_codes_lock_at_fifth(counter):
    collect = prepare_collect(counter.receive_parcel())
    wrong_code = get_other_code(collect.keywords["code"])

    results = run_concurrently(*[partial(collect, code=wrong_code)] * 20)

    assert Counter(map(type, results)) == {WrongCodeError: 4, CodeLockedError: 16}


def test_twenty_wrong_rider_codes_lock_at_fifth(counter):
    finish = prepare_finish(counter, counter.book_parcel())
    wrong_code = get_other_code(finish.keywords["rider_code"])

    results = run_concurrently(*[partial(finish, rider_code=wrong_code)] * 20)

    assert Counter(map(type, results)) == {WrongCodeError: 4, CodeLockedError: 16}


def test_either_collect_or_return_job_succeeds(counter, time_machine):
    parcel = counter.receive_parcel()
    collect = prepare_collect(parcel)
    time_machine.shift(timedelta(days=15))

    run_concurrently(collect, return_overdue_parcels)

    assert (counter.list_event_statuses(parcel), parcel.earning.state) in [
        (["at_station", "collected"], "available"),
        (["at_station", "returned"], "reversed"),
    ]


def test_two_reminder_jobs_send_one_reminder(counter, time_machine):
    parcel = counter.receive_parcel()
    time_machine.shift(timedelta(days=3))

    run_concurrently(send_collection_reminders, send_collection_reminders)

    assert sum("reminder" in text for text in read_texts(parcel.recipient_phone)) == 1


def test_two_finishes_record_one_departure(counter, partner):
    parcel = counter.book_parcel(destinationStationId=partner.pk)
    finish = prepare_finish(counter, parcel)

    results = run_concurrently(finish, finish)

    assert [pickup.status for pickup in results] == ["done", "done"]
    assert counter.list_event_statuses(parcel) == ["booked", "handed_off", "in_transit"]


def test_two_stations_send_to_each_other_without_deadlock(
    counter, partner_counter, station, partner, monkeypatch
):
    # A retry would hide an inconsistent lock order.
    monkeypatch.setattr("parcel_post.core.transactions.MAX_DEADLOCK_RETRIES", 0)

    send, partner_send = run_concurrently(
        prepare_booking(counter, destinationStationId=partner.pk),
        prepare_booking(partner_counter, destinationStationId=station.pk),
    )
    run_concurrently(prepare_finish(counter, send), prepare_finish(partner_counter, partner_send))
    run_concurrently(
        prepare_receive(partner, send.tracking_code),
        prepare_receive(station, partner_send.tracking_code),
    )

    assert counter.get_status(send) == partner_counter.get_status(partner_send) == "delivered"
