from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel
from parcel_post.places.states import get_state_choices

MAX_SHELF_LABEL_LENGTH = 8


class KitStatus(models.TextChoices):
    PENDING = "pending"
    SHIPPED = "shipped"
    DELIVERED = "delivered"


class Station(UuidModel):
    application = models.OneToOneField(
        "applications.Application", models.PROTECT, related_name="station"
    )
    name = models.CharField(max_length=80)
    address = models.CharField(max_length=255)
    state_code = models.CharField("state", max_length=2, choices=get_state_choices)
    lat = models.FloatField()
    lon = models.FloatField()
    opening_hours = models.JSONField()
    commission_rate = models.DecimalField(max_digits=5, decimal_places=4)
    receive_fee = models.BigIntegerField()
    onboarding_app = models.BooleanField("trained on the app", default=False)
    onboarding_handling = models.BooleanField("trained on parcel handling", default=False)
    onboarding_handoff = models.BooleanField("trained on customer hand-off", default=False)
    kit_status = models.CharField(max_length=9, choices=KitStatus, default=KitStatus.PENDING)
    active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(commission_rate__range=(0, 1)), name="station_rate_in_range"
            ),
            models.CheckConstraint(
                condition=models.Q(receive_fee__gte=0), name="station_fee_not_negative"
            ),
        ]

    def __str__(self) -> str:
        return self.name


class Shelf(models.Model):
    station = models.ForeignKey(Station, models.CASCADE, related_name="shelves")
    label = models.CharField(max_length=MAX_SHELF_LABEL_LENGTH)

    class Meta:
        verbose_name_plural = "shelves"
        constraints = [
            models.UniqueConstraint(fields=["station", "label"], name="shelf_label_per_station")
        ]

    def __str__(self) -> str:
        return self.label
