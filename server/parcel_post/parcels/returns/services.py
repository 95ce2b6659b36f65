"""What happens to a parcel that nobody collects. Each service is safe to run twice or late."""

from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from parcel_post.core.periods import get_day_start
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.notifications.services import queue_message
from parcel_post.parcels.collection.codes import describe_collection
from parcel_post.parcels.models import Parcel, ParcelStatus
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.locks import lock_station

# Latest first: after an outage, a recipient gets only the latest reminder that is due.
REMINDER_DAYS = [12, 7, 3]


def return_overdue_parcels() -> None:
    for station_id in _get_station_ids(_get_overdue_parcels()):
        _return_station_parcels(station_id)


def send_collection_reminders() -> None:
    for reminder_day in REMINDER_DAYS:
        for station_id in _get_station_ids(_get_unreminded_parcels(reminder_day)):
            _send_station_reminders(station_id, reminder_day)


@atomic_with_retry
def _return_station_parcels(station_id: UUID) -> None:
    parcels = list(_get_overdue_parcels().filter(station=lock_station(station_id)))
    if not parcels:
        return
    transition_parcels(
        parcels=parcels, status=ParcelStatus.RETURNED, actor=None, note="Not collected in 14 days"
    )
    body = f"{len(parcels)} not collected in 14 days. They leave with the next rider."
    message = PushMessage("Parcels to return", body, Topic.SHELVES)
    publish_update(audience_id=station_id, topics=[], message=message)


@atomic_with_retry
def _send_station_reminders(station_id: UUID, reminder_day: int) -> None:
    station = lock_station(station_id)
    for parcel in _get_unreminded_parcels(reminder_day).filter(station=station):
        parcel.station = station
        queue_message(
            recipient=parcel.recipient_phone,
            subject="Collection reminder",
            body=f"Parcel Post reminder: {describe_collection(parcel)}",
            validity=timedelta(days=1),
        )
        parcel.last_reminder_day = reminder_day
        parcel.save(update_fields=["last_reminder_day"])


def _get_overdue_parcels() -> QuerySet[Parcel]:
    return Parcel.objects.filter(
        status=ParcelStatus.AT_STATION, collect_by__lt=timezone.localdate()
    )


def _get_unreminded_parcels(reminder_day: int) -> QuerySet[Parcel]:
    today = timezone.localdate()
    return Parcel.objects.filter(
        status=ParcelStatus.AT_STATION,
        collect_by__gte=today,
        created_at__lt=get_day_start(today - timedelta(days=reminder_day - 1)),
        last_reminder_day__lt=reminder_day,
        station__active=True,
    )


def _get_station_ids(parcels: QuerySet[Parcel]) -> set[UUID]:
    return set(parcels.values_list("station_id", flat=True))
