import pytest

from tests.factories import StationFactory


@pytest.fixture
def suggest_names(owner_client):
    return lambda text: [
        partner["name"] for partner in owner_client.get("/stations/suggest", {"q": text}).json()
    ]


@pytest.fixture
def partner(db):
    return StationFactory(name="Garba Minimart", address="3 Herbert Macaulay Way, Wuse, Abuja")


@pytest.mark.parametrize("text", ["garba", "minimart wuse", "7 Aminu Kano Crescent, Wus"])
def test_partner_is_found_by_name_or_locality(suggest_names, partner, text):
    assert suggest_names(text) == [partner.name]


@pytest.mark.usefixtures("partner")
@pytest.mark.parametrize("text", ["", "Garba Pharmacy", "%"])
def test_unrelated_text_finds_no_partner(suggest_names, text):
    assert suggest_names(text) == []


def test_own_station_is_not_suggested(suggest_names, station):
    assert suggest_names(station.name) == []


def test_inactive_station_is_not_suggested(suggest_names):
    StationFactory(name="Garba Minimart", active=False)

    assert suggest_names("Garba") == []
