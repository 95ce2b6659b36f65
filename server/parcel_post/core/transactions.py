import functools
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from django.db import OperationalError, connection, transaction
from pymysql.constants.ER import LOCK_DEADLOCK

from parcel_post.core.errors import ServiceError

logger = logging.getLogger(__name__)

P = ParamSpec("P")
R = TypeVar("R")

MAX_DEADLOCK_RETRIES = 2

# One thread, so that callbacks run in commit order.
background_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="after-commit")


def atomic_with_retry(service: Callable[P, R]) -> Callable[P, R]:
    """Run `service` in a transaction, and repeat the outermost one after a deadlock."""
    atomic_service = transaction.atomic(service)

    @functools.wraps(service)
    def run_service(*args: P.args, **kwargs: P.kwargs) -> R:
        for _ in range(MAX_DEADLOCK_RETRIES):
            try:
                return atomic_service(*args, **kwargs)
            except OperationalError as error:
                if error.args[0] != LOCK_DEADLOCK or connection.in_atomic_block:
                    raise
        return atomic_service(*args, **kwargs)

    return run_service


def raise_returned_error(service: Callable[P, R | ServiceError]) -> Callable[P, R]:
    """Raise the error that an atomic `service` returns, after its transaction has committed.

    For a refusal whose writes must persist, such as the count of wrong codes.
    """

    @functools.wraps(service)
    def run_service(*args: P.args, **kwargs: P.kwargs) -> R:
        result = service(*args, **kwargs)
        if isinstance(result, ServiceError):
            raise result
        return result

    return run_service


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` on a background thread after commit, so that Redis never delays a request.

    A failure is logged and not retried. `callback` must not use the database.
    """

    def run_callback() -> None:
        try:
            callback()
        except Exception as error:
            logger.warning("After-commit callback failed: %s: %s", type(error).__name__, error)

    transaction.on_commit(lambda: background_executor.submit(run_callback))
