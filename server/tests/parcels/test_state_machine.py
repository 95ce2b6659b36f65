"""Runs generated sequences of services, legal or not, and checks the invariants after each step."""

from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from parcel_post.core.errors import ServiceError
from parcel_post.dispatch.pickups import cancel_pickup, schedule_pickup
from parcel_post.parcels.booking.services import cancel_parcel
from parcel_post.parcels.collection.services import collect_parcel
from parcel_post.parcels.delivery import mark_send_delivered
from parcel_post.parcels.hand_off.services import finish_pickup, set_parcel_scanned
from parcel_post.parcels.returns.services import return_overdue_parcels
from parcel_post.stations.services import update_station
from parcel_post.wallet.selectors import get_wallet_totals
from parcel_post.wallet.withdrawals import payouts
from parcel_post.wallet.withdrawals.services import request_withdrawal
from tests.factories import BankAccountFactory, RiderFactory
from tests.parcels.counter import CounterClient
from tests.sms import get_other_code, read_code

LEGAL_TRANSITIONS = {
    (None, "booked"),
    ("booked", "cancelled"),
    ("booked", "handed_off"),
    ("handed_off", "booked"),
    ("handed_off", "in_transit"),
    ("in_transit", "delivered"),
    (None, "at_station"),
    ("at_station", "collected"),
    ("at_station", "returned"),
    # The second event records that the parcel left the shop.
    ("returned", "returned"),
}
PENDING_STATUSES = {"booked", "handed_off", "at_station"}
AVAILABLE_STATUSES = {"in_transit", "delivered", "collected"}
INDEXES = st.integers(0, 9)


def select_item(items, index):
    return items[index % len(items)]


class StationMachine(RuleBasedStateMachine):
    def __init__(self, time_machine):
        super().__init__()
        self.time_machine = time_machine
        self.station = BankAccountFactory().station
        self.owner = self.station.application.owner
        self.counter = CounterClient(self.station)
        self.sends = []
        self.receives_with_codes = []
        self.expected_earnings = {}

    def call_service(self, service, **arguments):
        with suppress(ServiceError):
            service(station_id=self.station.pk, actor=self.owner, **arguments)

    def ensure_pickup(self):
        schedule_pickup(station_id=self.station.pk)
        return self.station.pickups.filter(is_open=True).first()

    def set_scanned(self, parcel, *, is_scanned):
        self.call_service(
            set_parcel_scanned,
            pickup_id=parcel.pickup_id,
            scanned_text=parcel.tracking_code,
            is_scanned=is_scanned,
        )

    @initialize()
    def create_parcels_and_balance(self):
        for _ in range(3):
            self.book_send(weight_kg=1)
            self.receive_parcel()
        self.enter_collection_code(index=2, is_wrong=False)

    @rule(weight_kg=st.integers(1, 30))
    def book_send(self, weight_kg):
        parcel = self.counter.book_parcel(weightKg=weight_kg)
        commission = parcel.price * self.station.commission_rate
        self.expected_earnings[parcel.pk] = int(commission + Decimal("0.5"))
        self.sends.append(parcel)

    @rule()
    def receive_parcel(self):
        parcel = self.counter.receive_parcel()
        self.expected_earnings[parcel.pk] = self.station.receive_fee
        self.receives_with_codes.append((parcel, read_code(parcel.recipient_phone)))

    @rule(rate=st.decimals(0, 1, places=4), fee=st.integers(0, 20_000))
    def change_rates(self, rate, fee):
        self.station = update_station(
            station_id=self.station.pk, commission_rate=rate, receive_fee=fee
        )

    @rule(index=INDEXES)
    def cancel_send(self, index):
        self.call_service(cancel_parcel, parcel_id=select_item(self.sends, index).pk)

    @rule(index=INDEXES, is_undone=st.booleans())
    def scan_parcel(self, index, is_undone):
        if pickup := self.ensure_pickup():
            parcel = select_item(pickup.parcels.order_by("created_at"), index)
            self.set_scanned(parcel, is_scanned=True)
            if is_undone:
                self.set_scanned(parcel, is_scanned=False)

    @rule(scan_count=st.integers(1, 3))
    def scan_and_finish_pickup(self, scan_count):
        if pickup := self.ensure_pickup():
            for parcel in pickup.parcels.order_by("created_at")[:scan_count]:
                self.set_scanned(parcel, is_scanned=True)
            code = read_code(pickup.rider_phone)
            self.call_service(
                finish_pickup, pickup_id=pickup.pk, rider_code=code, allow_unscanned=True
            )

    @rule()
    def cancel_open_pickup(self):
        if pickup := self.ensure_pickup():
            cancel_pickup(pickup=pickup, actor=self.owner)

    @rule(index=INDEXES)
    def deliver_send(self, index):
        with suppress(ServiceError):
            mark_send_delivered(scanned_text=select_item(self.sends, index).tracking_code)

    @rule(index=INDEXES, is_wrong=st.booleans())
    def enter_collection_code(self, index, is_wrong):
        parcel, code = select_item(self.receives_with_codes, index)
        self.call_service(
            collect_parcel, parcel_id=parcel.pk, code=get_other_code(code) if is_wrong else code
        )

    @rule(delay_days=st.sampled_from([15, 8]))
    def run_return_job(self, delay_days):
        self.time_machine.shift(timedelta(days=delay_days))
        return_overdue_parcels()

    @rule(balance_offset=st.sampled_from([0, 1, -1000]))
    def withdraw_balance(self, balance_offset):
        amount = get_wallet_totals(station=self.station).available + balance_offset
        self.call_service(request_withdrawal, withdrawal_id=uuid4(), amount=amount)

    @rule(result=st.sampled_from(["paid", "failed"]))
    def settle_withdrawal(self, result):
        if withdrawal := self.station.withdrawals.filter(is_open=True).first():
            payouts.create_payout_batch(actor=self.owner)
            if result == "paid":
                payouts.mark_withdrawal_paid(withdrawal=withdrawal)
            else:
                payouts.mark_withdrawal_failed(withdrawal=withdrawal, reason="Account closed")

    def sum_expected_earnings(self, statuses):
        parcel_ids = self.station.parcels.filter(status__in=statuses).values_list("pk", flat=True)
        return sum(self.expected_earnings[parcel_id] for parcel_id in parcel_ids)

    @invariant()
    def check_wallet_formulas(self):
        pending = self.sum_expected_earnings(PENDING_STATUSES)
        earned = self.sum_expected_earnings(AVAILABLE_STATUSES)
        withdrawn = sum(row.amount for row in self.station.withdrawals.exclude(state="failed"))

        totals = get_wallet_totals(station=self.station)

        assert totals.pending == pending
        assert totals.lifetime == pending + earned
        assert totals.available == earned - withdrawn >= 0

    @invariant()
    def check_one_earning_per_parcel(self):
        earnings = self.station.earnings.values_list("parcel_id", "amount")

        assert sorted(earnings) == sorted(self.expected_earnings.items())

    @invariant()
    def check_event_paths(self):
        for parcel in self.station.parcels.prefetch_related("events"):
            path = [None, *(event.status for event in parcel.events.all())]

            assert set(pairwise(path)) <= LEGAL_TRANSITIONS
            assert path[-1] == parcel.status


@pytest.mark.django_db
def test_invariants_hold_after_any_sequence_of_services(time_machine):
    RiderFactory()

    run_state_machine_as_test(
        lambda: StationMachine(time_machine),
        settings=settings(
            derandomize=True,
            max_examples=12,
            stateful_step_count=30,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
