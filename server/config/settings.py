"""Production settings. docs/deployment.md lists the environment variables."""

from pathlib import Path

import django_stubs_ext
import environ

from config.api_settings import REST_FRAMEWORK, SPECTACULAR_SETTINGS  # noqa: F401 (Django setting)
from config.console_settings import UNFOLD  # noqa: F401 (Django setting)
from config.environment_validation import validate_environment

django_stubs_ext.monkeypatch()

env = environ.Env()

# Development and test settings extend this module, with local values.
if env.str("DJANGO_SETTINGS_MODULE", default="") == __name__:
    validate_environment(env.ENVIRON)

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [env.url("PUBLIC_URL").hostname]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

INSTALLED_APPS = [
    "unfold",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.sessions",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "django_otp",
    "rest_framework",
    "drf_spectacular",
    "parcel_post.core",
    "parcel_post.notifications",
    "parcel_post.places",
    "parcel_post.accounts",
    "parcel_post.stations",
    "parcel_post.applications",
    "parcel_post.wallet",
    "parcel_post.parcels",
    "parcel_post.dispatch",
    "parcel_post.live",
    "parcel_post.console",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        # Searched before the apps, so that the console can override the theme's templates.
        "DIRS": [BASE_DIR / "parcel_post" / "console" / "templates"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "Africa/Lagos"

# Database

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"] |= {
    "CONN_MAX_AGE": 600,
    "CONN_HEALTH_CHECKS": True,
    "OPTIONS": {
        "charset": "utf8mb4",
        "connect_timeout": 3,
        # PyMySQL prefers TLS, which on loopback only slows each connection and query.
        "ssl_disabled": DATABASES["default"]["HOST"] in {"127.0.0.1", "localhost"},
        # MySQL's default of 50 s exceeds the app's 15 s request timeout.
        "init_command": "SET SESSION innodb_lock_wait_timeout = 4",
        **DATABASES["default"].get("OPTIONS", {}),
    },
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, object] = {
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = TIME_ZONE

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
CODE_REQUESTS_PER_ADDRESS_PER_HOUR = env.int("CODE_REQUESTS_PER_ADDRESS_PER_HOUR", default=60)

# Transport security. nginx terminates TLS, and uvicorn applies its X-Forwarded-* headers.

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Files

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = Path(env.str("STATIC_ROOT", default="") or BASE_DIR / "staticfiles")
MEDIA_ROOT = env.str("MEDIA_ROOT")
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

# Messages

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
SMS_BACKEND = env.str("SMS_BACKEND", default="parcel_post.notifications.kannel.KannelSmsBackend")
KANNEL_URL = env.str("KANNEL_URL", default="")
SMS_SENDER = env.str("SMS_SENDER", default="ParcelPost")

# Wallet

MINIMUM_WITHDRAWAL_AMOUNT = env.int("MINIMUM_WITHDRAWAL_AMOUNT", default=1000)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # 4xx responses are routine refusals.
        "django.request": {"level": "ERROR"},
    },
}
