from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as DjangoUserAdmin
from django.contrib.auth.models import Group
from unfold.forms import AdminPasswordChangeForm, UserChangeForm, UserCreationForm

from parcel_post.accounts.models import User
from parcel_post.console.base_admins import ConsoleAdmin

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
    ordering = ["-is_staff", "auth_subject"]
    fieldsets = [
        (None, {"fields": ["auth_subject", "display_name", "password"]}),
        ("Access", {"fields": ["is_active", "is_staff", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [
        (None, {"fields": ["auth_subject", "display_name", "password1", "password2"]}),
        ("Access", {"fields": ["is_staff", "groups"]}),
    ]
