from django.contrib.auth.models import Group
from django.test import Client
from rest_framework.test import APIClient

from parcel_post.accounts.services import create_session
from tests.factories import UserFactory


def create_api_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Token {create_session(user=user).token}")
    return client


def create_console_client(group_name):
    user = UserFactory(is_staff=True)
    user.groups.add(Group.objects.get(name=group_name))
    client = Client()
    client.force_login(user)
    return client
