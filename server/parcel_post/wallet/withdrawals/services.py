from uuid import UUID

from django.conf import settings

from parcel_post.accounts.models import User
from parcel_post.core.money import format_money
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update
from parcel_post.stations.locks import lock_active_station
from parcel_post.stations.models import Station
from parcel_post.wallet import errors
from parcel_post.wallet.bank_accounts.selectors import find_current_account
from parcel_post.wallet.models import BankAccount, Withdrawal
from parcel_post.wallet.selectors import find_open_withdrawal, get_wallet_totals


@atomic_with_retry
def request_withdrawal(
    *, station_id: UUID, actor: User, withdrawal_id: UUID, amount: int
) -> Withdrawal:
    """The app chooses `withdrawal_id`, so a repeated request returns the same withdrawal."""
    station = lock_active_station(station_id)
    if existing := Withdrawal.objects.filter(pk=withdrawal_id).first():
        if (existing.station_id, existing.amount) != (station_id, amount):
            raise errors.WithdrawalIdConflictError
        return existing

    minimum = settings.MINIMUM_WITHDRAWAL_AMOUNT
    if amount < minimum:
        raise errors.BelowMinimumError(f"The minimum withdrawal is {format_money(minimum)}.")
    account = _get_verified_account(station)
    if find_open_withdrawal(station=station):
        raise errors.WithdrawalInProgressError
    available = get_wallet_totals(station=station).available
    if amount > available:
        raise errors.InsufficientBalanceError(f"You have {format_money(available)} available.")

    publish_update(audience_id=station_id, topics=[Topic.WALLET])
    return station.withdrawals.create(
        id=withdrawal_id,
        amount=amount,
        requested_by=actor,
        bank_account=account,
        bank_code=account.bank_code,
        bank_name=account.bank_name,
        account_number=account.account_number,
        account_name=account.account_name,
    )


def _get_verified_account(station: Station) -> BankAccount:
    account = find_current_account(station_id=station.pk)
    if account is None:
        raise errors.BankAccountRequiredError
    if not account.verified:
        raise errors.BankAccountUnverifiedError
    return account
