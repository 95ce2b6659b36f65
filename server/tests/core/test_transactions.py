from threading import Event
from unittest import mock

import pytest
from django.db import OperationalError, transaction
from django.db.models import F
from pymysql.constants import CR, ER

from parcel_post.core.transactions import (
    MAX_DEADLOCK_RETRIES,
    atomic_with_retry,
    run_after_commit,
)
from parcel_post.stations.models import Station
from tests.concurrency import run_concurrently, wait_for_after_commit_callbacks
from tests.factories import StationFactory

pytestmark = pytest.mark.django_db(transaction=True)


def increment_fee(station):
    Station.objects.filter(pk=station.pk).update(receive_fee=F("receive_fee") + 1)


@pytest.mark.parametrize(
    "write_second_row",
    [
        pytest.param(increment_fee, id="in the service"),
        pytest.param(atomic_with_retry(increment_fee), id="in a nested service"),
    ],
)
def test_deadlocked_services_both_commit_once(write_second_row):
    stations = StationFactory.create_batch(2, receive_fee=0)
    lock_events = {station: Event() for station in stations}

    @atomic_with_retry
    def increment_fees(first, second):
        increment_fee(first)
        lock_events[first].set()
        lock_events[second].wait(timeout=30)
        write_second_row(second)

    run_concurrently(lambda: increment_fees(*stations), lambda: increment_fees(*stations[::-1]))

    assert [station.receive_fee for station in Station.objects.all()] == [2, 2]


@pytest.mark.parametrize(
    ("error_number", "expected_call_count"),
    [
        pytest.param(ER.LOCK_DEADLOCK, MAX_DEADLOCK_RETRIES + 1, id="deadlock"),
        pytest.param(ER.LOCK_WAIT_TIMEOUT, 1, id="lock wait timeout"),
        pytest.param(CR.CR_SERVER_LOST, 1, id="lost connection"),
    ],
)
def test_persistent_error_is_raised_after_bounded_attempts(error_number, expected_call_count):
    service = mock.Mock(side_effect=OperationalError(error_number, "Failed"))

    with pytest.raises(OperationalError):
        atomic_with_retry(service)()

    assert service.call_count == expected_call_count


def test_failed_after_commit_callback_does_not_stop_the_next():
    next_callback = mock.Mock()

    with transaction.atomic():
        run_after_commit(mock.Mock(side_effect=ConnectionError))
        run_after_commit(next_callback)
    wait_for_after_commit_callbacks()

    next_callback.assert_called_once()
