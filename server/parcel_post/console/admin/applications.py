from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.contrib.auth.decorators import permission_required
from django.db.models import Case, F, QuerySet, When
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminTextareaWidget

from parcel_post.applications import review
from parcel_post.applications.models import PENDING_STATUSES, Application, ApplicationStatus, Upload
from parcel_post.applications.selectors import find_registration_conflicts
from parcel_post.applications.uploads.responses import create_file_response
from parcel_post.console.actions import service_action
from parcel_post.console.admin.stations import RatesForm, format_opening_hours
from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import create_status_column
from parcel_post.console.work_queues import WorkQueueFilter

PENDING_SINCE = Case(When(status__in=PENDING_STATUSES, then="submitted_at"))


class DeclineForm(BaseDialogForm):
    note = forms.CharField(max_length=1000, widget=UnfoldAdminTextareaWidget(attrs={"rows": 4}))


@permission_required("applications.view_upload", raise_exception=True)
def serve_evidence(request: HttpRequest, upload_id: UUID) -> HttpResponseBase:
    upload = get_object_or_404(Upload, pk=upload_id)
    return create_file_response(upload=upload, range_header=request.headers.get("Range", ""))


@admin.register(Application)
class ApplicationAdmin(ReadOnlyAdmin):
    list_display = ["shop_name", "shop_type", "address", "status_label", "submitted_at"]
    list_filter = [WorkQueueFilter, "status"]
    search_fields = ["shop_name", "owner_name", "=registration_no", "=contact_phone"]
    search_help_text = "Shop, owner, phone or RC number"
    ordering = [PENDING_SINCE.asc(nulls_last=True), F("decided_at").desc()]
    fields = [
        "status_label",
        "shop_name",
        "shop_type",
        "registration_no",
        "address",
        "state_code",
        "owner_name",
        "contact_phone",
        "hours",
        "storage_confirmed",
        "device_confirmed",
        "submitted_at",
        "decided_at",
        "reviewer_note",
    ]
    actions_detail = ["start_review", "decline", "approve"]
    change_form_before_template = "console/application_evidence.html"

    status_label = create_status_column()
    hours = format_opening_hours

    def get_queryset(self, request: HttpRequest) -> QuerySet[Application]:
        return Application.objects.exclude(status=ApplicationStatus.DRAFT)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(serve_evidence)
        return [path("evidence/<uuid:upload_id>", view, name="evidence"), *super().get_urls()]

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], **kwargs: Any
    ) -> Any:
        context["registration_conflicts"] = find_registration_conflicts(application=kwargs["obj"])
        return super().render_change_form(request, context, **kwargs)

    @service_action(
        "Start review",
        description="The applicant sees that the review has begun.",
        is_available=lambda application: application.status == ApplicationStatus.SUBMITTED,
    )
    def start_review(self, request: HttpRequest, application: Application) -> None:
        review.start_review(application_id=application.pk)

    @service_action(
        "Decline",
        description="The applicant reads your note, and can fix the application and send it again.",
        is_available=lambda application: application.is_pending,
        form_class=DeclineForm,
        variant=ActionVariant.DANGER,
    )
    def decline(self, request: HttpRequest, application: Application, note: str) -> None:
        review.decline_application(application_id=application.pk, note=note)

    @service_action(
        "Approve",
        description="This opens the station with these rates and tells the applicant.",
        is_available=lambda application: application.is_pending,
        form_class=RatesForm,
        variant=ActionVariant.PRIMARY,
    )
    def approve(self, request: HttpRequest, application: Application, **rates: Any) -> None:
        review.approve_application(application_id=application.pk, **rates)
