import shutil

import pytest

from dev.production_server import SERVER_DIRECTORY, build_production_environment
from tests.support import run_python


@pytest.fixture
def environment(settings):
    return build_production_environment(settings.DATABASE_URL)


def load_application(environment):
    return run_python("-c", "import config.asgi", environment=environment)


def test_deployment_check_is_clean_without_the_dev_directory(environment, tmp_path):
    ignore = shutil.ignore_patterns(".*", "dev", "tests", "benchmarks")
    release_directory = shutil.copytree(SERVER_DIRECTORY, tmp_path / "server", ignore=ignore)
    arguments = ["manage.py", "check", "--deploy", "--fail-level=WARNING"]

    result = run_python(*arguments, environment=environment, cwd=release_directory)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL"])
def test_server_does_not_start_without_a_required_variable(environment, name):
    del environment[name]

    result = load_application(environment)

    assert result.returncode == 1
    assert f"Set the {name} environment variable." in result.stderr


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "secret", "SECRET_KEY has 6 characters; the minimum is 50."),
        ("DATABASE_URL", "sqlite:///iscrivo", "DATABASE_URL must have the form"),
        ("SIGN_IN_CODE_RATE", "30", "SIGN_IN_CODE_RATE is '30'; expected a rate"),
        ("PURCHASE_VERIFIER", "stores.Verifier", "PURCHASE_VERIFIER is 'stores.Verifier'"),
    ],
)
def test_server_does_not_start_with_an_invalid_variable(environment, name, value, expected_message):
    result = load_application({**environment, name: value})

    assert result.returncode == 1
    assert expected_message in result.stderr
