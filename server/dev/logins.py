from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import Group

from parcel_post.accounts.models import User

BUSY_OWNER_PHONE = "08035550142"
STAFF_PHONE = "08035550143"
NEW_OWNER_PHONE = "08035550144"
INACTIVE_OWNER_PHONE = "08035550145"

APP_LOGINS = {
    "Owner of a busy station": BUSY_OWNER_PHONE,
    "Staff of that station": STAFF_PHONE,
    "Owner of a new station": NEW_OWNER_PHONE,
    "Owner of an inactive station": INACTIVE_OWNER_PHONE,
    "New applicant": "08035550146",
}

CONSOLE_PASSWORD = "parcel-post-dev"
CONSOLE_LOGINS = {
    "Reviewers": "reviewer@parcelpost.example",
    "Dispatchers": "dispatcher@parcelpost.example",
    "Finance": "finance@parcelpost.example",
}


def create_console_users() -> None:
    password_hash = make_password(CONSOLE_PASSWORD)
    for group_name, email in CONSOLE_LOGINS.items():
        user = User.objects.create(
            auth_subject=email, display_name=group_name, password=password_hash, is_staff=True
        )
        user.groups.add(Group.objects.get(name=group_name))


def get_console_user(group_name: str) -> User:
    return User.objects.get(auth_subject=CONSOLE_LOGINS[group_name])
