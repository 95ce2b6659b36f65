from django.apps import AppConfig
from django.db.models.signals import post_migrate


class ConsoleConfig(AppConfig):
    name = "parcel_post.console"

    def ready(self) -> None:
        from parcel_post.console.groups import sync_groups

        # This is the last installed app, so every permission exists when its signal fires.
        post_migrate.connect(sync_groups, sender=self)
