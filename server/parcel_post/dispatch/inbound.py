"""Inbound parcels from couriers. A courier's external_reference makes each one idempotent."""

from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from parcel_post.core.errors import ServiceError
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.dispatch.errors import ReferenceConflictError
from parcel_post.dispatch.models import Courier
from parcel_post.parcels.errors import DestinationUnavailableError
from parcel_post.parcels.inbound import insert_inbound_parcels
from parcel_post.parcels.insurance import get_cover_limit
from parcel_post.parcels.models import InboundParcel
from parcel_post.parcels.tracking_codes import generate_tracking_codes
from parcel_post.stations.locks import lock_stations
from parcel_post.stations.models import Station

# The validated data of NewInboundParcelSerializer.
InboundFields = dict[str, Any]


class Registration(NamedTuple):
    created: list[InboundParcel]
    existing: list[InboundParcel]


@atomic_with_retry
def register_inbound_parcels(*, courier: Courier, items: Sequence[InboundFields]) -> Registration:
    """Create a parcel for each item with a new reference, or none if any item is refused."""
    stations = lock_stations(item["station_id"] for item in items)
    # Two requests with one reference can name different stations.
    Courier.objects.select_for_update().get(pk=courier.pk)
    existing = find_registered_parcels(courier=courier, items=items)
    for item in items:
        if error := find_refusal(item=item, stations=stations, existing=existing):
            raise error

    new_items = [item for item in items if item["external_reference"] not in existing]
    created = [
        InboundParcel(courier=courier, tracking_code=tracking_code, **item)
        for item, tracking_code in zip(
            new_items, generate_tracking_codes(len(new_items)), strict=True
        )
    ]
    cover_limit = get_cover_limit()
    for parcel in created:
        parcel.apply_cover_limit(cover_limit)
    insert_inbound_parcels(created)
    return Registration(created, list(existing.values()))


def find_registered_parcels(
    *, courier: Courier, items: Sequence[InboundFields]
) -> dict[str, InboundParcel]:
    references = [item["external_reference"] for item in items]
    parcels = courier.inbound_parcels.filter(external_reference__in=references)
    return {parcel.external_reference: parcel for parcel in parcels}


def find_refusal(
    *,
    item: InboundFields,
    stations: Mapping[UUID, Station],
    existing: Mapping[str, InboundParcel],
) -> ServiceError | None:
    if parcel := existing.get(item["external_reference"]):
        is_same = all(getattr(parcel, name) == value for name, value in item.items())
        return None if is_same else ReferenceConflictError()
    station = stations.get(item["station_id"])
    return None if station and station.active else DestinationUnavailableError()
