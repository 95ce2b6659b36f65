"""The platform's writes to pickups."""

from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.dispatch.models import Rider
from parcel_post.dispatch.pickup_times import find_pickup_time
from parcel_post.dispatch.rider_codes import format_pickup_time, issue_rider_code
from parcel_post.dispatch.selectors import find_least_busy_rider
from parcel_post.parcels.errors import PickupClosedError
from parcel_post.parcels.hand_off import membership
from parcel_post.parcels.models import Pickup
from parcel_post.stations.locks import lock_station
from parcel_post.stations.models import Station


@atomic_with_retry
def schedule_pickup(*, station_id: UUID) -> Pickup | None:
    """Put the station's waiting parcels on a pickup, and return it if they could join one."""
    station = lock_station(station_id)
    if not station.active or not station.parcels.filter(membership.NEEDS_PICKUP).exists():
        return None
    if station.pickups.filter(is_open=True).exists():
        pickup = membership.find_joinable_pickup(station)
    else:
        pickup = _create_pickup(station)
    if pickup:
        membership.add_waiting_parcels(pickup)
    return pickup


@atomic_with_retry
def reassign_pickup(*, pickup: Pickup, rider: Rider, actor: User) -> None:
    """Give the pickup to `rider` at the next possible time. The new rider scans from the start."""
    pickup = _lock_open_pickup(pickup)
    membership.undo_all_scans(pickup, actor=actor, note="Rider changed")
    membership.send_cancellation_to_rider(pickup)
    pickup.rider = rider
    next_time = find_pickup_time(opening_hours=pickup.station.opening_hours, now=timezone.now())
    pickup.scheduled_for = next_time or pickup.scheduled_for
    issue_rider_code(pickup)
    _announce_pickup(pickup, "New rider for your pickup")


@atomic_with_retry
def reissue_rider_code(*, pickup: Pickup) -> None:
    issue_rider_code(_lock_open_pickup(pickup))
    publish_update(audience_id=pickup.station_id, topics=[Topic.PICKUP])


@atomic_with_retry
def cancel_pickup(*, pickup: Pickup, actor: User) -> None:
    membership.delete_pickup(_lock_open_pickup(pickup), actor=actor)


def _create_pickup(station: Station) -> Pickup | None:
    rider = find_least_busy_rider(state_code=station.state_code)
    scheduled_for = find_pickup_time(opening_hours=station.opening_hours, now=timezone.now())
    if rider is None or scheduled_for is None:
        return None
    pickup = Pickup(station=station, rider=rider, scheduled_for=scheduled_for)
    issue_rider_code(pickup)
    _announce_pickup(pickup, "Pickup scheduled")
    return pickup


def _lock_open_pickup(pickup: Pickup) -> Pickup:
    try:
        return lock_station(pickup.station_id).pickups.get(pk=pickup.pk, is_open=True)
    except Pickup.DoesNotExist:
        raise PickupClosedError from None


def _announce_pickup(pickup: Pickup, title: str) -> None:
    message = PushMessage(title, f"{pickup.rider_name}, {format_pickup_time(pickup)}", Topic.PICKUP)
    publish_update(audience_id=pickup.station_id, topics=[Topic.PICKUP], message=message)
