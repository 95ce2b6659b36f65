import pytest
from rest_framework.test import APIClient

from parcel_post.core import updates
from tests import sms
from tests.clients import create_api_client
from tests.factories import StationFactory
from tests.parcels.counter import CounterClient


@pytest.fixture(autouse=True)
def _clear_sms_outbox():
    sms.outbox.clear()


@pytest.fixture(autouse=True)
def _use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def station(db):
    return StationFactory()


@pytest.fixture
def owner(station):
    return station.application.owner


@pytest.fixture
def owner_client(owner):
    return create_api_client(owner)


@pytest.fixture
def counter(station):
    return CounterClient(station)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def published_events(monkeypatch):
    """The (audience_id, event) pairs that services have published."""
    events = []
    monkeypatch.setattr(updates, "_publish_event", lambda *arguments: events.append(arguments))
    return events
