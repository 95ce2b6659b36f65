import pytest

from tests.clients import create_console_client
from tests.factories import UserFactory


@pytest.fixture
def reviewer_client(db):
    return create_console_client("Reviewers")


@pytest.fixture
def dispatcher_client(db):
    return create_console_client("Dispatchers")


@pytest.fixture
def finance_client(db):
    return create_console_client("Finance")


@pytest.fixture
def superuser_client(db, client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client
