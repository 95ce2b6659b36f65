from django.core.management.base import BaseCommand
from django.db import transaction

from dev.busy_station import seed_busy_station
from dev.logins import INACTIVE_OWNER_PHONE, NEW_OWNER_PHONE, create_console_users
from dev.stations import create_approved_station
from parcel_post.dispatch.models import Rider
from parcel_post.notifications.tasks import send_due_messages
from parcel_post.places.states import STATES_BY_CODE
from parcel_post.stations.models import KitStatus, Station
from parcel_post.stations.services import update_station


class Command(BaseCommand):
    help = "Fill an empty dev database with sample data."

    @transaction.atomic
    def handle(self, *args: object, **options: object) -> None:
        if Station.objects.exists():
            return
        self.stdout.write("Seeding the dev database...")
        create_console_users()
        Rider.objects.bulk_create(
            Rider(name="Kunle Ajayi", phone=f"090255502{index:02}", state_code=state_code)
            for index, state_code in enumerate(STATES_BY_CODE)
        )

        new_station = create_approved_station(
            owner_phone=NEW_OWNER_PHONE,
            owner_name="Zainab Yakubu",
            name="Wuse Fresh Minimart",
            address="18 Adetokunbo Ademola Crescent, Wuse, Abuja",
            state_code="FC",
        )
        update_station(station_id=new_station.pk, onboarding_app=True, kit_status=KitStatus.SHIPPED)

        inactive_station = create_approved_station(
            owner_phone=INACTIVE_OWNER_PHONE,
            owner_name="Obinna Nwosu",
            name="Ring Road Supermarket",
            address="40 Ring Road, Ibadan, Oyo",
            state_code="OY",
        )
        update_station(station_id=inactive_station.pk, active=False)

        seed_busy_station()
        send_due_messages()
