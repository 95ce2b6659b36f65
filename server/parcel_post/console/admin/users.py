from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as DjangoUserAdmin
from django.contrib.auth.models import Group
from django.db.models import ManyToManyField
from django.http import HttpRequest
from unfold.forms import AdminPasswordChangeForm, UserChangeForm, UserCreationForm
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from parcel_post.accounts.models import User
from parcel_post.console.base_admins import ConsoleAdmin
from parcel_post.core.updates import publish_access_change

# Groups are defined in parcel_post.console.groups.
admin.site.unregister(Group)


@admin.register(User)
class UserAdmin(DjangoUserAdmin[User], ConsoleAdmin):
    """For superusers: console accounts, their groups, and switching any account off."""

    form = UserChangeForm
    add_form = UserCreationForm
    change_password_form = AdminPasswordChangeForm
    list_display = ["auth_subject", "display_name", "station", "is_staff", "is_active"]
    list_filter = ["is_staff", "is_active", "groups"]
    list_select_related = ["station"]
    search_fields = ["auth_subject", "display_name"]
    search_help_text = "Phone, e-mail or name"
    filter_horizontal = []
    formfield_overrides = {ManyToManyField: {"widget": UnfoldAdminCheckboxSelectMultipleWidget}}
    ordering = ["-is_staff", "auth_subject"]
    fieldsets = [
        (None, {"fields": ["auth_subject", "display_name", "password"]}),
        ("Access", {"fields": ["is_active", "is_staff", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [
        (None, {"fields": ["auth_subject", "display_name", "password1", "password2"]}),
        ("Access", {"fields": ["is_staff", "groups"]}),
    ]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"is_staff": True}

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_access_change(user_id=obj.pk)
