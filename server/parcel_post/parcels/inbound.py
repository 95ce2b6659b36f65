from collections import Counter
from collections.abc import Sequence

from django.template.defaultfilters import pluralize

from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.parcels.models import InboundParcel


def insert_inbound_parcels(inbound_parcels: Sequence[InboundParcel]) -> None:
    """Save new inbound parcels and tell their stations, whose locks the caller holds."""
    InboundParcel.objects.bulk_create(inbound_parcels, batch_size=1000)
    for station_id, count in Counter(parcel.station_id for parcel in inbound_parcels).items():
        body = f"Expect {count} more parcel{pluralize(count)} at your counter."
        message = PushMessage("Parcels on the way", body, Topic.INBOUND)
        publish_update(audience_id=station_id, topics=[Topic.INBOUND], message=message)
