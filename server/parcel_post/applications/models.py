from django.conf import settings
from django.db import models
from django.utils import timezone

from parcel_post.core.models import UuidModel
from parcel_post.places.states import get_state_choices


class ShopType(models.TextChoices):
    PHARMACY = "pharmacy"
    SUPERMARKET = "supermarket"
    MINIMART = "minimart"
    RESTAURANT = "restaurant"
    FILLING_STATION = "filling_station", "Filling station"
    OTHER = "other"


class ApplicationStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review", "In review"
    APPROVED = "approved"
    DECLINED = "declined"


PENDING_STATUSES = [ApplicationStatus.SUBMITTED, ApplicationStatus.IN_REVIEW]


class UploadKind(models.TextChoices):
    """Each value is also the name of the Application field that refers to such an upload."""

    STOREFRONT_PHOTO = "storefront_photo", "Storefront photo"
    CERTIFICATE = "certificate", "Registration certificate"
    VIDEO = "video", "Store video"


class Upload(UuidModel):
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="uploads")
    kind = models.CharField(max_length=16, choices=UploadKind)
    file = models.FileField(upload_to="evidence/%Y/%m")
    source_digest = models.CharField(max_length=64, help_text="SHA-256 of the file as it was sent.")
    duration_seconds = models.PositiveSmallIntegerField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["owner", "kind", "source_digest"], name="one_upload_per_source_file"
            )
        ]

    def __str__(self) -> str:
        return self.get_kind_display()

    @property
    def path(self) -> str:
        return f"/uploads/{self.pk}"

    @property
    def content_type(self) -> str:
        return "video/mp4" if self.kind == UploadKind.VIDEO else "image/jpeg"


class Application(UuidModel):
    owner = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="application"
    )
    owner_name = models.CharField(max_length=80)
    contact_phone = models.CharField(max_length=11)
    shop_name = models.CharField(max_length=80)
    shop_type = models.CharField(max_length=15, choices=ShopType)
    address = models.CharField(max_length=255)
    state_code = models.CharField("state", max_length=2, choices=get_state_choices)
    lat = models.FloatField()
    lon = models.FloatField()
    opening_hours = models.JSONField()
    registration_no = models.CharField("registration number", max_length=30, db_index=True)
    storage_confirmed = models.BooleanField("has secure storage", default=False)
    device_confirmed = models.BooleanField("has a dedicated device", default=False)
    storefront_photo = models.OneToOneField(
        Upload, models.PROTECT, null=True, blank=True, related_name="storefront_application"
    )
    certificate = models.OneToOneField(
        Upload, models.PROTECT, null=True, blank=True, related_name="certificate_application"
    )
    video = models.OneToOneField(
        Upload, models.PROTECT, null=True, blank=True, related_name="video_application"
    )
    status = models.CharField(
        max_length=9, choices=ApplicationStatus, default=ApplicationStatus.DRAFT
    )
    reviewer_note = models.TextField(blank=True)
    submitted_at = models.DateTimeField(null=True, blank=True)
    decided_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["status", "submitted_at"], name="application_queue")]

    def __str__(self) -> str:
        return self.shop_name

    @property
    def is_editable(self) -> bool:
        return self.status in (ApplicationStatus.DRAFT, ApplicationStatus.DECLINED)

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES
