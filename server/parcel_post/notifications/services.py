from datetime import timedelta

from django.utils import timezone

from parcel_post.core.transactions import run_after_commit
from parcel_post.notifications.encryption import encrypt_body
from parcel_post.notifications.models import Channel, OutboxMessage
from parcel_post.notifications.tasks import send_message

DEFAULT_VALIDITY = timedelta(days=3)


def queue_message(
    *, recipient: str, subject: str, body: str, validity: timedelta = DEFAULT_VALIDITY
) -> None:
    """Write a message to the outbox in the caller's transaction.

    `recipient` is a normalized phone number or e-mail address. `subject` is stored in plain text
    and labels the message in the console, so it must not hold a code. Delivery is retried until
    `validity` has elapsed.
    """
    message = OutboxMessage.objects.create(
        channel=Channel.EMAIL if "@" in recipient else Channel.SMS,
        recipient=recipient,
        subject=subject,
        encrypted_body=encrypt_body(body),
        expires_at=timezone.now() + validity,
    )
    run_after_commit(lambda: send_message.delay(message.pk))
