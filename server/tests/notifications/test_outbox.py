from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone

from parcel_post.notifications.models import MessageState, OutboxMessage
from parcel_post.notifications.services import queue_message
from parcel_post.notifications.tasks import send_due_messages
from tests.concurrency import run_concurrently
from tests.sms import MemorySmsBackend, read_texts

PHONE = "08165550119"
BODY = "Your code is 004217"


@pytest.fixture(autouse=True)
def _queue_message(db):
    queue_message(recipient=PHONE, subject="Code", body=BODY, validity=timedelta(hours=1))


def test_body_is_stored_encrypted():
    assert "004217" not in OutboxMessage.objects.get().encrypted_body


def test_sent_message_is_deleted():
    send_due_messages()

    assert not OutboxMessage.objects.exists()


def test_message_is_retried_after_gateway_failure(time_machine):
    with mock.patch.object(MemorySmsBackend, "send_sms", side_effect=ConnectionError):
        send_due_messages()
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert read_texts(PHONE) == [BODY]


def test_expired_message_fails_without_its_body(time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    send_due_messages()

    message = OutboxMessage.objects.get()
    assert (message.state, message.encrypted_body) == (MessageState.FAILED, "")


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_message_once():
    run_concurrently(*[send_due_messages] * 4)

    assert read_texts(PHONE) == [BODY]
