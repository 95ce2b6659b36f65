from unittest import mock

import pytest
from django.db import OperationalError, transaction

from parcel_post.accounts.models import Role
from parcel_post.accounts.services import create_session
from parcel_post.applications.models import ApplicationStatus
from parcel_post.applications.review import approve_application
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.live import consumers
from tests.factories import ApplicationFactory, StationFactory, UserFactory


@pytest.fixture
def _shorten_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


@pytest.mark.parametrize(
    "first_message",
    [
        pytest.param('{"token": "unknown"}', id="unknown token"),
        pytest.param('{"token": 7}', id="number"),
        pytest.param('{"token": "\\ud800"}', id="lone surrogate"),
        pytest.param("{}", id="no token"),
        pytest.param("[]", id="array"),
        pytest.param("[" * 50_000, id="deep nesting"),
        pytest.param(b"\xff", id="binary"),
    ],
)
def test_first_message_without_valid_token_closes_socket(open_socket, first_message):
    socket = open_socket()

    socket.connection.send(first_message)

    assert socket.receive_close_code() == 4401


def test_socket_that_sends_nothing_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert open_socket().receive_close_code() == 4408


def test_write_reaches_every_operator_of_station(open_socket_as, station, owner, owner_client):
    sockets = [open_socket_as(owner), open_socket_as(UserFactory(station=station, role=Role.STAFF))]

    owner_client.post("/shelves", {"label": "C1"})

    expected_update = {"type": "update", "topics": ["shelves"], "message": None}
    assert [socket.receive_message() for socket in sockets] == [expected_update] * 2


def test_update_carries_its_push_message(open_socket_as, station, owner):
    socket = open_socket_as(owner)
    message = PushMessage("Delivered", "To Ọ̀yọ́", Topic.PARCELS, parcel_id="7")

    publish_update(audience_id=station.pk, topics=[], message=message)

    assert socket.receive_message()["message"] == {
        "title": "Delivered",
        "body": "To Ọ̀yọ́",
        "topic": "parcels",
        "parcelId": "7",
    }


def test_rolled_back_update_is_not_delivered(open_socket_as, station, owner):
    socket = open_socket_as(owner)

    with transaction.atomic():
        publish_update(audience_id=station.pk, topics=[Topic.WALLET])
        transaction.set_rollback(True)
    with transaction.atomic():
        publish_update(audience_id=station.pk, topics=[Topic.SHELVES])

    assert socket.receive_message()["topics"] == ["shelves"]


def test_update_of_another_station_is_not_delivered(open_socket_as, station, owner):
    socket = open_socket_as(owner)

    publish_update(audience_id=StationFactory().pk, topics=[Topic.WALLET])
    publish_update(audience_id=station.pk, topics=[Topic.SHELVES])

    assert socket.receive_message()["topics"] == ["shelves"]


def test_removing_staff_member_closes_their_socket(open_socket_as, station, owner_client):
    member = UserFactory(station=station, role=Role.STAFF)
    socket = open_socket_as(member)

    owner_client.delete(f"/staff/{member.pk}")

    assert socket.receive_close_code() == 4401


def test_sign_out_closes_its_socket(open_socket, owner, anonymous_client):
    token = create_session(user=owner).token
    socket = open_socket()
    socket.authenticate(token)

    anonymous_client.post("/auth/sign-out", headers={"Authorization": f"Token {token}"})

    assert socket.receive_close_code() == 4401


def test_sign_out_keeps_socket_of_another_session(open_socket_as, owner, owner_client):
    socket = open_socket_as(owner)

    owner_client.post("/auth/sign-out")

    assert socket.receive_message()["topics"] == ["profile"]


def test_socket_follows_applicant_into_new_station(open_socket_as):
    application = ApplicationFactory(status=ApplicationStatus.SUBMITTED)
    socket = open_socket_as(application.owner)

    station = approve_application(application_id=application.pk)
    approval_topics = [socket.receive_message()["topics"] for _ in range(2)]
    publish_update(audience_id=station.pk, topics=[Topic.SHELVES])

    assert approval_topics == [["application", "profile"], ["profile"]]
    assert socket.receive_message()["topics"] == ["shelves"]


@pytest.mark.usefixtures("_shorten_heartbeat_interval")
def test_idle_socket_still_gets_updates(open_socket_as, station, owner):
    socket = open_socket_as(owner)
    for _ in range(3):
        socket.receive_message("heartbeat")

    publish_update(audience_id=station.pk, topics=[Topic.SHELVES])

    assert socket.receive_message()["topics"] == ["shelves"]


@pytest.mark.usefixtures("_shorten_heartbeat_interval")
def test_revoked_token_closes_socket_without_access_event(open_socket_as, owner):
    socket = open_socket_as(owner)

    owner.auth_tokens.all().delete()

    assert socket.receive_close_code() == 4401


@pytest.mark.usefixtures("_shorten_heartbeat_interval")
def test_database_failure_closes_socket_with_retry_code(open_socket_as, owner):
    socket = open_socket_as(owner)

    with mock.patch.object(consumers, "find_auth_token", side_effect=OperationalError):
        assert socket.receive_close_code() == 1013
