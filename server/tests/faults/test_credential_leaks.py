import json
import re
from base64 import b64decode

from django.db import connection
from redis import Redis

from dev.loopback import (
    LOOPBACK_HOST,
    wait_until,
)
from parcel_post.dispatch.models import Courier
from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.dispatch.platform_api.keys import issue_platform_key
from parcel_post.notifications.models import OutboxMessage
from parcel_post.parcels.models import Direction
from tests.clients import connect_socket_client
from tests.factories import InboundParcelFactory, ParcelFactory, RiderFactory

APPLICANT_PHONE = "09120000001"
RECIPIENT_PHONE = "09120000002"
RIDER_PHONE = "09120000003"


def queue_code_texts(http_client, station):
    inbound = InboundParcelFactory(station=station, recipient_phone=RECIPIENT_PHONE)
    http_client.post("/receive/scan", json={"trackingCode": inbound.tracking_code, "shelf": "A1"})
    http_client.post("/auth/request-code", json={"identifier": APPLICANT_PHONE})
    ParcelFactory(station=station)
    RiderFactory(phone=RIDER_PHONE)
    schedule_pickup(station_id=station.pk)


def use_credentials(http_client, station, texts_by_phone):
    """Use each kind of credential successfully, and return the values by kind."""

    def post(path, body, headers=None):
        return http_client.post(path, json=body, headers=headers).raise_for_status().json()

    codes = {phone: text[:6] for phone, [text] in texts_by_phone.items()}
    link_token = texts_by_phone[RIDER_PHONE][0].split("?t=")[1]
    platform_key = issue_platform_key(courier=Courier.objects.create(name="Swift Riders"))
    parcel_id = str(station.parcels.get(direction=Direction.RECEIVE).pk)
    scan = {"trackingCode": station.parcels.get(direction=Direction.SEND).tracking_code}
    pickup = station.pickups.get()

    session = post("/auth/verify", {"identifier": APPLICANT_PHONE, "code": codes[APPLICANT_PHONE]})
    with connect_socket_client(http_client.base_url.port) as socket_client:
        socket_client.authenticate(session["token"])
    post("/collect", {"parcelId": parcel_id, "code": codes[RECIPIENT_PHONE], "idChecked": True})
    http_client.get("/rider", params={"t": link_token}).raise_for_status()
    post(f"/pickups/{pickup.pk}/scan", scan)
    post(f"/pickups/{pickup.pk}/finish", {"riderCode": codes[RIDER_PHONE]})
    post("/platform/deliveries", scan, {"Authorization": f"Bearer {platform_key}"})

    return {
        "sign-in code": codes[APPLICANT_PHONE],
        "socket token": session["token"],
        "HTTP token": http_client.headers["Authorization"].removeprefix("Token "),
        "collection code": codes[RECIPIENT_PHONE],
        "rider code": codes[RIDER_PHONE],
        "rider link": link_token,
        "platform key": platform_key,
    }


def dump_tables():
    rows = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f"SELECT * FROM {table_name}")
            rows += cursor.fetchall()
    return "\n".join(str(value) for row in rows for value in row)


def dump_celery_messages(redis_port, *, expected_count):
    with Redis(LOOPBACK_HOST, redis_port, decode_responses=True) as redis:
        wait_until(lambda: redis.llen("celery") >= expected_count)
        messages = redis.lrange("celery", 0, -1)
    return "\n".join(f"{message} {b64decode(json.loads(message)['body'])}" for message in messages)


def contains_credential(text, value):
    """The boundaries exclude six digits inside a digest, a phone number or a timestamp."""
    return re.search(rf"(?<![\w.]){re.escape(value)}(?!\w)", text) is not None


def test_no_credential_is_stored_or_logged(
    worker, http_client, station, web_server, redis_server, sms_gateway
):
    worker.kill()
    queue_code_texts(http_client, station)
    texts_by_source = {
        "tables before delivery": dump_tables(),
        "Celery messages": dump_celery_messages(redis_server.port, expected_count=2),
    }
    worker.start()
    wait_until(lambda: not OutboxMessage.objects.exists())

    credentials = use_credentials(http_client, station, sms_gateway.texts_by_phone)

    texts_by_source |= {
        "tables after use": dump_tables(),
        "web log": web_server.read_log(),
        "worker log": worker.read_log(),
    }
    leaks = [
        f"{kind} in {source}"
        for kind, value in credentials.items()
        for source, text in texts_by_source.items()
        if contains_credential(text, value)
    ]
    assert leaks == []
