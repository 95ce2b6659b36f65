from django.contrib import admin
from django.http import HttpRequest
from unfold.enums import ActionVariant

from parcel_post.console.actions import service_action
from parcel_post.console.base_admins import ReadOnlyAdmin
from parcel_post.console.columns import create_status_column
from parcel_post.console.form_fields import ReasonForm
from parcel_post.console.work_queues import WorkQueueFilter
from parcel_post.wallet.bank_accounts import services
from parcel_post.wallet.models import BankAccount, HolderCheck


def is_unchecked(account: BankAccount) -> bool:
    return account.holder_check == HolderCheck.PENDING


@admin.register(BankAccount)
class BankAccountAdmin(ReadOnlyAdmin):
    list_display = [
        "account_name",
        "bank_name",
        "account_number",
        "station",
        "can_withdraw",
        "status_label",
    ]
    list_filter = [WorkQueueFilter, "holder_check"]
    list_select_related = ["station"]
    search_fields = ["account_name", "=account_number", "station__name"]
    search_help_text = "Account name, number or station"
    ordering = ["-created_at"]
    fields = [*list_display, "shop_owner", "rejection_reason", "created_at", "replaced_at"]
    actions_detail = ["reject", "confirm"]

    status_label = create_status_column("holder_check", "Holder check")

    @admin.display(boolean=True)
    def can_withdraw(self, account: BankAccount) -> bool:
        return account.verified and account.replaced_at is None

    def shop_owner(self, account: BankAccount) -> str:
        return account.station.application.owner_name

    @service_action(
        "Confirm holder",
        description="Confirm only after our bank shows the shop or its owner as the holder.",
        is_available=is_unchecked,
        variant=ActionVariant.PRIMARY,
    )
    def confirm(self, request: HttpRequest, account: BankAccount) -> None:
        services.confirm_account_holder(account=account)

    @service_action(
        "Reject",
        description="The shop reads the reason. A withdrawal that waits for this account fails.",
        is_available=is_unchecked,
        form_class=ReasonForm,
        variant=ActionVariant.DANGER,
    )
    def reject(self, request: HttpRequest, account: BankAccount, reason: str) -> None:
        services.reject_account(account=account, reason=reason)
