import re
import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from parcel_post.accounts.models import AuthToken, OneTimeCodeDevice, User
from parcel_post.accounts.services import Session, request_sign_in_code, sign_in
from parcel_post.accounts.tasks import purge_unverified_users
from parcel_post.notifications.tasks import send_due_messages
from tests.clients import create_api_client
from tests.concurrency import run_concurrently
from tests.factories import UserFactory
from tests.sms import get_other_code, read_code, read_texts

PHONE = "09120000001"


@pytest.fixture
def request_code(anonymous_client):
    return lambda identifier=PHONE: anonymous_client.post(
        "/auth/request-code", {"identifier": identifier}
    )


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, identifier=PHONE: anonymous_client.post(
        "/auth/verify", {"identifier": identifier, "code": code}
    )


@pytest.fixture
def code(request_code):
    request_code()
    return read_code(PHONE)


def test_code_from_sms_gives_working_token(anonymous_client, verify_code, code):
    token = verify_code(code).json()["token"]

    profile = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Token {token}").json()

    assert (profile["user"]["phone"], profile["station"]) == (PHONE, None)


def test_email_is_trimmed_and_lowercased(request_code, verify_code, mailoutbox):
    user = UserFactory(auth_subject="bisi@example.com")
    request_code(" Bisi@Example.com ")
    send_due_messages()
    code = re.search(r"\d{6}", mailoutbox[0].body)[0]

    assert verify_code(code, "BISI@example.com").json()["userId"] == str(user.pk)


def test_accented_email_is_refused(request_code):
    assert "accented" in request_code("bisi@exámple.com").json()["fieldErrors"]["identifier"]


def test_known_and_unknown_identifiers_get_same_response(request_code, owner):
    assert request_code(owner.auth_subject).json() == request_code(PHONE).json()


def test_request_during_cooldown_keeps_first_code(request_code, verify_code, code):
    assert request_code("+234 912 000 0001").status_code == 200

    assert len(read_texts(PHONE)) == 1
    assert verify_code(code).status_code == 200


def test_eleventh_code_in_a_day_is_refused(request_code, time_machine):
    time_machine.move_to(timezone.now())
    for _ in range(10):
        request_code()
        time_machine.shift(timedelta(seconds=61))

    assert request_code().status_code == 429


def test_requests_are_limited_per_client_address(request_code, settings):
    settings.CODE_REQUESTS_PER_ADDRESS_PER_HOUR = 2

    status_codes = [request_code(f"0912000000{index}").status_code for index in range(3)]

    assert status_codes == [200, 200, 429]


def test_wrong_code_reports_remaining_attempts(verify_code, code):
    response = verify_code(get_other_code(code))

    assert response.status_code == 400
    assert response.json() == {"code": "wrong_code", "message": "Wrong code. 4 tries left."}


def test_correct_code_is_refused_after_five_wrong_codes(verify_code, code):
    for _ in range(5):
        verify_code(get_other_code(code))

    assert verify_code(code).json()["code"] == "too_many_attempts"


def test_malformed_code_uses_no_attempt(verify_code, code):
    assert verify_code("4217").json()["code"] == "invalid_input"
    assert OneTimeCodeDevice.objects.get().failed_attempt_count == 0


def test_code_expires_after_ten_minutes(verify_code, code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_works_once(verify_code, code):
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_repeated_request_id_returns_same_session(anonymous_client, code):
    body = {"identifier": PHONE, "code": code, "requestId": uuid.uuid4()}

    tokens = [anonymous_client.post("/auth/verify", body).json()["token"] for _ in range(2)]

    assert tokens[0] == tokens[1]


def test_repeated_request_id_does_not_undo_sign_out(anonymous_client, code):
    body = {"identifier": PHONE, "code": code, "requestId": uuid.uuid4()}
    token = anonymous_client.post("/auth/verify", body).json()["token"]
    anonymous_client.post("/auth/sign-out", HTTP_AUTHORIZATION=f"Token {token}")

    assert anonymous_client.post("/auth/verify", body).json()["code"] == "code_expired"


def test_disabled_account_cannot_sign_in(verify_code, code):
    User.objects.update(is_active=False)

    assert verify_code(code).json()["code"] == "account_disabled"


def test_token_is_stored_as_digest(verify_code, code):
    token = verify_code(code).json()["token"]

    assert token not in str(AuthToken.objects.values().get())


def test_sign_out_revokes_only_its_own_token(owner, owner_client):
    other_client = create_api_client(owner)

    owner_client.post("/auth/sign-out")

    assert owner_client.get("/me").status_code == 401
    assert other_client.get("/me").status_code == 200


def test_purge_deletes_only_unverified_users(request_code, verify_code, code, time_machine):
    verify_code(code)
    request_code("09120000002")
    time_machine.move_to(timezone.now() + timedelta(days=3))

    purge_unverified_users()

    assert [user.auth_subject for user in User.objects.all()] == [PHONE]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_code():
    run_concurrently(
        *[lambda: request_sign_in_code(identifier=PHONE, client_address="127.0.0.1")] * 8
    )

    assert len(read_texts(PHONE)) == 1


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_wrong_codes_use_five_attempts(code):
    run_concurrently(*[lambda: sign_in(identifier=PHONE, code=get_other_code(code))] * 20)

    assert OneTimeCodeDevice.objects.get().failed_attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_create_one_session(code):
    results = run_concurrently(*[lambda: sign_in(identifier=PHONE, code=code)] * 4)

    assert sum(isinstance(result, Session) for result in results) == 1
