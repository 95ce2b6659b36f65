"""The rows that need a person. The first page counts them, and each list can filter by them."""

from collections.abc import Callable
from typing import Any, NamedTuple

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from parcel_post.applications.models import PENDING_STATUSES, Application
from parcel_post.dispatch import selectors as dispatch_selectors
from parcel_post.notifications.models import MessageState, OutboxMessage
from parcel_post.parcels.models import UnknownParcelReport
from parcel_post.wallet.bank_accounts.selectors import get_accounts_to_check
from parcel_post.wallet.models import Withdrawal, WithdrawalState


class WorkQueue(NamedTuple):
    title: str
    get_rows: Callable[[], QuerySet[Any]]
    # The model on whose page the work is done, if it is not the model of the rows.
    action_model_label: str | None = None


WORK_QUEUES_BY_MODEL = {
    "applications.application": WorkQueue(
        "Applications to review", lambda: Application.objects.filter(status__in=PENDING_STATUSES)
    ),
    "stations.station": WorkQueue(
        "Stations with no rider", dispatch_selectors.get_stations_without_rider, "dispatch.rider"
    ),
    "parcels.pickup": WorkQueue("Overdue pickups", dispatch_selectors.get_overdue_pickups),
    "parcels.parcel": WorkQueue(
        "Sends to inactive stations", dispatch_selectors.get_sends_to_inactive_stations
    ),
    "parcels.unknownparcelreport": WorkQueue(
        "Unknown parcels to trace", lambda: UnknownParcelReport.objects.filter(resolved_at=None)
    ),
    "notifications.outboxmessage": WorkQueue(
        "Failed messages",
        lambda: OutboxMessage.objects.exclude(state=MessageState.PENDING, attempt_count=0),
    ),
    "wallet.bankaccount": WorkQueue("Bank accounts to confirm", get_accounts_to_check),
    "wallet.withdrawal": WorkQueue(
        "Withdrawals to pay",
        lambda: Withdrawal.objects.filter(
            state__in=[WithdrawalState.REQUESTED, WithdrawalState.PROCESSING]
        ),
    ),
}


class WorkQueueFilter(admin.SimpleListFilter):
    title = "attention"
    parameter_name = "queue"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("open", WORK_QUEUES_BY_MODEL[model_admin.opts.label_lower].title)]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.value() is None:
            return queryset
        return queryset & WORK_QUEUES_BY_MODEL[queryset.model._meta.label_lower].get_rows()
