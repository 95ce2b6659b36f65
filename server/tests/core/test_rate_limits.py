from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from parcel_post.core.errors import RateLimitError
from parcel_post.core.models import RateLimitWindow
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.tasks import purge_expired_rate_limits
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = 2
DURATION = timedelta(hours=1)


def try_request(key="first"):
    """Return whether the limit allows the request."""
    try:
        with transaction.atomic():
            consume_rate_limit(key=key, limit=LIMIT, duration=DURATION, message="Too many.")
    except RateLimitError:
        return False
    return True


@pytest.fixture
def _exhaust_limit(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(LIMIT):
        try_request()


def test_request_above_limit_is_refused():
    assert [try_request() for _ in range(3)] == [True, True, False]


@pytest.mark.usefixtures("_exhaust_limit")
def test_each_key_has_its_own_limit():
    assert try_request("second")


@pytest.mark.usefixtures("_exhaust_limit")
def test_count_resets_when_window_ends(time_machine):
    time_machine.shift(DURATION)

    assert [try_request() for _ in range(3)] == [True, True, False]


@pytest.mark.usefixtures("_exhaust_limit")
def test_refused_request_does_not_extend_window(time_machine):
    time_machine.shift(DURATION / 2)
    try_request()
    time_machine.shift(DURATION / 2)

    assert try_request()


@pytest.mark.usefixtures("_exhaust_limit")
def test_purge_deletes_only_expired_windows(time_machine):
    time_machine.shift(2 * DURATION)
    try_request("second")

    purge_expired_rate_limits()

    assert RateLimitWindow.objects.get().request_count == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_requests_stay_within_limit():
    assert run_concurrently(*[try_request] * 10).count(True) == LIMIT
