import pytest
from django.db import IntegrityError

from parcel_post.wallet.bank_accounts.services import confirm_account_holder, reject_account
from parcel_post.wallet.errors import HolderAlreadyCheckedError
from tests.factories import BankAccountFactory, WithdrawalFactory
from tests.sms import get_other_code, read_code

DETAILS = {"bankCode": "011", "accountNumber": "0000014579", "accountName": "Adeola Pharmacy"}
OTHER_NUMBER = "0000000220"
OPAY_CODE = "999992"


@pytest.fixture
def request_code(owner_client):
    return lambda **changes: owner_client.post("/bank-account/request-code", DETAILS | changes)


@pytest.fixture
def save_account(owner_client):
    return lambda code, **changes: owner_client.put(
        "/bank-account", DETAILS | changes | {"code": code}
    )


@pytest.fixture
def get_account(owner_client):
    return lambda: owner_client.get("/bank-account").json()


@pytest.fixture
def change_account(request_code, save_account, owner):
    def request_code_and_save(**changes):
        request_code(**changes)
        return save_account(read_code(owner.phone), **changes).json()

    return request_code_and_save


@pytest.fixture
def code(request_code, owner):
    request_code()
    return read_code(owner.phone)


def test_bank_list_has_commercial_banks_and_wallets(owner_client):
    name_by_code = {bank["code"]: bank["name"] for bank in owner_client.get("/banks").json()}

    assert (name_by_code["011"], name_by_code[OPAY_CODE]) == ("First Bank", "OPay")


@pytest.mark.parametrize(
    ("bank_code", "text", "expected_number"),
    [
        ("011", "0000014579", "0000014579"),
        ("011", "0000000220", "0000000220"),
        ("011", "000 001-4579", "0000014579"),
        (OPAY_CODE, "8030000001", "8030000001"),
    ],
)
def test_valid_account_number_is_saved(
    change_account, get_account, bank_code, text, expected_number
):
    change_account(bankCode=bank_code, accountNumber=text)

    assert get_account()["accountNumber"] == expected_number


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("accountNumber", "0000014578"),
        ("accountNumber", "14579"),
        ("bankCode", "000"),
        ("accountName", " "),
    ],
)
def test_invalid_details_are_refused(request_code, field_name, value):
    assert list(request_code(**{field_name: value}).json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(
    ("account_name", "expected"),
    [
        ("ADEOLA PHARMACY LTD.", True),
        ("Adeola Pharmacy (Nig.) Limited", True),
        ("Adéọlá, Bísí", True),
        ("Adeola", False),
        ("Tunde Adeola", False),
        ("Ltd", False),
    ],
)
def test_account_is_verified_when_name_matches_shop_or_owner(
    change_account, account_name, expected
):
    assert change_account(accountName=account_name)["verified"] is expected


def test_wrong_code_saves_no_account(save_account, get_account, code):
    assert save_account(get_other_code(code)).json()["code"] == "wrong_code"
    assert get_account()["code"] == "bank_account_not_found"


def test_sign_in_code_does_not_change_account(anonymous_client, save_account, owner):
    anonymous_client.post("/auth/request-code", {"identifier": owner.phone})

    assert save_account(read_code(owner.phone)).json()["code"] == "code_expired"


def test_code_confirms_only_account_named_in_its_sms(save_account, code):
    assert save_account(code, accountNumber=OTHER_NUMBER).status_code == 400


def test_second_change_needs_fresh_code(save_account, code):
    save_account(code)

    assert save_account(code, accountName="Bisi Adeola").json()["code"] == "code_expired"


def test_repeated_request_returns_same_account(save_account, code):
    first_response = save_account(code)

    assert save_account(code).json()["id"] == first_response.json()["id"]


@pytest.mark.usefixtures("bank_account")
def test_replacement_of_confirmed_account_needs_new_holder_check(change_account):
    assert change_account(accountNumber=OTHER_NUMBER)["holderCheck"] == "pending"


def test_withdrawal_keeps_details_it_was_requested_with(
    change_account, withdraw_amount, get_wallet, balance, bank_account
):
    withdraw_amount(balance)

    change_account(accountNumber=OTHER_NUMBER)

    assert get_wallet()["openWithdrawal"]["accountNumber"] == bank_account.account_number


def test_confirming_holder_verifies_account(get_account, station):
    account = BankAccountFactory(station=station, verified=False, holder_check="pending")

    confirm_account_holder(account=account)

    assert get_account()["verified"]


def test_rejected_account_is_unverified_with_reason(get_account, station):
    reject_account(
        account=BankAccountFactory(station=station, holder_check="pending"), reason="Other holder"
    )

    account = get_account()
    assert (account["verified"], account["rejectionReason"]) == (False, "Other holder")


@pytest.mark.django_db
def test_rejecting_account_fails_its_withdrawal():
    withdrawal = WithdrawalFactory(bank_account__holder_check="pending")

    reject_account(account=withdrawal.bank_account, reason="Other holder")

    withdrawal.refresh_from_db()
    assert (withdrawal.state, withdrawal.failure_reason) == ("failed", "Other holder")


def test_confirmed_account_cannot_be_rejected(bank_account):
    with pytest.raises(HolderAlreadyCheckedError):
        reject_account(account=bank_account, reason="Other holder")


def test_database_refuses_second_current_account(bank_account):
    with pytest.raises(IntegrityError, match="one_current_account_per_station"):
        BankAccountFactory(station=bank_account.station)
