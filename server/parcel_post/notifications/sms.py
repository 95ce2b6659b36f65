from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsBackend(Protocol):
    def send_sms(self, *, phone: str, text: str) -> None:
        """Hand `text` to the gateway, or raise an exception whose message omits `text`."""


def get_sms_backend() -> SmsBackend:
    backend: SmsBackend = import_string(settings.SMS_BACKEND)()
    return backend
