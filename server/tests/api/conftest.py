import pytest

from tests.api.sample_requests import (
    SampleRequest,
    authorize_courier,
    authorize_user,
    create_applicant,
    create_sample_requests,
)

APPLICANT_PATHS = ["/application", "/application/submit", "/uploads"]


@pytest.fixture
def sample_request(route, station):
    return create_sample_requests(station).get(route, SampleRequest())


@pytest.fixture
def authorization(route, owner):
    """The Authorization header of the caller that `route` is meant for."""
    _, path = route.split()
    if path.startswith("/platform/"):
        return authorize_courier()
    return authorize_user(create_applicant() if path in APPLICANT_PATHS else owner)
