"""Ports and polling for the servers that tests and benchmarks start on loopback."""

import socket
import time
from collections.abc import Callable

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
POLL_TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {POLL_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
