"""Shortcuts for what reviewers, dispatchers and finance do in the console."""

import random
import uuid
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import F

from dev.logins import get_console_user
from dev.sample_shipments import pick_shipment_details
from parcel_post.accounts.services import get_or_create_user
from parcel_post.applications import review
from parcel_post.applications.models import ApplicationStatus
from parcel_post.applications.selectors import get_application
from parcel_post.core.errors import NotFoundError
from parcel_post.dispatch.inbound import register_inbound_parcels
from parcel_post.dispatch.models import Courier, Rider
from parcel_post.dispatch.pickups import reassign_pickup, schedule_pickup
from parcel_post.parcels.models import Parcel
from parcel_post.stations.models import Station
from parcel_post.wallet.bank_accounts.services import confirm_account_holder
from parcel_post.wallet.models import HolderCheck, WithdrawalState
from parcel_post.wallet.selectors import find_open_withdrawal
from parcel_post.wallet.withdrawals import payouts

DECLINE_NOTE = "The certificate photo is blurred and we cannot read the registration number."


def decide_application(*, identifier: str, status: str) -> None:
    application_id = get_application(owner=get_or_create_user(identifier=identifier)).pk
    match status:
        case ApplicationStatus.IN_REVIEW:
            review.start_review(application_id=application_id)
        case ApplicationStatus.APPROVED:
            review.approve_application(application_id=application_id)
        case ApplicationStatus.DECLINED:
            review.decline_application(application_id=application_id, note=DECLINE_NOTE)


def create_inbound_parcels(*, station: Station, count: int = 1, **details: Any) -> list[str]:
    """Return the tracking codes of `count` new parcels. `details` replace the random ones."""
    courier, _ = Courier.objects.get_or_create(name="Swift Couriers")
    items = [
        pick_shipment_details(random.Random())
        | {"station_id": station.pk, "external_reference": f"SW-{uuid.uuid4().hex[:10]}"}
        | details
        for _ in range(count)
    ]
    registration = register_inbound_parcels(courier=courier, items=items)
    return [parcel.tracking_code for parcel in registration.created]


def send_rider(*, station: Station, rider_phone: str = "") -> None:
    """Schedule the pickup now. With `rider_phone`, give it to a rider who gets no other work."""
    schedule_pickup(station_id=station.pk)
    pickup = station.pickups.filter(is_open=True).first()
    if pickup is None:
        raise NotFoundError("No parcel is waiting for a rider. Book a send first.")
    if rider_phone:
        rider = Rider.objects.create(
            name="Kunle Ajayi", phone=rider_phone, state_code=station.state_code, active=False
        )
        reassign_pickup(pickup=pickup, rider=rider, actor=get_console_user("Dispatchers"))


def settle_withdrawal(*, station: Station, state: str) -> None:
    withdrawal = find_open_withdrawal(station=station)
    if withdrawal is None:
        raise NotFoundError("The station has no open withdrawal.")
    if state == WithdrawalState.FAILED:
        payouts.mark_withdrawal_failed(withdrawal=withdrawal, reason="Bank was unavailable")
        return
    if withdrawal.bank_account.holder_check == HolderCheck.PENDING:
        confirm_account_holder(account=withdrawal.bank_account)
    if withdrawal.state == WithdrawalState.REQUESTED:
        payouts.create_payout_batch(actor=get_console_user("Finance"))
    payouts.mark_withdrawal_paid(withdrawal=withdrawal)


def backdate_parcel(*, parcel_id: UUID, day_count: int) -> None:
    Parcel.objects.filter(pk=parcel_id).update(created_at=F("created_at") - timedelta(day_count))
