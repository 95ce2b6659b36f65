from uuid import UUID

from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update
from parcel_post.parcels.errors import ParcelNotOnShelfError, ShelfLimitError
from parcel_post.parcels.models import Parcel
from parcel_post.parcels.selectors import get_parcel
from parcel_post.parcels.shelves.selectors import get_shelf
from parcel_post.stations.locks import lock_active_station
from parcel_post.stations.models import Shelf

MAX_SHELF_COUNT = 60


@atomic_with_retry
def create_shelf(*, station_id: UUID, label: str) -> Shelf:
    """Return the existing shelf if `label` differs from its label only in case."""
    station = lock_active_station(station_id)
    shelf, _ = station.shelves.get_or_create(label=label)
    if station.shelves.count() > MAX_SHELF_COUNT:
        raise ShelfLimitError
    publish_update(audience_id=station_id, topics=[Topic.SHELVES])
    return shelf


@atomic_with_retry
def move_parcel(*, station_id: UUID, parcel_id: UUID, label: str) -> Parcel:
    station = lock_active_station(station_id)
    parcel = get_parcel(station=station, parcel_id=parcel_id)
    if not parcel.shelf:
        raise ParcelNotOnShelfError
    parcel.shelf = get_shelf(station=station, label=label).label
    parcel.save(update_fields=["shelf", "updated_at"])
    publish_update(audience_id=station_id, topics=[Topic.PARCELS])
    return parcel
