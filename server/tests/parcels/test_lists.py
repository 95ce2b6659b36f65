from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from parcel_post.parcels.models import ParcelStatus
from tests.factories import ParcelFactory


@pytest.fixture
def _create_parcel_per_status(station):
    for status in ParcelStatus:
        ParcelFactory(station=station, status=status)


@pytest.mark.usefixtures("_create_parcel_per_status")
@pytest.mark.parametrize(
    ("query", "expected_statuses"),
    [
        ({"tab": "in_progress"}, {"booked", "handed_off", "in_transit", "at_station"}),
        ({"tab": "completed"}, {"delivered", "collected"}),
        ({"tab": "cancelled"}, {"cancelled", "returned"}),
        ({"status": "at_station", "q": ""}, {"at_station"}),
    ],
)
def test_list_is_filtered_by_tab_or_status(counter, query, expected_statuses):
    parcels = counter.get_json("/parcels", **query)["results"]

    assert {parcel["status"] for parcel in parcels} == expected_statuses


@pytest.mark.usefixtures("_create_parcel_per_status")
def test_counts_cover_own_parcels_created_in_period(counter, station, partner):
    ParcelFactory(station=station, created_at=timezone.now() - timedelta(days=1))
    ParcelFactory(station=partner)

    counts = counter.get_json("/parcels/counts", period="day")

    assert counts == {"inProgress": 4, "completed": 2, "cancelled": 2}


def test_parcel_from_before_local_midnight_is_in_week_but_not_day(counter, station):
    sunday, monday = (
        ParcelFactory(station=station, created_at=datetime.fromisoformat(time)).tracking_code
        for time in ["2026-03-01T22:30Z", "2026-03-01T23:30Z"]
    )

    assert counter.list_tracking_codes(period="day") == [monday]
    assert counter.list_tracking_codes(period="week") == [monday, sunday]


@pytest.mark.parametrize("parameter", ["period", "tab", "status"])
def test_unknown_filter_value_is_refused(counter, parameter):
    assert list(counter.get_json("/parcels", **{parameter: "other"})["fieldErrors"]) == [parameter]


@pytest.fixture
def searched_parcel(station):
    """A two-year-old parcel, beside a parcel that shares none of its details."""
    ParcelFactory(station=station)
    return ParcelFactory(
        station=station,
        tracking_code="PP0SM26HXF",
        sender_phone="08030000002",
        recipient_name="Ọlá Bello",
        recipient_phone="09120004217",
        created_at=timezone.now() - timedelta(days=730),
    )


@pytest.mark.parametrize(
    "text",
    ["pp-0sm2 6hxf", "PPOSM26HXF", "ppos", "+234 912 000 4217", "4217", "08030000002", "ola"],
)
def test_search_matches_code_phone_or_name(counter, searched_parcel, text):
    assert counter.list_tracking_codes(q=text) == [searched_parcel.tracking_code]


@pytest.mark.parametrize("text", ["091", "0912", "0912 0", "0912000421", "09120004217"])
def test_search_keeps_matching_while_phone_is_typed(counter, searched_parcel, text):
    assert counter.list_tracking_codes(q=text) == [searched_parcel.tracking_code]


def test_search_of_waiting_parcels_matches_surname(counter, station):
    parcel = ParcelFactory(station=station, status="at_station", recipient_name="Ada Ọlá")

    assert counter.list_tracking_codes(status="at_station", q="ola") == [parcel.tracking_code]


@pytest.mark.usefixtures("searched_parcel")
@pytest.mark.parametrize("text", ["PP99999999", "9999", "%", "_"])
def test_unrelated_text_matches_nothing(counter, text):
    assert counter.list_tracking_codes(q=text) == []


def test_search_excludes_other_stations(partner_counter, searched_parcel):
    assert partner_counter.list_tracking_codes(q=searched_parcel.recipient_phone) == []


def test_new_parcel_does_not_shift_next_page(counter, station):
    oldest, *_ = ParcelFactory.create_batch(21, station=station)
    cursor = counter.get_json("/parcels")["nextCursor"]

    ParcelFactory(station=station)

    assert counter.list_tracking_codes(cursor=cursor) == [oldest.tracking_code]


def test_pages_list_parcels_with_equal_timestamps_once(counter, station):
    parcels = ParcelFactory.create_batch(25, station=station, created_at=timezone.now())

    first_page = counter.get_json("/parcels", tab="in_progress")
    last_page = counter.get_json("/parcels", tab="in_progress", cursor=first_page["nextCursor"])

    listed_ids = [parcel["id"] for parcel in first_page["results"] + last_page["results"]]
    assert sorted(listed_ids) == sorted(str(parcel.pk) for parcel in parcels)
    assert last_page["nextCursor"] is None
