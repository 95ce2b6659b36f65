import hashlib
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile, File
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from parcel_post.accounts.models import User
from parcel_post.applications.errors import FileTooLargeError
from parcel_post.applications.models import Application, Upload, UploadKind
from parcel_post.applications.services import lock_applicant
from parcel_post.applications.uploads.images import convert_to_stored_image
from parcel_post.applications.uploads.videos import measure_video
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.transactions import atomic_with_retry

MAX_VIDEO_BYTES = 250 * 1024 * 1024
MAX_SOURCE_IMAGE_BYTES = 25 * 1024 * 1024
MAX_UPLOADS_PER_DAY = 20
UNSUBMITTED_UPLOAD_RETENTION = timedelta(days=7)


def store_upload(*, owner_id: UUID, kind: str, file: "File[Any]") -> Upload:
    """Validate and store `file`. Sending the same file again returns the same upload."""
    upload = Upload(owner_id=owner_id, kind=kind, source_digest=_hash_file(file))
    if kind == UploadKind.VIDEO:
        if file.size > MAX_VIDEO_BYTES:
            raise FileTooLargeError
        upload.duration_seconds = measure_video(file)
        file.name = f"{upload.pk}.mp4"
        upload.file = file
    else:
        if file.size > MAX_SOURCE_IMAGE_BYTES:
            raise FileTooLargeError("Photo must be 25 MB or less before compression")
        upload.file = ContentFile(convert_to_stored_image(file), name=f"{upload.pk}.jpg")
    return _save_new_upload(upload)


def purge_unsubmitted_uploads() -> None:
    for upload in _get_purgeable_uploads():
        _delete_upload(upload)


@atomic_with_retry
def _save_new_upload(upload: Upload) -> Upload:
    owner = lock_applicant(upload.owner_id)
    duplicates = owner.uploads.filter(kind=upload.kind, source_digest=upload.source_digest)
    if duplicate := duplicates.first():
        return duplicate
    consume_rate_limit(
        key=f"upload:{owner.pk}",
        limit=MAX_UPLOADS_PER_DAY,
        duration=timedelta(days=1),
        message="Too many files were uploaded today. Try again tomorrow.",
    )
    upload.save(force_insert=True)
    return upload


def _hash_file(file: "File[Any]") -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()


def _get_purgeable_uploads() -> QuerySet[Upload]:
    return Upload.objects.filter(
        created_at__lt=timezone.now() - UNSUBMITTED_UPLOAD_RETENTION,
        storefront_application__submitted_at=None,
        certificate_application__submitted_at=None,
        video_application__submitted_at=None,
    )


@transaction.atomic
def _delete_upload(upload: Upload) -> None:
    User.objects.select_for_update().get(pk=upload.owner_id)
    if _get_purgeable_uploads().contains(upload):
        Application.objects.filter(**{upload.kind: upload}).update(**{upload.kind: None})
        upload.delete()
        upload.file.delete(save=False)
