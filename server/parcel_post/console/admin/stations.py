from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from django.shortcuts import get_object_or_404
from django.utils.html import format_html_join
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldBooleanWidget

from parcel_post.accounts.authentication import get_user
from parcel_post.applications.models import Application
from parcel_post.applications.review import DEFAULT_COMMISSION_RATE, DEFAULT_RECEIVE_FEE
from parcel_post.console.actions import service_action
from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import create_money_column
from parcel_post.console.form_fields import NairaField, PercentField, format_percentage
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.dispatch.deactivation import deactivate_station
from parcel_post.dispatch.retrieval import record_retrieval
from parcel_post.stations.models import KitStatus, Station
from parcel_post.stations.opening_hours import WEEKDAYS
from parcel_post.stations.services import update_station


class StationForm(BaseDialogForm):
    """A dialog whose fields start with the station's current values."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial = forms.model_to_dict(get_object_or_404(Station, pk=self.object_id))


class RatesForm(BaseDialogForm):
    commission_rate = PercentField(
        label="Commission on a send (%)", initial=DEFAULT_COMMISSION_RATE
    )
    receive_fee = NairaField(label="Fee for a receive", initial=DEFAULT_RECEIVE_FEE)


class StationRatesForm(StationForm, RatesForm):
    pass


class OnboardingForm(StationForm):
    onboarding_app = forms.BooleanField(
        label="Using the app", required=False, widget=UnfoldBooleanWidget
    )
    onboarding_handling = forms.BooleanField(
        label="Handling parcels", required=False, widget=UnfoldBooleanWidget
    )
    onboarding_handoff = forms.BooleanField(
        label="Customer hand-off", required=False, widget=UnfoldBooleanWidget
    )
    kit_status = forms.ChoiceField(choices=KitStatus.choices, widget=UnfoldAdminSelectWidget)


@admin.display(description="Opening hours")
def format_opening_hours(model_admin: object, shop: Application | Station) -> str:
    def format_day(hours: dict[str, str] | None) -> str:
        if hours is None:
            return "closed"
        if hours["close"] == hours["open"]:
            return f"24 hours from {hours['open']}"
        suffix = " the next day" if hours["close"] < hours["open"] else ""
        return f"{hours['open']}–{hours['close']}{suffix}"

    lines = [(day.title(), format_day(shop.opening_hours[day])) for day in WEEKDAYS]
    return format_html_join("", "<div>{} {}</div>", lines)


@admin.register(Station)
class StationAdmin(ReadOnlyAdmin):
    list_display = ["name", "address", "commission", "fee", "kit_status", "active"]
    list_filter = [WorkQueueFilter, "active", "kit_status"]
    search_fields = ["name", "address"]
    search_help_text = "Name or address"
    ordering = ["name"]
    fields = [
        "name",
        "id",
        "active",
        "address",
        "state_code",
        "owner",
        "hours",
        "commission",
        "fee",
        "onboarding_app",
        "onboarding_handling",
        "onboarding_handoff",
        "kit_status",
    ]
    actions_detail = ["update_onboarding", "change_rates", "deactivate", "activate", "retrieve"]

    fee = create_money_column("receive_fee", "Receive fee")
    hours = format_opening_hours

    def has_retrieve_permission(self, request: HttpRequest, object_id: Any = None) -> bool:
        return request.user.has_perm("parcels.change_parcel")

    def owner(self, station: Station) -> str:
        return f"{station.application.owner_name}, {station.application.contact_phone}"

    def commission(self, station: Station) -> str:
        return f"{format_percentage(station.commission_rate)}%"

    @service_action(
        "Update onboarding",
        description="Tick what the shop has been shown, and set where its kit is.",
        form_class=OnboardingForm,
        variant=ActionVariant.PRIMARY,
    )
    def update_onboarding(self, request: HttpRequest, station: Station, **changes: Any) -> None:
        update_station(station_id=station.pk, **changes)

    @service_action(
        "Change rates",
        description="Existing earnings stay as they are.",
        form_class=StationRatesForm,
    )
    def change_rates(self, request: HttpRequest, station: Station, **changes: Any) -> None:
        update_station(station_id=station.pk, **changes)

    @service_action(
        "Deactivate",
        description="The station becomes read-only and gets no parcels. Its pickup is cancelled.",
        is_available=lambda station: station.active,
        variant=ActionVariant.DANGER,
    )
    def deactivate(self, request: HttpRequest, station: Station) -> None:
        deactivate_station(station_id=station.pk, actor=get_user(request))

    @service_action(
        "Activate",
        description="The station can work again.",
        is_available=lambda station: not station.active,
    )
    def activate(self, request: HttpRequest, station: Station) -> None:
        update_station(station_id=station.pk, active=True)

    @service_action(
        "Record retrieval",
        description="Every parcel has left the shop. Sends go in transit; the rest are returned.",
        is_available=lambda station: not station.active,
        permission="retrieve",
    )
    def retrieve(self, request: HttpRequest, station: Station) -> str:
        parcel_count = record_retrieval(station_id=station.pk, actor=get_user(request))
        return f"Parcels retrieved: {parcel_count}."
