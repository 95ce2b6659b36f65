"""Finance's writes: export withdrawals to the bank, then record each result."""

from parcel_post.accounts.models import User
from parcel_post.core.money import format_money
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.stations.locks import lock_station, lock_stations
from parcel_post.wallet.errors import NothingToExportError, WithdrawalStateError
from parcel_post.wallet.models import HolderCheck, PayoutBatch, Withdrawal, WithdrawalState


@atomic_with_retry
def create_payout_batch(*, actor: User) -> PayoutBatch:
    """Move every requested withdrawal to a confirmed account into a new batch."""
    exportable = Withdrawal.objects.filter(
        state=WithdrawalState.REQUESTED, bank_account__holder_check=HolderCheck.CONFIRMED
    )
    stations = lock_stations(exportable.values_list("station_id", flat=True))
    batch = PayoutBatch.objects.create(created_by=actor)
    exported_count = exportable.filter(station_id__in=stations).update(
        state=WithdrawalState.PROCESSING, batch=batch
    )
    if exported_count == 0:
        raise NothingToExportError
    for station_id in stations:
        publish_update(audience_id=station_id, topics=[Topic.WALLET])
    return batch


@atomic_with_retry
def mark_withdrawal_paid(*, withdrawal: Withdrawal) -> None:
    lock_station(withdrawal.station_id)
    withdrawal.refresh_from_db()
    if withdrawal.state != WithdrawalState.PROCESSING:
        raise WithdrawalStateError(f"{withdrawal} is {withdrawal.state}, not processing.")
    withdrawal.state = WithdrawalState.PAID
    withdrawal.save(update_fields=["state"])
    _announce_result(withdrawal, "Withdrawal paid", str(withdrawal))


@atomic_with_retry
def mark_withdrawal_failed(*, withdrawal: Withdrawal, reason: str) -> None:
    lock_station(withdrawal.station_id)
    withdrawal.refresh_from_db()
    if not withdrawal.is_open:
        raise WithdrawalStateError(f"{withdrawal} is already {withdrawal.state}.")
    withdrawal.state = WithdrawalState.FAILED
    withdrawal.failure_reason = reason
    withdrawal.save(update_fields=["state", "failure_reason"])
    body = f"{format_money(withdrawal.amount)} is back in your balance."
    _announce_result(withdrawal, "Withdrawal failed", body)


def _announce_result(withdrawal: Withdrawal, title: str, body: str) -> None:
    message = PushMessage(title, body, Topic.WALLET)
    publish_update(audience_id=withdrawal.station_id, topics=[Topic.WALLET], message=message)
