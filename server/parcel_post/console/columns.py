"""Factories of read-only values that serve as a list's column and as a field of a row's page."""

from typing import Any

from django.contrib.admin import display
from django.utils.html import format_html

from parcel_post.core.money import format_money
from parcel_post.parcels.models.shipment import ShipmentDetails

STATUSES_BY_COLOR = {
    "success": ["approved", "collected", "confirmed", "delivered", "done", "paid"],
    "info": ["booked", "handed_off", "in_progress", "in_review", "in_transit", "processing"],
    "warning": ["at_station", "draft", "pending", "requested", "scheduled", "submitted"],
    "danger": ["cancelled", "declined", "failed", "rejected", "returned"],
}
COLOR_BY_STATUS = {
    status: color for color, statuses in STATUSES_BY_COLOR.items() for status in statuses
}


def create_money_column(field_name: str, heading: str) -> Any:
    @display(description=heading)
    def format_amount(model_admin: object, row: object) -> str:
        return format_money(getattr(row, field_name))

    return format_amount


def create_status_column(field_name: str = "status", heading: str = "Status") -> Any:
    # The theme's `label` option draws a badge only in lists.
    @display(description=heading)
    def render_badge(model_admin: object, row: object) -> str:
        color = COLOR_BY_STATUS[getattr(row, field_name)]
        label = getattr(row, f"get_{field_name}_display")()
        return format_html('<span class="badge badge-{}">{}</span>', color, label)

    return render_badge


def create_user_column(field_name: str, heading: str) -> Any:
    """Show a user without the default link, which only a superuser may follow."""

    @display(description=heading)
    def get_user_name(model_admin: object, row: object) -> str:
        return str(getattr(row, field_name))

    return get_user_name


def create_weight_column() -> Any:
    @display(description="Weight")
    def format_weight(model_admin: object, shipment: ShipmentDetails) -> str:
        return f"{shipment.weight_kg.normalize():f} kg"

    return format_weight
