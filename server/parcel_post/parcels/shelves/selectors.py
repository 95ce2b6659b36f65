import re
from typing import NamedTuple

from django.db.models import Count, Q, QuerySet

from parcel_post.parcels.errors import ShelfNotFoundError
from parcel_post.parcels.models import Parcel
from parcel_post.stations.models import Shelf, Station

IS_IN_SHOP = Q(is_in_shop=True)


class ShelfUsage(NamedTuple):
    label: str
    parcel_count: int


def get_shelf(*, station: Station, label: str) -> Shelf:
    try:
        return station.shelves.get(label=label)
    except Shelf.DoesNotExist:
        raise ShelfNotFoundError from None


def list_shelves(*, station: Station) -> list[ShelfUsage]:
    parcels = station.parcels.filter(IS_IN_SHOP)
    count_by_label = dict(parcels.values_list("shelf").annotate(count=Count("*")))
    labels = sorted(station.shelves.values_list("label", flat=True), key=_pad_numbers)
    return [ShelfUsage(label, count_by_label.get(label, 0)) for label in labels]


def filter_stored_parcels(*, station: Station, shelf_label: str = "") -> QuerySet[Parcel]:
    """Return the parcels on one shelf, or every parcel that is physically in the shop."""
    parcels = station.parcels.filter(IS_IN_SHOP)
    return parcels.filter(shelf=shelf_label) if shelf_label else parcels


def _pad_numbers(label: str) -> str:
    """Return a sort key that puts A2 before A10."""
    return re.sub(r"\d+", lambda number: number[0].zfill(8), label.casefold())
