from datetime import timedelta

from django.db.models import Count, FilteredRelation, Q, QuerySet
from django.utils import timezone

from parcel_post.dispatch.models import Rider
from parcel_post.parcels.hand_off.membership import NEEDS_PICKUP
from parcel_post.parcels.models import Parcel, ParcelStatus, Pickup, PickupStatus
from parcel_post.stations.models import Station

OVERDUE_PICKUP_DELAY = timedelta(hours=2)


def get_stations_needing_pickup() -> QuerySet[Station]:
    station_ids = Parcel.objects.filter(NEEDS_PICKUP).values_list("station_id", flat=True)
    return Station.objects.filter(active=True, pk__in=list(station_ids.distinct()))


def get_stations_without_rider() -> QuerySet[Station]:
    served_states = Rider.objects.filter(active=True).values("state_code")
    return get_stations_needing_pickup().exclude(state_code__in=served_states)


def find_least_busy_rider(*, state_code: str) -> Rider | None:
    return (
        Rider.objects.filter(active=True, state_code=state_code)
        .annotate(open_pickups=FilteredRelation("pickups", condition=Q(pickups__is_open=True)))
        .annotate(open_pickup_count=Count("open_pickups"))
        .order_by("open_pickup_count", "name")
        .first()
    )


def get_overdue_pickups() -> QuerySet[Pickup]:
    return Pickup.objects.filter(
        status__in=[PickupStatus.SCHEDULED, PickupStatus.IN_PROGRESS],
        scheduled_for__lt=timezone.now() - OVERDUE_PICKUP_DELAY,
    )


def get_sends_to_inactive_stations() -> QuerySet[Parcel]:
    return Parcel.objects.filter(status=ParcelStatus.IN_TRANSIT, destination_station__active=False)
