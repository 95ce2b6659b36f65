import pytest

from tests.factories import ParcelFactory, WithdrawalFactory


def test_new_station_has_zero_wallet(get_wallet):
    assert get_wallet() == {
        "available": 0,
        "pending": 0,
        "lifetime": 0,
        "minimumWithdrawal": 1000,
        "openWithdrawal": None,
    }


@pytest.mark.parametrize(
    ("status", "expected_pending", "expected_available", "expected_lifetime"),
    [
        ("booked", 200, 0, 200),
        ("handed_off", 200, 0, 200),
        ("in_transit", 0, 200, 200),
        ("delivered", 0, 200, 200),
        ("cancelled", 0, 0, 0),
        ("at_station", 200, 0, 200),
        ("collected", 0, 200, 200),
        ("returned", 0, 0, 0),
    ],
)
def test_parcel_status_decides_where_its_earning_counts(
    get_wallet, station, status, expected_pending, expected_available, expected_lifetime
):
    ParcelFactory(station=station, status=status, earning_amount=200)

    wallet = get_wallet()

    assert wallet["pending"] == expected_pending
    assert wallet["available"] == expected_available
    assert wallet["lifetime"] == expected_lifetime


@pytest.mark.parametrize(
    ("state", "expected_deduction"),
    [("requested", 1000), ("processing", 1000), ("paid", 1000), ("failed", 0)],
)
def test_withdrawal_reduces_only_available_balance(
    get_wallet, balance, bank_account, state, expected_deduction
):
    WithdrawalFactory(bank_account=bank_account, amount=1000, state=state)

    wallet = get_wallet()

    assert (wallet["available"], wallet["lifetime"]) == (balance - expected_deduction, balance)


def test_other_stations_do_not_affect_balance(get_wallet, balance):
    ParcelFactory(status="collected")
    WithdrawalFactory()

    assert get_wallet()["available"] == balance
