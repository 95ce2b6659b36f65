"""Loopback servers in the test's own process, which a test can stop and start again."""

import select
import socket
from collections import defaultdict
from contextlib import suppress
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from dev.loopback import (
    LOOPBACK_HOST,
    POLL_INTERVAL_SECONDS,
)


class RestartableServer:
    """Keeps its port across restarts. A handler reaches this object as `self.server.owner`."""

    handler_class: type[BaseRequestHandler]
    port = 0
    is_running = False

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        self._listener = Listener((LOOPBACK_HOST, self.port), self.handler_class)
        self._listener.owner = self
        self.port = self._listener.server_address[1]
        self.is_running = True
        Thread(target=self._listener.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()

    def stop(self):
        """Refuse new connections, and wait until the open ones are closed."""
        self.is_running = False
        self._listener.shutdown()
        self._listener.server_close()


class Listener(ThreadingTCPServer):
    allow_reuse_address = True


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        proxy = self.server.owner
        with socket.create_connection(proxy.target_address) as target, suppress(ConnectionError):
            peers = {self.request: target, target: self.request}
            while proxy.is_running:
                sources, _, _ = select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)
                for source in sources:
                    if not (data := source.recv(65536)):
                        return
                    peers[source].sendall(data)


class TcpProxy(RestartableServer):
    handler_class = ProxyHandler

    def __init__(self, target_address):
        self.target_address = target_address


class SendSmsHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server.owner
        text = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if gateway.is_responsive:
            gateway.texts_by_phone[self.headers["X-Kannel-To"].replace("+234", "0")].append(text)
            self.send_response_only(202)
            self.end_headers()
        else:
            gateway.has_unanswered_request = True
            # Blocks until the client disconnects.
            self.rfile.read()


class FakeSmsGateway(RestartableServer):
    """Kannel's sendsms interface."""

    handler_class = SendSmsHandler
    is_responsive = True
    has_unanswered_request = False

    def __init__(self):
        self.texts_by_phone = defaultdict(list)
