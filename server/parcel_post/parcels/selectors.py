import re
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import Count, Q, QuerySet

from parcel_post.core.periods import get_period_start
from parcel_post.core.phone_numbers import normalize_phone_number
from parcel_post.parcels.errors import ParcelNotFoundError
from parcel_post.parcels.models import Direction, Parcel, ParcelStatus
from parcel_post.parcels.tracking_codes import PREFIX, clean_tracking_code, normalize_tracking_code
from parcel_post.stations.models import Station


class Tab(models.TextChoices):
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


STATUSES_BY_TAB: dict[str, list[ParcelStatus]] = {
    Tab.IN_PROGRESS: [
        ParcelStatus.BOOKED,
        ParcelStatus.HANDED_OFF,
        ParcelStatus.IN_TRANSIT,
        ParcelStatus.AT_STATION,
    ],
    Tab.COMPLETED: [ParcelStatus.DELIVERED, ParcelStatus.COLLECTED],
    Tab.CANCELLED: [ParcelStatus.CANCELLED, ParcelStatus.RETURNED],
}


def get_parcel(*, station: Station, parcel_id: UUID) -> Parcel:
    return _get_parcel_by_id(station.parcels.all(), parcel_id)


def get_parcel_with_earning(*, station: Station, parcel_id: UUID) -> Parcel:
    """For reads only: a transition does not update the loaded earning."""
    return _get_parcel_by_id(station.parcels.select_related("earning"), parcel_id)


def _get_parcel_by_id(parcels: QuerySet[Parcel], parcel_id: UUID) -> Parcel:
    try:
        return parcels.get(pk=parcel_id)
    except Parcel.DoesNotExist:
        raise ParcelNotFoundError from None


def filter_parcels(
    *, station: Station, period: str = "", tab: str = "", status: str = "", search_text: str = ""
) -> QuerySet[Parcel]:
    parcels = station.parcels.all()
    if period:
        parcels = parcels.filter(created_at__gte=get_period_start(period))
    if tab:
        parcels = parcels.filter(status__in=STATUSES_BY_TAB[tab])
    if status:
        parcels = parcels.filter(status=status)
    if search_text:
        condition = build_search_condition(search_text)
        # No index serves a match on a later name, so it applies only to the few waiting parcels.
        if status == ParcelStatus.AT_STATION:
            condition |= Q(recipient_name__icontains=f" {search_text}")
        parcels = parcels.filter(condition)
    return parcels


def build_exact_search_condition(search_text: str) -> Q | None:
    """Match a whole tracking code or phone number; return None if `search_text` is neither."""
    if tracking_code := normalize_tracking_code(search_text):
        return Q(tracking_code=tracking_code)
    try:
        phone = normalize_phone_number(search_text)
    except ValidationError:
        return None
    return Q(recipient_phone=phone) | Q(sender_phone=phone)


def build_search_condition(search_text: str) -> Q:
    """Match what `search_text` looks like, also while it is being typed."""
    if exact_condition := build_exact_search_condition(search_text):
        return exact_condition
    digits = re.sub(r"[\s-]", "", search_text)
    if re.fullmatch(r"[0-9]{4}", digits):
        return Q(recipient_phone_suffix=digits) | Q(recipient_phone__istartswith=digits)
    if re.fullmatch(r"[0-9]+", digits):
        return Q(recipient_phone__istartswith=digits)
    partial_code = clean_tracking_code(search_text)
    if partial_code.startswith(PREFIX):
        return Q(tracking_code__istartswith=partial_code)
    return Q(recipient_name__istartswith=search_text)


def find_sender_name(*, station: Station, phone: str) -> str | None:
    """Return the name on the latest send from `phone` at `station`."""
    sends = station.parcels.filter(sender_phone=phone, direction=Direction.SEND)
    return sends.order_by("-created_at").values_list("sender_name", flat=True).first()


def count_parcels_by_tab(*, station: Station, period: str) -> dict[str, int]:
    parcels = filter_parcels(station=station, period=period)
    count_by_status = dict(parcels.values_list("status").annotate(count=Count("*")))
    return {
        tab: sum(count_by_status.get(status, 0) for status in statuses)
        for tab, statuses in STATUSES_BY_TAB.items()
    }
