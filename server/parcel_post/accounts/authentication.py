from django.http import HttpRequest
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from parcel_post.accounts.models import AuthToken, User
from parcel_post.core.credentials import hash_token

# What views and permissions read from the caller. Reading any other field costs a query.
CALLER_COLUMNS = [
    "user__auth_subject",
    "user__display_name",
    "user__is_active",
    "user__role",
    "user__station__active",
]


class DigestTokenAuthentication(TokenAuthentication):
    def authenticate_credentials(self, key: str) -> tuple[User, AuthToken]:
        auth_token = find_auth_token(key)
        if auth_token is None:
            raise AuthenticationFailed
        return auth_token.user, auth_token


def find_auth_token(token: str) -> AuthToken | None:
    """Look an active user's token up by its digest, with the user and station in one query."""
    auth_tokens = AuthToken.objects.select_related("user__station").only(*CALLER_COLUMNS)
    try:
        auth_token = auth_tokens.get(pk=hash_token(token))
    except AuthToken.DoesNotExist:
        return None
    return auth_token if auth_token.user.is_active else None


def get_user(request: HttpRequest) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_auth_token(request: Request) -> AuthToken:
    if not isinstance(request.auth, AuthToken):
        raise NotAuthenticated
    return request.auth
