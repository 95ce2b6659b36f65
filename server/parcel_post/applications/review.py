"""The reviewer's writes."""

from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.applications.errors import ApplicationNotPendingError
from parcel_post.applications.models import Application, ApplicationStatus
from parcel_post.core.errors import InvalidInputError
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import PushMessage, Topic, publish_update
from parcel_post.notifications.services import queue_message
from parcel_post.notifications.sms_text import shorten_name
from parcel_post.stations.creation import create_station
from parcel_post.stations.models import Station

DEFAULT_COMMISSION_RATE = Decimal("0.10")
DEFAULT_RECEIVE_FEE = 15_000

ANNOUNCEMENT_BY_DECISION = {
    ApplicationStatus.APPROVED: ("Your shop is approved", "Open the app to start your counter."),
    ApplicationStatus.DECLINED: (
        "Your application was not approved",
        "Open the app to see what to fix, then send it again.",
    ),
}


@atomic_with_retry
def start_review(*, application_id: UUID) -> None:
    application = _lock_pending_application(application_id)
    application.status = ApplicationStatus.IN_REVIEW
    application.save(update_fields=["status"])
    publish_update(audience_id=application.owner_id, topics=[Topic.APPLICATION])


@atomic_with_retry
def approve_application(
    *,
    application_id: UUID,
    commission_rate: Decimal = DEFAULT_COMMISSION_RATE,
    receive_fee: int = DEFAULT_RECEIVE_FEE,
    note: str = "",
) -> Station:
    application = _lock_pending_application(application_id)
    _record_decision(application, ApplicationStatus.APPROVED, note)
    return create_station(
        application=application, commission_rate=commission_rate, receive_fee=receive_fee
    )


@atomic_with_retry
def decline_application(*, application_id: UUID, note: str) -> None:
    if not note.strip():
        raise InvalidInputError.for_field("note", "Tell the applicant what to fix.")
    _record_decision(_lock_pending_application(application_id), ApplicationStatus.DECLINED, note)


def _lock_pending_application(application_id: UUID) -> Application:
    application = Application.objects.get(pk=application_id)
    User.objects.select_for_update().get(pk=application.owner_id)
    application.refresh_from_db()
    if not application.is_pending:
        raise ApplicationNotPendingError
    return application


def _record_decision(application: Application, decision: ApplicationStatus, note: str) -> None:
    application.status = decision
    application.reviewer_note = note
    application.decided_at = timezone.now()
    application.save(update_fields=["status", "reviewer_note", "decided_at"])

    title, instruction = ANNOUNCEMENT_BY_DECISION[decision]
    queue_message(
        recipient=application.owner.auth_subject,
        subject=title,
        body=f"Parcel Post: {title} ({shorten_name(application.shop_name)}). {instruction}",
    )
    publish_update(
        audience_id=application.owner_id,
        topics=[Topic.APPLICATION, Topic.PROFILE],
        message=PushMessage(title, application.shop_name, Topic.APPLICATION),
    )
