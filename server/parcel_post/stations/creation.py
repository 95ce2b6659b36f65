from decimal import Decimal
from typing import TYPE_CHECKING

from parcel_post.accounts.models import Role
from parcel_post.core.updates import publish_access_change
from parcel_post.stations.models import Shelf, Station

if TYPE_CHECKING:
    from parcel_post.applications.models import Application

DEFAULT_SHELF_LABELS = ["A1", "A2", "B1", "B2"]


def create_station(
    *, application: "Application", commission_rate: Decimal, receive_fee: int
) -> Station:
    """Create the station of an approved `application`, in the caller's transaction."""
    station = Station.objects.create(
        application=application,
        name=application.shop_name,
        address=application.address,
        state_code=application.state_code,
        lat=application.lat,
        lon=application.lon,
        opening_hours=application.opening_hours,
        commission_rate=commission_rate,
        receive_fee=receive_fee,
    )
    Shelf.objects.bulk_create(Shelf(station=station, label=label) for label in DEFAULT_SHELF_LABELS)

    owner = application.owner
    owner.station = station
    owner.role = Role.OWNER
    owner.display_name = application.owner_name
    owner.phone = application.contact_phone
    owner.save(update_fields=["station", "role", "display_name", "phone"])
    publish_access_change(user_id=owner.pk)
    return station
