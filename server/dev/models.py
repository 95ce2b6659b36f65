from django.db import models
from django.utils import timezone


class InboxMessage(models.Model):
    recipient = models.CharField(max_length=254, db_index=True)
    text = models.TextField()
    sent_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Message to {self.recipient}"
