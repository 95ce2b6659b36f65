import os
import shutil

import pytest


def require_programs(*names, search_path=None):
    """Skip the test if a program is not installed. In CI, which installs them all, fail it."""
    for name in names:
        if not shutil.which(name, path=search_path):
            end_test = pytest.fail if os.environ.get("CI") else pytest.skip
            end_test(f"{name} is not installed; see docs/testing.md")
