from datetime import datetime

import pytest

from tests.factories import StationFactory
from tests.parcels.counter import CounterClient


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Start each test on Monday 2 March 2026, at 09:00 in Lagos."""
    time_machine.move_to(datetime.fromisoformat("2026-03-02T08:00Z"))


@pytest.fixture
def partner(db):
    return StationFactory(
        name="Garba Minimart", address="3 Herbert Macaulay Way, Wuse, Abuja", state_code="FC"
    )


@pytest.fixture
def partner_counter(partner):
    return CounterClient(partner)
