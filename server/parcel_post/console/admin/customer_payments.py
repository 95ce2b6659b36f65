from datetime import date, timedelta
from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from unfold.widgets import UnfoldAdminTextInputWidget

from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.models import CustomerPayments
from parcel_post.core.money import format_money
from parcel_post.core.periods import Period, get_period_start, validate_past_day
from parcel_post.parcels.customer_payments import sum_by_station

MAX_PERIOD_LENGTH = timedelta(days=366)


class DayField(forms.DateField):
    widget = UnfoldAdminTextInputWidget(attrs={"type": "date"})
    default_validators = [validate_past_day]


class PeriodForm(forms.Form):
    first_day = DayField()
    last_day = DayField()

    def clean(self) -> None:
        if self.errors:
            return
        length = self.cleaned_data["last_day"] - self.cleaned_data["first_day"]
        if not timedelta(0) <= length < MAX_PERIOD_LENGTH:
            self.add_error("last_day", "Pick a day from the first day to one year after it.")


@admin.register(CustomerPayments)
class CustomerPaymentsAdmin(ReadOnlyAdmin):
    fields = ["name"]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        last_week = {
            "first_day": get_period_start(Period.WEEK).date().isoformat(),
            "last_day": timezone.localdate().isoformat(),
        }
        form = PeriodForm(request.GET or last_week)
        context = {
            "title": "Customer payments",
            "form": form,
            "headings": ["Station", "Sends", "Paid", "Refunded", "Net"],
            "rows": _build_rows(**form.cleaned_data) if form.is_valid() else [],
        }
        return self.render_page(request, "console/customer_payments.html", context)


def _build_rows(*, first_day: date, last_day: date) -> list[list[object]]:
    def format_row(name: str, send_count: int, paid: int, refunded: int) -> list[object]:
        return [name, send_count, *map(format_money, [paid, refunded, paid - refunded])]

    totals = sum_by_station(first_day=first_day, last_day=last_day)
    grand_total = format_row(
        "All stations",
        sum(total.send_count for total in totals),
        sum(total.paid_amount for total in totals),
        sum(total.refunded_amount for total in totals),
    )
    return [grand_total, *(format_row(*total) for total in totals)]
