from datetime import datetime

from django.db import models
from django.utils import timezone


class CodeAttempts(models.Model):
    """The wrong-code counter and lock of a collection code or a rider code."""

    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    lock_ends_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True

    @property
    def locked_until(self) -> datetime | None:
        """The end of the lock, or None if no lock is in force."""
        if self.lock_ends_at and self.lock_ends_at > timezone.now():
            return self.lock_ends_at
        return None
