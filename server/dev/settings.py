"""Production settings, adapted to plain HTTP on loopback, with messages kept in an inbox."""

import dev.environment  # noqa: F401 (sets the variables that config.settings reads)

# isort: split
from config import settings as production
from config.settings import *  # noqa: F403 (Django's way to extend settings)

DEBUG = True
ALLOWED_HOSTS = ["127.0.0.1", "localhost"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost):\d+$"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

SMS_BACKEND = "dev.inbox.InboxSmsBackend"
EMAIL_BACKEND = "dev.inbox.InboxEmailBackend"

# Every local client has the same address.
CODE_REQUESTS_PER_ADDRESS_PER_HOUR = 10_000

# The end-to-end tests run beside `npm run dev`, with their own database and Celery queue.
_database = production.DATABASES["default"]
_database["NAME"] += production.env.str("DATABASE_NAME_SUFFIX", default="")
production.CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{_database['NAME']}:"
