import pytest

from config.celery import TASK_SCHEDULES

pytestmark = pytest.mark.django_db

LIST_TASKS_SCRIPT = """
from config import celery_app
celery_app.loader.import_default_modules()
print(*celery_app.tasks)
"""


@pytest.mark.parametrize("module", ["dev", "pytest"])
def test_host_has_no_development_modules(host, module):
    result = host.run_python("-c", f"import {module}")

    assert "ModuleNotFoundError" in result.stderr


def test_deployment_check_is_clean(host):
    result = host.run_python("manage.py", "check", "--deploy", "--database", "default")

    assert "no issues (0 silenced)" in result.stdout, result.stderr


@pytest.mark.parametrize(
    "arguments",
    [["manage.py", "migrate"], ["-c", "import config.asgi"], ["-c", LIST_TASKS_SCRIPT]],
    ids=["manage", "web", "worker"],
)
def test_process_refuses_to_start_with_placeholder(host, arguments):
    result = host.run_python(*arguments, SECRET_KEY="CHANGE_ME")

    assert result.returncode != 0
    assert "SECRET_KEY holds a placeholder" in result.stderr


def test_worker_registers_every_scheduled_task(host):
    result = host.run_python("-c", LIST_TASKS_SCRIPT)

    assert set(TASK_SCHEDULES) <= set(result.stdout.split()), result.stderr
