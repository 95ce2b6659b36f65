from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel


class Courier(UuidModel):
    """A company that brings parcels to stations and delivers sends."""

    name = models.CharField(max_length=80, unique=True)

    def __str__(self) -> str:
        return self.name


class PlatformKey(UuidModel):
    """A courier's credential for the /platform routes."""

    courier = models.ForeignKey(Courier, models.PROTECT, related_name="keys")
    digest = models.CharField(max_length=64, unique=True)
    suffix = models.CharField("ends with", max_length=4)
    created_at = models.DateTimeField(default=timezone.now)
    revoked_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Key …{self.suffix} of {self.courier}"
