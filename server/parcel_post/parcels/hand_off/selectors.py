from django.db.models import Prefetch

from parcel_post.parcels.errors import PickupNotFoundError
from parcel_post.parcels.models import Parcel, Pickup
from parcel_post.stations.models import Station
from parcel_post.wallet.models import Earning, EarningState
from parcel_post.wallet.selectors import sum_amounts


def get_open_pickup(*, station: Station) -> Pickup:
    parcels = Parcel.objects.order_by("created_at").only(
        "pickup",
        "tracking_code",
        "direction",
        "recipient_name",
        "size_band",
        "shelf",
        "pickup_scanned_at",
    )
    try:
        return station.pickups.prefetch_related(Prefetch("parcels", parcels)).get(is_open=True)
    except Pickup.DoesNotExist:
        raise PickupNotFoundError from None


def sum_released_commission(*, pickup: Pickup) -> int:
    return sum_amounts(Earning.objects.filter(parcel__pickup=pickup, state=EarningState.AVAILABLE))
