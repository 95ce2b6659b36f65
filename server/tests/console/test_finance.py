from datetime import datetime

import pytest
from pytest_django.asserts import assertContains

from parcel_post.console.models import CustomerPayments
from parcel_post.wallet.models import PayoutBatch, Withdrawal
from tests.console import pages
from tests.factories import BankAccountFactory, ParcelFactory, WithdrawalFactory

WITHDRAWALS_PATH = pages.get_list_path(Withdrawal)
PAYMENTS_PATH = pages.get_list_path(CustomerPayments)


@pytest.mark.parametrize(
    ("action_name", "expected_result"), [("confirm", "confirmed"), ("reject", "rejected")]
)
def test_holder_check_is_recorded(finance_client, action_name, expected_result):
    account = BankAccountFactory(holder_check="pending")

    pages.run_action(finance_client, account, action_name, reason="Another holder")

    assert account.holder_check == expected_result


def test_export_creates_downloadable_batch(finance_client):
    withdrawal = WithdrawalFactory()

    pages.submit_dialog(finance_client, f"{WITHDRAWALS_PATH}export/")

    response = finance_client.get(pages.get_row_path(PayoutBatch.objects.get(), "file").rstrip("/"))
    assertContains(response, str(withdrawal.pk))


def test_export_without_withdrawals_says_so(finance_client):
    response = pages.submit_dialog(finance_client, f"{WITHDRAWALS_PATH}export/")

    assert pages.read_messages(response) == [
        "No requested withdrawal has a confirmed bank account."
    ]


def test_withdrawal_is_found_by_reference_from_payout_file(finance_client):
    withdrawal, _ = WithdrawalFactory.create_batch(2)

    assert pages.list_rows(finance_client, Withdrawal, q=withdrawal.pk) == [withdrawal]


def test_failed_withdrawal_keeps_reason(finance_client):
    withdrawal = WithdrawalFactory()

    pages.run_action(finance_client, withdrawal, "mark_failed", reason="Account closed")

    assert (withdrawal.state, withdrawal.failure_reason) == ("failed", "Account closed")


def test_bulk_mark_paid_skips_withdrawal_that_was_not_exported(finance_client):
    exported, requested = WithdrawalFactory(state="processing"), WithdrawalFactory()
    fields = {"action": "mark_selected_paid", "_selected_action": [exported.pk, requested.pk]}

    response = finance_client.post(WITHDRAWALS_PATH, fields)

    assert Withdrawal.objects.get(state="paid") == exported
    assert pages.read_messages(response)[-1] == "Mark paid: 1 of 2 done."


def test_customer_payments_are_summed_by_station(finance_client, station, time_machine):
    time_machine.move_to(datetime.fromisoformat("2020-03-02T08:00Z"))
    ParcelFactory(station=station, price=200_000)
    ParcelFactory(station=station, price=50_000, status="cancelled")
    ParcelFactory(station__name="Garba Minimart", price=100_000)

    response = finance_client.get(PAYMENTS_PATH)

    assert response.context["rows"] == [
        ["All stations", 3, "₦3,500.00", "₦500.00", "₦3,000.00"],
        ["Adeola Pharmacy", 2, "₦2,500.00", "₦500.00", "₦2,000.00"],
        ["Garba Minimart", 1, "₦1,000.00", "₦0.00", "₦1,000.00"],
    ]


@pytest.mark.parametrize("last_day", ["2020-03-01", "2021-03-03", "9999-12-31", "soon"])
def test_invalid_payment_period_is_refused(finance_client, last_day):
    response = finance_client.get(PAYMENTS_PATH, {"first_day": "2020-03-02", "last_day": last_day})

    assert list(response.context["form"].errors) == ["last_day"]
