"""The page that adds one inbound parcel. It applies the rules of a one-row manifest."""

from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from unfold.widgets import UnfoldAdminSelectWidget

from parcel_post.console.base_admins import ConsoleAdmin
from parcel_post.console.form_fields import TextField
from parcel_post.console.manifest_import import CourierForm
from parcel_post.core.errors import ServiceError
from parcel_post.dispatch.inbound import register_inbound_parcels
from parcel_post.dispatch.manifests.columns import HEADINGS_BY_FIELD, find_field_name, get_heading
from parcel_post.dispatch.manifests.rows import ManifestRow
from parcel_post.dispatch.manifests.validation import validate_manifest
from parcel_post.parcels.models import SizeBand
from parcel_post.stations.models import Station


class InboundParcelForm(CourierForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        stations = Station.objects.filter(active=True).order_by("name")
        choices_by_field: dict[str, list[Any]] = {
            "station_id": [(item.pk, f"{item.name}, {item.address}") for item in stations],
            "size_band": SizeBand.choices,
        }
        for field_name in HEADINGS_BY_FIELD:
            widget = None
            if field_name in choices_by_field:
                widget = UnfoldAdminSelectWidget(choices=[("", ""), *choices_by_field[field_name]])
            self.fields[field_name] = TextField(label=get_heading(field_name), widget=widget)

    def clean(self) -> None:
        if self.errors:
            return
        row = ManifestRow(1, {name: self.cleaned_data[name] for name in HEADINGS_BY_FIELD})
        report = validate_manifest(courier=self.cleaned_data["courier"], rows=[row])
        self.cleaned_data["items"] = report.items
        for error in report.errors:
            self.add_error(find_field_name(error.heading), error.message)


def handle_inbound_entry(model_admin: ConsoleAdmin, request: HttpRequest) -> HttpResponse:
    form = InboundParcelForm(request.POST or None)
    if form.is_valid():
        try:
            created, existing = register_inbound_parcels(
                courier=form.cleaned_data["courier"], items=form.cleaned_data["items"]
            )
        except ServiceError as error:
            form.add_error(None, error.message)
        else:
            [parcel] = created or existing
            messages.success(request, f"{parcel.tracking_code} is expected at {parcel.station}.")
            return redirect("admin:parcels_inboundparcel_changelist")
    context = {"title": "Add one parcel", "form": form, "submit_label": "Add parcel"}
    return model_admin.render_page(request, "console/form_page.html", context)
