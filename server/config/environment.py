import re
from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

CONNECT_TIMEOUT_SECONDS = 5

POOL_OPTIONS = {
    "min_size": 2,
    # After PostgreSQL restarts, the pool waits 0, 1, 2, 4, 8... s between stale connections.
    # With more than four, the first request would exceed the timeout.
    "max_size": 4,
    # Below the app's 15 s request timeout, so that an outage reaches the app as a 503.
    "timeout": 10,
    # Ends the reconnection backoff, which would otherwise outlast an outage by minutes.
    "reconnect_timeout": 5,
}

env = environ.Env()


def get_required_variable(name: str, *, min_length: int = 1) -> str:
    value: str = env.ENVIRON.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    if len(value) < min_length:
        raise ImproperlyConfigured(
            f"{name} has {len(value)} characters; the minimum is {min_length}."
        )
    return value


def get_rate_variable(name: str, *, default: str) -> str:
    rate: str = env.str(name, default=default).replace(" ", "").lower()
    if not re.fullmatch(r"\d+/(second|minute|hour|day)", rate):
        raise ImproperlyConfigured(f"{name} is {rate!r}; expected a rate such as {default}.")
    return rate


def build_database_settings(database_url: str) -> dict[str, Any]:
    url = urlsplit(database_url)
    if url.scheme not in ("postgresql", "postgres") or not url.path.strip("/"):
        raise ImproperlyConfigured(
            "DATABASE_URL must have the form postgresql://user:password@host:port/database."
        )
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "pool": POOL_OPTIONS,
        **database.get("OPTIONS", {}),
    }
    return database
