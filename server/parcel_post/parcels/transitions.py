"""The only code that sets a parcel's status. Callers hold the lock of the parcel's station."""

from collections.abc import Sequence

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.core.updates import Topic, publish_update
from parcel_post.parcels.errors import InvalidTransitionError
from parcel_post.parcels.models import Direction, Parcel, ParcelEvent, ParcelStatus
from parcel_post.wallet.models import Earning, EarningKind, EarningState

ALLOWED_TRANSITIONS: dict[str, set[ParcelStatus]] = {
    ParcelStatus.BOOKED: {ParcelStatus.HANDED_OFF, ParcelStatus.CANCELLED},
    ParcelStatus.HANDED_OFF: {ParcelStatus.IN_TRANSIT, ParcelStatus.BOOKED},
    ParcelStatus.IN_TRANSIT: {ParcelStatus.DELIVERED},
    ParcelStatus.AT_STATION: {ParcelStatus.COLLECTED, ParcelStatus.RETURNED},
}

EARNING_STATE_BY_STATUS = {
    ParcelStatus.IN_TRANSIT: EarningState.AVAILABLE,
    ParcelStatus.COLLECTED: EarningState.AVAILABLE,
    ParcelStatus.CANCELLED: EarningState.REVERSED,
    ParcelStatus.RETURNED: EarningState.REVERSED,
}


def insert_parcel(*, parcel: Parcel, earning_amount: int) -> None:
    """Save the new `parcel` in its initial status, with its first event and pending earning."""
    is_send = parcel.direction == Direction.SEND
    parcel.status = ParcelStatus.BOOKED if is_send else ParcelStatus.AT_STATION
    parcel.save(force_insert=True)
    Earning.objects.create(
        station_id=parcel.station_id,
        parcel=parcel,
        kind=EarningKind.SEND_COMMISSION if is_send else EarningKind.RECEIVE_FEE,
        amount=earning_amount,
        created_at=parcel.created_at,
    )
    record_events([parcel], actor=parcel.created_by, note="")


def transition_parcels(
    *, parcels: Sequence[Parcel], status: ParcelStatus, actor: User | None, note: str = ""
) -> None:
    """Move `parcels` to `status` with their events and earnings, in a constant number of queries.

    `actor` is None for a change by a job or a courier's system.
    """
    for parcel in parcels:
        if status not in ALLOWED_TRANSITIONS.get(parcel.status, ()):
            raise InvalidTransitionError(
                f"{parcel.tracking_code} is {parcel.get_status_display().lower()}, "
                f"so it cannot be marked {status.label.lower()}."
            )

    now = timezone.now()
    parcel_ids = [parcel.pk for parcel in parcels]
    Parcel.objects.filter(pk__in=parcel_ids).update(status=status, updated_at=now)
    for parcel in parcels:
        parcel.status = status
        parcel.updated_at = now
    if earning_state := EARNING_STATE_BY_STATUS.get(status):
        Earning.objects.filter(parcel_id__in=parcel_ids).update(state=earning_state)
    record_events(parcels, actor=actor, note=note)


def record_events(parcels: Sequence[Parcel], *, actor: User | None, note: str) -> None:
    """Add each parcel's current status to its timeline, and tell the stations."""
    ParcelEvent.objects.bulk_create(
        ParcelEvent(
            parcel=parcel,
            station_id=parcel.station_id,
            status=parcel.status,
            actor=actor,
            actor_name=actor.display_name if actor else "",
            note=note,
        )
        for parcel in parcels
    )
    for station_id in {parcel.station_id for parcel in parcels}:
        publish_update(audience_id=station_id, topics=[Topic.PARCELS, Topic.WALLET])
