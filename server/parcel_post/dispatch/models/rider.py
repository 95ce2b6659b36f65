from django.db import models

from parcel_post.core.models import UuidModel
from parcel_post.places.states import get_state_choices


class Rider(UuidModel):
    name = models.CharField(max_length=80)
    phone = models.CharField(max_length=11, unique=True)
    state_code = models.CharField("state", max_length=2, choices=get_state_choices)
    active = models.BooleanField(default=True)

    def __str__(self) -> str:
        return self.name
