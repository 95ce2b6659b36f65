"""An SMS backend that collects messages, like Django's locmem mail backend."""

import re
from dataclasses import dataclass

from parcel_post.notifications.tasks import send_due_messages


@dataclass(frozen=True)
class Sms:
    phone: str
    text: str


outbox: list[Sms] = []


class MemorySmsBackend:
    def send_sms(self, *, phone, text):
        outbox.append(Sms(phone, text))


def read_texts(phone):
    """Deliver the outbox, and return the texts that `phone` has received, oldest first."""
    send_due_messages()
    return [sms.text for sms in outbox if sms.phone == phone]


def read_code(phone):
    """Return the newest 6-digit code that `phone` has received."""
    return re.findall(r"\b\d{6}\b", " ".join(read_texts(phone)))[-1]


def get_other_code(code):
    return "000000" if code != "000000" else "111111"
