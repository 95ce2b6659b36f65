"""Encrypts outbox bodies, which can hold one-time codes, under a key derived from SECRET_KEY."""

import base64

from cryptography.fernet import Fernet
from django.utils.crypto import salted_hmac


def encrypt_body(body: str) -> str:
    return _create_cipher().encrypt(body.encode()).decode()


def decrypt_body(encrypted_body: str) -> str:
    return _create_cipher().decrypt(encrypted_body).decode()


def _create_cipher() -> Fernet:
    key = salted_hmac("outbox", "body", algorithm="sha256").digest()
    return Fernet(base64.urlsafe_b64encode(key))
