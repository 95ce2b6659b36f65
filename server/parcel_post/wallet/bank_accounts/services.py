from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.accounts.one_time_codes import send_one_time_code, verify_one_time_code
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.stations.locks import lock_active_station, lock_station
from parcel_post.wallet.bank_accounts.banks import get_banks_by_code
from parcel_post.wallet.bank_accounts.name_matching import is_same_name
from parcel_post.wallet.bank_accounts.selectors import find_current_account
from parcel_post.wallet.errors import HolderAlreadyCheckedError
from parcel_post.wallet.models import BankAccount, HolderCheck
from parcel_post.wallet.withdrawals.payouts import mark_withdrawal_failed


def request_bank_account_code(*, owner: User, bank_code: str, account_number: str) -> int:
    """Return the seconds until another code can be requested."""
    return send_one_time_code(
        user=owner,
        purpose=_get_code_purpose(bank_code, account_number),
        action_text=f"send your earnings to the bank account ending in {account_number[-4:]}",
    )


def change_bank_account(*, station_id: UUID, owner: User, code: str, **details: str) -> BankAccount:
    """Replace the account with `details`: bank_code, account_number and account_name.

    A repeated request returns the account, although the first one consumed the code.
    """
    current_account = find_current_account(station_id=station_id)
    if (
        current_account
        and current_account.holder_check != HolderCheck.REJECTED
        and all(getattr(current_account, name) == value for name, value in details.items())
    ):
        return current_account
    purpose = _get_code_purpose(details["bank_code"], details["account_number"])
    verify_one_time_code(auth_subject=owner.auth_subject, purpose=purpose, code=code)
    return _replace_account(station_id=station_id, **details)


@atomic_with_retry
def confirm_account_holder(*, account: BankAccount) -> None:
    _lock_unchecked_account(account)
    account.holder_check = HolderCheck.CONFIRMED
    account.verified = True
    account.save(update_fields=["holder_check", "verified"])
    message = PushMessage("Bank account confirmed", str(account), Topic.WALLET)
    publish_update(audience_id=account.station_id, topics=[Topic.WALLET], message=message)


@atomic_with_retry
def reject_account(*, account: BankAccount, reason: str) -> None:
    _lock_unchecked_account(account)
    account.holder_check = HolderCheck.REJECTED
    account.verified = False
    account.rejection_reason = reason
    account.save(update_fields=["holder_check", "verified", "rejection_reason"])
    for withdrawal in account.withdrawals.filter(is_open=True):
        mark_withdrawal_failed(withdrawal=withdrawal, reason=reason)
    message = PushMessage("Bank account not accepted", reason, Topic.WALLET)
    publish_update(audience_id=account.station_id, topics=[Topic.WALLET], message=message)


@atomic_with_retry
def _replace_account(
    *, station_id: UUID, bank_code: str, account_number: str, account_name: str
) -> BankAccount:
    station = lock_active_station(station_id)
    approved_names = [station.application.shop_name, station.application.owner_name]
    station.bank_accounts.filter(is_current=True).update(replaced_at=timezone.now())
    publish_update(audience_id=station_id, topics=[Topic.WALLET])
    return station.bank_accounts.create(
        bank_code=bank_code,
        bank_name=get_banks_by_code()[bank_code].name,
        account_number=account_number,
        account_name=account_name,
        verified=any(is_same_name(account_name, name) for name in approved_names),
    )


def _get_code_purpose(bank_code: str, account_number: str) -> str:
    return f"bank-account:{bank_code}:{account_number}"


def _lock_unchecked_account(account: BankAccount) -> None:
    lock_station(account.station_id)
    account.refresh_from_db()
    if account.holder_check != HolderCheck.PENDING:
        raise HolderAlreadyCheckedError
