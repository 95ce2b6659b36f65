import pytest

from parcel_post.applications.errors import ApplicationNotPendingError
from parcel_post.applications.review import approve_application, decline_application, start_review
from parcel_post.core.errors import InvalidInputError
from parcel_post.notifications.tasks import send_due_messages
from parcel_post.stations.models import Station
from tests.concurrency import run_concurrently
from tests.factories import ApplicationFactory
from tests.sms import read_texts

NOTE = "The certificate is blurred."


@pytest.fixture
def application(applicant):
    return ApplicationFactory(owner=applicant, status="submitted")


def decline_with_note(*, application_id):
    decline_application(application_id=application_id, note=NOTE)


def test_approval_makes_applicant_owner_of_new_station(application, applicant_client):
    approve_application(application_id=application.pk)

    profile = applicant_client.get("/me").json()

    assert (profile["user"]["role"], profile["station"]["name"]) == ("owner", "Adeola Pharmacy")


@pytest.mark.parametrize(
    ("review_application", "expected_status", "expected_note"),
    [
        (start_review, "in_review", ""),
        (approve_application, "approved", ""),
        (decline_with_note, "declined", NOTE),
    ],
)
def test_applicant_sees_each_review_step(
    application, applicant_client, review_application, expected_status, expected_note
):
    review_application(application_id=application.pk)

    body = applicant_client.get("/application").json()

    assert (body["status"], body["reviewerNote"]) == (expected_status, expected_note)


def test_decline_requires_note(application):
    with pytest.raises(InvalidInputError):
        decline_application(application_id=application.pk, note=" ")


@pytest.mark.parametrize("status", ["draft", "approved", "declined"])
@pytest.mark.parametrize(
    "review_application", [start_review, approve_application, decline_with_note]
)
def test_only_pending_application_can_be_reviewed(db, review_application, status):
    with pytest.raises(ApplicationNotPendingError):
        review_application(application_id=ApplicationFactory(status=status).pk)


@pytest.mark.parametrize(
    ("decide_application", "expected_text"),
    [(approve_application, "is approved"), (decline_with_note, "was not approved")],
)
def test_decision_is_sent_by_sms(application, applicant, decide_application, expected_text):
    decide_application(application_id=application.pk)

    [text] = read_texts(applicant.phone)

    assert expected_text in text


def test_decision_is_sent_by_email_after_email_sign_in(db, mailoutbox):
    application = ApplicationFactory(owner__auth_subject="bisi@example.com", status="submitted")

    approve_application(application_id=application.pk)
    send_due_messages()

    [email] = mailoutbox
    assert (email.to, email.subject) == (["bisi@example.com"], "Your shop is approved")


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_create_one_station(application):
    results = run_concurrently(*[lambda: approve_application(application_id=application.pk)] * 2)

    assert {type(result) for result in results} == {Station, ApplicationNotPendingError}
    assert Station.objects.count() == 1
