from uuid import UUID

from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.parcels.hand_off.membership import delete_pickup
from parcel_post.stations.services import update_station


@atomic_with_retry
def deactivate_station(*, station_id: UUID, actor: User) -> None:
    """Make the station read-only, and cancel the open pickup that it could no longer finish."""
    station = update_station(station_id=station_id, active=False)
    for pickup in station.pickups.filter(is_open=True):
        delete_pickup(pickup, actor=actor)
