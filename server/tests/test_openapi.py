import hypothesis
import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.production_server import SERVER_DIRECTORY
from tests.support import run_command

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.yaml"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

application = get_wsgi_application()
schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict(
        {"seed": 1, "generation": {"max-examples": 30, "database": "none"}}
    ),
)


def test_openapi_file_is_up_to_date():
    generated = run_command("spectacular", "--validate", "--fail-on-warn")

    assert generated == OPENAPI_PATH.read_text(encoding="utf-8").strip()


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
# The requests of one operation share a business, so they also meet each other's rows.
@hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck))
def test_generated_request_gets_a_documented_response(case, api_client, active_plan, member):
    # With a generated id, every request would end at 404.
    if "{id}" in case.path:
        case.path_parameters = {"id": member["id"]}

    response = case.call(
        app=application, headers={"Authorization": f"Bearer {api_client.access_token}"}
    )

    case.validate_response(response, checks=CHECKS)
