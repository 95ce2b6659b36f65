"""The attempt limit that collection codes and rider codes share."""

from datetime import datetime, timedelta

from django.utils import timezone

from parcel_post.core.credentials import check_code
from parcel_post.core.errors import ServiceError, WrongCodeError
from parcel_post.parcels.errors import CodeLockedError
from parcel_post.parcels.models.code_attempts import CodeAttempts

MAX_CODE_ATTEMPTS = 5
CODE_LOCK_DURATION = timedelta(minutes=30)


def record_code_attempt(*, target: CodeAttempts, code: str, digest: str) -> ServiceError | None:
    """Check `code` against `digest`, whose scope is the id of `target`, and count a mismatch.

    The caller holds the station lock. The refusal is returned for the caller to raise after
    commit: an exception inside the transaction would roll back failed_attempt_count.
    """
    if target.locked_until:
        return _create_lock_error(target.locked_until)
    if check_code(code, scope=str(target.pk), digest=digest):
        return None

    error: ServiceError
    target.failed_attempt_count += 1
    if remaining_attempt_count := MAX_CODE_ATTEMPTS - target.failed_attempt_count:
        error = WrongCodeError(remaining_attempt_count=remaining_attempt_count)
    else:
        target.failed_attempt_count = 0
        target.lock_ends_at = timezone.now() + CODE_LOCK_DURATION
        error = _create_lock_error(target.lock_ends_at)
    target.save(update_fields=["failed_attempt_count", "lock_ends_at"])
    return error


def _create_lock_error(locked_until: datetime) -> CodeLockedError:
    # Rounded up, so that the lock has ended at the minute that the message names.
    retry_time = timezone.localtime(locked_until + timedelta(seconds=59))
    return CodeLockedError(
        f"The wrong code was entered {MAX_CODE_ATTEMPTS} times. Try again at {retry_time:%H:%M}."
    )
