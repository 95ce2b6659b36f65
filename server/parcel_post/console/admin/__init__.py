"""Importing a module registers its pages."""

from parcel_post.console.admin import (
    applications,
    bank_accounts,
    couriers,
    customer_payments,
    inbound_parcels,
    messages,
    parcels,
    pickups,
    prices,
    stations,
    users,
    withdrawals,
)

__all__ = [
    "applications",
    "bank_accounts",
    "couriers",
    "customer_payments",
    "inbound_parcels",
    "messages",
    "parcels",
    "pickups",
    "prices",
    "stations",
    "users",
    "withdrawals",
]
