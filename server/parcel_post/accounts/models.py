from datetime import timedelta
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone
from django_otp.models import Device

from parcel_post.core.credentials import check_code, generate_code, hash_code
from parcel_post.core.models import BINARY_COLLATION, UuidModel

CODE_VALIDITY = timedelta(minutes=10)
CODE_COOLDOWN = timedelta(minutes=1)
MAX_CODE_ATTEMPTS = 5


class Role(models.TextChoices):
    OWNER = "owner"
    STAFF = "staff"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, auth_subject: str, password: str) -> "User":
        user = self.model(auth_subject=auth_subject, is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    """An applicant, a station operator, or (with `is_staff`) a user of the console."""

    auth_subject = models.CharField(
        "phone or e-mail", max_length=254, unique=True, db_collation=BINARY_COLLATION
    )
    display_name = models.CharField(max_length=80, blank=True)
    phone = models.CharField(max_length=11, blank=True)
    role = models.CharField(max_length=5, choices=Role, default=Role.OWNER)
    station = models.ForeignKey(
        "stations.Station", models.PROTECT, null=True, blank=True, related_name="operators"
    )
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField("console access", default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "auth_subject"

    def __str__(self) -> str:
        return self.display_name or self.auth_subject


class AuthToken(models.Model):
    """One sign-in on one phone."""

    digest = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="auth_tokens")
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Token of user {self.user_id}"


class OneTimeCodeDevice(Device):
    """A user's current code for one purpose, which the inherited `name` holds.

    django-otp's own side-channel devices store the code in plain text and have no attempt limit.
    """

    code_digest = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(default=timezone.now)
    cooldown_ends_at = models.DateTimeField(default=timezone.now)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "name"], name="one_code_per_user_and_purpose")
        ]

    @property
    def remaining_attempt_count(self) -> int:
        return MAX_CODE_ATTEMPTS - self.failed_attempt_count

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()

    def replace_code(self) -> str:
        code = generate_code()
        self.code_digest = hash_code(code, scope=self.persistent_id)
        self.expires_at = timezone.now() + CODE_VALIDITY
        self.cooldown_ends_at = timezone.now() + CODE_COOLDOWN
        self.failed_attempt_count = 0
        self.save()
        return code

    def verify_token(self, token: str) -> bool:
        if self.is_expired or self.remaining_attempt_count == 0:
            return False
        is_valid = check_code(token, scope=self.persistent_id, digest=self.code_digest)
        if is_valid:
            self.code_digest = ""
            self.expires_at = self.cooldown_ends_at = timezone.now()
        else:
            self.failed_attempt_count += 1
        self.save()
        return is_valid
