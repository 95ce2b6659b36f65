"""Codes that prove control of a user's phone number or e-mail address."""

import math
from datetime import timedelta

import django_otp
from django.utils import timezone

from parcel_post.accounts.errors import CodeExpiredError, TooManyAttemptsError
from parcel_post.accounts.models import CODE_VALIDITY, OneTimeCodeDevice, User
from parcel_post.core.errors import WrongCodeError
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.notifications.services import queue_message

MAX_CODES_PER_DAY = 10
VERIFICATION_ERRORS = (WrongCodeError, CodeExpiredError, TooManyAttemptsError)


@atomic_with_retry
def send_one_time_code(*, user: User, purpose: str, action_text: str) -> int:
    """Send `user` a code for `purpose`, and return the seconds until the next one can be sent.

    During the cooldown nothing is sent and the earlier code stays valid. `action_text` completes
    "... is your Parcel Post code to". Purposes with the same text before ":" share a daily limit.
    """
    User.objects.select_for_update().get(pk=user.pk)
    device, _ = OneTimeCodeDevice.objects.get_or_create(user=user, name=purpose)
    if device.cooldown_ends_at <= timezone.now():
        consume_rate_limit(
            key=f"one-time-code:{user.pk}:{purpose.partition(':')[0]}",
            limit=MAX_CODES_PER_DAY,
            duration=timedelta(days=1),
            message="Too many codes were sent today. Try again tomorrow.",
        )
        queue_message(
            recipient=user.auth_subject,
            subject="Your Parcel Post code",
            body=(
                f"{device.replace_code()} is your Parcel Post code to {action_text}. "
                "It works for 10 minutes."
            ),
            validity=CODE_VALIDITY,
        )
    remaining_cooldown: timedelta = device.cooldown_ends_at - timezone.now()
    return math.ceil(remaining_cooldown.total_seconds())


def verify_one_time_code(*, auth_subject: str, purpose: str, code: str) -> User:
    """Consume the code and return its user, or raise one of VERIFICATION_ERRORS.

    Call this outside a transaction: the exception would roll back failed_attempt_count.
    """
    device = OneTimeCodeDevice.objects.filter(user__auth_subject=auth_subject, name=purpose).first()
    if device is None:
        raise CodeExpiredError
    user: User = device.user
    if django_otp.verify_token(user, device.persistent_id, code):
        return user
    device.refresh_from_db()
    if device.is_expired:
        raise CodeExpiredError
    if device.remaining_attempt_count == 0:
        raise TooManyAttemptsError
    raise WrongCodeError(remaining_attempt_count=device.remaining_attempt_count)
