"""Schemathesis over openapi.yaml. Set FUZZ_EXAMPLE_COUNT for a longer run."""

import os
from contextlib import contextmanager

import pytest
from django.core import signals
from django.db import close_old_connections
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode, checks

from tests.api.sample_requests import create_photo, roll_back_writes
from tests.api.schema import OPERATIONS_BY_ROUTE

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@contextmanager
def keep_database_connection():
    """Like Django's test client, keep requests from closing the test's transaction."""
    request_signals = [signals.request_started, signals.request_finished]
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    try:
        yield
    finally:
        for signal in request_signals:
            signal.connect(close_old_connections)


def create_valid_case(operation, sample_request):
    case = operation.Case(path_parameters={"id": str(sample_request.path_id)})
    if case.method == "GET":
        case.query = sample_request.data
    elif operation.label == "POST /uploads":
        case.body = {**sample_request.data, "file": create_photo().read()}
        case.media_type = "multipart/form-data"
    elif sample_request.data:
        case.body = sample_request.data
        case.media_type = "application/json"
    return case


@strategies.composite
def generate_cases(draw, operation, sample_request):
    """Mix generated input with the sample's real ids and codes, so that it reaches the services."""

    def mix_fields(generated):
        if not isinstance(generated, dict) or not generated or draw(strategies.booleans()):
            return generated
        name = draw(strategies.sampled_from(sorted(generated)))
        return generated | sample_request.data | {name: generated[name]}

    has_input = sample_request.data or sample_request.path_id
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    case = draw(strategies.one_of([operation.as_strategy(mode) for mode in modes]))
    case.query = mix_fields(case.query)
    case.body = mix_fields(case.body)
    if sample_request.path_id and draw(strategies.booleans()):
        case.path_parameters = {"id": str(sample_request.path_id)}
    return case


def call_and_validate(case, authorization):
    with keep_database_connection(), roll_back_writes():
        return case.call_and_validate(
            headers={"Authorization": authorization},
            environ_base={"REMOTE_ADDR": "127.0.0.1"},
            checks=CHECKS,
        )


@pytest.mark.parametrize("route", OPERATIONS_BY_ROUTE)
def test_valid_request_gets_documented_success(route, sample_request, authorization):
    case = create_valid_case(OPERATIONS_BY_ROUTE[route], sample_request)

    assert call_and_validate(case, authorization).status_code < 300


@pytest.mark.parametrize("route", OPERATIONS_BY_ROUTE)
def test_generated_request_gets_documented_response(route, sample_request, authorization):
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(generate_cases(OPERATIONS_BY_ROUTE[route], sample_request))
    def check_case(case):
        call_and_validate(case, authorization)

    check_case()
