from uuid import uuid4

import pytest

from parcel_post.parcels.delivery import mark_send_delivered
from parcel_post.stations.services import update_station
from tests.sms import read_code


@pytest.fixture
def send(counter, partner):
    return counter.book_parcel(destinationStationId=partner.pk)


@pytest.fixture
def send_in_transit(counter, send):
    counter.hand_off_parcels(send)
    return send


def test_partner_station_sets_destination_and_zone(counter, partner):
    quote = counter.request_quote(destinationStationId=partner.pk, destinationStateCode="LA")

    assert quote["destination"] == f"{partner.name}, {partner.address}"
    assert quote["zone"] == "between_states"


def test_own_station_is_refused_as_destination(counter, station):
    result = counter.request_quote(destinationStationId=station.pk)

    assert result["code"] == "destination_unavailable"


def test_unknown_station_is_refused_as_destination(counter):
    assert counter.request_quote(destinationStationId=uuid4())["code"] == "destination_unavailable"


def test_partner_deactivated_after_quote_is_refused(counter, partner):
    quote = counter.request_quote(destinationStationId=partner.pk)
    update_station(station_id=partner.pk, active=False)

    assert counter.confirm_quote(quote)["code"] == "destination_unavailable"


def test_send_is_unknown_to_partner_before_hand_off(partner_counter, send):
    assert partner_counter.scan_inbound(send.tracking_code)["code"] == "parcel_not_found"


@pytest.mark.parametrize(("active", "expected_count"), [(True, 1), (False, 0)])
def test_hand_off_announces_parcel_only_to_active_partner(
    counter, partner_counter, partner, send, active, expected_count
):
    update_station(station_id=partner.pk, active=active)

    counter.hand_off_parcels(send)

    assert counter.get_status(send) == "in_transit"
    assert partner_counter.get_json("/inbound-parcels/count") == {"count": expected_count}


def test_receive_scan_marks_send_delivered(counter, partner_counter, send_in_transit):
    partner_counter.scan_inbound(send_in_transit.tracking_code)

    assert counter.get_status(send_in_transit) == "delivered"


def test_send_that_courier_reported_delivered_can_be_received(partner_counter, send_in_transit):
    mark_send_delivered(scanned_text=send_in_transit.tracking_code)

    result = partner_counter.scan_inbound(send_in_transit.tracking_code)

    assert result["parcel"]["status"] == "at_station"


def test_each_station_earns_its_own_share(counter, partner_counter, partner, send_in_transit):
    partner_counter.scan_inbound(send_in_transit.tracking_code)
    parcel = partner.parcels.get()

    partner_counter.collect_parcel(parcel, read_code(parcel.recipient_phone))

    assert counter.get_wallet()["available"] == send_in_transit.price // 10
    assert partner_counter.get_wallet()["available"] == partner.receive_fee
