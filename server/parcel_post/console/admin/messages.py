from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import create_status_column
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.notifications.models import MessageState, OutboxMessage


@admin.register(OutboxMessage)
class OutboxMessageAdmin(ReadOnlyAdmin):
    """Omits the body, which can hold a code."""

    list_display = fields = [
        "subject",
        "channel",
        "recipient",
        "status_label",
        "attempt_count",
        "last_error",
        "created_at",
    ]
    list_filter = [WorkQueueFilter, "state", "channel"]
    search_fields = ["recipient"]
    search_help_text = "Phone number or e-mail"
    ordering = ["-pk"]

    status_label = create_status_column("state")

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        is_deletable = obj is None or obj.state == MessageState.FAILED
        return is_deletable and request.user.has_perm("notifications.delete_outboxmessage")
