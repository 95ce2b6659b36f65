from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from parcel_post.accounts.errors import AccountDisabledError
from parcel_post.accounts.models import CODE_VALIDITY, AuthToken, User
from parcel_post.accounts.one_time_codes import send_one_time_code, verify_one_time_code
from parcel_post.core.credentials import generate_token, hash_code, hash_token
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import publish_access_change

SIGN_IN_PURPOSE = "sign-in"


@dataclass(frozen=True)
class Session:
    user_id: UUID
    token: str


def get_or_create_user(*, identifier: str) -> User:
    """`identifier` is a normalized phone number or e-mail address."""
    phone = "" if "@" in identifier else identifier
    user, _ = User.objects.get_or_create(auth_subject=identifier, defaults={"phone": phone})
    return user


@atomic_with_retry
def request_sign_in_code(*, identifier: str, client_address: str) -> int:
    """Return the seconds until another code can be requested."""
    consume_rate_limit(
        key=f"sign-in-address:{client_address}",
        limit=settings.CODE_REQUESTS_PER_ADDRESS_PER_HOUR,
        duration=timedelta(hours=1),
        message="Too many codes were requested from this network. Try again in an hour.",
    )
    user = get_or_create_user(identifier=identifier)
    return send_one_time_code(user=user, purpose=SIGN_IN_PURPOSE, action_text="sign in")


def sign_in(*, identifier: str, code: str, request_id: UUID | None = None) -> Session:
    """Repeating `request_id` returns the same session, although the code is then consumed."""
    token = hash_code(code, scope=f"session:{identifier}:{request_id or generate_token()}")
    recent_tokens = AuthToken.objects.filter(created_at__gt=timezone.now() - CODE_VALIDITY)
    if auth_token := recent_tokens.filter(pk=hash_token(token)).first():
        return Session(user_id=auth_token.user_id, token=token)

    user = verify_one_time_code(auth_subject=identifier, purpose=SIGN_IN_PURPOSE, code=code)
    if not user.is_active:
        raise AccountDisabledError
    return create_session(user=user, token=token)


@atomic_with_retry
def create_session(*, user: User, token: str = "") -> Session:
    User.objects.filter(pk=user.pk).update(last_login=timezone.now())
    token = token or generate_token()
    AuthToken.objects.create(user=user, digest=hash_token(token))
    return Session(user_id=user.pk, token=token)


def revoke_token(*, auth_token: AuthToken) -> None:
    auth_token.delete()
    publish_access_change(user_id=auth_token.user_id)


def revoke_all_tokens(*, user: User) -> None:
    user.auth_tokens.all().delete()
    publish_access_change(user_id=user.pk)
