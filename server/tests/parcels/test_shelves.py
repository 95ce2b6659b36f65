import pytest

from tests.factories import ParcelFactory

DEFAULT_LABELS = ["A1", "A2", "B1", "B2"]


@pytest.fixture
def list_labels(counter):
    return lambda: [shelf["label"] for shelf in counter.get_json("/shelves")]


@pytest.fixture
def move_parcel(owner_client):
    return lambda parcel, label: owner_client.put(f"/parcels/{parcel.pk}/shelf", {"label": label})


def test_added_shelf_is_listed_in_natural_order(counter, list_labels):
    counter.post_json("/shelves", label="A10")

    assert list_labels() == ["A1", "A2", "A10", "B1", "B2"]


def test_existing_label_returns_that_shelf(counter, list_labels):
    assert counter.post_json("/shelves", label=" a1 ") == {"label": "A1"}
    assert list_labels() == DEFAULT_LABELS


@pytest.mark.parametrize("label", [" ", "Back room"])
def test_blank_or_long_label_is_refused(counter, label):
    assert list(counter.post_json("/shelves", label=label)["fieldErrors"]) == ["label"]


def test_station_has_at_most_sixty_shelves(counter, station, list_labels):
    for index in range(len(DEFAULT_LABELS), 60):
        station.shelves.create(label=f"C{index}")

    assert counter.post_json("/shelves", label="D1")["code"] == "shelf_limit"
    assert len(list_labels()) == 60


def test_moved_parcel_counts_on_its_new_shelf(counter, move_parcel):
    move_parcel(counter.receive_parcel(), "A1")

    counts = {shelf["label"]: shelf["parcelCount"] for shelf in counter.get_json("/shelves")}
    assert counts == {"A1": 1, "A2": 0, "B1": 0, "B2": 0}


def test_parcel_cannot_move_to_shelf_of_another_station(counter, partner_counter, move_parcel):
    partner_counter.post_json("/shelves", label="Z9")

    assert move_parcel(counter.receive_parcel(), "Z9").json()["code"] == "shelf_not_found"


def test_collected_parcel_cannot_be_moved(station, move_parcel):
    parcel = ParcelFactory(station=station, status="collected")

    assert move_parcel(parcel, "A1").json()["code"] == "parcel_not_on_shelf"


def test_parcels_in_shop_are_listed_oldest_first(counter, station):
    stored_parcels = [
        ParcelFactory(station=station, status="returned", shelf="B1"),
        ParcelFactory(station=station, status="at_station", shelf="A1"),
        ParcelFactory(station=station, status="booked"),
    ]
    ParcelFactory(station=station, status="in_transit")

    tracking_codes = counter.list_tracking_codes("/stored-parcels")

    assert tracking_codes == [parcel.tracking_code for parcel in stored_parcels]


def test_stored_parcels_are_filtered_by_shelf(counter, station):
    parcel = ParcelFactory(station=station, status="at_station", shelf="A1")
    ParcelFactory(station=station, status="at_station", shelf="A2")

    assert counter.list_tracking_codes("/stored-parcels", shelf="A1") == [parcel.tracking_code]
