from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel, create_unique_flag


class HolderCheck(models.TextChoices):
    """Finance's check, with its bank, of who holds an account."""

    PENDING = "pending"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class BankDetails(models.Model):
    bank_code = models.CharField(max_length=10)
    bank_name = models.CharField(max_length=80)
    account_number = models.CharField(max_length=10)
    account_name = models.CharField(max_length=100)

    class Meta:
        abstract = True


class BankAccount(UuidModel, BankDetails):
    """An immutable set of bank details. A change adds a row and sets the old one's replaced_at."""

    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="bank_accounts")
    verified = models.BooleanField(default=False)
    holder_check = models.CharField(max_length=9, choices=HolderCheck, default=HolderCheck.PENDING)
    rejection_reason = models.CharField(max_length=200, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    replaced_at = models.DateTimeField(null=True, blank=True)
    is_current = create_unique_flag(models.Q(replaced_at=None))

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["station", "is_current"], name="one_current_account_per_station"
            )
        ]

    def __str__(self) -> str:
        return f"{self.account_name}, {self.bank_name}"
