from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from unfold.decorators import action
from unfold.enums import ActionVariant

from parcel_post.console.actions import service_action
from parcel_post.console.base_admins import ConsoleAdmin, ReadOnlyAdmin
from parcel_post.console.manifest_import import CourierForm
from parcel_post.dispatch.models import Courier, PlatformKey
from parcel_post.dispatch.platform_api.keys import issue_platform_key, revoke_platform_key


@admin.register(Courier)
class CourierAdmin(ConsoleAdmin):
    ordering = ["name"]


@admin.register(PlatformKey)
class PlatformKeyAdmin(ReadOnlyAdmin):
    list_display = fields = ["courier", "suffix", "created_at", "revoked_at"]
    ordering = ["-created_at"]
    actions_list = ["issue_key"]
    actions_detail = ["revoke"]

    @action(
        description="Issue key",
        permissions=["create"],
        url_path="issue",
        variant=ActionVariant.PRIMARY,
    )
    def issue_key(self, request: HttpRequest) -> HttpResponse:
        form = CourierForm(request.POST or None)
        if form.is_valid():
            key = issue_platform_key(courier=form.cleaned_data["courier"])
            return self.render_page(
                request, "console/new_key.html", {"title": "New key", "key": key}
            )
        context = {"title": "Issue key", "form": form, "submit_label": "Issue key"}
        return self.render_page(request, "console/form_page.html", context)

    @service_action(
        "Revoke",
        description="Requests with this key are refused from now on.",
        is_available=lambda platform_key: platform_key.revoked_at is None,
        variant=ActionVariant.DANGER,
    )
    def revoke(self, request: HttpRequest, platform_key: PlatformKey) -> None:
        revoke_platform_key(platform_key=platform_key)
