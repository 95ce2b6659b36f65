import csv
from functools import partial

import pytest

from parcel_post.wallet.errors import NothingToExportError, WithdrawalStateError
from parcel_post.wallet.models import PayoutBatch, Withdrawal
from parcel_post.wallet.withdrawals.payout_file import render_payout_file
from parcel_post.wallet.withdrawals.payouts import (
    create_payout_batch,
    mark_withdrawal_failed,
    mark_withdrawal_paid,
)
from tests.concurrency import run_concurrently
from tests.factories import UserFactory, WithdrawalFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def export_batch():
    return partial(create_payout_batch, actor=UserFactory(is_staff=True))


def read_rows(batch):
    return list(csv.DictReader(render_payout_file(batch=batch).splitlines()))


def get_state(withdrawal):
    return Withdrawal.objects.get(pk=withdrawal.pk).state


def test_export_processes_only_withdrawals_to_confirmed_accounts(export_batch):
    confirmed = WithdrawalFactory()
    unconfirmed = WithdrawalFactory(bank_account__holder_check="pending")

    batch = export_batch()

    assert [row["Reference"] for row in read_rows(batch)] == [str(confirmed.pk)]
    assert (get_state(confirmed), get_state(unconfirmed)) == ("processing", "requested")


def test_withdrawal_is_exported_once(export_batch):
    WithdrawalFactory()
    export_batch()

    with pytest.raises(NothingToExportError):
        export_batch()


def test_file_has_all_account_digits_and_amount_in_naira(export_batch):
    withdrawal = WithdrawalFactory(amount=102_410)

    assert read_rows(export_batch()) == [
        {
            "Reference": str(withdrawal.pk),
            "Bank code": "011",
            "Bank": "First Bank",
            "Account number": "0000014579",
            "Account name": "Adeola Pharmacy",
            "Amount": "1024.10",
            "Narration": "Parcel Post earnings",
        }
    ]


@pytest.mark.parametrize(
    ("account_name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+Plus Stores", "'+Plus Stores"),
        ("-Ada", "'-Ada"),
        ("@Home", "'@Home"),
        ('Ọlá "Best", Ltd', 'Ọlá "Best", Ltd'),
    ],
)
def test_account_name_is_exported_as_text(export_batch, account_name, expected_cell):
    WithdrawalFactory(account_name=account_name)

    assert read_rows(export_batch())[0]["Account name"] == expected_cell


def test_later_download_has_same_content(export_batch):
    paid, failed = WithdrawalFactory.create_batch(2)
    batch = export_batch()
    first_content = render_payout_file(batch=batch)

    mark_withdrawal_paid(withdrawal=paid)
    mark_withdrawal_failed(withdrawal=failed, reason="Account closed")

    assert render_payout_file(batch=batch) == first_content


def test_processing_withdrawal_is_marked_paid():
    withdrawal = WithdrawalFactory(state="processing")

    mark_withdrawal_paid(withdrawal=withdrawal)

    assert get_state(withdrawal) == "paid"


def test_history_shows_failure_reason(owner_client, bank_account):
    withdrawal = WithdrawalFactory(bank_account=bank_account, state="processing")

    mark_withdrawal_failed(withdrawal=withdrawal, reason="Account closed")

    [row] = owner_client.get("/withdrawals").json()["results"]
    assert (row["state"], row["failureReason"]) == ("failed", "Account closed")


@pytest.mark.parametrize("state", ["requested", "failed"])
def test_only_processing_withdrawal_can_be_paid(state):
    with pytest.raises(WithdrawalStateError):
        mark_withdrawal_paid(withdrawal=WithdrawalFactory(state=state))


def test_paid_withdrawal_cannot_fail():
    with pytest.raises(WithdrawalStateError):
        mark_withdrawal_failed(withdrawal=WithdrawalFactory(state="paid"), reason="Account closed")


@pytest.mark.django_db(transaction=True)
def test_concurrent_exports_create_one_batch(export_batch):
    WithdrawalFactory.create_batch(3)

    results = run_concurrently(export_batch, export_batch)

    assert {type(result) for result in results} == {PayoutBatch, NothingToExportError}
    assert len(read_rows(PayoutBatch.objects.get())) == 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_paid_and_failed_record_one_result():
    withdrawal = WithdrawalFactory(state="processing")

    results = run_concurrently(
        partial(mark_withdrawal_paid, withdrawal=withdrawal),
        partial(mark_withdrawal_failed, withdrawal=Withdrawal.objects.get(), reason="Closed"),
    )

    assert sum(isinstance(result, WithdrawalStateError) for result in results) == 1
