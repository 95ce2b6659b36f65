import pytest


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        pytest.param("{", 400, "parse_error", id="malformed"),
        pytest.param("[]", 400, "invalid_input", id="array"),
        pytest.param("null", 400, "invalid_input", id="null"),
        pytest.param(f'"{"a" * 2_000_000}"', 413, "request_too_large", id="oversized"),
    ],
)
def test_unusable_body_is_refused(anonymous_client, body, expected_status, expected_code):
    response = anonymous_client.post("/auth/verify", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_validation_error_names_each_field(anonymous_client):
    response = anonymous_client.post("/auth/verify", {"identifier": "0803", "code": "1"})

    assert set(response.json()["fieldErrors"]) == {"identifier", "code"}


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/parcels/not-an-id").json()["code"] == "not_found"
