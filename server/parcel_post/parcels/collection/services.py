from datetime import timedelta
from uuid import UUID

from parcel_post.accounts.models import User
from parcel_post.core.credentials import check_code
from parcel_post.core.errors import ServiceError
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.transactions import atomic_with_retry, raise_returned_error
from parcel_post.core.updates import Topic, publish_update
from parcel_post.parcels.code_verification import record_code_attempt
from parcel_post.parcels.collection.codes import issue_collection_code
from parcel_post.parcels.errors import ParcelNotWaitingError
from parcel_post.parcels.models import Parcel, ParcelStatus
from parcel_post.parcels.selectors import get_parcel
from parcel_post.parcels.transitions import transition_parcels
from parcel_post.stations.locks import lock_active_station

MAX_RESENDS_PER_DAY = 3


@raise_returned_error
@atomic_with_retry
def collect_parcel(
    *, station_id: UUID, actor: User, parcel_id: UUID, code: str
) -> Parcel | ServiceError:
    parcel = get_parcel(station=lock_active_station(station_id), parcel_id=parcel_id)
    digest = parcel.collection_code_hash
    is_collected = parcel.status == ParcelStatus.COLLECTED
    if is_collected and check_code(code, scope=str(parcel.pk), digest=digest):
        return parcel
    if parcel.status != ParcelStatus.AT_STATION:
        raise ParcelNotWaitingError
    if error := record_code_attempt(target=parcel, code=code, digest=digest):
        # The station's other phones show the lock.
        publish_update(audience_id=station_id, topics=[Topic.PARCELS])
        return error

    transition_parcels(
        parcels=[parcel], status=ParcelStatus.COLLECTED, actor=actor, note="ID checked"
    )
    parcel.shelf = ""
    parcel.save(update_fields=["shelf"])
    return parcel


@atomic_with_retry
def resend_collection_code(*, station_id: UUID, parcel_id: UUID, request_id: UUID) -> None:
    """Replace the code, and leave the attempt count and lock alone.

    A repeated `request_id` sends nothing.
    """
    parcel = get_parcel(station=lock_active_station(station_id), parcel_id=parcel_id)
    if parcel.status != ParcelStatus.AT_STATION:
        raise ParcelNotWaitingError
    if parcel.last_resend_request_id == request_id:
        return
    consume_rate_limit(
        key=f"collection-code:{parcel.pk}",
        limit=MAX_RESENDS_PER_DAY,
        duration=timedelta(days=1),
        message=f"This customer already got {MAX_RESENDS_PER_DAY} new codes. Try again tomorrow.",
    )
    issue_collection_code(parcel)
    parcel.last_resend_request_id = request_id
    parcel.save(update_fields=["collection_code_hash", "last_resend_request_id"])
