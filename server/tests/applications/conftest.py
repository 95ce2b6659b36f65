import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.clients import create_api_client
from tests.factories import UserFactory


@pytest.fixture
def applicant(db):
    return UserFactory()


@pytest.fixture
def applicant_client(applicant):
    return create_api_client(applicant)


@pytest.fixture
def upload_file(applicant_client):
    return lambda kind, content, **fields: applicant_client.post(
        "/uploads",
        {"kind": kind, "file": SimpleUploadedFile("evidence", content), **fields},
        format="multipart",
    ).json()
