from datetime import timedelta

from django.utils import timezone

from parcel_post.core.credentials import hash_token
from parcel_post.core.errors import RateLimitError
from parcel_post.core.models import RateLimitWindow


def consume_rate_limit(*, key: str, limit: int, duration: timedelta, message: str) -> None:
    """Count one request for `key` in the caller's transaction.

    Raises RateLimitError with `message` if the current window already has `limit` requests.
    A window starts with its first request and lasts for `duration`.
    """
    now = timezone.now()
    key_digest = hash_token(key)
    # An upsert takes the row's exclusive lock whether or not the row exists. get_or_create would
    # deadlock concurrent first requests on the shared locks of their duplicate-key errors.
    RateLimitWindow.objects.bulk_create(
        [RateLimitWindow(key_digest=key_digest, ends_at=now, last_request_at=now)],
        update_conflicts=True,
        update_fields=["last_request_at"],
    )
    window = RateLimitWindow.objects.get(key_digest=key_digest)
    if window.ends_at <= now:
        window.request_count = 0
        window.ends_at = now + duration
    if window.request_count >= limit:
        raise RateLimitError(message)
    window.request_count += 1
    window.save()
