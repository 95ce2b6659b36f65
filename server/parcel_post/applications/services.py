"""The applicant's writes. An applicant has no station, so each write locks the user's row."""

from typing import Any
from uuid import UUID

from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.applications.errors import (
    AlreadyOperatorError,
    ApplicationNotEditableError,
    UploadNotFoundError,
)
from parcel_post.applications.models import Application, ApplicationStatus, Upload, UploadKind
from parcel_post.applications.selectors import get_application
from parcel_post.core.errors import InvalidInputError
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_update

MESSAGE_BY_REQUIRED_FIELD = {
    "storefront_photo": "Add a photo of your storefront.",
    "certificate": "Add your registration certificate.",
    "video": "Add a video of your store.",
    "storage_confirmed": "Confirm that you have secure storage.",
    "device_confirmed": "Confirm that you have a dedicated Android device.",
}


def lock_applicant(user_id: UUID) -> User:
    user = User.objects.select_for_update().get(pk=user_id)
    if user.station_id:
        raise AlreadyOperatorError
    return user


@atomic_with_retry
def save_application(*, owner_id: UUID, fields: dict[str, Any]) -> Application:
    """Create or replace the application. In `fields`, each UploadKind maps to an id or None."""
    owner = lock_applicant(owner_id)
    application = Application.objects.filter(owner=owner).first() or Application(owner=owner)
    uploads = {kind.value: _find_upload(owner, kind, fields[kind]) for kind in UploadKind}
    changes = {
        name: value
        for name, value in (fields | uploads).items()
        if getattr(application, name) != value
    }
    # A request that is repeated after submission has no changes, and succeeds.
    if changes and not application.is_editable:
        raise ApplicationNotEditableError
    for name, value in changes.items():
        setattr(application, name, value)
    application.save()
    publish_update(audience_id=owner_id, topics=[Topic.APPLICATION])
    return application


@atomic_with_retry
def submit_application(*, owner_id: UUID) -> Application:
    application = get_application(owner=lock_applicant(owner_id))
    if application.is_pending:
        return application
    for field_name, message in MESSAGE_BY_REQUIRED_FIELD.items():
        if not getattr(application, field_name):
            raise InvalidInputError(message)
    application.status = ApplicationStatus.SUBMITTED
    application.submitted_at = timezone.now()
    application.decided_at = None
    application.save()
    publish_update(audience_id=owner_id, topics=[Topic.APPLICATION])
    return application


def _find_upload(owner: User, kind: UploadKind, upload_id: UUID | None) -> Upload | None:
    if upload_id is None:
        return None
    try:
        return owner.uploads.get(pk=upload_id, kind=kind)
    except Upload.DoesNotExist:
        raise UploadNotFoundError from None
