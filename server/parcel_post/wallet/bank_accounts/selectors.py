from uuid import UUID

from django.db.models import Q, QuerySet

from parcel_post.wallet.models import BankAccount, HolderCheck, Withdrawal


def find_current_account(*, station_id: UUID) -> BankAccount | None:
    return BankAccount.objects.filter(station_id=station_id, is_current=True).first()


def get_accounts_to_check() -> QuerySet[BankAccount]:
    """Return unchecked accounts that are current, or that an open withdrawal still waits for."""
    awaited_ids = Withdrawal.objects.filter(is_open=True).values("bank_account")
    return BankAccount.objects.filter(
        Q(is_current=True) | Q(pk__in=awaited_ids), holder_check=HolderCheck.PENDING
    )
