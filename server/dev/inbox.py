"""SMS and mail backends that keep messages for the preview panel and the end-to-end tests."""

from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.models import InboxMessage
from parcel_post.core.credentials import CODE_LENGTH
from parcel_post.notifications.tasks import send_due_messages


class InboxSmsBackend:
    def send_sms(self, *, phone: str, text: str) -> None:
        InboxMessage.objects.create(recipient=phone, text=text)


class InboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            InboxMessage.objects.create(recipient=message.to[0], text=str(message.body))
        return len(email_messages)


def read_latest_code(recipient: str) -> str:
    """Deliver the outbox, and return the code that starts the newest such message."""
    send_due_messages()
    messages = InboxMessage.objects.filter(recipient=recipient, text__regex=r"^[0-9]{6} ")
    return messages.latest("pk").text[:CODE_LENGTH]
