from typing import Any

from django.http import Http404, HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from unfold.admin import ModelAdmin


class ConsoleAdmin(ModelAdmin):
    """Rows are never deleted, and a row's page shows only the actions that apply to it."""

    list_per_page = 50

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    # Actions name these methods in `permissions`. The theme also accepts "app.codename" there, but
    # its system check for that form queries the database, and fails before the first migration.
    def has_run_action_permission(self, request: HttpRequest, object_id: Any = None) -> bool:
        return bool(super().has_change_permission(request))

    def has_create_permission(self, request: HttpRequest) -> bool:
        return bool(super().has_add_permission(request))

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        """Raise Http404 for an unknown or malformed id, where Django's admin would redirect."""
        row = super().get_object(request, object_id, from_field)
        if row is None:
            raise Http404
        return row

    def get_actions_detail(self, request: HttpRequest, object_id: str) -> list[Any]:
        row = self.get_object(request, object_id)
        actions = super().get_actions_detail(request, object_id)
        return [action for action in actions if action.method.is_available(row)]

    def render_page(
        self, request: HttpRequest, template_name: str, context: dict[str, Any]
    ) -> HttpResponse:
        """Render a page of our own inside the console's frame."""
        frame_context = {**self.admin_site.each_context(request), "opts": self.opts}
        return TemplateResponse(request, template_name, frame_context | context)


class ReadOnlyAdmin(ConsoleAdmin):
    """Rows change only through actions, which call the same services as the API."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
