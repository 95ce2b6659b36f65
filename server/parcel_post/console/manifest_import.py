"""The pages that upload a manifest, preview it, and import it."""

import uuid

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from unfold.widgets import UnfoldAdminFileFieldWidget, UnfoldAdminSelectWidget

from parcel_post.console.base_admins import ConsoleAdmin
from parcel_post.core.errors import InvalidInputError, ServiceError
from parcel_post.core.money import format_money
from parcel_post.dispatch.inbound import InboundFields, register_inbound_parcels
from parcel_post.dispatch.manifests.columns import HEADINGS_BY_FIELD, get_heading
from parcel_post.dispatch.manifests.files import MAX_FILE_BYTES
from parcel_post.dispatch.manifests.rows import MAX_ROW_COUNT, ManifestRow, read_manifest_rows
from parcel_post.dispatch.manifests.validation import validate_manifest
from parcel_post.dispatch.models import Courier
from parcel_post.stations.models import Station

SESSION_KEY = "previewed_manifest"
MAX_SHOWN_ROW_COUNT = 100
HEADINGS = [get_heading(field_name) for field_name in HEADINGS_BY_FIELD]


class CourierForm(forms.Form):
    courier = forms.ModelChoiceField(
        Courier.objects.order_by("name"), widget=UnfoldAdminSelectWidget
    )


class ManifestForm(CourierForm):
    file = forms.FileField(
        widget=UnfoldAdminFileFieldWidget(attrs={"accept": ".csv,.tsv,.txt,.xlsx"}),
        help_text=(
            f"UTF-8 CSV or XLSX, with at most {MAX_ROW_COUNT:,} parcels. "
            f"Columns: {', '.join(HEADINGS)}."
        ),
    )

    def clean_file(self) -> list[ManifestRow]:
        file = self.cleaned_data["file"]
        try:
            return read_manifest_rows(file_name=file.name, content=file.read(MAX_FILE_BYTES + 1))
        except ServiceError as error:
            raise forms.ValidationError(error.message) from None


def handle_manifest_import(model_admin: ConsoleAdmin, request: HttpRequest) -> HttpResponse:
    if "preview_id" in request.POST:
        try:
            return _import_previewed_manifest(request)
        except ServiceError as error:
            messages.error(request, f"Nothing was imported. {error.message}")
            return redirect(request.path)

    form = ManifestForm(request.POST or None, request.FILES or None)
    if form.is_valid():
        return _show_preview(
            model_admin, request, form.cleaned_data["courier"], form.cleaned_data["file"]
        )
    context = {"title": "Import manifest", "form": form, "submit_label": "Preview"}
    return model_admin.render_page(request, "console/form_page.html", context)


def _show_preview(
    model_admin: ConsoleAdmin, request: HttpRequest, courier: Courier, rows: list[ManifestRow]
) -> HttpResponse:
    report = validate_manifest(courier=courier, rows=rows)
    preview_id = str(uuid.uuid4())
    if not report.errors:
        request.session[SESSION_KEY] = {"id": preview_id, "courier": str(courier.pk), "rows": rows}
    context = {
        "title": "Manifest preview",
        "report": report,
        "preview_id": preview_id,
        "max_shown_row_count": MAX_SHOWN_ROW_COUNT,
        "headings": ["Row", "Column", "Value", "Problem"] if report.errors else HEADINGS,
        "rows": report.errors[:MAX_SHOWN_ROW_COUNT]
        or _format_items(report.items[:MAX_SHOWN_ROW_COUNT]),
    }
    return model_admin.render_page(request, "console/manifest_preview.html", context)


def _format_items(items: list[InboundFields]) -> list[list[object]]:
    stations = Station.objects.in_bulk({item["station_id"] for item in items})

    def format_item(item: InboundFields) -> list[object]:
        readable_values = {
            "station_id": stations[item["station_id"]].name,
            "weight_kg": f"{item['weight_kg'].normalize():f}",
            "declared_value": format_money(item["declared_value"]),
        }
        return [readable_values.get(name, item[name]) for name in HEADINGS_BY_FIELD]

    return [format_item(item) for item in items]


def _import_previewed_manifest(request: HttpRequest) -> HttpResponse:
    preview = request.session.get(SESSION_KEY)
    if preview is None or preview["id"] != request.POST["preview_id"]:
        raise InvalidInputError("This preview is out of date. Upload the file again.")
    del request.session[SESSION_KEY]

    courier = Courier.objects.get(pk=preview["courier"])
    report = validate_manifest(courier=courier, rows=[ManifestRow(*row) for row in preview["rows"]])
    if report.errors:
        raise InvalidInputError(f"Row {report.errors[0].row_number}: {report.errors[0].message}")
    created, existing = register_inbound_parcels(courier=courier, items=report.items)
    messages.success(request, f"Imported {len(created):,} new; {len(existing):,} already known.")
    return redirect("admin:parcels_inboundparcel_changelist")
