from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from unfold.decorators import action
from unfold.enums import ActionVariant
from unfold.paginator import InfinitePaginator

from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import create_money_column, create_weight_column
from parcel_post.console.inbound_entry import handle_inbound_entry
from parcel_post.console.manifest_import import handle_manifest_import
from parcel_post.parcels.models import InboundParcel
from parcel_post.parcels.tracking_codes import clean_tracking_code


class ArrivalFilter(admin.SimpleListFilter):
    title = parameter_name = "arrival"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [("expected", "Expected"), ("received", "Received")]

    def queryset(
        self, request: HttpRequest, queryset: QuerySet[InboundParcel]
    ) -> QuerySet[InboundParcel]:
        if self.value() is None:
            return queryset
        return queryset.filter(received_at__isnull=self.value() == "expected")


@admin.register(InboundParcel)
class InboundParcelAdmin(ReadOnlyAdmin):
    list_display = [
        "tracking_code",
        "station",
        "recipient_name",
        "courier",
        "external_reference",
        "received_at",
    ]
    list_filter = [ArrivalFilter, "courier", "created_at"]
    list_select_related: list[str] = []
    search_fields = ["tracking_code"]
    search_help_text = "Tracking code or reference"
    ordering = ["-created_at"]
    sortable_by: list[str] = []
    paginator = InfinitePaginator
    show_full_result_count = False
    # Labels print one page of the list at a time, never the whole table.
    list_disable_select_all = True
    list_per_page = 200
    fields = [
        ("tracking_code", "station"),
        ("courier", "external_reference"),
        ("sender_name", "sender_phone"),
        ("recipient_name", "recipient_phone"),
        ("size_band", "weight"),
        ("value", "cover"),
        ("created_at", "received_at"),
        "contents",
    ]
    actions = ["print_labels"]
    actions_list = ["add_parcel", "import_manifest"]

    weight = create_weight_column()
    value = create_money_column("declared_value", "Declared value")
    cover = create_money_column("insured_amount", "Insured for")

    def get_queryset(self, request: HttpRequest) -> QuerySet[InboundParcel]:
        return InboundParcel.objects.prefetch_related("station", "courier")

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[InboundParcel], search_term: str
    ) -> tuple[QuerySet[InboundParcel], bool]:
        if text := search_term.strip():
            queryset = queryset.filter(
                Q(tracking_code=clean_tracking_code(text)) | Q(external_reference=text)
            )
        return queryset, False

    @action(description="Print labels", permissions=["view"])
    def print_labels(self, request: HttpRequest, parcels: QuerySet[InboundParcel]) -> HttpResponse:
        return render(request, "console/labels.html", {"parcels": parcels})

    @action(description="Add one parcel", permissions=["create"], url_path="new")
    def add_parcel(self, request: HttpRequest) -> HttpResponse:
        return handle_inbound_entry(self, request)

    @action(
        description="Import manifest",
        permissions=["create"],
        url_path="import",
        variant=ActionVariant.PRIMARY,
    )
    def import_manifest(self, request: HttpRequest) -> HttpResponse:
        return handle_manifest_import(self, request)
