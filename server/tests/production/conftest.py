from contextlib import ExitStack
from uuid import uuid4

import pytest
from django.db import connection

from dev.databases import replace_database_name
from dev.production_server import run_production_server


@pytest.fixture
def database_url(transactional_db, settings):
    return replace_database_name(settings.DATABASE_URL, connection.settings_dict["NAME"])


@pytest.fixture
def start_server(database_url, tmp_path):
    """A function that starts a two-worker production server with extra environment variables."""
    with ExitStack() as stack:
        yield lambda **variables: stack.enter_context(
            run_production_server(
                database_url=database_url,
                worker_count=2,
                log_path=tmp_path / f"{uuid4()}.log",
                **variables,
            )
        )


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def http_client(server):
    with server.create_client() as client:
        yield client
