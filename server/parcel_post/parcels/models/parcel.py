from django.conf import settings
from django.db import models
from django.db.models.functions import Right
from django.utils import timezone

from parcel_post.core.models import UuidModel
from parcel_post.parcels.models.code_attempts import CodeAttempts
from parcel_post.parcels.models.shipment import ShipmentDetails
from parcel_post.stations.models import MAX_SHELF_LABEL_LENGTH


class Direction(models.TextChoices):
    SEND = "send"
    RECEIVE = "receive"


class ParcelStatus(models.TextChoices):
    BOOKED = "booked"
    HANDED_OFF = "handed_off", "Handed off"
    IN_TRANSIT = "in_transit", "In transit"
    DELIVERED = "delivered"
    AT_STATION = "at_station", "At station"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    RETURNED = "returned"


HAS_RECEIVE_STATUS = models.Q(
    status__in=[ParcelStatus.AT_STATION, ParcelStatus.COLLECTED, ParcelStatus.RETURNED]
)
# The other columns of a list row. An index that ends with them answers a list without the table.
LIST_COLUMNS = [
    "tracking_code",
    "direction",
    "recipient_name",
    "recipient_phone",
    "size_band",
    "shelf",
    "collect_by",
]


class Parcel(UuidModel, ShipmentDetails, CodeAttempts):
    """A parcel at one station. A send to a partner station has a second, receive row there."""

    tracking_code = models.CharField(max_length=10)
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="parcels")
    direction = models.CharField(max_length=7, choices=Direction)
    status = models.CharField(max_length=10, choices=ParcelStatus)
    destination = models.CharField(max_length=340)
    price = models.BigIntegerField(default=0)
    insured = models.BooleanField(default=True)
    recipient_phone_suffix = models.GeneratedField(
        expression=Right("recipient_phone", 4),
        output_field=models.CharField(max_length=4),
        db_persist=True,
    )
    # A column, because no index can serve this condition and the order of a list together.
    is_in_shop = models.GeneratedField(
        expression=models.Q(shelf__gt="")
        | models.Q(status__in=[ParcelStatus.BOOKED, ParcelStatus.HANDED_OFF]),
        output_field=models.BooleanField(),
        db_persist=False,
    )
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    # Send
    quote = models.OneToOneField(
        "parcels.Quote", models.PROTECT, null=True, blank=True, related_name="parcel"
    )
    destination_station = models.ForeignKey(
        "stations.Station", models.PROTECT, null=True, blank=True, related_name="+"
    )

    # Receive. `shelf` is empty once the parcel has left the shop.
    shelf = models.CharField(max_length=MAX_SHELF_LABEL_LENGTH, blank=True)
    collection_code_hash = models.CharField(max_length=64, blank=True)
    last_resend_request_id = models.UUIDField(null=True, blank=True)
    collect_by = models.DateField("last day to collect", null=True, blank=True)
    last_reminder_day = models.PositiveSmallIntegerField(default=0)

    # Hand-off of a booked or returned parcel
    pickup = models.ForeignKey(
        "parcels.Pickup", models.SET_NULL, null=True, blank=True, related_name="parcels"
    )
    pickup_scanned_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["station", "created_at", "id", "status", *LIST_COLUMNS],
                name="parcel_period",
            ),
            models.Index(
                fields=["station", "status", "created_at", "id", *LIST_COLUMNS],
                name="parcel_status",
            ),
            models.Index(
                fields=["is_in_shop", "station", "created_at", "id", "shelf"], name="parcel_in_shop"
            ),
            models.Index(
                fields=["direction", "station", "created_at", "price", "created_by"],
                name="parcel_payments",
            ),
            models.Index(fields=["recipient_phone_suffix", "station"], name="parcel_phone_suffix"),
            models.Index(fields=["recipient_phone", "station"], name="parcel_recipient"),
            models.Index(fields=["sender_phone", "station"], name="parcel_sender"),
            models.Index(fields=["station", "recipient_name"], name="parcel_recipient_name"),
            models.Index(fields=["status", "updated_at"], name="parcel_status_change"),
            # The console's order. MySQL can also pick this index for a busy station's list.
            models.Index(fields=["created_at", "id", "station", "status"], name="parcel_created"),
        ]
        constraints = [
            *ShipmentDetails.Meta.constraints,
            models.UniqueConstraint(
                fields=["tracking_code", "direction"], name="parcel_code_per_direction"
            ),
            models.CheckConstraint(
                condition=(models.Q(direction=Direction.RECEIVE) & HAS_RECEIVE_STATUS)
                | (models.Q(direction=Direction.SEND) & ~HAS_RECEIVE_STATUS),
                name="parcel_status_fits_direction",
            ),
            models.CheckConstraint(
                condition=models.Q(price__gte=0), name="parcel_price_not_negative"
            ),
        ]

    def __str__(self) -> str:
        return self.tracking_code

    @property
    def is_scanned(self) -> bool:
        return self.pickup_scanned_at is not None


class ParcelEvent(UuidModel):
    parcel = models.ForeignKey(Parcel, models.CASCADE, related_name="events")
    # The parcel's station, repeated for the index that the day summary reads.
    station = models.ForeignKey("stations.Station", models.PROTECT, related_name="parcel_events")
    status = models.CharField(max_length=10, choices=ParcelStatus)
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, blank=True, related_name="+"
    )
    # A copy, so that history keeps the name of staff who left or were renamed.
    actor_name = models.CharField(max_length=80, blank=True)
    note = models.CharField(max_length=200, blank=True)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]
        indexes = [
            models.Index(fields=["parcel", "at"], name="event_timeline"),
            models.Index(fields=["station", "at", "status"], name="event_day"),
        ]

    def __str__(self) -> str:
        return self.get_status_display()
