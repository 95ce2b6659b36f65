from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.core.credentials import check_code
from parcel_post.core.errors import ServiceError
from parcel_post.core.transactions import atomic_with_retry, raise_returned_error
from parcel_post.core.updates import Topic, publish_update
from parcel_post.parcels import errors
from parcel_post.parcels.code_verification import record_code_attempt
from parcel_post.parcels.hand_off.departure import record_departure
from parcel_post.parcels.models import Direction, Parcel, ParcelStatus, Pickup, PickupStatus
from parcel_post.parcels.tracking_codes import normalize_tracking_code
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.locks import lock_active_station
from parcel_post.stations.models import Station


@atomic_with_retry
def set_parcel_scanned(
    *, station_id: UUID, actor: User, pickup_id: UUID, scanned_text: str, is_scanned: bool
) -> Parcel:
    """Scan a parcel of an open pickup, or undo its scan. Repeating either changes nothing."""
    pickup = _get_pickup(lock_active_station(station_id), pickup_id)
    if not pickup.is_open:
        raise errors.PickupClosedError
    parcel = pickup.parcels.filter(tracking_code=normalize_tracking_code(scanned_text)).first()
    if parcel is None:
        raise errors.NotOnPickupError
    if parcel.is_scanned == is_scanned:
        return parcel

    parcel.pickup_scanned_at = timezone.now() if is_scanned else None
    parcel.save(update_fields=["pickup_scanned_at"])
    if parcel.direction == Direction.SEND:
        status = ParcelStatus.HANDED_OFF if is_scanned else ParcelStatus.BOOKED
        note = "" if is_scanned else "Scan undone"
        transition_parcels(parcels=[parcel], status=status, actor=actor, note=note)

    has_scans = is_scanned or pickup.parcels.exclude(pickup_scanned_at=None).exists()
    pickup.status = PickupStatus.IN_PROGRESS if has_scans else PickupStatus.SCHEDULED
    pickup.save(update_fields=["status"])
    publish_update(audience_id=station_id, topics=[Topic.PICKUP])
    return parcel


@raise_returned_error
@atomic_with_retry
def finish_pickup(
    *,
    station_id: UUID,
    actor: User,
    pickup_id: UUID,
    rider_code: str,
    allow_unscanned: bool = False,
) -> Pickup | ServiceError:
    parcels = Parcel.objects.filter(station_id=station_id, pickup_id=pickup_id)
    destination_ids = parcels.values_list("destination_station_id", flat=True)
    pickup = _get_pickup(lock_active_station(station_id, other_ids=destination_ids), pickup_id)
    if not pickup.is_open:
        if check_code(rider_code, scope=str(pickup.pk), digest=pickup.rider_code_hash):
            return pickup
        raise errors.PickupClosedError

    scanned_parcels = list(parcels.exclude(pickup_scanned_at=None))
    unscanned_parcels = parcels.filter(pickup_scanned_at=None)
    if not scanned_parcels:
        raise errors.NothingScannedError
    if not allow_unscanned and unscanned_parcels.exists():
        raise errors.UnscannedParcelsError
    publish_update(audience_id=station_id, topics=[Topic.PICKUP])
    if error := record_code_attempt(target=pickup, code=rider_code, digest=pickup.rider_code_hash):
        return error

    unscanned_parcels.update(pickup=None)
    record_departure(parcels=scanned_parcels, actor=actor, note=f"Left with {pickup.rider_name}")
    pickup.status = PickupStatus.DONE
    pickup.finished_at = timezone.now()
    pickup.save(update_fields=["status", "finished_at"])
    return pickup


def _get_pickup(station: Station, pickup_id: UUID) -> Pickup:
    try:
        return station.pickups.get(pk=pickup_id)
    except Pickup.DoesNotExist:
        raise errors.PickupNotFoundError from None
