from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from parcel_post.notifications.encryption import decrypt_body
from parcel_post.notifications.models import Channel, MessageState, OutboxMessage
from parcel_post.notifications.sms import get_sms_backend

RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=2)


def get_due_messages() -> QuerySet[OutboxMessage]:
    return OutboxMessage.objects.filter(
        state=MessageState.PENDING, next_attempt_at__lte=timezone.now()
    )


@transaction.atomic
def deliver_message(*, message_id: int) -> None:
    """Make one delivery attempt. The row lock keeps two workers from sending one message."""
    message = get_due_messages().select_for_update(skip_locked=True).filter(pk=message_id).first()
    if message is None:
        return
    if message.expires_at <= timezone.now():
        message.state = MessageState.FAILED
        message.encrypted_body = ""
        message.save()
        return
    try:
        _send_to_gateway(message)
    except Exception as error:
        _schedule_retry(message, error)
    else:
        message.delete()


def _send_to_gateway(message: OutboxMessage) -> None:
    body = decrypt_body(message.encrypted_body)
    if message.channel == Channel.EMAIL:
        send_mail(message.subject, body, from_email=None, recipient_list=[message.recipient])
    else:
        get_sms_backend().send_sms(phone=message.recipient, text=body)


def _schedule_retry(message: OutboxMessage, error: Exception) -> None:
    message.attempt_count += 1
    message.last_error = f"{type(error).__name__}: {error}"[:200]
    retry_delay = min(RETRY_DELAY_STEP * message.attempt_count, MAX_RETRY_DELAY)
    message.next_attempt_at = timezone.now() + retry_delay
    message.save()
