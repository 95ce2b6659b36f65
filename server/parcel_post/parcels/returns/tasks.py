from celery import shared_task

from parcel_post.parcels.returns import services


@shared_task
def return_overdue_parcels() -> None:
    services.return_overdue_parcels()


@shared_task
def send_collection_reminders() -> None:
    services.send_collection_reminders()
