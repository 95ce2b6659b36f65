from parcel_post.core.text import split_words

# Field of NewInboundParcelSerializer: the column's heading, then other accepted headings.
HEADINGS_BY_FIELD = {
    "external_reference": ["Reference", "External reference"],
    "station_id": ["Station", "Station id", "Station name"],
    "sender_name": ["Sender name", "Sender"],
    "sender_phone": ["Sender phone"],
    "recipient_name": ["Recipient name", "Recipient"],
    "recipient_phone": ["Recipient phone"],
    "weight_kg": ["Weight (kg)", "Weight"],
    "size_band": ["Size", "Size band"],
    "declared_value": ["Declared value (NGN)", "Declared value (₦)", "Declared value"],
    "contents": ["Contents"],
}


def _normalize_heading(heading: str) -> str:
    # split_words drops "$", so a column in dollars would be read as naira.
    return "".join(split_words(heading.replace("$", "USD")))


FIELD_BY_NORMALIZED_HEADING = {
    _normalize_heading(heading): field_name
    for field_name, headings in HEADINGS_BY_FIELD.items()
    for heading in headings
}


def find_field_name(heading: str) -> str | None:
    return FIELD_BY_NORMALIZED_HEADING.get(_normalize_heading(heading))


def get_heading(field_name: str) -> str:
    return HEADINGS_BY_FIELD[field_name][0]
