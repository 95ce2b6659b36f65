import segno
from django import template

register = template.Library()


@register.filter
def qr_code_uri(text: str) -> str:
    """Return a data URI of an SVG QR code for `text`."""
    return segno.make_qr(text, error="Q").svg_data_uri(omitsize=True, light="white")
