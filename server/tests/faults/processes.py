import os
import signal
import subprocess

from django.conf import settings

from dev.loopback import (
    is_listening,
    wait_until,
)


class ChildProcess:
    """A process that a test can kill and start again. `start` waits for `port`, if it has one."""

    def __init__(self, command, *, log_path, environment=None, port=None):
        self.command = command
        self.log_path = log_path
        self.environment = environment
        self.port = port

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()
        # pytest shows this output only if the test failed.
        print(self.read_log())

    def start(self):
        with self.log_path.open("a") as log:
            self._process = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log,
                stderr=log,
                process_group=0,
            )
        if self.port:
            wait_until(self._is_listening)

    def kill(self):
        if self._process.poll() is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()

    def read_log(self):
        return self.log_path.read_text()

    def _is_listening(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()}")
        return is_listening(self.port)
