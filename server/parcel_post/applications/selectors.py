from django.db.models import QuerySet

from parcel_post.accounts.models import User
from parcel_post.applications.errors import ApplicationNotFoundError
from parcel_post.applications.models import PENDING_STATUSES, Application, ApplicationStatus


def get_application(*, owner: User) -> Application:
    try:
        return Application.objects.select_related("video").get(owner=owner)
    except Application.DoesNotExist:
        raise ApplicationNotFoundError from None


def find_registration_conflicts(*, application: Application) -> QuerySet[Application]:
    """Return the other pending or approved applications with the same registration number."""
    return Application.objects.filter(
        registration_no=application.registration_no,
        status__in=[*PENDING_STATUSES, ApplicationStatus.APPROVED],
    ).exclude(pk=application.pk)
