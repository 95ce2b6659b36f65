"""Rules that hold for every page of the console."""

import pytest
from django.contrib import admin
from django.contrib.auth.models import Group
from pytest_django.asserts import assertNotContains

from parcel_post.console.groups import PERMISSIONS_BY_GROUP
from parcel_post.dispatch.models import Courier
from parcel_post.dispatch.platform_api.keys import issue_platform_key
from parcel_post.dispatch.tasks import schedule_pickups
from parcel_post.wallet.withdrawals.payouts import create_payout_batch
from tests import factories
from tests.clients import create_console_client
from tests.console.pages import get_list_path, get_row_path

MARKUP = "<b>Ada</b>"
MODEL_BY_NAME = {model._meta.model_name: model for model in admin.site._registry}

# Paths are relative to a model's list. Those of the group None are for superusers only.
READ_PATHS = ["", "?q=Ada", "{id}/change/", "{id}/history/"]
EXTRA_PATHS_BY_GROUP = {
    "Reviewers": {
        "application": ["{id}/start_review/", "{id}/approve/", "{id}/decline/"],
        "station": [
            "{id}/update_onboarding/",
            "{id}/change_rates/",
            "{id}/deactivate/",
            "{id}/activate/",
        ],
    },
    "Dispatchers": {
        "station": ["{id}/retrieve/"],
        "pickup": ["{id}/reassign/", "{id}/reissue_code/", "{id}/cancel/"],
        "rider": ["add/"],
        "parcel": ["{id}/mark_delivered/"],
        "inboundparcel": ["new/", "import/"],
        "unknownparcelreport": ["{id}/resolve/"],
        "outboxmessage": [],
        "tariff": [],
        "insurancepolicy": [],
        "courier": ["add/"],
        "platformkey": ["issue/", "{id}/revoke/"],
    },
    "Finance": {
        "station": [],
        "withdrawal": ["export/", "{id}/mark_paid/", "{id}/mark_failed/"],
        "bankaccount": ["{id}/confirm/", "{id}/reject/"],
        "payoutbatch": ["{id}/file"],
        "customerpayments": [],
    },
    None: {"user": ["add/", "{id}/password/"]},
}


@pytest.fixture(autouse=True)
def _create_row_of_each_model(db):
    station = factories.StationFactory(
        application__shop_name=MARKUP,
        application__address=MARKUP,
        application__reviewer_note=MARKUP,
        application__owner__display_name=MARKUP,
    )
    owner = station.application.owner
    shipment = {"station": station, "recipient_name": MARKUP, "contents": MARKUP}
    courier = Courier.objects.create(name=MARKUP)
    issue_platform_key(courier=courier)
    factories.InboundParcelFactory(courier=courier, external_reference=MARKUP, **shipment)
    factories.ParcelFactory(**shipment)
    factories.RiderFactory(name=MARKUP)
    schedule_pickups()
    station.unknown_parcel_reports.create(scanned_text=MARKUP, reported_by=owner)
    factories.WithdrawalFactory(bank_account__station=station, bank_account__account_name=MARKUP)
    create_payout_batch(actor=owner)


def build_paths(group_names=EXTRA_PATHS_BY_GROUP, *, row_id=None):
    paths = set()
    for group_name in group_names:
        for model_name, extra_paths in EXTRA_PATHS_BY_GROUP[group_name].items():
            model = MODEL_BY_NAME[model_name]
            path_id = row_id or model.objects.first().pk
            for path in READ_PATHS + extra_paths:
                paths.add(get_list_path(model) + path.format(id=path_id))
    return paths


def get_status_by_path(client, paths, *, follow=False):
    return {path: client.get(path, follow=follow).status_code for path in paths}


@pytest.mark.parametrize("group_name", PERMISSIONS_BY_GROUP)
def test_each_codename_of_group_is_one_permission(group_name):
    codenames = Group.objects.get(name=group_name).permissions.values_list("codename", flat=True)

    assert sorted(codenames) == sorted(PERMISSIONS_BY_GROUP[group_name])


def test_paths_cover_every_registered_model():
    assert set().union(*EXTRA_PATHS_BY_GROUP.values()) == set(MODEL_BY_NAME)


@pytest.mark.parametrize("group_name", PERMISSIONS_BY_GROUP)
def test_group_opens_only_its_own_pages(group_name):
    own_paths = build_paths([group_name])

    status_by_path = get_status_by_path(create_console_client(group_name), build_paths())

    assert status_by_path == {path: 200 if path in own_paths else 403 for path in status_by_path}


def test_user_without_console_access_is_sent_to_login(client):
    client.force_login(factories.UserFactory())

    assert {client.get(path).url.split("?")[0] for path in build_paths()} == {"/console/login/"}


def test_no_page_renders_user_text_as_html(superuser_client):
    for path in build_paths():
        if not path.endswith("/file"):
            assertNotContains(superuser_client.get(path), MARKUP, msg_prefix=path)


@pytest.mark.parametrize("row_id", ["not-an-id", "9" * 32])
def test_malformed_or_unknown_id_is_not_found(superuser_client, row_id):
    paths = [path for path in build_paths(row_id=row_id) if row_id in path]
    paths.append(f"/console/applications/application/evidence/{row_id}")

    assert get_status_by_path(superuser_client, paths, follow=True) == dict.fromkeys(paths, 404)


@pytest.mark.parametrize("view_name", ["change", "delete"])
@pytest.mark.parametrize(
    "model_name", ["application", "station", "parcel", "pickup", "withdrawal", "bankaccount"]
)
def test_row_with_status_changes_only_through_actions(superuser_client, model_name, view_name):
    path = get_row_path(MODEL_BY_NAME[model_name].objects.get(), view_name)

    assert superuser_client.post(path).status_code == 403
