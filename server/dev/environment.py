"""Local defaults for the variables that production settings require. The .env file wins."""

import os
from pathlib import Path

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

environ.Env.read_env(REPOSITORY_ROOT / ".env")

DEFAULTS = {
    "SECRET_KEY": "development-only",
    "DATABASE_URL": "mysql://root@127.0.0.1:3306/parcel_post_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PUBLIC_URL": f"http://127.0.0.1:{os.environ.get('SERVER_PORT', '8000')}",
    "MEDIA_ROOT": str(REPOSITORY_ROOT / ".dev" / "media"),
    "DEFAULT_FROM_EMAIL": "Parcel Post <no-reply@parcelpost.example>",
    # Unused: dev settings replace both message backends.
    "EMAIL_URL": "dummymail://",
    "KANNEL_URL": "",
}

for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
