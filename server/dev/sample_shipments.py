"""Invented customers and parcels."""

import random
from decimal import Decimal
from typing import Any

NAMES = [
    "Chioma Eze", "Musa Bello", "Funke Akande", "Emeka Obi", "Halima Sani", "Ife Coker",
    "Ngozi Umeh", "Yusuf Danjuma", "Segun Ola", "Tunde Bakare", "Amina Garba", "Ọlá Ṣóyínká",
]  # fmt: skip
CUSTOMERS = [(name, f"08165550{119 + index}") for index, name in enumerate(NAMES)]

# contents, size_band, weight_kg, declared_value
GOODS = [
    ("Phone case", "S", "0.2", 450_000),
    ("Documents", "S", "0.4", 0),
    ("Skin care set", "S", "1.2", 1_800_000),
    ("Two pairs of shoes", "M", "2.5", 3_500_000),
    ("Ankara fabric", "M", "3", 2_400_000),
    ("Blender", "L", "6.5", 5_200_000),
]

DESTINATIONS = [
    ("7 Aminu Kano Crescent, Wuse, Abuja", "FC"),
    ("22 Admiralty Way, Lekki, Lagos", "LA"),
    ("5 Allen Avenue, Ikeja, Lagos", "LA"),
    ("31 Ring Road, Ibadan, Oyo", "OY"),
    ("9 Aba Road, Port Harcourt, Rivers", "RI"),
]


def pick_shipment_details(generator: random.Random) -> dict[str, Any]:
    (sender_name, sender_phone), (recipient_name, recipient_phone) = generator.sample(CUSTOMERS, 2)
    contents, size_band, weight_kg, declared_value = generator.choice(GOODS)
    return {
        "sender_name": sender_name,
        "sender_phone": sender_phone,
        "recipient_name": recipient_name,
        "recipient_phone": recipient_phone,
        "contents": contents,
        "size_band": size_band,
        "weight_kg": Decimal(weight_kg),
        "declared_value": declared_value,
    }


def pick_destination(generator: random.Random) -> dict[str, Any]:
    address, state_code = generator.choice(DESTINATIONS)
    return {"destination": address, "destination_state_code": state_code}
