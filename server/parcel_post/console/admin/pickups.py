from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminSelectWidget

from parcel_post.accounts.authentication import get_user
from parcel_post.console.actions import service_action
from parcel_post.console.base_admins import ConsoleAdmin, ReadOnlyAdmin
from parcel_post.console.columns import create_status_column
from parcel_post.console.form_fields import PhoneNumberField
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.dispatch import pickups
from parcel_post.dispatch.models import Rider
from parcel_post.parcels.models import Pickup
from parcel_post.stations.models import Station


class RiderForm(forms.ModelForm[Rider]):
    phone = PhoneNumberField()


class ReassignForm(BaseDialogForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        state_codes = Pickup.objects.filter(pk=self.object_id).values("station__state_code")
        riders = Rider.objects.filter(active=True, state_code__in=state_codes).order_by("name")
        self.fields["rider"] = forms.ModelChoiceField(riders, widget=UnfoldAdminSelectWidget)


@admin.register(Rider)
class RiderAdmin(ConsoleAdmin):
    form = RiderForm
    list_display = ["name", "phone", "state_code", "active"]
    list_filter = ["active", "state_code"]
    search_fields = ["name", "phone"]
    search_help_text = "Name or phone number"
    ordering = ["name"]


@admin.register(Pickup)
class PickupAdmin(ReadOnlyAdmin):
    list_display = ["station", "rider_name", "rider_phone", "scheduled_for", "status_label"]
    list_filter = [WorkQueueFilter, "status"]
    # Disables the admin's automatic joins; get_queryset prefetches instead.
    list_select_related: list[str] = []
    search_fields = ["station__name", "rider_name"]
    search_help_text = "Station or rider"
    ordering = ["-scheduled_for"]
    fields = [*list_display, "tracking_codes", "code_locked_until", "finished_at"]
    actions_detail = ["reassign", "reissue_code", "cancel"]

    status_label = create_status_column()

    def get_queryset(self, request: HttpRequest) -> QuerySet[Pickup]:
        return Pickup.objects.prefetch_related("station")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Pickup], search_term: str
    ) -> tuple[QuerySet[Pickup], bool]:
        # A join would let MySQL start from the stations and sort every pickup.
        for word in search_term.split():
            stations = Station.objects.filter(name__icontains=word)
            queryset = queryset.filter(Q(station__in=stations) | Q(rider_name__icontains=word))
        return queryset, False

    def code_locked_until(self, pickup: Pickup) -> str:
        return f"{timezone.localtime(pickup.locked_until):%H:%M}" if pickup.locked_until else "-"

    def tracking_codes(self, pickup: Pickup) -> str:
        return ", ".join(pickup.parcels.values_list("tracking_code", flat=True))

    @service_action(
        "Reassign",
        description="The new rider gets a new code and time. Scans are undone.",
        is_available=lambda pickup: pickup.is_open,
        form_class=ReassignForm,
    )
    def reassign(self, request: HttpRequest, pickup: Pickup, rider: Rider) -> None:
        pickups.reassign_pickup(pickup=pickup, rider=rider, actor=get_user(request))

    @service_action(
        "Reissue code",
        description="The rider gets a new code and link. The old ones and any lock end.",
        is_available=lambda pickup: pickup.is_open,
    )
    def reissue_code(self, request: HttpRequest, pickup: Pickup) -> None:
        pickups.reissue_rider_code(pickup=pickup)

    @service_action(
        "Cancel pickup",
        description="Scans are undone, and the parcels are scheduled again within a minute.",
        is_available=lambda pickup: pickup.is_open,
        variant=ActionVariant.DANGER,
    )
    def cancel(self, request: HttpRequest, pickup: Pickup) -> None:
        pickups.cancel_pickup(pickup=pickup, actor=get_user(request))
