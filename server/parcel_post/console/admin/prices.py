from django import forms
from django.contrib import admin
from django.http import HttpRequest

from parcel_post.console.base_admins import ConsoleAdmin
from parcel_post.console.columns import create_money_column
from parcel_post.console.form_fields import NairaField
from parcel_post.parcels.models import InsurancePolicy, Tariff


class FixedRowsAdmin(ConsoleAdmin):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class TariffForm(forms.ModelForm[Tariff]):
    base_price = NairaField()
    price_per_extra_kg = NairaField()


class InsurancePolicyForm(forms.ModelForm[InsurancePolicy]):
    cover_limit = NairaField(help_text="The most that one parcel is insured for.")


@admin.register(Tariff)
class TariffAdmin(FixedRowsAdmin):
    form = TariffForm
    list_display = ["__str__", "base", "included_weight_kg", "extra_kg"]
    fields = ["base_price", "included_weight_kg", "price_per_extra_kg"]
    ordering = ["pk"]

    base = create_money_column("base_price", "Base price")
    extra_kg = create_money_column("price_per_extra_kg", "Each extra kg")


@admin.register(InsurancePolicy)
class InsurancePolicyAdmin(FixedRowsAdmin):
    form = InsurancePolicyForm
    list_display = ["__str__", "limit"]

    limit = create_money_column("cover_limit", "Per parcel")
