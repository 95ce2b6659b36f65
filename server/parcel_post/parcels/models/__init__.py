from parcel_post.parcels.models.inbound import InboundParcel, UnknownParcelReport
from parcel_post.parcels.models.parcel import Direction, Parcel, ParcelEvent, ParcelStatus
from parcel_post.parcels.models.pickup import Pickup, PickupStatus
from parcel_post.parcels.models.pricing import InsurancePolicy, Quote, Tariff, Zone
from parcel_post.parcels.models.shipment import SizeBand

__all__ = [
    "Direction",
    "InboundParcel",
    "InsurancePolicy",
    "Parcel",
    "ParcelEvent",
    "ParcelStatus",
    "Pickup",
    "PickupStatus",
    "Quote",
    "SizeBand",
    "Tariff",
    "UnknownParcelReport",
    "Zone",
]
