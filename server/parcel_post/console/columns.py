"""Factories of read-only columns and fields."""

from typing import Any

from unfold.decorators import display

from parcel_post.core.money import format_money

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
    @display(description=heading, label=COLOR_BY_STATUS)
    def get_status(model_admin: object, row: object) -> tuple[str, str]:
        return getattr(row, field_name), getattr(row, f"get_{field_name}_display")()

    return get_status
