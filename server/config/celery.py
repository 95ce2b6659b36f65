import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

NIGHTLY = crontab(hour=3, minute=0)

# Every task is idempotent, so a late or repeated run is harmless.
TASK_SCHEDULES = {
    "parcel_post.notifications.tasks.send_due_messages": timedelta(seconds=15),
    "parcel_post.dispatch.tasks.schedule_pickups": timedelta(minutes=1),
    "parcel_post.parcels.returns.tasks.return_overdue_parcels": crontab(minute="*/10"),
    "parcel_post.parcels.returns.tasks.send_collection_reminders": crontab(hour="9-18", minute=0),
    "parcel_post.core.tasks.purge_expired_rate_limits": NIGHTLY,
    "parcel_post.accounts.tasks.purge_unverified_users": NIGHTLY,
    "parcel_post.applications.tasks.purge_unsubmitted_uploads": NIGHTLY,
    "parcel_post.parcels.booking.tasks.purge_expired_quotes": NIGHTLY,
}

app = Celery("parcel_post")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    task: {"task": task, "schedule": schedule} for task, schedule in TASK_SCHEDULES.items()
}
app.autodiscover_tasks()
app.autodiscover_tasks(["parcel_post.parcels.booking", "parcel_post.parcels.returns"])
