import pytest

from parcel_post.dispatch.deactivation import deactivate_station
from parcel_post.dispatch.errors import StationStillActiveError
from parcel_post.dispatch.retrieval import record_retrieval
from tests.factories import ParcelFactory, StationFactory, UserFactory
from tests.sms import read_texts


@pytest.fixture
def retrieve_parcels(station):
    deactivate_station(station_id=station.pk, actor=UserFactory())
    return lambda: record_retrieval(station_id=station.pk, actor=UserFactory())


def test_deactivation_cancels_open_pickup(station, pickup):
    deactivate_station(station_id=station.pk, actor=UserFactory())

    assert not station.pickups.exists()
    assert "is cancelled" in read_texts(pickup.rider_phone)[-1]


def test_retrieval_from_active_station_is_refused(station):
    with pytest.raises(StationStillActiveError):
        record_retrieval(station_id=station.pk, actor=UserFactory())


@pytest.mark.parametrize(
    ("status", "shelf", "expected_status", "expected_balance"),
    [
        ("booked", "", "in_transit", 200),
        ("at_station", "A1", "returned", 0),
        ("returned", "A1", "returned", 0),
    ],
)
def test_retrieval_takes_parcel_out_of_shop(
    counter, station, retrieve_parcels, status, shelf, expected_status, expected_balance
):
    parcel = ParcelFactory(station=station, status=status, shelf=shelf, earning_amount=200)

    retrieve_parcels()

    parcel.refresh_from_db()
    assert (parcel.status, parcel.shelf) == (expected_status, "")
    assert counter.get_wallet()["available"] == expected_balance


def test_retrieved_send_is_expected_at_its_destination(station, retrieve_parcels):
    partner = StationFactory()
    parcel = ParcelFactory(station=station, destination_station=partner)

    retrieve_parcels()

    assert partner.inbound_parcels.get().tracking_code == parcel.tracking_code


def test_second_retrieval_finds_nothing(parcel, retrieve_parcels):
    assert [retrieve_parcels(), retrieve_parcels()] == [1, 0]
