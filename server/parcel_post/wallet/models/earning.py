from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel


class EarningKind(models.TextChoices):
    SEND_COMMISSION = "send_commission", "Send commission"
    RECEIVE_FEE = "receive_fee", "Receive fee"


class EarningState(models.TextChoices):
    PENDING = "pending"
    AVAILABLE = "available"
    REVERSED = "reversed"


class Earning(UuidModel):
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="earnings")
    parcel = models.OneToOneField("parcels.Parcel", models.PROTECT, related_name="earning")
    kind = models.CharField(max_length=15, choices=EarningKind)
    amount = models.BigIntegerField()
    state = models.CharField(max_length=9, choices=EarningState, default=EarningState.PENDING)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        # To replace this index, add the new one first. Django otherwise indexes `station` alone,
        # and MySQL then sums through that index, several times more slowly.
        indexes = [
            models.Index(
                fields=["station", "created_at", "id", "state", "kind", "amount"],
                name="earning_period",
            ),
        ]
        constraints = [
            models.CheckConstraint(condition=models.Q(amount__gte=0), name="earning_not_negative")
        ]

    def __str__(self) -> str:
        return self.get_kind_display()
