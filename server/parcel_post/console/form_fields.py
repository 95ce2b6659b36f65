"""Form fields that take values as people write them: naira, percent, phone numbers."""

from decimal import Decimal
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminDecimalFieldWidget, UnfoldAdminTextInputWidget

from parcel_post.core.money import MAX_AMOUNT, format_money, parse_amount
from parcel_post.core.phone_numbers import normalize_phone_number


class TextField(forms.CharField):
    widget = UnfoldAdminTextInputWidget


class PhoneNumberField(TextField):
    def to_python(self, value: Any) -> str:
        return normalize_phone_number(value) if value else ""


class NairaField(forms.Field):
    """Shows and takes naira; its value is kobo."""

    widget = UnfoldAdminTextInputWidget
    default_validators = [
        MaxValueValidator(MAX_AMOUNT, f"The limit is {format_money(MAX_AMOUNT)}.")
    ]

    def prepare_value(self, value: Any) -> Any:
        return format_money(value) if isinstance(value, int) else value

    def to_python(self, value: Any) -> int | None:
        return parse_amount(value) if value else None


class PercentField(forms.DecimalField):
    """Shows and takes a percentage; its value is a fraction of 1."""

    widget = UnfoldAdminDecimalFieldWidget

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=100, decimal_places=2, **kwargs)

    def prepare_value(self, value: Any) -> Any:
        return format_percentage(value) if isinstance(value, Decimal) else value

    def clean(self, value: Any) -> Decimal:
        return Decimal(super().clean(value)) / 100


class ReasonForm(BaseDialogForm):
    reason = TextField(max_length=200)


def format_percentage(fraction: Decimal) -> str:
    return f"{(fraction * 100).normalize():f}"
