import pytest
from pytest_django.asserts import assertContains

from parcel_post.dispatch.templatetags.qr_codes import qr_code_uri
from parcel_post.parcels.models import Pickup
from tests.sms import read_code


def test_page_shows_code_from_sms_as_digits_and_qr_code(client, pickup, link):
    code = read_code(pickup.rider_phone)

    response = client.get(link)

    assertContains(response, f">{code}<")
    assertContains(response, qr_code_uri(code))


def test_page_shows_shop_and_parcel_count(client, link):
    response = client.get(link)

    assertContains(response, "Adeola Pharmacy")
    assertContains(response, "<dt>Parcels</dt><dd>1</dd>")


def test_link_stays_out_of_caches_and_referrers(client, link):
    response = client.get(link)

    assert "no-store" in response["Cache-Control"]
    assert response["Referrer-Policy"] == "no-referrer"


def test_code_and_link_are_not_stored(pickup, link):
    secrets = {read_code(pickup.rider_phone), link.partition("?t=")[2]}

    assert secrets.isdisjoint(Pickup.objects.values_list().get())


def test_link_stops_working_when_pickup_is_done(client, counter, pickup, parcel, link):
    counter.scan_parcel(pickup, parcel)
    counter.finish_pickup(pickup)

    assertContains(client.get(link), "This link no longer works", status_code=404)


@pytest.mark.parametrize("query", ["", "?t=", "?t=unknown", "?t=%00%F0%9F%91%9F"])
def test_unknown_link_is_not_found(client, pickup, query):
    assert client.get(f"/rider{query}").status_code == 404
