from django.conf import settings
from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel, create_unique_flag
from parcel_post.core.money import format_money
from parcel_post.wallet.models.bank_account import BankAccount, BankDetails


class WithdrawalState(models.TextChoices):
    REQUESTED = "requested"
    PROCESSING = "processing"
    PAID = "paid"
    FAILED = "failed"


class PayoutBatch(models.Model):
    """The withdrawals of one export to the bank."""

    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "payout batches"

    def __str__(self) -> str:
        return f"Batch {self.pk}"


class Withdrawal(UuidModel, BankDetails):
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="withdrawals")
    bank_account = models.ForeignKey(BankAccount, models.PROTECT, related_name="withdrawals")
    batch = models.ForeignKey(
        PayoutBatch, models.PROTECT, null=True, blank=True, related_name="withdrawals"
    )
    amount = models.BigIntegerField()
    state = models.CharField(
        max_length=10, choices=WithdrawalState, default=WithdrawalState.REQUESTED
    )
    failure_reason = models.CharField(max_length=200, blank=True)
    requested_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    requested_at = models.DateTimeField(default=timezone.now)
    is_open = create_unique_flag(
        models.Q(state__in=[WithdrawalState.REQUESTED, WithdrawalState.PROCESSING])
    )

    class Meta:
        indexes = [
            models.Index(fields=["station", "requested_at"], name="withdrawal_history"),
            models.Index(fields=["state", "requested_at"], name="withdrawal_queue"),
            models.Index(fields=["requested_at"], name="withdrawal_requested"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["station", "is_open"], name="one_open_withdrawal_per_station"
            ),
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="withdrawal_positive"),
        ]

    def __str__(self) -> str:
        return f"{format_money(self.amount)} to {self.account_name}"
