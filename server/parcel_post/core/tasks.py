from celery import shared_task
from django.utils import timezone

from parcel_post.core.models import RateLimitWindow


@shared_task
def purge_expired_rate_limits() -> None:
    RateLimitWindow.objects.filter(ends_at__lt=timezone.now()).delete()
