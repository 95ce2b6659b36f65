from celery import shared_task

from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.dispatch.selectors import get_stations_needing_pickup


@shared_task
def schedule_pickups() -> None:
    for station_id in get_stations_needing_pickup().values_list("pk", flat=True):
        schedule_pickup(station_id=station_id)
