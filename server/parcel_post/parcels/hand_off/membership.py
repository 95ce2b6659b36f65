"""Which parcels are on a pickup. Callers hold the station's lock."""

from django.db.models import Q

from parcel_post.accounts.models import User
from parcel_post.core.updates import Topic, publish_update
from parcel_post.notifications.services import queue_message
from parcel_post.notifications.sms_text import shorten_name
from parcel_post.parcels.models import Parcel, ParcelStatus, Pickup, PickupStatus
from parcel_post.parcels.shelves.selectors import IS_IN_SHOP
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.models import Station

NEEDS_PICKUP = IS_IN_SHOP & Q(pickup=None, status__in=[ParcelStatus.BOOKED, ParcelStatus.RETURNED])


def find_joinable_pickup(station: Station) -> Pickup | None:
    """Return the open pickup if nothing on it is scanned yet."""
    return station.pickups.filter(is_open=True, status=PickupStatus.SCHEDULED).first()


def add_waiting_parcels(pickup: Pickup) -> None:
    if Parcel.objects.filter(NEEDS_PICKUP, station_id=pickup.station_id).update(pickup=pickup):
        publish_update(audience_id=pickup.station_id, topics=[Topic.PICKUP])


def remove_from_pickup(parcel: Parcel) -> None:
    pickup = parcel.pickup
    if pickup is None:
        return
    parcel.pickup = None
    parcel.save(update_fields=["pickup"])
    if pickup.parcels.exists():
        publish_update(audience_id=pickup.station_id, topics=[Topic.PICKUP])
    else:
        delete_pickup(pickup, actor=None)


def undo_all_scans(pickup: Pickup, *, actor: User | None, note: str) -> None:
    scanned_sends = list(pickup.parcels.filter(status=ParcelStatus.HANDED_OFF))
    transition_parcels(parcels=scanned_sends, status=ParcelStatus.BOOKED, actor=actor, note=note)
    pickup.parcels.update(pickup_scanned_at=None)
    pickup.status = PickupStatus.SCHEDULED
    pickup.save(update_fields=["status"])


def delete_pickup(pickup: Pickup, *, actor: User | None) -> None:
    """Undo the scans of an open pickup, release its parcels and tell its rider."""
    undo_all_scans(pickup, actor=actor, note="Pickup cancelled")
    send_cancellation_to_rider(pickup)
    publish_update(audience_id=pickup.station_id, topics=[Topic.PICKUP])
    pickup.delete()


def send_cancellation_to_rider(pickup: Pickup) -> None:
    queue_message(
        recipient=pickup.rider_phone,
        subject="Pickup cancelled",
        body=f"Parcel Post: your pickup at {shorten_name(pickup.station.name)} is cancelled.",
    )
