from django.db import models
from django.utils import timezone


class Channel(models.TextChoices):
    SMS = "sms", "SMS"
    EMAIL = "email", "E-mail"


class MessageState(models.TextChoices):
    PENDING = "pending"
    FAILED = "failed"


class OutboxMessage(models.Model):
    """A message that is not sent yet. Sending deletes the row; expiry erases the body."""

    channel = models.CharField(max_length=5, choices=Channel)
    recipient = models.CharField(max_length=254)
    subject = models.CharField(max_length=120)
    encrypted_body = models.TextField()
    state = models.CharField(max_length=7, choices=MessageState, default=MessageState.PENDING)
    attempt_count = models.PositiveIntegerField(default=0)
    last_error = models.CharField(max_length=200, blank=True)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["state", "next_attempt_at"], name="outbox_due")]

    def __str__(self) -> str:
        return f"{self.subject} to {self.recipient}"
