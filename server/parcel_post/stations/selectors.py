from uuid import UUID

from django.db.models import Q

from parcel_post.accounts.models import User
from parcel_post.notifications.sms_text import shorten_address, shorten_name
from parcel_post.stations.models import Station

MAX_SUGGESTION_COUNT = 3


def get_user_with_station(*, user_id: UUID) -> User:
    return User.objects.select_related("station").get(pk=user_id)


def suggest_partner_stations(*, station: Station, text: str) -> list[Station]:
    """Return other active stations whose name or address has every word of the last part of `text`.

    Parts are separated by commas, so "7 Aminu Kano Crescent, Wuse" finds the stations in Wuse.
    """
    words = text.rpartition(",")[2].split()
    if not words:
        return []
    stations = Station.objects.filter(active=True).exclude(pk=station.pk)
    for word in words:
        stations = stations.filter(Q(name__icontains=word) | Q(address__icontains=word))
    return list(stations.order_by("name")[:MAX_SUGGESTION_COUNT])


def describe_station_for_sms(station: Station) -> str:
    return f"{shorten_name(station.name)}, {shorten_address(station.address)}"
