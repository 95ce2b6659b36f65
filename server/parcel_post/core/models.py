import uuid
from typing import Any

from django.db import models

# The default collation treats "á" as "a" and ignores case; identifiers compare byte by byte.
BINARY_COLLATION = "utf8mb4_bin"


def create_unique_flag(condition: models.Q) -> Any:
    """Return a generated field that is true where `condition` holds, and NULL elsewhere.

    MySQL has no partial indexes, but a unique key ignores NULL. A key over (station, flag)
    therefore allows one flagged row per station.
    """
    return models.GeneratedField(
        expression=models.Case(models.When(condition, then=True)),
        output_field=models.BooleanField(null=True),
        db_persist=True,
    )


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class RateLimitWindow(models.Model):
    key_digest = models.CharField(max_length=64, primary_key=True)
    request_count = models.PositiveIntegerField(default=0)
    last_request_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.request_count} requests until {self.ends_at}"
