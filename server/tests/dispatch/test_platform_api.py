from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from parcel_post.dispatch.models import Courier, PlatformKey
from parcel_post.dispatch.platform_api.keys import issue_platform_key, revoke_platform_key
from parcel_post.parcels.models import InboundParcel, InsurancePolicy
from tests.concurrency import run_concurrently
from tests.factories import ParcelFactory, StationFactory
from tests.parcels.counter import SHIPMENT

PATHS = ["/platform/inbound-parcels", "/platform/deliveries"]


def post_with_key(path, key, body=None):
    return APIClient().post(path, body, HTTP_AUTHORIZATION=f"Bearer {key}")


@pytest.fixture
def key(courier):
    return issue_platform_key(courier=courier)


@pytest.fixture
def announce_parcel(key, station):
    body = SHIPMENT | {"externalReference": "SW-1001", "stationId": station.pk}
    return lambda key=key, **changes: post_with_key(
        "/platform/inbound-parcels", key, body | changes
    )


@pytest.fixture
def record_delivery(key):
    return lambda code: post_with_key("/platform/deliveries", key, {"trackingCode": code})


@pytest.mark.parametrize("path", PATHS)
def test_request_without_platform_key_is_refused(anonymous_client, owner_client, path):
    assert anonymous_client.post(path).status_code == 401
    assert owner_client.post(path).status_code == 401
    assert post_with_key(path, "unknown").status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_revoked_key_is_refused(key, path):
    revoke_platform_key(platform_key=PlatformKey.objects.get())

    assert post_with_key(path, key).status_code == 401


def test_platform_key_does_not_open_station_routes(key):
    assert post_with_key("/quotes", key).status_code == 401


def test_key_is_stored_as_digest(key):
    assert key not in str(PlatformKey.objects.values().get())


def test_announced_parcel_can_be_received(announce_parcel, counter):
    tracking_code = announce_parcel().json()["trackingCode"]

    assert counter.scan_inbound(tracking_code)["parcel"]["status"] == "at_station"


def test_cover_is_capped_by_insurance_limit(announce_parcel):
    InsurancePolicy.objects.update(cover_limit=5000)

    assert announce_parcel(declaredValue=5001).json()["insuredAmount"] == 5000


def test_repeated_announcement_returns_same_parcel(announce_parcel):
    first, second = announce_parcel(), announce_parcel()

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json() == second.json()


def test_reference_with_other_details_is_conflict(announce_parcel):
    announce_parcel()

    response = announce_parcel(recipientName="Musa Bello")

    assert (response.status_code, response.json()["code"]) == (409, "reference_conflict")


def test_two_couriers_can_use_same_reference(announce_parcel):
    other_key = issue_platform_key(courier=Courier.objects.create(name="Eko Express"))
    announce_parcel()

    assert announce_parcel(other_key).status_code == 201


@pytest.mark.parametrize("get_station_id", [uuid4, lambda: StationFactory(active=False).pk])
def test_unknown_or_inactive_station_is_conflict(announce_parcel, get_station_id):
    response = announce_parcel(stationId=get_station_id())

    assert (response.status_code, response.json()["code"]) == (409, "destination_unavailable")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("externalReference", ""),
        ("externalReference", "x" * 65),
        ("stationId", "Adeola Pharmacy"),
        ("recipientPhone", "0912000000"),
        ("weightKg", 30.001),
        ("declaredValue", -1),
    ],
)
def test_invalid_field_is_named(announce_parcel, field_name, value):
    assert list(announce_parcel(**{field_name: value}).json()["fieldErrors"]) == [field_name]


@pytest.mark.django_db(transaction=True)
def test_concurrent_announcements_create_one_parcel(announce_parcel):
    responses = run_concurrently(*[announce_parcel] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert InboundParcel.objects.count() == 1


def test_repeated_delivery_is_recorded_once(record_delivery):
    parcel = ParcelFactory(status="in_transit")

    bodies = [record_delivery(parcel.tracking_code).json() for _ in range(2)]

    assert bodies == [{"trackingCode": parcel.tracking_code, "status": "delivered"}] * 2
    assert parcel.events.filter(status="delivered").count() == 1


@pytest.mark.parametrize("status", ["booked", "handed_off", "cancelled"])
def test_delivery_of_send_that_is_not_in_transit_is_conflict(record_delivery, status):
    response = record_delivery(ParcelFactory(status=status).tracking_code)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


def test_delivery_of_received_parcel_is_not_found(record_delivery):
    response = record_delivery(ParcelFactory(status="at_station").tracking_code)

    assert (response.status_code, response.json()["code"]) == (404, "parcel_not_found")
