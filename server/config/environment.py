from typing import Any
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

# Below the app's 15 s request timeout, so that an outage reaches the app as a 503.
DATABASE_TIMEOUT_SECONDS = 5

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


def build_database_settings(database_url: str) -> dict[str, Any]:
    url = urlsplit(database_url)
    if url.scheme not in ("postgresql", "postgres") or not url.path.strip("/"):
        raise ImproperlyConfigured(
            "DATABASE_URL must have the form postgresql://user:password@host:port/database."
        )
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": DATABASE_TIMEOUT_SECONDS,
        "pool": {
            "min_size": 2,
            "max_size": env.int("DATABASE_POOL_SIZE", default=8),
            "timeout": DATABASE_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return database
