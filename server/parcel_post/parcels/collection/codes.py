from django.utils.dateformat import format as format_date

from parcel_post.core.credentials import generate_code, hash_code
from parcel_post.notifications.services import queue_message
from parcel_post.parcels.models import Parcel
from parcel_post.stations.selectors import describe_station_for_sms


def issue_collection_code(parcel: Parcel) -> None:
    """Text the recipient a new code and set collection_code_hash. The caller saves `parcel`."""
    code = generate_code()
    parcel.collection_code_hash = hash_code(code, scope=str(parcel.pk))
    queue_message(
        recipient=parcel.recipient_phone,
        subject="Collection code",
        body=f"{code} is your Parcel Post collection code. {describe_collection(parcel)}",
    )


def describe_collection(parcel: Parcel) -> str:
    if parcel.collect_by is None:
        raise ValueError(f"parcel {parcel.pk} has no collect_by date")
    return (
        f"{parcel.tracking_code} is waiting at {describe_station_for_sms(parcel.station)}. "
        f"Collect it by {format_date(parcel.collect_by, 'j M')} and bring your ID."
    )
