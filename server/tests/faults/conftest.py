"""uvicorn and Celery under production settings, on the test database and a private Redis."""

import os
import secrets
import sys
from pathlib import Path
from urllib.parse import quote

import httpx
import pytest
from django.db import connection

from dev.loopback import (
    LOOPBACK_HOST,
    POLL_TIMEOUT_SECONDS,
    find_free_port,
)
from parcel_post.accounts.services import create_session
from tests.clients import connect_socket_client
from tests.faults.processes import ChildProcess
from tests.faults.servers import FakeSmsGateway, TcpProxy
from tests.programs import require_programs


@pytest.fixture
def redis_server(tmp_path):
    require_programs("redis-server")
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--dir", tmp_path]
    with ChildProcess(command, log_path=tmp_path / "redis.log", port=port) as process:
        yield process


@pytest.fixture
def database_proxy(transactional_db):
    database = connection.settings_dict
    with TcpProxy((database["HOST"], database["PORT"] or 3306)) as proxy:
        yield proxy


@pytest.fixture
def sms_gateway():
    with FakeSmsGateway() as gateway:
        yield gateway


@pytest.fixture
def environment(redis_server, database_proxy, sms_gateway, settings):
    database = connection.settings_dict
    user_info = f"{quote(database['USER'], safe='')}:{quote(database['PASSWORD'], safe='')}"
    database_address = f"{LOOPBACK_HOST}:{database_proxy.port}"
    # Shared, because the worker decrypts messages that the test's own process queues.
    settings.SECRET_KEY = secrets.token_hex(32)
    return os.environ | {
        "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": settings.SECRET_KEY,
        "DATABASE_URL": f"mysql://{user_info}@{database_address}/{database['NAME']}",
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_server.port}/0",
        "KANNEL_URL": f"http://app:password@{LOOPBACK_HOST}:{sms_gateway.port}/cgi-bin/sendsms",
        "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{find_free_port()}",
        "DEFAULT_FROM_EMAIL": "no-reply@localhost",
        "PUBLIC_URL": f"https://{LOOPBACK_HOST}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "no_proxy": LOOPBACK_HOST,
    }


@pytest.fixture
def web_server(environment, settings, tmp_path):
    port = find_free_port()
    command = [settings.BASE_DIR.parent / "deploy" / "start-web.sh"]
    environment = environment | {"SERVER_PORT": str(port), "WEB_CONCURRENCY": "1"}
    log_path = tmp_path / "web.log"
    with ChildProcess(command, log_path=log_path, environment=environment, port=port) as process:
        yield process


@pytest.fixture
def worker(environment, tmp_path):
    arguments = "--app config worker --pool solo --beat --loglevel info --without-mingle"
    command = ["celery", *arguments.split(), "--schedule", tmp_path / "schedule"]
    log_path = tmp_path / "worker.log"
    with ChildProcess(command, log_path=log_path, environment=environment) as process:
        yield process


@pytest.fixture
def token(transactional_db, owner):
    return create_session(user=owner).token


@pytest.fixture
def http_client(web_server, token):
    with httpx.Client(
        base_url=f"http://{LOOPBACK_HOST}:{web_server.port}",
        headers={"Authorization": f"Token {token}", "X-Forwarded-Proto": "https"},
        timeout=POLL_TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
def socket_client(web_server, token):
    with connect_socket_client(web_server.port) as client:
        client.authenticate(token)
        yield client
