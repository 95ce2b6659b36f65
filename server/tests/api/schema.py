import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
SCHEMA.app = WSGIHandler()
OPERATIONS_BY_ROUTE = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
