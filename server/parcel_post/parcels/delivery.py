from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.parcels.errors import ParcelNotFoundError
from parcel_post.parcels.models import Direction, Parcel, ParcelStatus
from parcel_post.parcels.tracking_codes import normalize_tracking_code
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.locks import lock_station


@atomic_with_retry
def mark_send_delivered(*, scanned_text: str, actor: User | None = None) -> Parcel:
    tracking_code = normalize_tracking_code(scanned_text)
    parcel = Parcel.objects.filter(direction=Direction.SEND, tracking_code=tracking_code).first()
    if parcel is None:
        raise ParcelNotFoundError
    lock_station(parcel.station_id)
    parcel.refresh_from_db()
    record_delivery(parcel=parcel, actor=actor)
    return parcel


def record_delivery(*, parcel: Parcel, actor: User | None) -> None:
    """Mark `parcel` delivered unless it already is. The caller holds its station's lock."""
    if parcel.status == ParcelStatus.DELIVERED:
        return
    transition_parcels(parcels=[parcel], status=ParcelStatus.DELIVERED, actor=actor)
    message = PushMessage(
        "Parcel delivered",
        f"{parcel.tracking_code} for {parcel.recipient_name}",
        Topic.PARCELS,
        parcel_id=str(parcel.pk),
    )
    publish_update(audience_id=parcel.station_id, topics=[], message=message)
