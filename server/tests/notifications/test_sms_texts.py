"""Every SMS that names a shop or a person, with the longest name and address."""

import re
from datetime import datetime, timedelta

import pytest

from parcel_post.applications.review import decline_application
from parcel_post.notifications.sms_text import convert_to_gsm, shorten_name
from parcel_post.parcels.returns.tasks import send_collection_reminders
from parcel_post.stations.staff.services import request_staff_code
from tests.factories import ApplicationFactory, ParcelFactory, StationFactory
from tests.parcels.counter import CounterClient
from tests.sms import read_texts

LONG_NAME = ("Ọ̀ṣun Ẹlẹ́gbẹ́ Æther [Stores] " * 3)[:80]
LONG_ADDRESS = ("14 Ọbáfẹ́mi Awólọ́wọ̀ Way, " * 10)[:255]
MAX_LENGTH_BY_SEGMENT_COUNT = {1: 160, 2: 306}


@pytest.fixture
def counter(db, time_machine):
    time_machine.move_to(datetime.fromisoformat("2026-03-11T08:00Z"))
    return CounterClient(StationFactory(name=LONG_NAME, address=LONG_ADDRESS))


def assert_last_sms(phone, pattern, *, segment_count):
    text = convert_to_gsm(read_texts(phone)[-1])
    assert re.search(pattern, text)
    assert len(text) <= MAX_LENGTH_BY_SEGMENT_COUNT[segment_count]


def test_collection_sms_keeps_code_shop_address_and_last_day(counter):
    parcel = counter.receive_parcel()

    pattern = r"^\d{6} .* Osun Elegbe .* 14 Obafemi Awolowo Way.* by 25 Mar"
    assert_last_sms(parcel.recipient_phone, pattern, segment_count=2)


def test_reminder_keeps_last_day(counter, time_machine):
    parcel = counter.receive_parcel()
    time_machine.shift(timedelta(days=3))

    send_collection_reminders()

    assert_last_sms(parcel.recipient_phone, r"reminder.* by 25 Mar", segment_count=2)


def test_rider_sms_keeps_code_and_link(counter, settings):
    settings.PUBLIC_URL = "https://stations.parcelpost.example"
    ParcelFactory(station=counter.station)

    pickup = counter.schedule_pickup()

    assert_last_sms(pickup.rider_phone, r"^\d{6} .*/rider\?t=[\w-]{22}$", segment_count=2)


def test_pickup_cancellation_fits_one_segment(counter):
    parcel = ParcelFactory(station=counter.station)
    pickup = counter.schedule_pickup()

    counter.cancel_parcel(parcel)

    assert_last_sms(pickup.rider_phone, "is cancelled", segment_count=1)


def test_booking_sms_keeps_tracking_code(counter):
    parcel = counter.book_parcel(recipientName=LONG_NAME)

    assert_last_sms(parcel.sender_phone, parcel.tracking_code, segment_count=1)


def test_staff_invitation_keeps_code(counter):
    request_staff_code(station_id=counter.station.pk, phone="09120000001")

    assert_last_sms("09120000001", r"^\d{6} ", segment_count=1)


def test_application_decision_fits_one_segment(db):
    application = ApplicationFactory(shop_name=LONG_NAME, status="submitted")

    decline_application(application_id=application.pk, note=LONG_ADDRESS)

    assert_last_sms(application.owner.phone, "not approved", segment_count=1)


def test_name_is_shortened_after_emoji_become_words():
    assert len(shorten_name("👟" * 20)) == 40
