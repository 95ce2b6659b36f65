from uuid import uuid4

import pytest

from tests.factories import BankAccountFactory, ParcelFactory


@pytest.fixture
def get_wallet(owner_client):
    return lambda: owner_client.get("/wallet").json()


@pytest.fixture
def balance(station):
    return ParcelFactory(station=station, status="collected", earning_amount=3000).earning.amount


@pytest.fixture
def bank_account(station):
    return BankAccountFactory(station=station)


@pytest.fixture
def withdraw_amount(owner_client):
    return lambda amount, withdrawal_id=None: owner_client.post(
        "/withdrawals", {"id": withdrawal_id or uuid4(), "amount": amount}
    )
