from django.contrib import admin, messages
from django.contrib.auth.decorators import permission_required
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from unfold.decorators import action
from unfold.enums import ActionVariant

from parcel_post.accounts.authentication import get_user
from parcel_post.console.actions import apply_to_rows, redirect_dialog, service_action
from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import (
    create_money_column,
    create_status_column,
    create_user_column,
)
from parcel_post.console.form_fields import ReasonForm
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.core.money import format_money
from parcel_post.wallet.errors import NothingToExportError
from parcel_post.wallet.models import PayoutBatch, Withdrawal, WithdrawalState
from parcel_post.wallet.withdrawals import payouts
from parcel_post.wallet.withdrawals.payout_file import render_payout_file


@admin.register(Withdrawal)
class WithdrawalAdmin(ReadOnlyAdmin):
    list_display = [
        "station",
        "naira",
        "account_name",
        "holder_check",
        "status_label",
        "batch",
        "requested_at",
    ]
    list_filter = [WorkQueueFilter, "state"]
    # Disables the admin's automatic joins; get_queryset prefetches instead.
    list_select_related: list[str] = []
    search_fields = ["station__name", "=account_number", "=id"]
    search_help_text = "Station, account number or reference"
    ordering = ["-requested_at"]
    fields = [
        ("naira", "status_label"),
        ("station", "requester"),
        ("bank_account", "holder_check"),
        ("account_number", "batch"),
        ("requested_at", "reference"),
        "failure_reason",
    ]
    actions = ["mark_selected_paid"]
    actions_list = ["export"]
    actions_detail = ["mark_failed", "mark_paid"]

    naira = create_money_column("amount", "Amount")
    status_label = create_status_column("state")
    requester = create_user_column("requested_by", "Requested by")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Withdrawal]:
        return Withdrawal.objects.prefetch_related("station", "bank_account", "batch")

    def reference(self, withdrawal: Withdrawal) -> str:
        return str(withdrawal.pk)

    def holder_check(self, withdrawal: Withdrawal) -> str:
        return withdrawal.bank_account.get_holder_check_display()

    @action(
        description="Export to bank",
        permissions=["run_action"],
        variant=ActionVariant.PRIMARY,
        dialog={
            "title": "Export to bank",
            "description": "Every requested withdrawal to a confirmed account goes into a batch.",
            "form_submit_text": "Confirm",
        },
    )
    def export(self, request: HttpRequest, form: object) -> HttpResponse:
        try:
            batch = payouts.create_payout_batch(actor=get_user(request))
        except NothingToExportError as error:
            messages.error(request, error.message)
            return redirect_dialog(reverse("admin:wallet_withdrawal_changelist"))
        messages.success(request, f"{batch} is ready to download.")
        return redirect_dialog(reverse("admin:wallet_payoutbatch_changelist"))

    @action(description="Mark paid", permissions=["run_action"])
    def mark_selected_paid(self, request: HttpRequest, withdrawals: QuerySet[Withdrawal]) -> None:
        apply_to_rows(
            self,
            request,
            withdrawals,
            label="Mark paid",
            service=lambda withdrawal: payouts.mark_withdrawal_paid(withdrawal=withdrawal),
        )

    @service_action(
        "Mark paid",
        description="The bank has made this transfer.",
        is_available=lambda withdrawal: withdrawal.state == WithdrawalState.PROCESSING,
        variant=ActionVariant.PRIMARY,
    )
    def mark_paid(self, request: HttpRequest, withdrawal: Withdrawal) -> None:
        payouts.mark_withdrawal_paid(withdrawal=withdrawal)

    @service_action(
        "Mark failed",
        description="The amount returns to the shop’s balance, and the shop reads the reason.",
        is_available=lambda withdrawal: withdrawal.is_open,
        form_class=ReasonForm,
        variant=ActionVariant.DANGER,
    )
    def mark_failed(self, request: HttpRequest, withdrawal: Withdrawal, reason: str) -> None:
        payouts.mark_withdrawal_failed(withdrawal=withdrawal, reason=reason)


@permission_required("wallet.view_payoutbatch", raise_exception=True)
def download_payout_file(request: HttpRequest, batch_id: int) -> HttpResponse:
    return HttpResponse(
        render_payout_file(batch=get_object_or_404(PayoutBatch, pk=batch_id)),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="payout-batch-{batch_id}.csv"'},
    )


@admin.register(PayoutBatch)
class PayoutBatchAdmin(ReadOnlyAdmin):
    fields = ["created_at", "creator", "withdrawal_count", "total", "file"]
    list_display = ["__str__", *fields]
    ordering = ["-pk"]

    creator = create_user_column("created_by", "Created by")

    def get_queryset(self, request: HttpRequest) -> QuerySet[PayoutBatch]:
        return PayoutBatch.objects.select_related("created_by").prefetch_related("withdrawals")

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(download_payout_file)
        return [path("<int:batch_id>/file", view, name="payout-file"), *super().get_urls()]

    def withdrawal_count(self, batch: PayoutBatch) -> int:
        return len(batch.withdrawals.all())

    def total(self, batch: PayoutBatch) -> str:
        return format_money(sum(withdrawal.amount for withdrawal in batch.withdrawals.all()))

    def file(self, batch: PayoutBatch) -> str:
        url = reverse("admin:payout-file", args=[batch.pk])
        return format_html('<a class="text-link" href="{}">Download CSV</a>', url)
