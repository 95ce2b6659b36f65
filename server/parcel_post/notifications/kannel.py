import httpx
from django.conf import settings

from parcel_post.notifications.sms_text import MAX_SMS_LENGTH, convert_to_gsm

REQUEST_TIMEOUT_SECONDS = 5
NIGERIA_CALLING_CODE = "+234"


class SmsGatewayError(Exception):
    pass


class KannelSmsBackend:
    """Sends through Kannel's sendsms interface. KANNEL_URL holds the user and password."""

    def send_sms(self, *, phone: str, text: str) -> None:
        gsm_text = convert_to_gsm(text)
        # Kannel accepts a longer text and drops its end.
        if len(gsm_text) > MAX_SMS_LENGTH:
            raise SmsGatewayError(f"text has {len(gsm_text)} characters, limit {MAX_SMS_LENGTH}")

        url = httpx.URL(settings.KANNEL_URL)
        # POST keeps the password and the text out of URLs, and so out of logs.
        response = httpx.post(
            url.copy_with(userinfo=b""),
            content=gsm_text,
            headers={
                "Content-Type": "text/plain; charset=UTF-8",
                "X-Kannel-Username": url.username,
                "X-Kannel-Password": url.password,
                "X-Kannel-From": settings.SMS_SENDER,
                "X-Kannel-To": NIGERIA_CALLING_CODE + phone.removeprefix("0"),
            },
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsGatewayError(f"Kannel returned {response.status_code}: {response.text}")
