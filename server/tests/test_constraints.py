"""The database refuses invalid rows even when a write bypasses the services."""

import pytest
from django.db import IntegrityError

from billing.models import Entitlement
from businesses.models import Business
from members.models import Document, Member
from tests.support import enrol_member, post_renewal


@pytest.mark.parametrize(
    ("model", "changes", "constraint"),
    [
        (Business, {"verifications_used": 11}, "business_verifications_within_limit"),
        (Business, {"warn_days": 6}, "business_warn_days_in_range"),
        (Business, {"type": "bakery"}, "business_type_is_known"),
        (Entitlement, {"expires_at": None}, "entitlement_paid_plan_has_expiry"),
        (Member, {"tax_code": "SAME"}, "member_tax_code_is_unique"),
        (Member, {"status": "deleted"}, "member_is_complete_or_erased"),
        (Member, {"birth_date": None}, "member_is_complete_or_erased"),
        (Document, {"number": "SAME"}, "document_number_is_unique"),
        (Document, {"current": True}, "document_one_current_per_member"),
        (Document, {"type": "licence"}, "document_type_is_known"),
    ],
)
def test_constraint_refuses_the_update(api_client, member, active_plan, model, changes, constraint):
    post_renewal(api_client, enrol_member(api_client))

    with pytest.raises(IntegrityError, match=constraint):
        model.objects.update(**changes)
