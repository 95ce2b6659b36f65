"""A production host: the deploy/ files, the main packages, and a server without its dev tools."""

import os
import shutil
import subprocess
import tomllib
import venv
from dataclasses import dataclass
from importlib import metadata
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection
from packaging.utils import canonicalize_name

from benchmarks.deployment import SERVER_DIRECTORY, run_nginx, run_web_server
from benchmarks.environment import build_environment

UVICORN_SCRIPT = '#!/bin/sh\nexec python -m uvicorn "$@"\n'


@dataclass(frozen=True)
class ProductionHost:
    directory: Path
    environment: dict[str, str]

    def run_python(self, *arguments, **variables):
        return subprocess.run(
            ["python", *arguments],
            cwd=self.directory / "server",
            env=self.environment | variables,
            capture_output=True,
            text=True,
        )

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


def create_main_group_environment(directory):
    """Link the installed packages of poetry.lock's main group into a new virtual environment."""
    venv.create(directory, symlinks=True)
    [site_packages] = directory.glob("lib/*/site-packages")
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in packages if "main" in package["groups"]}
    source_by_entry = {
        entry: distribution.locate_file(entry)
        for distribution in metadata.distributions()
        if canonicalize_name(distribution.name) in main_names
        for entry in {file.parts[0] for file in distribution.files} - {"..", "__pycache__"}
    }
    for entry, source in source_by_entry.items():
        (site_packages / entry).symlink_to(source)
    (directory / "bin" / "uvicorn").write_text(UVICORN_SCRIPT)
    (directory / "bin" / "uvicorn").chmod(0o755)


@pytest.fixture(scope="session")
def host(tmp_path_factory, django_db_setup):
    directory = tmp_path_factory.mktemp("production")
    for package in ["config", "parcel_post"]:
        shutil.copytree(SERVER_DIRECTORY / package, directory / "server" / package)
    shutil.copy(SERVER_DIRECTORY / "manage.py", directory / "server")
    create_main_group_environment(directory / "venv")
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = build_environment(directory) | {
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "REDIS_URL": settings.REDIS_URL,
        "CODE_REQUESTS_PER_ADDRESS_PER_HOUR": "1",
        "WEB_CONCURRENCY": "1",
        "PATH": str(directory / "venv" / "bin"),
    }
    return ProductionHost(directory, environment)


@pytest.fixture(scope="module")
def proxy(host):
    host.run_python("manage.py", "collectstatic", "--no-input").check_returncode()
    with (
        run_web_server(
            environment=host.environment,
            directory=host.directory,
            server_directory=host.directory / "server",
        ) as web_server,
        run_nginx(upstream_port=web_server.port, directory=host.directory) as proxy,
    ):
        yield proxy


@pytest.fixture
def https_client(proxy, transactional_db):
    with proxy.create_client() as client:
        yield client
