from collections import Counter
from uuid import uuid4

import pytest
from django.db import IntegrityError

from parcel_post.wallet.errors import WithdrawalInProgressError
from parcel_post.wallet.models import BankAccount, Withdrawal
from parcel_post.wallet.withdrawals.services import request_withdrawal
from tests.concurrency import run_concurrently
from tests.factories import ParcelFactory, WithdrawalFactory

pytestmark = pytest.mark.usefixtures("balance", "bank_account")


@pytest.fixture
def list_withdrawals(owner_client):
    return lambda: [
        (withdrawal["amount"], withdrawal["state"])
        for withdrawal in owner_client.get("/withdrawals").json()["results"]
    ]


@pytest.mark.parametrize("amount", [0, 500, 999])
def test_amount_below_minimum_is_refused(withdraw_amount, amount):
    assert withdraw_amount(amount).json() == {
        "code": "below_minimum",
        "message": "The minimum withdrawal is ₦10.00.",
    }


def test_minimum_follows_setting(withdraw_amount, settings):
    settings.MINIMUM_WITHDRAWAL_AMOUNT = 2500

    assert withdraw_amount(2000).json()["message"] == "The minimum withdrawal is ₦25.00."


@pytest.mark.parametrize(("amount", "expected_balance"), [(1000, 2000), (3000, 0)])
def test_withdrawal_is_listed_as_requested_and_reduces_balance(
    withdraw_amount, list_withdrawals, get_wallet, amount, expected_balance
):
    withdraw_amount(amount)

    assert list_withdrawals() == [(amount, "requested")]
    assert get_wallet()["available"] == expected_balance


def test_pending_earnings_cannot_be_withdrawn(withdraw_amount, station, balance):
    ParcelFactory(station=station, status="booked")

    assert withdraw_amount(balance + 1).json() == {
        "code": "insufficient_balance",
        "message": "You have ₦30.00 available.",
    }


def test_bank_account_is_required(withdraw_amount, bank_account):
    bank_account.delete()

    assert withdraw_amount(1000).json()["code"] == "bank_account_required"


def test_unverified_account_is_refused(withdraw_amount):
    BankAccount.objects.update(verified=False, holder_check="pending")

    assert withdraw_amount(1000).json()["code"] == "bank_account_unverified"


@pytest.mark.parametrize("state", ["requested", "processing"])
def test_open_withdrawal_blocks_another(withdraw_amount, bank_account, state):
    WithdrawalFactory(bank_account=bank_account, amount=1000, state=state)

    assert withdraw_amount(1000).json()["code"] == "withdrawal_in_progress"


@pytest.mark.parametrize("state", ["paid", "failed"])
def test_closed_withdrawal_allows_another(withdraw_amount, list_withdrawals, bank_account, state):
    WithdrawalFactory(bank_account=bank_account, amount=1000, state=state)

    withdraw_amount(2000)

    assert list_withdrawals() == [(2000, "requested"), (1000, state)]


def test_repeated_request_returns_same_withdrawal(withdraw_amount, balance):
    withdrawal = withdraw_amount(balance).json()

    assert withdraw_amount(balance, withdrawal["id"]).json() == withdrawal


def test_same_id_with_other_amount_is_refused(withdraw_amount):
    withdrawal = withdraw_amount(1000).json()

    assert withdraw_amount(2000, withdrawal["id"]).json()["code"] == "withdrawal_id_conflict"


def test_id_used_by_another_station_is_refused(withdraw_amount):
    withdrawal = WithdrawalFactory(amount=1000)

    assert withdraw_amount(1000, withdrawal.pk).json()["code"] == "withdrawal_id_conflict"


@pytest.mark.parametrize("state", ["requested", "processing"])
def test_database_refuses_second_open_withdrawal(bank_account, state):
    WithdrawalFactory(bank_account=bank_account, state=state)

    with pytest.raises(IntegrityError, match="one_open_withdrawal_per_station"):
        WithdrawalFactory(bank_account=bank_account)


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_requests_create_one_withdrawal(get_wallet, station, owner, balance):
    def withdraw_balance():
        return request_withdrawal(
            station_id=station.pk, actor=owner, withdrawal_id=uuid4(), amount=balance
        )

    results = run_concurrently(*[withdraw_balance] * 20)

    assert Counter(map(type, results)) == {Withdrawal: 1, WithdrawalInProgressError: 19}
    assert get_wallet()["available"] == 0
