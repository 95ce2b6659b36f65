from django.conf import settings
from django.urls import reverse
from django.utils import timezone
from django.utils.dateformat import format as format_date

from parcel_post.core.credentials import CODE_LENGTH, generate_token, hash_code, hash_token
from parcel_post.notifications.services import queue_message
from parcel_post.parcels.models import Pickup
from parcel_post.stations.selectors import describe_station_for_sms

LINK_TOKEN_BYTE_COUNT = 16


def derive_rider_code(link_token: str) -> str:
    """Derive the code from the link, so that the rider's page can show it and no row stores it."""
    number = int(hash_code(link_token, scope="rider-code"), 16)
    return str(number)[-CODE_LENGTH:]


def issue_rider_code(pickup: Pickup) -> None:
    """Save `pickup` with a new code and link, without a lock, and text both to its rider."""
    link_token = generate_token(byte_count=LINK_TOKEN_BYTE_COUNT)
    code = derive_rider_code(link_token)
    pickup.rider_link_digest = hash_token(link_token)
    pickup.rider_code_hash = hash_code(code, scope=str(pickup.pk))
    pickup.rider_name = pickup.rider.name
    pickup.rider_phone = pickup.rider.phone
    pickup.failed_attempt_count = 0
    pickup.lock_ends_at = None
    pickup.save()

    # The token is in the query string, which neither Django nor our nginx configuration logs.
    link = settings.PUBLIC_URL + reverse("rider-page", query={"t": link_token})
    queue_message(
        recipient=pickup.rider_phone,
        subject="Rider code",
        body=(
            f"{code} is your Parcel Post rider code. Pickup {format_pickup_time(pickup)} at "
            f"{describe_station_for_sms(pickup.station)}. QR: {link}"
        ),
    )


def format_pickup_time(pickup: Pickup) -> str:
    return format_date(timezone.localtime(pickup.scheduled_for), "D j M, H:i")
