from celery import shared_task

from parcel_post.applications.uploads import services


@shared_task
def purge_unsubmitted_uploads() -> None:
    services.purge_unsubmitted_uploads()
