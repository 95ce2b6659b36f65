from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel, create_unique_flag
from parcel_post.parcels.models.code_attempts import CodeAttempts


class PickupStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress", "In progress"
    DONE = "done"


class Pickup(UuidModel, CodeAttempts):
    """A rider's visit. Its expected parcels are the rows whose `pickup` refers to it."""

    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="pickups")
    rider = models.ForeignKey("dispatch.Rider", models.PROTECT, related_name="pickups")
    rider_name = models.CharField(max_length=80)
    rider_phone = models.CharField(max_length=11)
    rider_code_hash = models.CharField(max_length=64)
    rider_link_digest = models.CharField(max_length=64, unique=True)
    status = models.CharField(max_length=11, choices=PickupStatus, default=PickupStatus.SCHEDULED)
    scheduled_for = models.DateTimeField(db_index=True)
    finished_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    is_open = create_unique_flag(~models.Q(status=PickupStatus.DONE))

    class Meta:
        indexes = [models.Index(fields=["status", "scheduled_for"], name="pickup_due")]
        constraints = [
            models.UniqueConstraint(
                fields=["station", "is_open"], name="one_open_pickup_per_station"
            )
        ]

    def __str__(self) -> str:
        return f"Pickup by {self.rider_name}"
