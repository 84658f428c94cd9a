import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from businesses.models import Business
from dev.payloads import build_purchase_payload
from tests.support import enrol_member, set_up_business, sign_in


@pytest.fixture(autouse=True)
def reset_throttles():
    cache.clear()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def new_account_client(db):
    """A session whose account has no business."""
    return sign_in()


@pytest.fixture
def api_client(db):
    """A session whose business has just started its trial."""
    return set_up_business()


@pytest.fixture
def second_device_client(api_client):
    return sign_in(deviceId="second-device", signInCode=api_client.sign_in_code)


@pytest.fixture
def other_business_client(db):
    return set_up_business(name="Circolo Altrove")


@pytest.fixture
def business(api_client):
    return Business.objects.get(pk=api_client.get("/business").json()["id"])


@pytest.fixture
def active_plan(api_client):
    """The purchase that gave api_client's device a monthly plan."""
    purchase = build_purchase_payload()
    api_client.post("/entitlement/purchase", purchase)
    return purchase


@pytest.fixture
def member(api_client):
    return enrol_member(api_client, taxCode="RSSMRA85C54M082X")
