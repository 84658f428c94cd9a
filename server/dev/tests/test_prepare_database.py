import os

import psycopg
import pytest

from dev.databases import drop_database, replace_database_name
from tests.support import run_python


@pytest.fixture
def missing_database_url(settings):
    database_url = replace_database_name(settings.DATABASE_URL, f"test_prepare_{os.getpid()}")
    yield database_url
    drop_database(database_url)


def prepare_database(database_url, *arguments):
    environment = {**os.environ, "DATABASE_URL": database_url}
    return run_python("-m", "dev.prepare_database", *arguments, environment=environment)


def test_missing_database_is_created_without_the_demo(missing_database_url):
    prepare_database(missing_database_url)

    with psycopg.connect(missing_database_url) as connection:
        assert connection.execute("SELECT count(*) FROM accounts_user").fetchone() == (0,)


def test_demo_option_prints_the_sign_in_code(missing_database_url):
    result = prepare_database(missing_database_url, "--demo")

    assert result.stdout == "Demo register sign-in code: DEM0-DEM0-DEM0-DEM0-DEM0-DEM0\n"


def test_unreachable_server_gives_one_line_that_names_the_variable(tmp_path):
    result = prepare_database(f"postgresql:///iscrivo?host={tmp_path}")

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "set DATABASE_URL" in line
