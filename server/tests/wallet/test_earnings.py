from datetime import datetime

import pytest

from tests.factories import ParcelFactory


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2026-03-02T20:00Z"))


@pytest.fixture
def create_earning(station):
    return lambda local_time, amount, **fields: (
        ParcelFactory(
            station=station,
            created_at=datetime.fromisoformat(f"{local_time}+01:00"),
            earning_amount=amount,
            **fields,
        ).earning
    )


@pytest.fixture
def list_earnings(owner_client):
    return lambda period: owner_client.get("/earnings", {"period": period}).json()["results"]


@pytest.fixture
def get_bars(owner_client):
    return lambda period: owner_client.get("/earnings/chart", {"period": period}).json()


@pytest.fixture
def _create_history(create_earning):
    create_earning("2025-03-02T23:59", 32)
    create_earning("2026-02-23T23:59", 16)
    create_earning("2026-03-01T00:30", 8)
    create_earning("2026-03-02T00:00", 4)
    create_earning("2026-03-02T02:59", 2)
    create_earning("2026-03-02T03:00", 1)


def test_earning_row_names_its_parcel(create_earning, list_earnings):
    earning = create_earning("2026-03-02T09:00", 15_000, status="returned")

    assert list_earnings("day") == [
        {
            "id": str(earning.pk),
            "parcelId": str(earning.parcel_id),
            "trackingCode": earning.parcel.tracking_code,
            "kind": "receive_fee",
            "amount": 15_000,
            "state": "reversed",
            "createdAt": "2026-03-02T09:00:00+01:00",
        }
    ]


@pytest.mark.usefixtures("_create_history")
@pytest.mark.parametrize(
    ("period", "expected_amounts"),
    [("day", [1, 2, 4]), ("week", [1, 2, 4, 8]), ("year", [1, 2, 4, 8, 16])],
)
def test_earnings_of_period_are_listed_newest_first(list_earnings, period, expected_amounts):
    assert [earning["amount"] for earning in list_earnings(period)] == expected_amounts


@pytest.mark.parametrize(
    ("period", "expected_count"), [("day", 8), ("week", 7), ("month", 30), ("year", 13)]
)
def test_chart_has_zero_bar_for_each_empty_interval(get_bars, period, expected_count):
    assert [bar["amount"] for bar in get_bars(period)] == [0] * expected_count


@pytest.mark.usefixtures("_create_history")
@pytest.mark.parametrize(
    ("period", "expected_amounts"),
    [
        ("day", {"2026-03-02T00:00:00+01:00": 6, "2026-03-02T03:00:00+01:00": 1}),
        ("week", {"2026-03-01T00:00:00+01:00": 8, "2026-03-02T00:00:00+01:00": 7}),
        ("year", {"2026-02-01T00:00:00+01:00": 16, "2026-03-01T00:00:00+01:00": 15}),
    ],
)
def test_chart_groups_earnings_by_local_time(get_bars, period, expected_amounts):
    amounts = {bar["startsAt"]: bar["amount"] for bar in get_bars(period) if bar["amount"]}

    assert amounts == expected_amounts


def test_chart_excludes_reversed_earnings(create_earning, get_bars):
    create_earning("2026-03-02T09:00", 200, status="cancelled")

    assert sum(bar["amount"] for bar in get_bars("day")) == 0
