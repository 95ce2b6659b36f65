"""start-web.sh behind nginx.conf, under production settings."""

import asyncio
import json
import re

import pytest
from websockets.asyncio.client import connect

from benchmarks.deployment import run_nginx
from benchmarks.workflows.videos import MEGABYTE, create_video
from dev.loopback import (
    find_free_port,
)
from parcel_post.accounts.services import create_session
from parcel_post.applications.errors import FileTooLargeError
from parcel_post.applications.uploads.services import MAX_VIDEO_BYTES
from parcel_post.core.errors import RequestTooLargeError, ServiceUnavailableError
from parcel_post.dispatch.manifests.files import MAX_FILE_BYTES
from tests.factories import UserFactory
from tests.programs import require_programs

MESSAGE_TIMEOUT_SECONDS = 30


@pytest.fixture(autouse=True, scope="module")
def _require_nginx():
    require_programs("nginx", "openssl")


@pytest.fixture
def token(transactional_db):
    return create_session(user=UserFactory()).token


@pytest.fixture
def upload_video(https_client, token, tmp_path):
    def upload_video(byte_count):
        create_video(tmp_path / "store.mp4", byte_count=byte_count)
        with (tmp_path / "store.mp4").open("rb") as video:
            return https_client.post(
                "/uploads",
                headers={"Authorization": f"Token {token}"},
                data={"kind": "video"},
                files={"file": video},
            )

    return upload_video


def test_health_check_succeeds_over_tls(https_client):
    assert https_client.get("/health").status_code == 204


def test_console_static_files_are_served(https_client):
    paths = set(re.findall(r'"(/static/[^"]+)"', https_client.get("/console/login/").text))

    assert "/static/console/console.css" in paths
    assert {https_client.get(path).status_code for path in paths} == {200}


def test_first_superuser_signs_in_to_console(host, https_client):
    username, password = "ops@localhost", "seven green parcels"
    command = ["manage.py", "createsuperuser", "--no-input", "--auth_subject", username]
    host.run_python(*command, DJANGO_SUPERUSER_PASSWORD=password).check_returncode()
    csrf_token = https_client.get("/console/login/").cookies["csrftoken"]

    https_client.post(
        "/console/login/",
        headers={"Origin": host.environment["PUBLIC_URL"]},
        data={"username": username, "password": password, "csrfmiddlewaretoken": csrf_token},
    )

    assert https_client.get("/console/").status_code == 200


async def test_websocket_is_upgraded(proxy, token):
    async with connect(proxy.socket_url, ssl=proxy.tls_context, proxy=None) as socket:
        await socket.send(json.dumps({"token": token}))
        message = await asyncio.wait_for(socket.recv(), MESSAGE_TIMEOUT_SECONDS)

    assert json.loads(message)["type"] == "ready"


def test_video_at_size_limit_is_stored(upload_video):
    assert upload_video(MAX_VIDEO_BYTES).status_code == 201


def test_video_over_size_limit_gets_api_error(upload_video):
    response = upload_video(MAX_VIDEO_BYTES + 2 * MEGABYTE)

    assert (response.status_code, response.json()) == (413, FileTooLargeError().to_dict())


def test_large_body_on_other_route_gets_api_error(https_client):
    response = https_client.post("/quotes", content=bytes(2 * MEGABYTE))

    assert (response.status_code, response.json()) == (413, RequestTooLargeError().to_dict())
    assert response.headers["Content-Type"] == "application/json"


def test_manifest_at_size_limit_reaches_console(https_client):
    response = https_client.post(
        "/console/parcels/inboundparcel/import/", files={"file": bytes(MAX_FILE_BYTES)}
    )

    assert "CSRF" in response.text


def test_forwarded_for_header_does_not_reset_address_limit(https_client):
    def request_code(identifier, claimed_address):
        return https_client.post(
            "/auth/request-code",
            json={"identifier": identifier},
            headers={"X-Forwarded-For": claimed_address},
        )

    assert request_code("08035550101", "192.0.2.1").status_code == 200
    assert request_code("08035550102", "192.0.2.2").status_code == 429


def test_console_login_attempts_are_limited(tmp_path):
    with run_nginx(upstream_port=find_free_port(), directory=tmp_path) as proxy:
        client = proxy.create_client()
        status_codes = [client.post("/console/login/").status_code for _ in range(30)]

    assert 429 not in status_codes[:10]
    assert 429 in status_codes


def test_logs_omit_query_string(host, https_client):
    https_client.get("/rider?t=link-token", headers={"Referer": "/rider?t=link-token"})
    # nginx logs a request before it reads the next one on the connection.
    https_client.get("/health")

    assert "GET /rider" in host.read_logs()
    assert "link-token" not in host.read_logs()


def test_stopped_server_gets_api_error(tmp_path):
    with run_nginx(upstream_port=find_free_port(), directory=tmp_path) as proxy:
        response = proxy.create_client().get("/health")

    assert (response.status_code, response.json()) == (503, ServiceUnavailableError().to_dict())


def test_logs_omit_query_string_while_server_is_stopped(tmp_path):
    with run_nginx(upstream_port=find_free_port(), directory=tmp_path) as proxy:
        proxy.create_client().get("/rider?t=link-token")

    logs = "".join(path.read_text() for path in tmp_path.glob("*.log"))
    assert "upstream_status=502" in logs
    assert "link-token" not in logs
