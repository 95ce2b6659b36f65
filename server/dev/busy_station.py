"""Replays three months at one counter through the services, on a shifted clock."""

import random
import uuid
from datetime import datetime, timedelta

import time_machine
from django.utils import timezone

from dev.inbox import read_latest_code
from dev.logins import BUSY_OWNER_PHONE, STAFF_PHONE
from dev.platform_actions import create_inbound_parcels, settle_withdrawal
from dev.sample_shipments import pick_destination, pick_shipment_details
from dev.stations import create_approved_station
from parcel_post.core.periods import get_day_start
from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.parcels.booking.services import book_parcel, cancel_parcel, create_quote
from parcel_post.parcels.collection.services import collect_parcel
from parcel_post.parcels.delivery import mark_send_delivered
from parcel_post.parcels.hand_off.services import finish_pickup, set_parcel_scanned
from parcel_post.parcels.models import Parcel, ParcelStatus
from parcel_post.parcels.receiving.services import receive_parcel
from parcel_post.parcels.returns.services import return_overdue_parcels
from parcel_post.stations.creation import DEFAULT_SHELF_LABELS
from parcel_post.stations.models import KitStatus
from parcel_post.stations.services import update_station
from parcel_post.stations.staff.services import add_staff_member, request_staff_code
from parcel_post.wallet.bank_accounts.services import change_bank_account, request_bank_account_code
from parcel_post.wallet.models import WithdrawalState
from parcel_post.wallet.withdrawals.services import request_withdrawal

# Every fourth day of the older history, and every day of the last two weeks.
PAST_DAY_AGES = [*range(90, 14, -4), *range(14, 0, -1)]
AGES_WITH_UNCOLLECTED_PARCEL = {50, 18, 12, 3}
AGES_WITH_CANCELLATION = {62, 22, 5, 0}
WITHDRAWAL_RESULT_BY_AGE = {
    34: WithdrawalState.PAID,
    9: WithdrawalState.FAILED,
    6: WithdrawalState.PAID,
}
WITHDRAWAL_AMOUNT = 1_200_000
ACCOUNT_NUMBER = "0123094471"
STEP_DURATION = timedelta(minutes=11)
MAX_STEPS_PER_DAY = 20


def seed_busy_station() -> None:
    now = timezone.now()
    today_start = get_day_start(timezone.localdate())
    with time_machine.travel(now - timedelta(days=PAST_DAY_AGES[0] + 1)) as clock:
        counter = CounterSimulation(clock)
        counter.add_staff_and_bank_account()
        for day_age in PAST_DAY_AGES:
            counter.run_day(day_age, today_start - timedelta(days=day_age, hours=-9))
            counter.hand_off_parcels()
        # Today's work fits between midnight and now, however early it is.
        counter.step_duration = min(STEP_DURATION, (now - today_start) / MAX_STEPS_PER_DAY)
        counter.run_day(0, now - counter.step_duration * MAX_STEPS_PER_DAY)
    schedule_pickup(station_id=counter.station.pk)
    create_inbound_parcels(station=counter.station, count=6)


class CounterSimulation:
    def __init__(self, clock: time_machine.Traveller) -> None:
        self.clock = clock
        self.step_duration = STEP_DURATION
        self.generator = random.Random(1)
        self.station = create_approved_station(owner_phone=BUSY_OWNER_PHONE)
        self.owner = self.station.application.owner
        self.operators = [self.owner]
        self.code_by_waiting_parcel: dict[Parcel, str] = {}
        update_station(
            station_id=self.station.pk,
            onboarding_app=True,
            onboarding_handling=True,
            onboarding_handoff=True,
            kit_status=KitStatus.DELIVERED,
        )

    def add_staff_and_bank_account(self) -> None:
        request_staff_code(station_id=self.station.pk, phone=STAFF_PHONE)
        staff_code = read_latest_code(STAFF_PHONE)
        self.operators.append(
            add_staff_member(
                station_id=self.station.pk, name="Dayo Ojo", phone=STAFF_PHONE, code=staff_code
            )
        )
        request_bank_account_code(owner=self.owner, bank_code="058", account_number=ACCOUNT_NUMBER)
        change_bank_account(
            station_id=self.station.pk,
            owner=self.owner,
            code=read_latest_code(BUSY_OWNER_PHONE),
            bank_code="058",
            account_number=ACCOUNT_NUMBER,
            account_name="Adeola Pharmacy Ltd",
        )

    def run_day(self, day_age: int, opening_time: datetime) -> None:
        self.clock.move_to(opening_time.timestamp())
        return_overdue_parcels()
        for parcel in self.station.parcels.filter(
            status=ParcelStatus.IN_TRANSIT, created_at__lt=opening_time - timedelta(days=2)
        ):
            mark_send_delivered(scanned_text=parcel.tracking_code)

        self._receive_parcel()
        self._collect_waiting_parcels()
        for _ in range(self.generator.randint(2, 4)):
            self._book_parcel()
            self._receive_parcel()
        if day_age in AGES_WITH_UNCOLLECTED_PARCEL:
            self.code_by_waiting_parcel.popitem()
        if day_age in AGES_WITH_CANCELLATION:
            parcel_id = self._book_parcel().pk
            cancel_parcel(station_id=self.station.pk, actor=self.owner, parcel_id=parcel_id)
        if result := WITHDRAWAL_RESULT_BY_AGE.get(day_age):
            request_withdrawal(
                station_id=self.station.pk,
                actor=self.owner,
                withdrawal_id=uuid.uuid4(),
                amount=WITHDRAWAL_AMOUNT,
            )
            settle_withdrawal(station=self.station, state=result)

    def hand_off_parcels(self) -> None:
        schedule_pickup(station_id=self.station.pk)
        pickup = self.station.pickups.get(is_open=True)
        self.clock.shift(timedelta(hours=1))
        for parcel in pickup.parcels.all():
            set_parcel_scanned(
                station_id=self.station.pk,
                actor=self.owner,
                pickup_id=pickup.pk,
                scanned_text=parcel.tracking_code,
                is_scanned=True,
            )
        rider_code = read_latest_code(pickup.rider_phone)
        finish_pickup(
            station_id=self.station.pk, actor=self.owner, pickup_id=pickup.pk, rider_code=rider_code
        )

    def _book_parcel(self) -> Parcel:
        self.clock.shift(self.step_duration)
        quote = create_quote(
            station_id=self.station.pk,
            **pick_destination(self.generator),
            **pick_shipment_details(self.generator),
        )
        operator = self.generator.choice(self.operators)
        return book_parcel(station_id=self.station.pk, actor=operator, quote_id=quote.pk)

    def _receive_parcel(self) -> None:
        self.clock.shift(self.step_duration)
        [tracking_code] = create_inbound_parcels(
            station=self.station, **pick_shipment_details(self.generator)
        )
        parcel, _ = receive_parcel(
            station_id=self.station.pk,
            actor=self.generator.choice(self.operators),
            scanned_text=tracking_code,
            shelf_label=self.generator.choice(DEFAULT_SHELF_LABELS),
        )
        self.code_by_waiting_parcel[parcel] = read_latest_code(parcel.recipient_phone)

    def _collect_waiting_parcels(self) -> None:
        for parcel, code in self.code_by_waiting_parcel.items():
            self.clock.shift(self.step_duration)
            collect_parcel(
                station_id=self.station.pk, actor=self.owner, parcel_id=parcel.pk, code=code
            )
        self.code_by_waiting_parcel.clear()
