from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from parcel_post.accounts.models import User

UNVERIFIED_USER_RETENTION = timedelta(days=2)


@shared_task
def purge_unverified_users() -> None:
    """Delete the users that a code request created and that never signed in."""
    cutoff = timezone.now() - UNVERIFIED_USER_RETENTION
    User.objects.filter(
        last_login=None, station=None, is_staff=False, password="", created_at__lt=cutoff
    ).exclude(onetimecodedevice__expires_at__gte=cutoff).delete()
