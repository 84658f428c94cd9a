import base64
import subprocess
import sys
import time
from datetime import timedelta
from io import BytesIO, StringIO
from uuid import uuid4

from django.core.management import call_command
from django.db import connection
from django.utils import timezone
from PIL import Image
from rest_framework.test import APIClient

from businesses.models import Business
from dev.payloads import (
    build_business_payload,
    build_consent_payload,
    build_document_payload,
    build_enrolment_payload,
    build_renewal_payload,
)
from dev.production_server import SERVER_DIRECTORY
from members.models import Member


class SessionClient(APIClient):
    def __init__(self, sign_in_result):
        super().__init__()
        self.sign_in_result = sign_in_result
        self.access_token = sign_in_result["accessToken"]
        self.refresh_token = sign_in_result["refreshToken"]
        self.sign_in_code = sign_in_result.get("signInCode")
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.access_token}")


def post_sign_in(**overrides):
    return APIClient().post("/auth/sign-in", {"deviceId": "first-device", **overrides})


def post_enrolment(client, **overrides):
    return client.post("/members", build_enrolment_payload(**overrides))


def post_enrolment_with_document(client, **overrides):
    return post_enrolment(client, document=build_document_payload(**overrides))


def post_enrolment_with_consent(client, **overrides):
    return post_enrolment(client, consent=build_consent_payload(**overrides))


def post_renewal(client, member, **overrides):
    return client.post(f"/members/{member['id']}/renew", build_renewal_payload(**overrides))


def require_success(response):
    assert response.status_code in (200, 201), response.content
    return response.json()


def sign_in(**overrides):
    return SessionClient(require_success(post_sign_in(**overrides)))


def set_up_business(**overrides):
    client = sign_in()
    require_success(client.put("/business", build_business_payload(**overrides)))
    return client


def enrol_member(client, **overrides):
    return require_success(post_enrolment(client, **overrides))


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert get_error(response) == (400, "validation_error"), response.content
    return response.json()["fields"]


def get_entitlement(client):
    return require_success(client.get("/entitlement"))


def list_surnames(members):
    return [member["surname"] for member in members]


def set_verifications_used(business, count):
    Business.objects.filter(pk=business.pk).update(verifications_used=count)


def set_trial_age(business, **duration):
    started_at = timezone.now() - timedelta(**duration)
    Business.objects.filter(pk=business.pk).update(trial_started_at=started_at)


def fill_register(business, member_count):
    """Add members that count towards the cap. They have no document, so they are not listed."""
    person = {"surname": "Bianchi", "birth_date": "1990-01-01", "sex": "M", "nationality": "ITA"}
    Member.objects.bulk_create(
        Member(id=uuid4(), business=business, **person) for _ in range(member_count)
    )


def dump_rows(database_connection=connection):
    """Return every row of every application table, as sorted text."""
    rows = []
    with database_connection.cursor() as cursor:
        cursor.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND tablename !~ '^(auth|django)_'"
        )
        for (table,) in cursor.fetchall():
            cursor.execute(f"SELECT t::text FROM {table} AS t")
            rows += [f"{table} {row}" for (row,) in cursor.fetchall()]
    return sorted(rows)


def render_image(size=(600, 200), image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", size, "white").save(output, image_format)
    return output.getvalue()


def encode_base64(content):
    return base64.b64encode(content).decode()


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {timeout_seconds} s."
        time.sleep(0.02)


def run_command(name, *arguments):
    output = StringIO()
    call_command(name, *arguments, stdout=output)
    return output.getvalue().strip()


def run_python(*arguments, environment, cwd=SERVER_DIRECTORY):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=cwd,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )
