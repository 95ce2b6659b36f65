from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from parcel_post.parcels.models import Quote

UNUSED_QUOTE_RETENTION = timedelta(days=1)


@shared_task
def purge_expired_quotes() -> None:
    """Delete the customer details of quotes that were never booked."""
    cutoff = timezone.now() - UNUSED_QUOTE_RETENTION
    Quote.objects.filter(expires_at__lt=cutoff, parcel=None).delete()
