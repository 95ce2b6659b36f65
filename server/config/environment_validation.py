"""Stops a production process whose environment has a missing, malformed or placeholder value."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from django.core.exceptions import ImproperlyConfigured

PLACEHOLDER_PATTERN = re.compile(
    r"change[-_ ]?me|placeholder|insecure|development-only|\bexample\.(com|net|org)\b|\.example\b",
    re.IGNORECASE,
)


class ValueFormat(NamedTuple):
    pattern: str
    description: str


FORMAT_BY_REQUIRED_VARIABLE = {
    "SECRET_KEY": ValueFormat(r"(?!(.+)\1+$).{50,}", "at least 50 random characters"),
    "PUBLIC_URL": ValueFormat(r"https://[^/\s]+/?", "an https:// URL without a path"),
    "DATABASE_URL": ValueFormat(r"mysql://\S*/\S+", "a mysql:// URL with a database name"),
    "REDIS_URL": ValueFormat(r"rediss?://\S+", "a redis:// or rediss:// URL"),
    "MEDIA_ROOT": ValueFormat(r"/.+", "an absolute path"),
    "EMAIL_URL": ValueFormat(
        r"smtp(\+tls|\+ssl)?://\S+", "an smtp://, smtp+tls:// or smtp+ssl:// URL"
    ),
    "DEFAULT_FROM_EMAIL": ValueFormat(r".+@.+", "an e-mail address"),
    "KANNEL_URL": ValueFormat(r"https?://\S+:\S+@\S+", "an HTTP URL with a user and password"),
}


def validate_environment(environment: Mapping[str, str]) -> None:
    """Raise ImproperlyConfigured that names every invalid variable, without its value."""
    formats = dict(FORMAT_BY_REQUIRED_VARIABLE)
    if not environment.get("SMS_BACKEND", "KannelSmsBackend").endswith("KannelSmsBackend"):
        del formats["KANNEL_URL"]
        formats["SMS_BACKEND"] = ValueFormat(r"\w+(\.\w+)+", "the dotted path of a class")
    errors = [
        f"{name} {error}"
        for name, value_format in formats.items()
        if (error := _find_error(environment.get(name, ""), value_format))
    ]
    if errors:
        raise ImproperlyConfigured(f"Invalid environment: {'; '.join(errors)}")


def _find_error(value: str, value_format: ValueFormat) -> str | None:
    if not value.strip():
        return "is missing or empty"
    if PLACEHOLDER_PATTERN.search(value):
        return "holds a placeholder"
    if not re.fullmatch(value_format.pattern, value):
        return f"must be {value_format.description}"
    return None
