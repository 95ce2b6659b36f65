"""Who may call each route. Every request refers to the rows of one station."""

import re
from dataclasses import dataclass, replace

import pytest
from django.contrib.admindocs.views import extract_views_from_urlpatterns, simplify_regex

from config.urls import urlpatterns
from parcel_post.accounts.models import Role
from parcel_post.stations.services import update_station
from tests.api.sample_requests import (
    SampleRequest,
    authorize_courier,
    authorize_user,
    create_applicant,
    create_sample_requests,
    roll_back_writes,
    send_request,
)
from tests.factories import StationFactory, UserFactory

OK = "ok"
NOT_AUTHENTICATED = "not_authenticated"


@dataclass(frozen=True)
class Outcomes:
    """OK or the error code, for each caller."""

    signed_out: str = NOT_AUTHENTICATED
    courier: str = NOT_AUTHENTICATED
    applicant: str = OK
    owner: str = OK
    staff: str = OK
    other_station: str = OK
    inactive_station: str = OK


def refuse_operators(code):
    return Outcomes(owner=code, staff=code, other_station=code, inactive_station=code)


PUBLIC = Outcomes(signed_out=OK, courier=OK)
SIGNED_IN = Outcomes()
APPLICANT_ONLY = refuse_operators("already_operator")
COURIER_ONLY = replace(refuse_operators(NOT_AUTHENTICATED), applicant=NOT_AUTHENTICATED, courier=OK)
READ = Outcomes(applicant="station_required")
WRITE = replace(READ, inactive_station="station_inactive")
OWNER_WRITE = replace(WRITE, staff="owner_required")
PARCEL_WRITE = replace(WRITE, other_station="parcel_not_found")
PICKUP_WRITE = replace(WRITE, other_station="pickup_not_found")

OUTCOMES_BY_ROUTE = {
    "GET /health": PUBLIC,
    "POST /auth/request-code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "GET /places/nearest": SIGNED_IN,
    "GET /places/suggest": SIGNED_IN,
    "GET /application": Outcomes(staff="application_not_found"),
    "PUT /application": APPLICANT_ONLY,
    "POST /application/submit": APPLICANT_ONLY,
    "POST /uploads": APPLICANT_ONLY,
    "GET /uploads/{id}": Outcomes(
        applicant="not_found", staff="not_found", other_station="not_found"
    ),
    "GET /parcels": READ,
    "GET /parcels/counts": READ,
    "GET /parcels/{id}": replace(READ, other_station="parcel_not_found"),
    "GET /day-summary": READ,
    "GET /sender": READ,
    "GET /stations/suggest": READ,
    "POST /quotes": WRITE,
    "POST /parcels": replace(WRITE, other_station="quote_not_found"),
    "POST /parcels/{id}/cancel": PARCEL_WRITE,
    "GET /inbound-parcels/count": READ,
    "POST /receive/scan": replace(WRITE, other_station="other_station"),
    "POST /unknown-parcel-reports": WRITE,
    "GET /shelves": READ,
    "POST /shelves": WRITE,
    "GET /stored-parcels": READ,
    "PUT /parcels/{id}/shelf": PARCEL_WRITE,
    "POST /collect": PARCEL_WRITE,
    "POST /parcels/{id}/resend-code": PARCEL_WRITE,
    "GET /pickups/current": replace(READ, other_station="pickup_not_found"),
    "POST /pickups/{id}/scan": PICKUP_WRITE,
    "POST /pickups/{id}/undo-scan": PICKUP_WRITE,
    "POST /pickups/{id}/finish": PICKUP_WRITE,
    "GET /wallet": READ,
    "GET /earnings": READ,
    "GET /earnings/chart": READ,
    "GET /withdrawals": READ,
    "POST /withdrawals": replace(WRITE, other_station="bank_account_required"),
    "GET /banks": READ,
    "GET /bank-account": replace(READ, other_station="bank_account_not_found"),
    "PUT /bank-account": replace(OWNER_WRITE, other_station="code_expired"),
    "POST /bank-account/request-code": OWNER_WRITE,
    "PUT /station/opening-hours": OWNER_WRITE,
    "GET /staff": READ,
    "POST /staff": replace(OWNER_WRITE, other_station="code_expired"),
    "POST /staff/request-code": OWNER_WRITE,
    "DELETE /staff/{id}": replace(OWNER_WRITE, other_station="staff_not_found"),
    "POST /platform/inbound-parcels": COURIER_ONLY,
    "POST /platform/deliveries": COURIER_ONLY,
}
READ_ROUTES = [route for route in OUTCOMES_BY_ROUTE if route.startswith("GET ")]


def list_api_routes():
    """Return every route of the URLconf, except the HTML pages of the console and the rider."""
    for view, pattern, namespaces, name in extract_views_from_urlpatterns(urlpatterns):
        if namespaces != ["admin"] and name != "rider-page":
            path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", simplify_regex(pattern))
            methods = set(view.view_class().allowed_methods) - {"HEAD", "OPTIONS"}
            yield from (f"{method} {path}" for method in methods)


def test_every_route_has_a_row():
    assert set(list_api_routes()) == set(OUTCOMES_BY_ROUTE)


@pytest.mark.parametrize("route", OUTCOMES_BY_ROUTE)
def test_each_caller_gets_expected_outcome(route, sample_request, station, owner):
    def get_outcome(authorization):
        response = send_request(route, sample_request, authorization)
        return OK if response.status_code < 300 else response.json()["code"]

    outcomes = {
        "signed_out": get_outcome(""),
        "courier": get_outcome(authorize_courier()),
        "applicant": get_outcome(authorize_user(create_applicant())),
        "owner": get_outcome(authorize_user(owner)),
        "staff": get_outcome(authorize_user(UserFactory(station=station, role=Role.STAFF))),
        "other_station": get_outcome(authorize_user(StationFactory().application.owner)),
    }
    update_station(station_id=station.pk, active=False)
    outcomes["inactive_station"] = get_outcome(authorize_user(owner))

    assert Outcomes(**outcomes) == OUTCOMES_BY_ROUTE[route]


@pytest.mark.parametrize("route", READ_ROUTES)
def test_rows_of_one_station_do_not_change_response_to_another(route, station, time_machine):
    time_machine.move_to("2026-03-02T10:00Z", tick=False)
    authorization = authorize_user(StationFactory().application.owner)

    with roll_back_writes():
        request = create_sample_requests(station).get(route, SampleRequest())
        response_with_rows = send_request(route, request, authorization)
    response_without_rows = send_request(route, request, authorization)

    assert response_with_rows.content == response_without_rows.content
