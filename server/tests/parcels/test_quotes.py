from datetime import timedelta

import pytest

from parcel_post.parcels.booking.tasks import purge_expired_quotes
from parcel_post.parcels.models import InsurancePolicy, Quote, Tariff


@pytest.mark.parametrize("size_band", ["S", "M", "L"])
@pytest.mark.parametrize(("state_code", "zone"), [("LA", "same_state"), ("FC", "between_states")])
def test_base_price_depends_on_zone_and_size(counter, state_code, zone, size_band):
    Tariff.objects.filter(zone=zone, size_band=size_band).update(base_price=2000)

    quote = counter.request_quote(destinationStateCode=state_code, sizeBand=size_band)

    assert quote["price"] == 2000


@pytest.mark.parametrize(
    ("weight_kg", "expected_price"),
    [(0.04, 2000), (2, 2000), (2.001, 2100), (2.5, 2100), (3, 2100), (30, 4800)],
)
def test_each_started_kilogram_above_included_weight_is_charged(counter, weight_kg, expected_price):
    Tariff.objects.update(base_price=2000, included_weight_kg=2, price_per_extra_kg=100)

    quote = counter.request_quote(weightKg=weight_kg)

    assert (quote["weightKg"], quote["price"]) == (weight_kg, expected_price)


@pytest.mark.parametrize("weight_kg", [0, -1, 30.001, 2500, 100.125])
def test_weight_out_of_range_is_refused_with_limit(counter, weight_kg):
    assert counter.request_quote(weightKg=weight_kg)["fieldErrors"] == {
        "weightKg": "Weight must be more than 0 and at most 30 kg."
    }


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("senderName", " "),
        ("senderPhone", "0912000000"),
        ("recipientName", "A" * 81),
        ("recipientPhone", "091200000012"),
        ("destination", ""),
        ("destinationStateCode", "XX"),
        ("sizeBand", "XL"),
        ("declaredValue", -1),
        ("declaredValue", 10.5),
        ("declaredValue", 2**63),
        ("contents", ""),
    ],
)
def test_invalid_field_is_named_in_refusal(counter, field_name, value):
    assert list(counter.request_quote(**{field_name: value})["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(("declared_value", "expected_cover"), [(0, 0), (4999, 4999), (5001, 5000)])
def test_cover_is_declared_value_up_to_limit(counter, declared_value, expected_cover):
    InsurancePolicy.objects.update(cover_limit=5000)

    quote = counter.request_quote(declaredValue=declared_value)

    assert (quote["insuredAmount"], quote["insuranceLimit"]) == (expected_cover, 5000)


def test_quote_creates_no_parcel(counter):
    counter.request_quote()

    assert counter.list_tracking_codes() == []


def test_purge_deletes_only_old_unbooked_quotes(counter, time_machine):
    counter.request_quote(contents="old")
    counter.book_parcel(contents="booked")
    time_machine.shift(timedelta(days=2))
    counter.request_quote(contents="new")

    purge_expired_quotes()

    assert {quote.contents for quote in Quote.objects.all()} == {"booked", "new"}
