from functools import partial

import pytest

from parcel_post.accounts.models import User
from parcel_post.stations.errors import StaffUnavailableError
from parcel_post.stations.staff.services import add_staff_member, request_staff_code
from tests.clients import create_api_client
from tests.concurrency import run_concurrently
from tests.factories import ApplicationFactory, ParcelFactory, StaffFactory, StationFactory
from tests.sms import get_other_code, read_code, read_texts

PHONE = "09120000001"


@pytest.fixture
def request_code(owner_client):
    return lambda phone=PHONE: owner_client.post("/staff/request-code", {"phone": phone})


@pytest.fixture
def add_member(owner_client):
    return lambda code, phone=PHONE: owner_client.post(
        "/staff", {"name": "Ada Obi", "phone": phone, "code": code}
    )


@pytest.fixture
def list_operators(owner_client):
    return lambda: [
        (user["displayName"], user["role"]) for user in owner_client.get("/staff").json()
    ]


@pytest.fixture
def code(request_code):
    request_code()
    return read_code(PHONE)


@pytest.fixture
def member(station):
    return StaffFactory(station=station)


def test_code_sent_to_member_adds_them(add_member, list_operators, code):
    add_member(code, "+234 912 000 0001")

    assert list_operators() == [("Bisi Adeola", "owner"), ("Ada Obi", "staff")]


def test_added_member_signs_in_to_station(anonymous_client, add_member, code, station):
    add_member(code)
    anonymous_client.post("/auth/request-code", {"identifier": PHONE})

    session = anonymous_client.post("/auth/verify", {"identifier": PHONE, "code": read_code(PHONE)})

    profile = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Token {session.json()['token']}")
    assert profile.json()["station"]["id"] == str(station.pk)


def test_wrong_code_adds_nobody(add_member, list_operators, code):
    assert add_member(get_other_code(code)).json()["code"] == "wrong_code"
    assert list_operators() == [("Bisi Adeola", "owner")]


def test_code_does_not_admit_mistyped_number(add_member, code):
    assert add_member(code, "09120000002").json()["code"] == "code_expired"


def test_staff_code_does_not_sign_in(anonymous_client, code):
    response = anonymous_client.post("/auth/verify", {"identifier": PHONE, "code": code})

    assert response.json()["code"] == "code_expired"


def test_repeated_request_returns_same_member(add_member, code):
    first_response = add_member(code)

    assert add_member(code).json()["id"] == first_response.json()["id"]


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("draft", 200), ("declined", 200), ("submitted", 409), ("in_review", 409)],
)
def test_applicant_is_unavailable_while_in_review(request_code, status, expected_status_code):
    ApplicationFactory(owner__auth_subject=PHONE, status=status)

    assert request_code().status_code == expected_status_code


def test_operator_of_another_station_gets_no_code(request_code):
    StaffFactory(auth_subject=PHONE)

    assert request_code().json()["code"] == "staff_unavailable"
    assert read_texts(PHONE) == []


def test_application_submitted_after_code_blocks_adding(add_member, code):
    ApplicationFactory(owner=User.objects.get(auth_subject=PHONE), status="submitted")

    assert add_member(code).json()["code"] == "staff_unavailable"


def test_station_sends_at_most_thirty_codes_a_day(request_code):
    status_codes = [request_code(f"091200000{index:02}").status_code for index in range(31)]

    assert status_codes == [200] * 30 + [429]


def test_removed_member_leaves_staff_list(owner_client, list_operators, member):
    owner_client.delete(f"/staff/{member.pk}")

    assert list_operators() == [("Bisi Adeola", "owner")]


def test_removal_revokes_every_token(owner_client, member):
    clients = [create_api_client(member), create_api_client(member)]

    owner_client.delete(f"/staff/{member.pk}")

    assert [client.get("/me").status_code for client in clients] == [401, 401]


def test_timeline_keeps_name_of_removed_member(owner_client, station, member):
    parcel = ParcelFactory(station=station, created_by=member)

    owner_client.delete(f"/staff/{member.pk}")

    [event] = owner_client.get(f"/parcels/{parcel.pk}").json()["events"]
    assert event["actorName"] == member.display_name


def test_owner_cannot_be_removed(owner_client, owner):
    assert owner_client.delete(f"/staff/{owner.pk}").json()["code"] == "staff_not_found"


@pytest.mark.django_db(transaction=True)
def test_member_added_by_two_stations_at_once_joins_one():
    def prepare_request(station):
        request_staff_code(station_id=station.pk, phone=PHONE)
        code = read_code(PHONE)
        return partial(add_staff_member, station_id=station.pk, name="Ada", phone=PHONE, code=code)

    results = run_concurrently(*map(prepare_request, StationFactory.create_batch(2)))

    assert {type(result) for result in results} == {User, StaffUnavailableError}
