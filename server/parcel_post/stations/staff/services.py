from datetime import timedelta
from uuid import UUID

from parcel_post.accounts.models import Role, User
from parcel_post.accounts.one_time_codes import send_one_time_code, verify_one_time_code
from parcel_post.accounts.services import get_or_create_user, revoke_all_tokens
from parcel_post.core.rate_limits import consume_rate_limit
from parcel_post.core.transactions import atomic_with_retry
from parcel_post.core.updates import Topic, publish_access_change, publish_update
from parcel_post.notifications.sms_text import shorten_name
from parcel_post.stations.errors import StaffNotFoundError, StaffUnavailableError
from parcel_post.stations.locks import lock_active_station

MAX_INVITATIONS_PER_DAY = 30


@atomic_with_retry
def request_staff_code(*, station_id: UUID, phone: str) -> int:
    """Send a code to the new member's phone, and return the seconds of its cooldown."""
    station = lock_active_station(station_id)
    consume_rate_limit(
        key=f"staff-code:{station_id}",
        limit=MAX_INVITATIONS_PER_DAY,
        duration=timedelta(days=1),
        message="Too many staff codes were sent today. Try again tomorrow.",
    )
    user = get_or_create_user(identifier=phone)
    _check_user_is_available(user)
    return send_one_time_code(
        user=user,
        purpose=_get_code_purpose(station_id),
        action_text=f"join the staff of {shorten_name(station.name)}",
    )


def add_staff_member(*, station_id: UUID, name: str, phone: str, code: str) -> User:
    """A repeated request returns the member, although the first one consumed the code."""
    members = User.objects.filter(station_id=station_id, role=Role.STAFF)
    if member := members.filter(auth_subject=phone).first():
        return member
    user = verify_one_time_code(
        auth_subject=phone, purpose=_get_code_purpose(station_id), code=code
    )
    return _assign_station(station_id=station_id, user_id=user.pk, name=name)


@atomic_with_retry
def remove_staff_member(*, station_id: UUID, user_id: UUID) -> None:
    station = lock_active_station(station_id)
    member = station.operators.filter(pk=user_id, role=Role.STAFF).first()
    if member is None:
        raise StaffNotFoundError
    member.station = None
    member.role = Role.OWNER
    member.save(update_fields=["station", "role"])
    revoke_all_tokens(user=member)
    publish_update(audience_id=station_id, topics=[Topic.STAFF])


@atomic_with_retry
def _assign_station(*, station_id: UUID, user_id: UUID, name: str) -> User:
    station = lock_active_station(station_id)
    user = User.objects.select_for_update().get(pk=user_id)
    _check_user_is_available(user)
    user.station = station
    user.role = Role.STAFF
    user.display_name = name
    user.save(update_fields=["station", "role", "display_name"])
    publish_access_change(user_id=user_id)
    publish_update(audience_id=station_id, topics=[Topic.STAFF])
    return user


def _check_user_is_available(user: User) -> None:
    has_pending_application = hasattr(user, "application") and user.application.is_pending
    if user.station_id or has_pending_application:
        raise StaffUnavailableError


def _get_code_purpose(station_id: UUID) -> str:
    return f"staff:{station_id}"
