"""The tariffs and insurance limit of a new database. The console edits them afterwards."""

from parcel_post.parcels.models import InsurancePolicy, SizeBand, Tariff, Zone

DEFAULT_COVER_LIMIT = 10_000_000

# zone, size_band, base_price, included_weight_kg, price_per_extra_kg
DEFAULT_TARIFFS = [
    (Zone.SAME_STATE, SizeBand.SMALL, 150_000, 1, 30_000),
    (Zone.SAME_STATE, SizeBand.MEDIUM, 210_000, 2, 30_000),
    (Zone.SAME_STATE, SizeBand.LARGE, 340_000, 5, 30_000),
    (Zone.BETWEEN_STATES, SizeBand.SMALL, 280_000, 1, 60_000),
    (Zone.BETWEEN_STATES, SizeBand.MEDIUM, 365_000, 2, 60_000),
    (Zone.BETWEEN_STATES, SizeBand.LARGE, 590_000, 5, 60_000),
]


def create_missing_prices(**signal_arguments: object) -> None:
    InsurancePolicy.objects.get_or_create(defaults={"cover_limit": DEFAULT_COVER_LIMIT})
    for zone, size_band, base_price, included_weight_kg, price_per_extra_kg in DEFAULT_TARIFFS:
        Tariff.objects.get_or_create(
            zone=zone,
            size_band=size_band,
            defaults={
                "base_price": base_price,
                "included_weight_kg": included_weight_kg,
                "price_per_extra_kg": price_per_extra_kg,
            },
        )
