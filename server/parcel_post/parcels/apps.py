from django.apps import AppConfig
from django.db.models.signals import post_migrate


class ParcelsConfig(AppConfig):
    name = "parcel_post.parcels"

    def ready(self) -> None:
        from parcel_post.parcels.booking.default_prices import create_missing_prices

        post_migrate.connect(create_missing_prices, sender=self)
