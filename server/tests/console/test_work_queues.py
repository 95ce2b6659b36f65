from datetime import timedelta

import pytest
from django.utils import timezone

from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.notifications.models import OutboxMessage
from tests import factories


@pytest.fixture
def read_queue(superuser_client):
    """Follow a tile of the first page, whose count must equal the length of its list."""

    def follow_tile(title):
        tiles = superuser_client.get("/console/").context["work_queues"]
        [tile] = [tile for tile in tiles if tile["title"] == title]
        rows = list(superuser_client.get(tile["url"]).context["cl"].result_list)
        assert tile["count"] == len(rows)
        return rows

    return follow_tile


def test_first_page_shows_only_work_of_own_group(finance_client):
    tiles = finance_client.get("/console/").context["work_queues"]

    assert [tile["title"] for tile in tiles] == ["Bank accounts to confirm", "Withdrawals to pay"]


@pytest.mark.parametrize(
    ("title", "create_row", "field_name", "open_value", "closed_value"),
    [
        ("Applications to review", factories.ApplicationFactory, "status", "in_review", "declined"),
        (
            "Bank accounts to confirm",
            factories.BankAccountFactory,
            "holder_check",
            "pending",
            "confirmed",
        ),
        ("Withdrawals to pay", factories.WithdrawalFactory, "state", "processing", "paid"),
    ],
)
def test_queue_omits_closed_rows(
    read_queue, title, create_row, field_name, open_value, closed_value
):
    open_row = create_row(**{field_name: open_value})
    create_row(**{field_name: closed_value})

    assert read_queue(title) == [open_row]


def test_station_with_parcels_and_no_rider_is_queued(read_queue):
    factories.RiderFactory(state_code="LA")
    factories.ParcelFactory(station__state_code="LA")
    factories.StationFactory(state_code="KN")
    parcel = factories.ParcelFactory(station__state_code="KN")

    assert read_queue("Stations with no rider") == [parcel.station]


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(110, 0), (130, 1)])
def test_pickup_is_overdue_after_two_hours(read_queue, time_machine, delay_minutes, expected_count):
    factories.RiderFactory()
    pickup = schedule_pickup(station_id=factories.ParcelFactory().station_id)

    time_machine.move_to(pickup.scheduled_for + timedelta(minutes=delay_minutes))

    assert len(read_queue("Overdue pickups")) == expected_count


def test_send_to_inactive_station_is_queued(read_queue, station):
    inactive_station = factories.StationFactory(active=False)
    factories.ParcelFactory(status="in_transit", destination_station=station)
    parcel = factories.ParcelFactory(status="in_transit", destination_station=inactive_station)

    assert read_queue("Sends to inactive stations") == [parcel]


def test_message_is_queued_after_first_failed_attempt(read_queue):
    OutboxMessage.objects.create(expires_at=timezone.now())
    failed_message = OutboxMessage.objects.create(expires_at=timezone.now(), attempt_count=1)

    assert read_queue("Failed messages") == [failed_message]
