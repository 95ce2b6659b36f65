from datetime import datetime

import pytest

from parcel_post.core.periods import get_period_start


@pytest.mark.parametrize(
    ("now", "period", "expected_start"),
    [
        ("2026-03-01T22:59Z", "day", "2026-03-01T00:00+01:00"),
        ("2026-03-01T23:00Z", "day", "2026-03-02T00:00+01:00"),
        ("2026-03-02T08:00Z", "week", "2026-02-24T00:00+01:00"),
        ("2026-03-02T08:00Z", "month", "2026-02-01T00:00+01:00"),
        ("2026-03-02T08:00Z", "year", "2025-03-03T00:00+01:00"),
    ],
)
def test_period_covers_whole_local_days_up_to_today(time_machine, now, period, expected_start):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)

    assert get_period_start(period) == datetime.fromisoformat(expected_start)
