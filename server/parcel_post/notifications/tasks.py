from celery import shared_task

from parcel_post.notifications.delivery import deliver_message, get_due_messages


@shared_task
def send_message(message_id: int) -> None:
    deliver_message(message_id=message_id)


@shared_task
def send_due_messages() -> None:
    """Retry failed attempts, and send the messages whose task never reached a worker."""
    for message_id in get_due_messages().order_by("pk").values_list("pk", flat=True):
        deliver_message(message_id=message_id)
