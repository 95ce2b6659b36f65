import pytest
from websockets.exceptions import InvalidStatus

from dev.loopback import (
    wait_until,
)
from parcel_post.notifications.models import OutboxMessage
from tests.api.sample_requests import QUOTE
from tests.clients import connect_socket_client
from tests.factories import InboundParcelFactory

EXPECTED_TEXT_COUNTS = {QUOTE["senderPhone"]: 1, QUOTE["recipientPhone"]: 1}


@pytest.fixture
def book_and_receive(http_client, station):
    """Make counter requests that queue two texts. Each must succeed."""
    inbound = InboundParcelFactory(station=station, recipient_phone=QUOTE["recipientPhone"])

    def send_requests():
        quote = http_client.post("/quotes", json=QUOTE).raise_for_status().json()
        http_client.post("/parcels", json={"quoteId": quote["id"]}).raise_for_status()
        scan = {"trackingCode": inbound.tracking_code, "shelf": "A1"}
        http_client.post("/receive/scan", json=scan).raise_for_status()

    return send_requests


@pytest.fixture
def ready_worker(worker):
    wait_until(lambda: " ready." in worker.read_log())
    return worker


def count_texts_after_delivery(sms_gateway):
    wait_until(lambda: not OutboxMessage.objects.exists())
    return {phone: len(texts) for phone, texts in sms_gateway.texts_by_phone.items()}


@pytest.mark.usefixtures("ready_worker")
def test_texts_go_out_after_redis_outage(book_and_receive, redis_server, sms_gateway):
    redis_server.kill()

    book_and_receive()
    redis_server.start()

    assert count_texts_after_delivery(sms_gateway) == EXPECTED_TEXT_COUNTS


def test_texts_go_out_after_worker_is_killed_mid_task(ready_worker, book_and_receive, sms_gateway):
    sms_gateway.is_responsive = False
    book_and_receive()
    wait_until(lambda: sms_gateway.has_unanswered_request)

    ready_worker.kill()
    sms_gateway.is_responsive = True
    ready_worker.start()

    assert count_texts_after_delivery(sms_gateway) == EXPECTED_TEXT_COUNTS


def test_texts_go_out_after_worker_outage(worker, book_and_receive, sms_gateway):
    worker.kill()

    book_and_receive()
    worker.start()

    assert count_texts_after_delivery(sms_gateway) == EXPECTED_TEXT_COUNTS


@pytest.mark.usefixtures("worker")
def test_texts_go_out_after_gateway_outage(book_and_receive, sms_gateway):
    sms_gateway.stop()

    book_and_receive()
    wait_until(lambda: not OutboxMessage.objects.filter(attempt_count=0).exists())
    sms_gateway.start()

    assert count_texts_after_delivery(sms_gateway) == EXPECTED_TEXT_COUNTS


def test_first_update_after_redis_restart_is_delivered(http_client, socket_client, redis_server):
    # The first update opens the publisher's connection, which the restart then breaks.
    http_client.post("/shelves", json={"label": "C1"})
    socket_client.receive_message()
    redis_server.kill()
    redis_server.start()
    socket_client.receive_message("ready")

    http_client.post("/shelves", json={"label": "C2"})

    assert socket_client.receive_message()["topics"] == ["shelves"]


def test_sign_out_during_redis_outage_closes_socket(http_client, socket_client, redis_server):
    redis_server.kill()

    http_client.post("/auth/sign-out")
    redis_server.start()

    assert socket_client.receive_close_code() == 4401


def test_new_socket_is_refused_only_while_redis_is_down(web_server, token, redis_server):
    redis_server.kill()
    with pytest.raises(InvalidStatus, match="403"), connect_socket_client(web_server.port):
        pass

    redis_server.start()

    with connect_socket_client(web_server.port) as client:
        client.send_token(token)
        assert client.receive_message("ready")


def test_requests_get_503_only_while_database_is_down(http_client, database_proxy):
    def send_requests():
        return [
            http_client.get("/health"),
            http_client.get("/me"),
            http_client.post("/quotes", json=QUOTE),
        ]

    # These requests open connections, which the outage then breaks.
    send_requests()
    database_proxy.stop()
    refusals = {(response.status_code, response.json()["code"]) for response in send_requests()}
    database_proxy.start()

    assert refusals == {(503, "service_unavailable")}
    assert [response.status_code for response in send_requests()] == [204, 200, 201]
