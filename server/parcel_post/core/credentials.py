"""Generation and hashing of one-time codes and bearer tokens."""

import hashlib
import secrets

from django.utils.crypto import constant_time_compare, salted_hmac
from django_otp.util import random_number_token

CODE_LENGTH = 6


def generate_code() -> str:
    return str(random_number_token(CODE_LENGTH))


def hash_code(code: str, *, scope: str) -> str:
    """Return a keyed digest of `code`. `scope` identifies the row that the code belongs to."""
    return salted_hmac(scope, code, algorithm="sha256").hexdigest()


def check_code(code: str, *, scope: str, digest: str) -> bool:
    return constant_time_compare(hash_code(code, scope=scope), digest)


def generate_token(*, byte_count: int = 32) -> str:
    return secrets.token_urlsafe(byte_count)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
