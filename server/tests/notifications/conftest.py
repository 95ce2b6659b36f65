from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from tests.notifications.kannel import PROGRAM_NAMES, SEARCH_PATH, run_kannel
from tests.programs import require_programs


class CollectingSmtpHandler:
    def __init__(self):
        self.emails = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook)
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def received_emails(settings, unused_tcp_port):
    """The e-mails that a real SMTP server has received."""
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port
    server = Controller(CollectingSmtpHandler(), hostname="127.0.0.1", port=unused_tcp_port)
    server.start()
    yield server.handler.emails
    server.stop()


@pytest.fixture
def kannel(settings, tmp_path, unused_tcp_port_factory):
    require_programs(*PROGRAM_NAMES, search_path=SEARCH_PATH)
    with run_kannel(tmp_path, unused_tcp_port_factory) as gateway:
        settings.SMS_BACKEND = "parcel_post.notifications.kannel.KannelSmsBackend"
        settings.KANNEL_URL = gateway.url
        yield gateway
