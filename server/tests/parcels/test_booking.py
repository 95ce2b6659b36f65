import re
from datetime import timedelta
from decimal import Decimal

import pytest

from parcel_post.parcels.models import Tariff
from parcel_post.stations.services import update_station
from tests.factories import ParcelFactory
from tests.parcels.counter import SHIPMENT
from tests.sms import read_texts


@pytest.fixture(autouse=True)
def _set_price(db):
    Tariff.objects.update(base_price=2000)


@pytest.fixture
def quote(counter):
    return counter.request_quote()


def test_confirmed_quote_is_booked_with_tracking_code(counter, quote):
    parcel = counter.confirm_quote(quote)

    assert parcel["status"] == "booked"
    assert re.fullmatch(r"PP[0-9A-HJKMNP-TV-Z]{8}", parcel["trackingCode"])


@pytest.mark.parametrize(("price", "expected_commission"), [(2000, 200), (2004, 200), (2005, 201)])
def test_booking_adds_pending_commission_rounded_half_up(counter, price, expected_commission):
    Tariff.objects.update(base_price=price)
    quote = counter.request_quote()

    counter.confirm_quote(quote)

    assert counter.get_wallet()["pending"] == quote["commission"] == expected_commission


def test_parcel_keeps_details_as_typed(counter):
    details = SHIPMENT | {"senderName": "<b>Ada</b>", "destination": "Ọ̀yọ́", "contents": "Shoes 👟"}

    parcel = counter.get_parcel(counter.book_parcel(**details))

    assert {field_name: parcel[field_name] for field_name in details} == details


def test_parcel_is_insured_for_quoted_cover(counter, quote):
    parcel = counter.confirm_quote(quote)

    assert (parcel["insured"], parcel["insuredAmount"]) == (True, quote["insuredAmount"])


def test_sender_gets_tracking_code_by_sms(counter):
    parcel = counter.book_parcel(senderPhone="+234 (0) 912 000 0001")

    [text] = read_texts("09120000001")
    assert parcel.tracking_code in text


def test_quoted_price_holds_while_quote_is_valid(counter, quote, time_machine):
    Tariff.objects.update(base_price=9000)
    time_machine.shift(timedelta(minutes=14))

    assert counter.confirm_quote(quote)["price"] == 2000


def test_quote_expires_after_fifteen_minutes(counter, quote, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert counter.confirm_quote(quote)["code"] == "quote_expired"
    assert counter.list_tracking_codes() == []


@pytest.mark.parametrize("delay_minutes", [0, 20])
def test_repeated_confirm_returns_same_parcel(counter, quote, time_machine, delay_minutes):
    parcel = counter.confirm_quote(quote)
    time_machine.shift(timedelta(minutes=delay_minutes))

    assert counter.confirm_quote(quote) == parcel
    assert len(read_texts(parcel["senderPhone"])) == 1


def test_quote_of_another_station_is_not_found(partner_counter, quote):
    assert partner_counter.confirm_quote(quote)["code"] == "quote_not_found"


def test_rate_change_leaves_booked_commission_unchanged(counter, station):
    parcel = counter.book_parcel()
    update_station(station_id=station.pk, commission_rate=Decimal("0.06"))

    counter.hand_off_parcels(parcel)

    assert counter.get_wallet()["available"] == 200


def test_cancelled_parcel_moves_to_cancelled_tab(counter):
    parcel = counter.book_parcel()

    counter.cancel_parcel(parcel)

    assert counter.list_tracking_codes(tab="cancelled") == [parcel.tracking_code]


def test_cancelling_reverses_commission(counter):
    parcel = counter.cancel_parcel(counter.book_parcel())

    assert parcel["earning"] == {"kind": "send_commission", "amount": 200, "state": "reversed"}
    assert counter.get_wallet()["pending"] == 0


def test_repeated_cancel_changes_nothing(counter):
    parcel = counter.book_parcel()
    first_result = counter.cancel_parcel(parcel)

    assert counter.cancel_parcel(parcel) == first_result


@pytest.mark.parametrize(
    "status", ["handed_off", "in_transit", "delivered", "at_station", "collected", "returned"]
)
def test_only_booked_parcel_can_be_cancelled(counter, station, status):
    parcel = ParcelFactory(station=station, status=status)

    assert counter.cancel_parcel(parcel)["code"] == "invalid_transition"


def test_returning_sender_gets_latest_name_given_at_this_station(counter, partner_counter):
    counter.book_parcel(senderName="Tunde")
    counter.book_parcel(senderName="Tunde Bakare")
    partner_counter.book_parcel(senderName="Mr Bakare")

    assert counter.get_json("/sender", phone=SHIPMENT["senderPhone"]) == {"name": "Tunde Bakare"}


def test_new_sender_has_no_name(counter):
    assert counter.get_json("/sender", phone="09120000001") == {"name": None}
