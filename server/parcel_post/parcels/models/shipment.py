from typing import Any

from django.db import models

MAX_WEIGHT_KG = 30


class SizeBand(models.TextChoices):
    SMALL = "S", "S"
    MEDIUM = "M", "M"
    LARGE = "L", "L"


class ShipmentDetails(models.Model):
    """The fields that a parcel copies from its quote or its inbound record."""

    sender_name = models.CharField(max_length=80)
    sender_phone = models.CharField(max_length=11)
    recipient_name = models.CharField(max_length=80)
    recipient_phone = models.CharField(max_length=11)
    weight_kg = models.DecimalField("weight (kg)", max_digits=5, decimal_places=3)
    size_band = models.CharField(max_length=1, choices=SizeBand)
    declared_value = models.BigIntegerField()
    insured_amount = models.BigIntegerField()
    contents = models.CharField(max_length=200)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                condition=models.Q(weight_kg__gt=0, weight_kg__lte=MAX_WEIGHT_KG),
                name="%(class)s_weight_in_range",
            ),
            models.CheckConstraint(
                condition=models.Q(
                    insured_amount__gte=0, insured_amount__lte=models.F("declared_value")
                ),
                name="%(class)s_cover_within_value",
            ),
        ]

    def apply_cover_limit(self, cover_limit: int) -> None:
        self.insured_amount = min(self.declared_value, cover_limit)

    def get_shipment_details(self) -> dict[str, Any]:
        return {field.name: getattr(self, field.name) for field in ShipmentDetails._meta.fields}
