from uuid import UUID

from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.dispatch.errors import StationStillActiveError
from parcel_post.parcels.hand_off.departure import record_departure
from parcel_post.parcels.hand_off.membership import delete_pickup
from parcel_post.parcels.models import Parcel, ParcelStatus
from parcel_post.parcels.shelves.selectors import IS_IN_SHOP
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.locks import lock_stations

NOTE = "Retrieved by Parcel Post"


@atomic_with_retry
def record_retrieval(*, station_id: UUID, actor: User) -> int:
    """Record that the platform took every parcel from an inactive station; return their count.

    Sends go in transit and earn their commission. Waiting parcels are returned.
    """
    stored_parcels = Parcel.objects.filter(IS_IN_SHOP, station_id=station_id)
    destination_ids = stored_parcels.values_list("destination_station_id", flat=True)
    station = lock_stations([station_id, *destination_ids])[station_id]
    if station.active:
        raise StationStillActiveError
    for pickup in station.pickups.filter(is_open=True):
        delete_pickup(pickup, actor=actor)

    parcels = list(stored_parcels)
    booked = [parcel for parcel in parcels if parcel.status == ParcelStatus.BOOKED]
    waiting = [parcel for parcel in parcels if parcel.status == ParcelStatus.AT_STATION]
    transition_parcels(parcels=booked, status=ParcelStatus.HANDED_OFF, actor=None)
    transition_parcels(parcels=waiting, status=ParcelStatus.RETURNED, actor=None)
    record_departure(parcels=parcels, actor=actor, note=NOTE)
    return len(parcels)
