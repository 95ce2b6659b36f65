from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from parcel_post.core.errors import ServiceError
from parcel_post.core.transactions import background_executor


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection; return each result or refusal.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        except ServiceError as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))


def wait_for_after_commit_callbacks():
    background_executor.submit(lambda: None).result()
