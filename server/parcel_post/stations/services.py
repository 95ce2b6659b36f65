from typing import Any
from uuid import UUID

from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update
from parcel_post.stations.locks import lock_active_station, lock_station
from parcel_post.stations.models import Station


@atomic_with_retry
def set_opening_hours(*, station_id: UUID, opening_hours: dict[str, Any]) -> Station:
    return _save_changes(lock_active_station(station_id), {"opening_hours": opening_hours})


@atomic_with_retry
def update_station(*, station_id: UUID, **changes: object) -> Station:
    """Apply the platform's changes to rates, onboarding, kit_status or active."""
    return _save_changes(lock_station(station_id), changes)


def _save_changes(station: Station, changes: dict[str, object]) -> Station:
    for field_name, value in changes.items():
        setattr(station, field_name, value)
    station.save(update_fields=list(changes))
    publish_update(audience_id=station.pk, topics=[Topic.PROFILE])
    return station
