"""Checks that MySQL and Redis answer, and creates the database. `--reset` drops it first.

This runs before Django's setup, which needs the database. A failure is one line on stderr.
"""

import sys

import pymysql
import redis
from pymysql.constants import CR

from dev import settings


def create_database(*, is_reset: bool) -> None:
    database = settings.DATABASES["default"]
    host, port, user = database["HOST"], int(database["PORT"] or 3306), database["USER"]
    try:
        with (
            pymysql.connect(
                host=host, port=port, user=user, password=database["PASSWORD"], connect_timeout=3
            ) as connection,
            connection.cursor() as cursor,
        ):
            if is_reset:
                cursor.execute(f"DROP DATABASE IF EXISTS `{database['NAME']}`")
            cursor.execute(f"CREATE DATABASE IF NOT EXISTS `{database['NAME']}` CHARSET utf8mb4")
    except pymysql.OperationalError as error:
        if error.args[0] == CR.CR_CONN_HOST_ERROR:
            sys.exit(
                f"MySQL is unreachable at {host}:{port}: start it, or set DATABASE_URL in .env."
            )
        sys.exit(
            f"MySQL at {host}:{port} refused user {user} ({error.args[1]}): "
            "set DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/NAME in .env."
        )


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.AuthenticationError:
        sys.exit("Redis denied access: set REDIS_URL=redis://:PASSWORD@HOST:PORT/0 in .env.")
    except redis.RedisError as error:
        sys.exit(f"Redis is unreachable ({error}): start it, or set REDIS_URL in .env.")


if __name__ == "__main__":
    check_redis()
    create_database(is_reset="--reset" in sys.argv)
