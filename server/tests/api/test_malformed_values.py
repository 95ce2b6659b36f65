"""Values that break parsers and columns, in each field of an otherwise valid request."""

import json
from urllib.parse import urlencode

import pytest
from django.test import Client

from tests.api.sample_requests import roll_back_writes
from tests.api.schema import OPERATIONS_BY_ROUTE

PLACEHOLDER = "<value>"
JSON_VALUES = [
    "null",
    "true",
    "[]",
    '{"a": {}}',
    "-1",
    "1e999",
    "9" * 400,
    '""',
    '"NaN"',
    '"1e999999999"',
    '"\\u0000"',
    '"\\ud800"',
    '"²"',
    '"ßßßßßßßß"',
    f'"{"ß" * 2000}"',
]
QUERY_VALUES = ["", "%00", "%ED%A0%80", "%FF", "%C2%B2", "nan", "1e999", "0001-01-01", "9" * 5000]
BODY_ROUTES = [
    route
    for route, operation in OPERATIONS_BY_ROUTE.items()
    if any(body.media_type == "application/json" for body in operation.body)
]
QUERY_ROUTES = [route for route, operation in OPERATIONS_BY_ROUTE.items() if operation.query]


def create_templates(data):
    """Yield a copy of `data` for each field, nested ones too, with PLACEHOLDER as its value."""
    for name, value in data.items():
        yield data | {name: PLACEHOLDER}
        if isinstance(value, dict):
            yield from (data | {name: template} for template in create_templates(value))


@pytest.fixture
def client(authorization):
    return Client(headers={"Authorization": authorization}, raise_request_exception=False)


@pytest.mark.parametrize("route", BODY_ROUTES)
def test_no_body_value_causes_server_error(route, sample_request, client):
    method, path = route.format(id=sample_request.path_id).split()
    bodies = [
        json.dumps(template).replace(f'"{PLACEHOLDER}"', value)
        for template in create_templates(sample_request.data)
        for value in JSON_VALUES
    ]

    def get_status(body):
        with roll_back_writes():
            return client.generic(method, path, body, "application/json").status_code

    assert [body for body in bodies if get_status(body) >= 500] == []


@pytest.mark.parametrize("route", QUERY_ROUTES)
def test_no_query_value_causes_server_error(route, sample_request, client):
    operation = OPERATIONS_BY_ROUTE[route]
    # The last value of a repeated parameter wins.
    urls = [
        f"{operation.path}?{urlencode(sample_request.data)}&{parameter.name}={value}"
        for parameter in operation.query
        for value in QUERY_VALUES
    ]

    assert [url for url in urls if client.get(url).status_code >= 500] == []
