"""Buttons on a console page that ask for confirmation and then call a service."""

import functools
from collections.abc import Callable
from typing import Any

from django.contrib import messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from unfold.admin import ModelAdmin
from unfold.decorators import action
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm

from parcel_post.core.errors import ServiceError


def service_action(
    label: str,
    *,
    description: str,
    is_available: Callable[[Any], object] = lambda row: True,
    form_class: type[BaseDialogForm] = BaseDialogForm,
    permission: str = "run_action",
    variant: ActionVariant = ActionVariant.DEFAULT,
) -> Callable[[Callable[..., str | None]], Any]:
    """Turn a method into a button on a row's page.

    The method gets the request, the row and the values of `form_class` as keyword arguments. It
    may return its success message. A ServiceError is shown as an error message.
    """

    def decorate(method: Callable[..., str | None]) -> Any:
        @functools.wraps(method)
        def run_action(
            model_admin: ModelAdmin, request: HttpRequest, form: BaseDialogForm, object_id: str
        ) -> HttpResponse:
            row = model_admin.get_object(request, object_id)
            values = {field.name: form.cleaned_data[field.name] for field in form.visible_fields()}
            try:
                success_message = method(model_admin, request, row, **values)
            except ServiceError as error:
                messages.error(request, error.message)
            else:
                model_admin.log_change(request, row, label)
                messages.success(request, success_message or f"{label}: done.")
            return _redirect_to_row(model_admin, request, object_id)

        dialog = {
            "title": label,
            "description": description,
            "form_class": form_class,
            "form_submit_text": "Confirm",
        }
        handle_dialog = action(
            description=label, permissions=[permission], variant=variant, dialog=dialog
        )(run_action)
        handle_dialog.is_available = is_available

        @functools.wraps(handle_dialog)
        def handle_request(model_admin: ModelAdmin, request: HttpRequest, object_id: str) -> Any:
            # Raises Http404 before the theme builds the dialog's form from object_id.
            model_admin.get_object(request, object_id)
            return handle_dialog(model_admin, request, object_id=object_id)

        return handle_request

    return decorate


def apply_to_rows(
    model_admin: ModelAdmin,
    request: HttpRequest,
    rows: QuerySet[Any],
    *,
    label: str,
    service: Callable[[Any], object],
) -> None:
    """Call `service` for each selected row of a list, and report each refusal."""
    success_count = 0
    for row in rows:
        try:
            service(row)
        except ServiceError as error:
            messages.error(request, error.message)
        else:
            model_admin.log_change(request, row, label)
            success_count += 1
    messages.info(request, f"{label}: {success_count} of {len(rows)} done.")


def redirect_dialog(url: str) -> HttpResponse:
    """Dialogs are submitted by htmx, which navigates on this header."""
    return HttpResponse(headers={"HX-Redirect": url})


def _redirect_to_row(model_admin: ModelAdmin, request: HttpRequest, object_id: str) -> HttpResponse:
    url_prefix = f"admin:{model_admin.opts.app_label}_{model_admin.opts.model_name}"
    if not model_admin.get_queryset(request).filter(pk=object_id).exists():
        return redirect_dialog(reverse(f"{url_prefix}_changelist"))
    return redirect_dialog(reverse(f"{url_prefix}_change", args=[object_id]))
