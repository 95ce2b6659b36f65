from django.contrib.auth.models import Group
from django.test import Client
from pytest_django.asserts import assertContains

from parcel_post.accounts.models import User
from tests.console.pages import get_list_path, get_row_path

EMAIL = "ngozi@example.com"
PASSWORD = "a-long-test-password"


def test_new_console_user_logs_in_to_work_of_their_group(superuser_client):
    account = {"auth_subject": EMAIL, "password1": PASSWORD, "password2": PASSWORD}
    access = {"is_staff": "on", "groups": Group.objects.get(name="Finance").pk}
    superuser_client.post(f"{get_list_path(User)}add/", account | access)

    response = Client().post(
        "/console/login/", {"username": EMAIL, "password": PASSWORD}, follow=True
    )

    assertContains(response, "Withdrawals to pay")


def test_disabled_user_loses_api_and_sockets(
    superuser_client, owner, owner_client, published_events
):
    superuser_client.post(
        get_row_path(owner), {"auth_subject": owner.auth_subject, "is_active": False}
    )

    assert owner_client.get("/me").status_code == 401
    assert published_events == [(owner.pk, {"type": "check.access"})]
