import pytest
from pytest_django.asserts import assertContains, assertNotContains

from parcel_post.core.credentials import hash_token
from parcel_post.dispatch.models import Courier, PlatformKey, Rider
from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.notifications.models import OutboxMessage
from parcel_post.notifications.services import queue_message
from parcel_post.parcels.models import InsurancePolicy, Parcel, Pickup, Tariff, UnknownParcelReport
from tests.console.pages import get_list_path, get_row_path, list_rows, run_action, submit_dialog
from tests.factories import ParcelFactory, RiderFactory


@pytest.fixture
def pickup(db):
    RiderFactory()
    return schedule_pickup(station_id=ParcelFactory().station_id)


@pytest.fixture
def message(db):
    queue_message(recipient="08165550119", subject="Collection code", body="004217 is your code")
    return OutboxMessage.objects.get()


@pytest.mark.parametrize(
    ("rider_fields", "is_accepted"),
    [({}, True), ({"state_code": "KN"}, False), ({"active": False}, False)],
)
def test_pickup_is_reassigned_only_to_active_rider_in_its_state(
    dispatcher_client, pickup, rider_fields, is_accepted
):
    rider = RiderFactory(**rider_fields)

    run_action(dispatcher_client, pickup, "reassign", rider=rider.pk)

    assert (pickup.rider == rider) == is_accepted


def test_cancelling_pickup_returns_to_list(dispatcher_client, pickup):
    response = submit_dialog(dispatcher_client, get_row_path(pickup, "cancel"))

    assert response["HX-Redirect"] == get_list_path(Pickup)


def test_rider_phone_is_normalized(dispatcher_client):
    fields = {"name": "Kunle Ajayi", "phone": "+234 912 000 0001", "state_code": "LA"}

    dispatcher_client.post(f"{get_list_path(Rider)}add/", fields)

    assert Rider.objects.get().phone == "09120000001"


@pytest.mark.parametrize("search_text", ["pp-osm2 6hxf", "+234 912 000 0001"])
def test_parcel_is_found_by_code_or_phone(dispatcher_client, search_text):
    ParcelFactory()
    parcel = ParcelFactory(tracking_code="PP0SM26HXF", recipient_phone="09120000001")

    assert list_rows(dispatcher_client, Parcel, q=search_text) == [parcel]


def test_repeated_mark_delivered_is_recorded_once(dispatcher_client):
    parcel = ParcelFactory(status="in_transit")

    for _ in range(2):
        run_action(dispatcher_client, parcel, "mark_delivered")

    assert parcel.events.filter(status="delivered").count() == 1


def test_resolved_report_leaves_queue(dispatcher_client, station, owner):
    report, other_report = [
        station.unknown_parcel_reports.create(scanned_text=text, reported_by=owner)
        for text in ["X-1", "X-2"]
    ]

    run_action(dispatcher_client, report, "resolve", resolution="Another company's parcel")

    assert list_rows(dispatcher_client, UnknownParcelReport, queue="open") == [other_report]


def test_tariff_is_edited_in_naira(dispatcher_client):
    tariff = Tariff.objects.first()
    fields = {"base_price": "₦1,024.10", "included_weight_kg": 2, "price_per_extra_kg": "0"}

    dispatcher_client.post(get_row_path(tariff), fields)

    tariff.refresh_from_db()
    assert (tariff.base_price, tariff.price_per_extra_kg) == (102410, 0)


def test_insurance_limit_is_edited_in_naira(dispatcher_client):
    dispatcher_client.post(get_row_path(InsurancePolicy.objects.get()), {"cover_limit": "50,000"})

    assert InsurancePolicy.objects.get().cover_limit == 5_000_000


def test_new_platform_key_is_shown_only_once(dispatcher_client):
    courier = Courier.objects.create(name="Swift Couriers")

    response = dispatcher_client.post(
        f"{get_list_path(PlatformKey)}issue/", {"courier": courier.pk}
    )

    key = response.context["key"]
    platform_key = courier.keys.get(digest=hash_token(key))
    assertContains(response, key)
    assertNotContains(dispatcher_client.get(get_row_path(platform_key)), key)


@pytest.mark.parametrize("get_path", [get_list_path, get_row_path])
def test_message_is_shown_without_its_code(superuser_client, message, get_path):
    response = superuser_client.get(get_path(message))

    assertContains(response, message.recipient)
    assertNotContains(response, "004217")
    assertNotContains(response, message.encrypted_body)


@pytest.mark.parametrize(("state", "expected_count"), [("failed", 0), ("pending", 1)])
def test_only_failed_message_can_be_deleted(dispatcher_client, message, state, expected_count):
    OutboxMessage.objects.update(state=state)

    dispatcher_client.post(get_row_path(message, "delete"), {"post": "yes"})

    assert OutboxMessage.objects.count() == expected_count
