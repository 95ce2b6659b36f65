import pytest

from parcel_post.parcels.models import UnknownParcelReport
from tests.factories import InboundParcelFactory
from tests.sms import read_code, read_texts

TRACKING_CODE = "PP0SM26HX1"
UNKNOWN_TEXTS = [
    "PP99999999",
    "https://example.com/menu?table=4",
    pytest.param("X" * 2000, id="2000 characters"),
]


@pytest.fixture
def inbound_parcel(station):
    return InboundParcelFactory(station=station, tracking_code=TRACKING_CODE)


@pytest.mark.usefixtures("inbound_parcel")
@pytest.mark.parametrize(
    "text", [TRACKING_CODE, "pp-0sm2 6hx1", "PPOSM26HXI", "pposm26hxl", f"{TRACKING_CODE}\r\n"]
)
def test_scanned_or_typed_code_puts_parcel_on_shelf(counter, text):
    parcel = counter.scan_inbound(text, shelf="A2")["parcel"]

    assert parcel["trackingCode"] == TRACKING_CODE
    assert (parcel["status"], parcel["shelf"]) == ("at_station", "A2")


def test_receive_fee_starts_as_pending(counter, station):
    earning = counter.get_parcel(counter.receive_parcel())["earning"]

    assert earning == {"kind": "receive_fee", "amount": station.receive_fee, "state": "pending"}


def test_recipient_sms_names_shop_address_and_last_day(counter, station):
    parcel = counter.receive_parcel()

    [text] = read_texts(parcel.recipient_phone)
    assert f"{station.name}, {station.address}" in text
    assert "16 Mar" in text


def test_repeated_scan_reports_original_shelf(counter, inbound_parcel):
    first_result = counter.scan_inbound(inbound_parcel.tracking_code, shelf="B2")

    result = counter.scan_inbound(inbound_parcel.tracking_code, shelf="A1")

    assert (first_result["isRepeat"], result["isRepeat"]) == (False, True)
    assert result["parcel"]["shelf"] == "B2"


def test_burst_of_scans_makes_one_event_sms_and_fee_per_parcel(counter, station):
    first, second = InboundParcelFactory.create_batch(2, station=station)

    for inbound_parcel in [*[first] * 20, second, first]:
        counter.scan_inbound(inbound_parcel.tracking_code)

    assert [parcel.events.count() for parcel in station.parcels.all()] == [1, 1]
    assert len(read_texts(first.recipient_phone)) == 2
    assert counter.get_wallet()["pending"] == 2 * station.receive_fee


@pytest.mark.parametrize("text", UNKNOWN_TEXTS)
def test_unknown_code_creates_no_parcel(counter, text):
    assert counter.scan_inbound(text) == {"code": "parcel_not_found", "message": "Parcel not found"}
    assert counter.list_tracking_codes() == []


def test_parcel_for_another_station_is_refused_without_details(partner_counter, inbound_parcel):
    assert partner_counter.scan_inbound(inbound_parcel.tracking_code) == {
        "code": "other_station",
        "message": "This parcel is for another station. Give it back to the person who brought it.",
    }


def test_own_send_is_refused(counter):
    assert counter.scan_inbound(counter.book_parcel().tracking_code)["code"] == "own_send"


def test_collected_parcel_cannot_be_received_again(counter):
    parcel = counter.receive_parcel()
    counter.collect_parcel(parcel, read_code(parcel.recipient_phone))

    result = counter.scan_inbound(parcel.tracking_code)

    assert result["message"] == "This parcel was already collected."


def test_unknown_shelf_is_refused_without_sms(counter, inbound_parcel):
    result = counter.scan_inbound(inbound_parcel.tracking_code, shelf="Z9")

    assert result["code"] == "shelf_not_found"
    assert read_texts(inbound_parcel.recipient_phone) == []


def test_expected_count_has_only_unreceived_parcels_of_station(counter, station, partner):
    InboundParcelFactory.create_batch(2, station=station)
    InboundParcelFactory(station=partner)
    counter.receive_parcel()

    assert counter.get_json("/inbound-parcels/count") == {"count": 2}


@pytest.mark.parametrize("text", UNKNOWN_TEXTS)
def test_reporting_unknown_code_creates_report_and_no_parcel(counter, owner, text):
    counter.post_json("/unknown-parcel-reports", trackingCode=text)

    report = UnknownParcelReport.objects.get()
    assert (report.scanned_text, report.reported_by) == (text[:200], owner)
    assert counter.list_tracking_codes() == []


def test_same_code_is_reported_once(counter):
    for text in ["pp-9999 9999", "PP99999999"]:
        counter.post_json("/unknown-parcel-reports", trackingCode=text)

    assert UnknownParcelReport.objects.count() == 1
