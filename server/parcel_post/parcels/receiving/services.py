from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update
from parcel_post.parcels import errors
from parcel_post.parcels.collection.codes import issue_collection_code
from parcel_post.parcels.delivery import record_delivery
from parcel_post.parcels.models import Direction, InboundParcel, Parcel, ParcelStatus
from parcel_post.parcels.shelves.selectors import get_shelf
from parcel_post.parcels.tracking_codes import normalize_tracking_code
from parcel_post.parcels.transitions import insert_parcel
from parcel_post.stations.locks import lock_active_station

COLLECTION_PERIOD = timedelta(days=14)
MAX_REPORTED_TEXT_LENGTH = 200


class ReceiveResult(NamedTuple):
    parcel: Parcel
    is_repeat: bool


@atomic_with_retry
def receive_parcel(
    *, station_id: UUID, actor: User, scanned_text: str, shelf_label: str
) -> ReceiveResult:
    tracking_code = normalize_tracking_code(scanned_text)
    if tracking_code is None:
        raise errors.ParcelNotFoundError
    parcels = Parcel.objects.filter(tracking_code=tracking_code)
    sends = parcels.filter(direction=Direction.SEND)
    origin_id = sends.values_list("station_id", flat=True).first()
    if origin_id == station_id:
        raise errors.OwnSendError
    station = lock_active_station(station_id, other_ids=[origin_id])

    inbound_parcel = _get_inbound_parcel(station_id, tracking_code)
    if inbound_parcel.received_at:
        return _get_repeat_result(parcels.get(direction=Direction.RECEIVE))

    parcel = Parcel(
        station=station,
        direction=Direction.RECEIVE,
        tracking_code=tracking_code,
        destination=station.address,
        shelf=get_shelf(station=station, label=shelf_label).label,
        collect_by=timezone.localdate() + COLLECTION_PERIOD,
        created_by=actor,
        **inbound_parcel.get_shipment_details(),
    )
    issue_collection_code(parcel)
    insert_parcel(parcel=parcel, earning_amount=station.receive_fee)
    inbound_parcel.received_at = parcel.created_at
    inbound_parcel.save(update_fields=["received_at"])
    if origin_id:
        record_delivery(parcel=sends.get(), actor=None)
    publish_update(audience_id=station_id, topics=[Topic.INBOUND])
    return ReceiveResult(parcel, is_repeat=False)


@atomic_with_retry
def report_unknown_parcel(*, station_id: UUID, actor: User, scanned_text: str) -> None:
    """Open a report for dispatch, unless the same text already has an open one."""
    text = normalize_tracking_code(scanned_text) or scanned_text[:MAX_REPORTED_TEXT_LENGTH]
    lock_active_station(station_id).unknown_parcel_reports.get_or_create(
        scanned_text=text, resolved_at=None, defaults={"reported_by": actor}
    )


def _get_inbound_parcel(station_id: UUID, tracking_code: str) -> InboundParcel:
    inbound_parcel = InboundParcel.objects.filter(tracking_code=tracking_code).first()
    if inbound_parcel is None:
        raise errors.ParcelNotFoundError
    if inbound_parcel.station_id != station_id:
        raise errors.OtherStationError
    return inbound_parcel


def _get_repeat_result(parcel: Parcel) -> ReceiveResult:
    if parcel.status != ParcelStatus.AT_STATION:
        raise errors.ParcelNotWaitingError(f"This parcel was already {parcel.status}.")
    return ReceiveResult(parcel, is_repeat=True)
