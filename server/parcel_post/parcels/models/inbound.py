from django.conf import settings
from django.db import models
from django.utils import timezone

from parcel_post.core.models import BINARY_COLLATION, UuidModel
from parcel_post.parcels.models.shipment import ShipmentDetails


class InboundParcel(UuidModel, ShipmentDetails):
    """A parcel that a station expects. It has no courier if another station sent it."""

    tracking_code = models.CharField(max_length=10, unique=True)
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="inbound_parcels")
    courier = models.ForeignKey(
        "dispatch.Courier", models.PROTECT, null=True, blank=True, related_name="inbound_parcels"
    )
    external_reference = models.CharField(max_length=64, blank=True, db_collation=BINARY_COLLATION)
    received_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = [models.Index(fields=["received_at", "station"], name="inbound_expected")]
        constraints = [
            *ShipmentDetails.Meta.constraints,
            models.UniqueConstraint(
                fields=["external_reference", "courier"], name="inbound_reference_per_courier"
            ),
        ]

    def __str__(self) -> str:
        return self.tracking_code


class UnknownParcelReport(UuidModel):
    station = models.ForeignKey(
        "stations.Station", models.PROTECT, related_name="unknown_parcel_reports"
    )
    scanned_text = models.CharField(max_length=200)
    reported_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    resolution = models.CharField(max_length=200, blank=True)
    resolved_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.scanned_text
