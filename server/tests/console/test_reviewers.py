from datetime import timedelta
from decimal import Decimal

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone
from pytest_django.asserts import assertContains

from parcel_post.applications.models import Application
from tests.console.pages import get_row_path, list_rows, read_messages, run_action
from tests.factories import OPENING_HOURS, ApplicationFactory, StationFactory

RATES = {"commission_rate": "12.5", "receive_fee": "₦200"}


@pytest.fixture
def application(db):
    return ApplicationFactory(status="submitted")


def create_application(status, *, age_days):
    return ApplicationFactory(status=status, submitted_at=timezone.now() - timedelta(age_days))


def test_pending_applications_lead_list_oldest_first(reviewer_client):
    declined = create_application("declined", age_days=9)
    newest = create_application("submitted", age_days=1)
    oldest = create_application("submitted", age_days=3)
    in_review = create_application("in_review", age_days=2)

    assert list_rows(reviewer_client, Application) == [oldest, in_review, newest, declined]


def test_draft_is_hidden_from_reviewers(reviewer_client):
    assert reviewer_client.get(get_row_path(ApplicationFactory())).status_code == 404


def test_application_page_shows_status_label(reviewer_client, application):
    run_action(reviewer_client, application, "start_review")

    assertContains(reviewer_client.get(get_row_path(application)), ">In review</span>")


@pytest.mark.parametrize(("other_status", "is_in_use"), [("approved", True), ("declined", False)])
def test_page_warns_of_registration_number_in_use(
    reviewer_client, application, other_status, is_in_use
):
    ApplicationFactory(registration_no=application.registration_no, status=other_status)

    page = reviewer_client.get(get_row_path(application)).text

    assert ("is already in use" in page) == is_in_use


@pytest.mark.parametrize(("status", "is_offered"), [("in_review", True), ("declined", False)])
def test_approve_is_offered_only_while_pending(reviewer_client, status, is_offered):
    application = ApplicationFactory(status=status)

    page = reviewer_client.get(get_row_path(application)).text

    assert (get_row_path(application, "approve") in page) == is_offered


def test_approval_takes_rates_in_percent_and_naira(reviewer_client, application):
    run_action(reviewer_client, application, "approve", **RATES)

    station = application.station
    assert (station.commission_rate, station.receive_fee) == (Decimal("0.125"), 20_000)


@pytest.mark.parametrize(
    ("action_name", "field_name", "text"),
    [
        ("approve", "commission_rate", "101"),
        ("approve", "commission_rate", ""),
        ("approve", "receive_fee", "-1"),
        ("decline", "note", " "),
    ],
)
def test_invalid_dialog_changes_nothing(
    reviewer_client, application, action_name, field_name, text
):
    response = run_action(reviewer_client, application, action_name, **RATES | {field_name: text})

    assert list(response.context["form"].errors) == [field_name]
    assert application.status == "submitted"


def test_decision_from_outdated_page_shows_refusal(reviewer_client):
    response = run_action(
        reviewer_client, ApplicationFactory(status="declined"), "approve", **RATES
    )

    assert read_messages(response) == ["This application is not waiting for a decision."]


def test_action_is_recorded_in_history(reviewer_client, application):
    run_action(reviewer_client, application, "decline", note="The certificate is blurred.")

    assert LogEntry.objects.get(object_id=application.pk).change_message == "Decline"


def test_onboarding_dialog_sets_ticks_and_kit_status(reviewer_client, station):
    run_action(
        reviewer_client, station, "update_onboarding", onboarding_app="on", kit_status="shipped"
    )

    assert (station.onboarding_app, station.onboarding_handling) == (True, False)
    assert station.kit_status == "shipped"


def test_rates_dialog_starts_with_current_rates(reviewer_client):
    station = StationFactory(commission_rate=Decimal("0.065"), receive_fee=12_345)

    response = reviewer_client.get(get_row_path(station, "change_rates"))

    assertContains(response, 'value="6.5"')
    assertContains(response, 'value="₦123.45"')


@pytest.mark.parametrize(("action_name", "is_active"), [("deactivate", False), ("activate", True)])
def test_station_is_deactivated_and_activated(reviewer_client, action_name, is_active):
    station = StationFactory(active=not is_active)

    run_action(reviewer_client, station, action_name)

    assert station.active == is_active


@pytest.mark.parametrize(
    ("hours", "expected_text"),
    [
        (None, "Mon closed"),
        ({"open": "00:00", "close": "00:00"}, "Mon 24 hours"),
        ({"open": "18:00", "close": "02:00"}, "Mon 18:00–02:00 the next day"),
    ],
)
def test_opening_hours_are_spelled_out(reviewer_client, hours, expected_text):
    station = StationFactory(opening_hours=OPENING_HOURS | {"mon": hours})

    assertContains(reviewer_client.get(get_row_path(station)), expected_text)
