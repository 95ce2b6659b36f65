import pytest
from django.core.exceptions import ImproperlyConfigured

from benchmarks.environment import build_environment
from config.environment_validation import FORMAT_BY_REQUIRED_VARIABLE, validate_environment


@pytest.fixture
def environment(tmp_path):
    return build_environment(tmp_path) | {
        "DATABASE_URL": "mysql://parcel_post:s3cret@127.0.0.1/parcel_post",
        "REDIS_URL": "redis://127.0.0.1/0",
    }


def test_complete_environment_is_accepted(environment):
    validate_environment(environment)


@pytest.mark.parametrize("name", FORMAT_BY_REQUIRED_VARIABLE)
def test_missing_variable_is_refused(environment, name):
    del environment[name]

    with pytest.raises(ImproperlyConfigured, match=f"{name} is missing or empty"):
        validate_environment(environment)


@pytest.mark.parametrize("name", [*FORMAT_BY_REQUIRED_VARIABLE, "SMS_BACKEND"])
@pytest.mark.parametrize("value", ["", "  "])
def test_empty_variable_is_refused(environment, name, value):
    with pytest.raises(ImproperlyConfigured, match=f"{name} is missing or empty"):
        validate_environment(environment | {name: value})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "development-only"),
        ("SECRET_KEY", "django-insecure-8f3k2j9d7s6a5q4w1e0rztyuiopxcvbnmlkjhgfdsa"),
        ("PUBLIC_URL", "https://api.example.com"),
        ("DATABASE_URL", "mysql://parcel_post:CHANGE_ME@127.0.0.1/parcel_post"),
        ("DEFAULT_FROM_EMAIL", "Parcel Post <no-reply@parcelpost.example>"),
    ],
)
def test_placeholder_is_refused(environment, name, value):
    with pytest.raises(ImproperlyConfigured, match=f"{name} holds a placeholder"):
        validate_environment(environment | {name: value})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "8f3k2j9d7s6a5q4w"),
        ("SECRET_KEY", "x" * 50),
        ("PUBLIC_URL", "http://127.0.0.1"),
        ("PUBLIC_URL", "https://127.0.0.1/api"),
        ("DATABASE_URL", "sqlite:///parcel_post.db"),
        ("MEDIA_ROOT", "media"),
        ("EMAIL_URL", "consolemail://"),
        ("KANNEL_URL", "http://127.0.0.1:13013/cgi-bin/sendsms"),
    ],
)
def test_malformed_value_is_refused(environment, name, value):
    with pytest.raises(ImproperlyConfigured, match=f"{name} must be"):
        validate_environment(environment | {name: value})


def test_error_omits_the_value(environment):
    with pytest.raises(ImproperlyConfigured) as error:
        validate_environment(environment | {"REDIS_URL": "tcp://:s3cret@127.0.0.1"})

    assert "s3cret" not in str(error.value)


def test_other_sms_backend_needs_no_kannel_url(environment):
    validate_environment(environment | {"SMS_BACKEND": "gateway.SmsBackend", "KANNEL_URL": ""})
