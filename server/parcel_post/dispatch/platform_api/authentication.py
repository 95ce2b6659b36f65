from django.contrib.auth.models import AnonymousUser
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from parcel_post.core.credentials import hash_token
from parcel_post.dispatch.models import Courier, PlatformKey


class PlatformKeyAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, PlatformKey]:
        valid_keys = PlatformKey.objects.select_related("courier").filter(revoked_at=None)
        platform_key = valid_keys.filter(digest=hash_token(key)).first()
        if platform_key is None:
            raise AuthenticationFailed
        return AnonymousUser(), platform_key


class PlatformKeyScheme(TokenScheme):
    """Names PlatformKeyAuthentication in the OpenAPI file."""

    target_class = "parcel_post.dispatch.platform_api.authentication.PlatformKeyAuthentication"
    name = "platformKey"
    priority = 1


class HasPlatformKey(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, PlatformKey)


def get_courier(request: Request) -> Courier:
    if not isinstance(request.auth, PlatformKey):
        raise NotAuthenticated
    return request.auth.courier
