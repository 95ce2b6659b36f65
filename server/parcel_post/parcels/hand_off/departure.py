from collections.abc import Sequence

from parcel_post.accounts.models import User
from parcel_post.parcels.inbound import insert_inbound_parcels
from parcel_post.parcels.models import Direction, InboundParcel, Parcel, ParcelStatus
from parcel_post.parcels.transitions import record_events, transition_parcels
from parcel_post.stations.models import Station


def record_departure(*, parcels: Sequence[Parcel], actor: User, note: str) -> None:
    """Record that handed-off sends and returned parcels have left their shop.

    The caller holds the locks of the parcels' station and of their destination stations.
    """
    sends = [parcel for parcel in parcels if parcel.direction == Direction.SEND]
    transition_parcels(parcels=sends, status=ParcelStatus.IN_TRANSIT, actor=actor, note=note)
    _announce_to_destination_stations(sends)

    returns = [parcel for parcel in parcels if parcel.direction == Direction.RECEIVE]
    Parcel.objects.filter(pk__in=[parcel.pk for parcel in returns]).update(shelf="")
    record_events(returns, actor=actor, note=note)


def _announce_to_destination_stations(sends: Sequence[Parcel]) -> None:
    # A station that was deactivated after booking gets no parcel; the console lists those sends.
    destination_ids = {send.destination_station_id for send in sends}
    active_stations = Station.objects.filter(active=True).in_bulk(destination_ids)
    insert_inbound_parcels(
        [
            InboundParcel(
                station=active_stations[send.destination_station_id],
                tracking_code=send.tracking_code,
                **send.get_shipment_details(),
            )
            for send in sends
            if send.destination_station_id in active_stations
        ]
    )
