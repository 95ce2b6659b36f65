from base64 import b64encode
from unittest import mock

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from parcel_post.core.views import HealthView

JSON = "application/json"


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        pytest.param("{", 400, "parse_error", id="malformed"),
        pytest.param(b'"\xff"', 400, "parse_error", id="invalid UTF-8"),
        pytest.param("[" * 1200 + "]" * 1200, 400, "parse_error", id="deep nesting"),
        pytest.param('{"code": NaN}', 400, "parse_error", id="NaN"),
        pytest.param('{"code": 1e999}', 400, "parse_error", id="infinite number"),
        pytest.param(f'{{"code": {"9" * 5000}}}', 400, "parse_error", id="huge integer"),
        pytest.param('{"code": "\\ud800"}', 400, "parse_error", id="lone surrogate"),
        pytest.param("[]", 400, "invalid_input", id="array"),
        pytest.param("null", 400, "invalid_input", id="null"),
        pytest.param(f'"{"a" * 100_000}"', 413, "request_too_large", id="over the JSON limit"),
        pytest.param(f'"{"a" * 2_000_000}"', 413, "request_too_large", id="over Django's limit"),
    ],
)
def test_unusable_body_is_refused(anonymous_client, body, expected_status, expected_code):
    response = anonymous_client.generic("POST", "/auth/verify", body, JSON)

    assert get_refusal(response) == (expected_status, expected_code)


@pytest.mark.parametrize(
    ("path", "content_type", "expected_status", "expected_code"),
    [
        ("/shelves", "text/plain", 415, "unsupported_media_type"),
        ("/shelves", "application/x-www-form-urlencoded", 415, "unsupported_media_type"),
        ("/shelves", ";;;", 415, "unsupported_media_type"),
        ("/uploads", JSON, 415, "unsupported_media_type"),
        ("/uploads", "multipart/form-data", 400, "parse_error"),
    ],
)
def test_wrong_content_type_is_refused(
    owner_client, path, content_type, expected_status, expected_code
):
    response = owner_client.generic("POST", path, "{}", content_type)

    assert get_refusal(response) == (expected_status, expected_code)


def test_json_is_read_as_utf8_whatever_its_declared_charset(owner_client):
    body = '{"label": "C1"}'

    assert owner_client.generic("POST", "/shelves", body, f"{JSON}; charset=hex").status_code == 201


@pytest.mark.parametrize("accept", ["text/html", "application/xml", ";;;"])
def test_accept_header_without_json_is_refused(owner_client, accept):
    response = owner_client.get("/me", headers={"Accept": accept})

    assert get_refusal(response) == (406, "not_acceptable")


@pytest.mark.parametrize(
    "cursor",
    [
        "x",
        "₦",
        *[
            b64encode(query).decode()
            for query in [b"o=-1", b"p=", b"p=text", b"p=2026-03-02", b"p=0001-01-01T00:00%2B14:00"]
        ],
    ],
)
def test_invalid_cursor_is_refused(owner_client, cursor):
    response = owner_client.get("/withdrawals", {"cursor": cursor})

    assert get_refusal(response) == (400, "invalid_input")


def test_too_many_query_parameters_are_refused(owner_client):
    response = owner_client.get("/withdrawals", {"cursor": ["x"] * 1001})

    assert get_refusal(response) == (413, "request_too_large")


def test_too_many_files_are_refused(owner_client):
    files = [SimpleUploadedFile("photo.jpg", b"x") for _ in range(101)]

    response = owner_client.post("/uploads", {"file": files}, format="multipart")

    assert get_refusal(response) == (413, "request_too_large")


def test_validation_error_names_each_field(anonymous_client):
    response = anonymous_client.post("/auth/verify", {"identifier": "0803", "code": "1"})

    assert set(response.json()["fieldErrors"]) == {"identifier", "code"}


@pytest.mark.parametrize("accept", ["*/*", JSON, f"{JSON}; a*=unknown''%41"])
def test_unknown_route_has_the_error_shape(anonymous_client, accept):
    response = anonymous_client.get("/parcels/not-an-id", headers={"Accept": accept})

    assert get_refusal(response) == (404, "not_found")


def test_wrong_method_has_the_error_shape(owner_client):
    assert get_refusal(owner_client.delete("/wallet")) == (405, "method_not_allowed")


def test_unexpected_exception_has_the_error_shape(anonymous_client):
    anonymous_client.raise_request_exception = False

    with mock.patch.object(HealthView, "get", side_effect=RuntimeError):
        response = anonymous_client.get("/health")

    assert get_refusal(response) == (500, "internal_error")
