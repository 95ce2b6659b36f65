from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import timezone
from unfold.admin import TabularInline
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm
from unfold.paginator import InfinitePaginator

from parcel_post.accounts.authentication import get_user
from parcel_post.console.actions import service_action
from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import (
    create_money_column,
    create_status_column,
    create_user_column,
    create_weight_column,
)
from parcel_post.console.form_fields import TextField
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.parcels.delivery import mark_send_delivered
from parcel_post.parcels.models import Parcel, ParcelEvent, ParcelStatus, UnknownParcelReport
from parcel_post.parcels.selectors import build_exact_search_condition


class ResolutionForm(BaseDialogForm):
    resolution = TextField(max_length=200)


class TimelineInline(TabularInline):
    model = ParcelEvent
    verbose_name_plural = "Timeline"
    fields = ["at", "status", "actor_name", "note"]
    hide_title = True


@admin.register(Parcel)
class ParcelAdmin(ReadOnlyAdmin):
    list_display = [
        "tracking_code",
        "station",
        "direction",
        "recipient_name",
        "status_label",
        "created_at",
    ]
    list_filter = [WorkQueueFilter, "status", "direction"]
    # A join would let MySQL start from the stations and sort every parcel.
    list_select_related: list[str] = []
    search_fields = ["tracking_code"]
    search_help_text = "Tracking code or phone number"
    ordering = ["-created_at"]
    sortable_by: list[str] = []
    paginator = InfinitePaginator
    show_full_result_count = False
    fields = [
        ("tracking_code", "status_label"),
        ("station", "direction"),
        ("sender_name", "sender_phone"),
        ("recipient_name", "recipient_phone"),
        ("destination", "contents"),
        ("size_band", "weight"),
        ("value", "cover"),
        ("price_paid", "pickup"),
        ("shelf", "collect_by"),
    ]
    inlines = [TimelineInline]
    actions_detail = ["mark_delivered"]

    status_label = create_status_column()
    weight = create_weight_column()
    value = create_money_column("declared_value", "Declared value")
    cover = create_money_column("insured_amount", "Insured for")
    price_paid = create_money_column("price", "Price")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Parcel]:
        return Parcel.objects.prefetch_related("station")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Parcel], search_term: str
    ) -> tuple[QuerySet[Parcel], bool]:
        if not search_term:
            return queryset, False
        condition = build_exact_search_condition(search_term)
        return queryset.filter(condition) if condition else queryset.none(), False

    @service_action(
        "Mark delivered",
        description="The recipient has this parcel.",
        is_available=lambda parcel: parcel.status == ParcelStatus.IN_TRANSIT,
        variant=ActionVariant.PRIMARY,
    )
    def mark_delivered(self, request: HttpRequest, parcel: Parcel) -> None:
        mark_send_delivered(scanned_text=parcel.tracking_code, actor=get_user(request))


@admin.register(UnknownParcelReport)
class UnknownParcelReportAdmin(ReadOnlyAdmin):
    list_display = ["scanned_text", "station", "reporter", "created_at", "resolved_at"]
    list_filter = [WorkQueueFilter]
    list_select_related = ["station", "reported_by"]
    search_fields = ["scanned_text", "station__name"]
    search_help_text = "Scanned text or station"
    ordering = ["-created_at"]
    fields = [*list_display, "resolution"]
    actions_detail = ["resolve"]

    reporter = create_user_column("reported_by", "Reported by")

    @service_action(
        "Resolve",
        description="Say what the parcel turned out to be.",
        is_available=lambda report: report.resolved_at is None,
        form_class=ResolutionForm,
        variant=ActionVariant.PRIMARY,
    )
    def resolve(self, request: HttpRequest, report: UnknownParcelReport, resolution: str) -> None:
        report.resolution = resolution
        report.resolved_at = timezone.now()
        report.save(update_fields=["resolution", "resolved_at"])
