from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update
from parcel_post.notifications.services import queue_message
from parcel_post.notifications.sms_text import shorten_name
from parcel_post.parcels import errors
from parcel_post.parcels.booking.pricing import calculate_commission, calculate_weight_price
from parcel_post.parcels.hand_off.membership import find_joinable_pickup, remove_from_pickup
from parcel_post.parcels.insurance import get_cover_limit
from parcel_post.parcels.models import Direction, Parcel, ParcelStatus, Quote, Tariff, Zone
from parcel_post.parcels.selectors import get_parcel
from parcel_post.parcels.tracking_codes import generate_tracking_codes
from parcel_post.parcels.transitions import insert_parcel, transition_parcels
from parcel_post.stations.locks import lock_active_station
from parcel_post.stations.models import Station

QUOTE_VALIDITY = timedelta(minutes=15)


@atomic_with_retry
def create_quote(
    *,
    station_id: UUID,
    destination: str,
    destination_state_code: str,
    destination_station_id: UUID | None = None,
    **shipment_details: Any,
) -> Quote:
    """Price a send. A destination station overrides `destination` and its state."""
    station = lock_active_station(station_id, other_ids=[destination_station_id])
    if destination_station_id:
        partner = _get_active_partner(station, destination_station_id)
        destination = f"{partner.name}, {partner.address}"
        destination_state_code = partner.state_code

    is_same_state = destination_state_code == station.state_code
    quote = Quote(
        station=station,
        destination=destination,
        destination_station_id=destination_station_id,
        zone=Zone.SAME_STATE if is_same_state else Zone.BETWEEN_STATES,
        insurance_limit=get_cover_limit(),
        expires_at=timezone.now() + QUOTE_VALIDITY,
        **shipment_details,
    )
    tariff = Tariff.objects.get(zone=quote.zone, size_band=quote.size_band)
    quote.base_price = tariff.base_price
    quote.weight_price = calculate_weight_price(tariff=tariff, weight_kg=quote.weight_kg)
    quote.apply_cover_limit(quote.insurance_limit)
    quote.save(force_insert=True)
    return quote


@atomic_with_retry
def book_parcel(*, station_id: UUID, actor: User, quote_id: UUID) -> Parcel:
    """One quote makes at most one parcel, so a repeated request returns the same parcel."""
    quote = Quote.objects.filter(station_id=station_id, pk=quote_id).first()
    if quote is None:
        raise errors.QuoteNotFoundError
    station = lock_active_station(station_id, other_ids=[quote.destination_station_id])
    if Parcel.objects.filter(quote=quote).exists():
        return quote.parcel
    if quote.expires_at <= timezone.now():
        raise errors.QuoteExpiredError
    if quote.destination_station_id:
        _get_active_partner(station, quote.destination_station_id)

    [tracking_code] = generate_tracking_codes(1)
    parcel = Parcel(
        station=station,
        direction=Direction.SEND,
        tracking_code=tracking_code,
        quote=quote,
        destination=quote.destination,
        destination_station_id=quote.destination_station_id,
        price=quote.price,
        pickup=find_joinable_pickup(station),
        created_by=actor,
        **quote.get_shipment_details(),
    )
    commission = calculate_commission(price=quote.price, commission_rate=station.commission_rate)
    insert_parcel(parcel=parcel, earning_amount=commission)
    _send_tracking_code(parcel)
    if parcel.pickup:
        publish_update(audience_id=station_id, topics=[Topic.PICKUP])
    return parcel


@atomic_with_retry
def cancel_parcel(*, station_id: UUID, actor: User, parcel_id: UUID) -> Parcel:
    parcel = get_parcel(station=lock_active_station(station_id), parcel_id=parcel_id)
    if parcel.status != ParcelStatus.CANCELLED:
        transition_parcels(parcels=[parcel], status=ParcelStatus.CANCELLED, actor=actor)
        remove_from_pickup(parcel)
    return parcel


def _get_active_partner(station: Station, partner_id: UUID) -> Station:
    partner = Station.objects.filter(pk=partner_id, active=True).first()
    if partner is None or partner == station:
        raise errors.DestinationUnavailableError
    return partner


def _send_tracking_code(parcel: Parcel) -> None:
    queue_message(
        recipient=parcel.sender_phone,
        subject="Tracking code",
        body=(
            f"Parcel Post: your parcel to {shorten_name(parcel.recipient_name)} is booked. "
            f"Its tracking code is {parcel.tracking_code}."
        ),
    )
