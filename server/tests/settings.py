from dev import settings as development
from dev.settings import *  # noqa: F403 (Django's way to extend settings)

ROOT_URLCONF = "config.urls"
SMS_BACKEND = "tests.sms.MemorySmsBackend"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK = {**development.REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}

# No worker runs: tests call the tasks that they need.
CELERY_BROKER_URL = "memory://localhost/"

development.DATABASES["default"]["TEST"] = {"CHARSET": "utf8mb4"}
