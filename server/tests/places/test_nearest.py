import pytest


@pytest.fixture
def find_nearest(owner_client):
    return lambda lat, lon: owner_client.get("/places/nearest", {"lat": lat, "lon": lon}).json()


@pytest.mark.parametrize(
    ("lat", "lon", "expected_state_code"),
    [
        pytest.param(6.6018, 3.3515, "LA", id="Ikeja"),
        pytest.param(4.8156, 7.0498, "RI", id="Port Harcourt"),
        pytest.param(12.0022, 8.592, "KN", id="Kano"),
        pytest.param(9.0579, 7.4951, "FC", id="Abuja"),
    ],
)
def test_city_centre_is_located_in_its_state(find_nearest, lat, lon, expected_state_code):
    assert find_nearest(lat, lon)["stateCode"] == expected_state_code


@pytest.mark.parametrize(("lat", "lon"), [(0, 0), (51.5, -0.12)])
def test_position_outside_nigeria_has_no_place(find_nearest, lat, lon):
    assert find_nearest(lat, lon)["code"] == "no_place_nearby"


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "north"])
def test_invalid_latitude_is_refused(find_nearest, lat):
    assert list(find_nearest(lat, 3.35)["fieldErrors"]) == ["lat"]
