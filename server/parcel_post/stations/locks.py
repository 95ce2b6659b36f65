"""Every write locks its station's row first, and reads its own rows afterwards."""

from collections.abc import Iterable
from uuid import UUID

from parcel_post.stations.errors import StationInactiveError
from parcel_post.stations.models import Station


def lock_station(station_id: UUID) -> Station:
    """Lock a station for a write by the platform, which may change an inactive station."""
    return Station.objects.select_for_update().get(pk=station_id)


def lock_active_station(station_id: UUID, *, other_ids: Iterable[UUID | None] = ()) -> Station:
    """Lock a station for a write by its operator, which may also involve `other_ids`.

    Inserting a row that refers to another station takes a shared lock on that station, so it
    belongs in `other_ids` too.
    """
    station = lock_stations([station_id, *other_ids])[station_id]
    if not station.active:
        raise StationInactiveError
    return station


def lock_stations(station_ids: Iterable[UUID | None]) -> dict[UUID, Station]:
    """Lock several stations in id order, which prevents deadlocks. None entries are ignored."""
    stations = Station.objects.select_for_update().filter(pk__in=set(filter(None, station_ids)))
    return {station.pk: station for station in stations.order_by("pk")}
