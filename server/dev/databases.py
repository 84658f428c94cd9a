"""Database administration over direct connections, which fail at once where the pool waits."""

from urllib.parse import urlsplit

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from config.environment import CONNECT_TIMEOUT_SECONDS


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        # libpq gives no SQLSTATE here. If the cause is not a missing database, this fails too.
        execute_database_statement("CREATE DATABASE {}", database_url)


def drop_database(database_url: str) -> None:
    execute_database_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_url)


def replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def execute_database_statement(template: str, database_url: str) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(name)))
