from typing import Any

from django.http import HttpRequest

from parcel_post.console.navigation import can_view_model, get_list_url
from parcel_post.console.work_queues import WORK_QUEUES_BY_MODEL


def add_work_queues(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    work_queues = [
        {
            "title": queue.title,
            "count": queue.get_rows().count(),
            "url": f"{get_list_url(model_label)}?queue=open",
        }
        for model_label, queue in WORK_QUEUES_BY_MODEL.items()
        if can_view_model(request, queue.action_model_label or model_label)
    ]
    return context | {"title": "Needs attention", "work_queues": work_queues}
