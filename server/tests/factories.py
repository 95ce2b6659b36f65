from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from parcel_post.accounts.models import Role, User
from parcel_post.applications.models import Application, ApplicationStatus, ShopType
from parcel_post.dispatch.models import Rider
from parcel_post.parcels.models import Direction, InboundParcel, Parcel, ParcelStatus, SizeBand
from parcel_post.parcels.transitions import insert_parcel, transition_parcels
from parcel_post.stations.creation import create_station
from parcel_post.stations.models import Station
from parcel_post.wallet.models import BankAccount, HolderCheck, Withdrawal

OPENING_HOURS = {
    **{day: {"open": "08:00", "close": "20:00"} for day in ["mon", "tue", "wed", "thu", "fri"]},
    "sat": {"open": "09:00", "close": "18:00"},
    "sun": None,
}

SEND_PATH = [ParcelStatus.HANDED_OFF, ParcelStatus.IN_TRANSIT, ParcelStatus.DELIVERED]
RECEIVE_STATUSES = [ParcelStatus.AT_STATION, ParcelStatus.COLLECTED, ParcelStatus.RETURNED]


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    auth_subject = factory.Sequence(lambda index: f"0701{index:07}")
    phone = factory.LazyAttribute(
        lambda user: "" if "@" in user.auth_subject else user.auth_subject
    )
    display_name = "Bisi Adeola"


class ApplicationFactory(DjangoModelFactory):
    class Meta:
        model = Application

    owner = factory.SubFactory(UserFactory)
    owner_name = factory.SelfAttribute("owner.display_name")
    contact_phone = factory.SelfAttribute("owner.phone")
    shop_name = "Adeola Pharmacy"
    shop_type = ShopType.PHARMACY
    address = "14 Commercial Avenue, Yaba, Lagos"
    state_code = "LA"
    lat = 6.5
    lon = 3.38
    opening_hours = OPENING_HOURS
    registration_no = factory.Sequence(lambda index: f"RC{index:07}")
    storage_confirmed = True
    device_confirmed = True


class StationFactory(DjangoModelFactory):
    """A station with its owner and default shelves. Any Station field can be overridden."""

    class Meta:
        model = Station

    application = factory.SubFactory(ApplicationFactory, status=ApplicationStatus.APPROVED)

    @classmethod
    def _create(cls, model_class, application, **overrides):
        station = create_station(
            application=application, commission_rate=Decimal("0.10"), receive_fee=15_000
        )
        for field_name, value in overrides.items():
            setattr(station, field_name, value)
        station.save()
        return station


class StaffFactory(UserFactory):
    station = factory.SubFactory(StationFactory)
    role = Role.STAFF
    display_name = "Emeka Obi"


class ShipmentFactory(DjangoModelFactory):
    class Meta:
        abstract = True

    station = factory.SubFactory(StationFactory)
    sender_name = "Tunde Bakare"
    sender_phone = "08055550177"
    recipient_name = "Chioma Eze"
    recipient_phone = "08165550119"
    weight_kg = Decimal("2.5")
    size_band = SizeBand.MEDIUM
    declared_value = 3_500_000
    insured_amount = factory.SelfAttribute("declared_value")
    contents = "Two pairs of shoes"


class InboundParcelFactory(ShipmentFactory):
    class Meta:
        model = InboundParcel

    tracking_code = factory.Sequence(lambda index: f"PPN{index:07}")


class ParcelFactory(ShipmentFactory):
    """A parcel that reached `status` through legal transitions, with its events and earning."""

    class Meta:
        model = Parcel

    tracking_code = factory.Sequence(lambda index: f"PPP{index:07}")
    status = ParcelStatus.BOOKED
    direction = factory.LazyAttribute(
        lambda parcel: Direction.RECEIVE if parcel.status in RECEIVE_STATUSES else Direction.SEND
    )
    destination = "7 Aminu Kano Crescent, Wuse, Abuja"
    created_by = factory.SelfAttribute("station.application.owner")
    earning_amount = 200

    @classmethod
    def _create(cls, model_class, status, earning_amount, **fields):
        parcel = Parcel(**fields)
        insert_parcel(parcel=parcel, earning_amount=earning_amount)
        path = SEND_PATH[: SEND_PATH.index(status) + 1] if status in SEND_PATH else [status]
        for next_status in path:
            if next_status != parcel.status:
                transition_parcels(parcels=[parcel], status=ParcelStatus(next_status), actor=None)
        parcel.refresh_from_db()
        return parcel


class RiderFactory(DjangoModelFactory):
    class Meta:
        model = Rider

    name = "Kunle Ajayi"
    phone = factory.Sequence(lambda index: f"0902{index:07}")
    state_code = "LA"


class BankAccountFactory(DjangoModelFactory):
    """An account that is verified, and whose holder Finance has confirmed."""

    class Meta:
        model = BankAccount

    station = factory.SubFactory(StationFactory)
    bank_code = "011"
    bank_name = "First Bank"
    account_number = "0000014579"
    account_name = "Adeola Pharmacy"
    verified = True
    holder_check = HolderCheck.CONFIRMED


class WithdrawalFactory(DjangoModelFactory):
    class Meta:
        model = Withdrawal

    bank_account = factory.SubFactory(BankAccountFactory)
    station = factory.SelfAttribute("bank_account.station")
    bank_code = factory.SelfAttribute("bank_account.bank_code")
    bank_name = factory.SelfAttribute("bank_account.bank_name")
    account_number = factory.SelfAttribute("bank_account.account_number")
    account_name = factory.SelfAttribute("bank_account.account_name")
    requested_by = factory.SelfAttribute("station.application.owner")
    amount = 3000
