from django.utils import timezone

from parcel_post.core.credentials import generate_token, hash_token
from parcel_post.dispatch.models import Courier, PlatformKey


def issue_platform_key(*, courier: Courier) -> str:
    """Return a new key. Only its digest and last characters are stored."""
    key = generate_token()
    courier.keys.create(digest=hash_token(key), suffix=key[-4:])
    return key


def revoke_platform_key(*, platform_key: PlatformKey) -> None:
    valid_keys = PlatformKey.objects.filter(revoked_at=None)
    valid_keys.filter(pk=platform_key.pk).update(revoked_at=timezone.now())
