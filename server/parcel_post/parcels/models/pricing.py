from django.db import models

from parcel_post.core.models import UuidModel
from parcel_post.parcels.models.shipment import ShipmentDetails, SizeBand


class Zone(models.TextChoices):
    SAME_STATE = "same_state", "Same state"
    BETWEEN_STATES = "between_states", "Between states"


class Tariff(models.Model):
    zone = models.CharField(max_length=14, choices=Zone)
    size_band = models.CharField(max_length=1, choices=SizeBand)
    base_price = models.BigIntegerField()
    included_weight_kg = models.PositiveSmallIntegerField("included weight (kg)")
    price_per_extra_kg = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["zone", "size_band"], name="tariff_per_zone_and_size"),
            models.CheckConstraint(
                condition=models.Q(base_price__gte=0, price_per_extra_kg__gte=0),
                name="tariff_prices_not_negative",
            ),
        ]

    def __str__(self) -> str:
        return f"Size {self.size_band}, {self.get_zone_display().lower()}"


class InsurancePolicy(models.Model):
    """The platform's limit of cover for one parcel. There is exactly one row."""

    cover_limit = models.BigIntegerField()

    class Meta:
        verbose_name = verbose_name_plural = "insurance limit"

    def __str__(self) -> str:
        return "Insurance limit"


class Quote(UuidModel, ShipmentDetails):
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="quotes")
    destination = models.CharField(max_length=340)
    destination_station = models.ForeignKey(
        "stations.Station", models.PROTECT, null=True, blank=True, related_name="+"
    )
    zone = models.CharField(max_length=14, choices=Zone)
    base_price = models.BigIntegerField()
    weight_price = models.BigIntegerField()
    insurance_limit = models.BigIntegerField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = ShipmentDetails.Meta.constraints

    def __str__(self) -> str:
        return f"Quote {self.pk}"

    @property
    def price(self) -> int:
        return self.base_price + self.weight_price
