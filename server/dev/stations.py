from django.db import transaction
from django.utils import timezone

from parcel_post.accounts.services import get_or_create_user
from parcel_post.applications.models import Application, ApplicationStatus, ShopType
from parcel_post.applications.review import DEFAULT_COMMISSION_RATE, DEFAULT_RECEIVE_FEE
from parcel_post.stations.creation import create_station
from parcel_post.stations.models import Station

WEEKDAY_HOURS = {"open": "08:00", "close": "20:00"}
OPENING_HOURS = {
    **dict.fromkeys(["mon", "tue", "wed", "thu", "fri"], WEEKDAY_HOURS),
    "sat": {"open": "09:00", "close": "18:00"},
    "sun": None,
}


@transaction.atomic
def create_approved_station(
    *,
    owner_phone: str,
    owner_name: str = "Bisi Adeola",
    name: str = "Adeola Pharmacy",
    address: str = "14 Commercial Avenue, Yaba, Lagos",
    state_code: str = "LA",
    receive_fee: int = DEFAULT_RECEIVE_FEE,
) -> Station:
    application = Application.objects.create(
        owner=get_or_create_user(identifier=owner_phone),
        owner_name=owner_name,
        contact_phone=owner_phone,
        shop_name=name,
        shop_type=ShopType.PHARMACY,
        address=address,
        state_code=state_code,
        lat=6.5,
        lon=3.38,
        opening_hours=OPENING_HOURS,
        registration_no=f"RC{owner_phone[-7:]}",
        storage_confirmed=True,
        device_confirmed=True,
        status=ApplicationStatus.APPROVED,
        submitted_at=timezone.now(),
        decided_at=timezone.now(),
    )
    return create_station(
        application=application, commission_rate=DEFAULT_COMMISSION_RATE, receive_fee=receive_fee
    )
