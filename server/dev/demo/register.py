"""A business with an active plan and the fictitious members of members.csv."""

import csv
from pathlib import Path
from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import User
from accounts.sign_in_codes import hash_sign_in_code
from billing.models import Plan
from billing.services import grant_plan
from businesses.models import Business, BusinessType
from dev.demo.members import (
    SECOND_NOTICE_AGE_DAYS,
    Row,
    build_timestamp,
    create_demo_member,
    derive_member_id,
)

DEMO_SIGN_IN_CODE = "DEM0-DEM0-DEM0-DEM0-DEM0-DEM0"
DEMO_USER_ID = UUID("00000000-0000-4000-8000-000000000001")
BUSINESS_AGE_DAYS = 400
DATA_DIRECTORY = Path(__file__).parent
MINORS_PARAGRAPH = "Minori\nPer chi ha meno di 18 anni registriamo anche il nome di un genitore."


@transaction.atomic
def load_demo_register() -> None:
    """Create the register or refresh its dates, and restore its sign-in code and its plan."""
    owner, _ = User.objects.update_or_create(
        pk=DEMO_USER_ID, defaults={"sign_in_code_hash": hash_sign_in_code(DEMO_SIGN_IN_CODE)}
    )
    business = Business.objects.filter(owner=owner).first()
    if business is None:
        business = create_demo_business(owner)
        for row in read_member_rows():
            create_demo_member(business, row)
    else:
        recreate_unmodified_members(business)
    grant_plan(business_id=business.pk, plan=Plan.STARTER_YEARLY, expires_at=build_timestamp(330))


def recreate_unmodified_members(business: Business) -> None:
    # An edit, a renewal and a deletion all advance updated_at.
    unmodified_members = business.members.filter(updated_at=F("created_at"))
    for row in read_member_rows():
        if member := unmodified_members.filter(pk=derive_member_id(business, row)).first():
            member.delete()
            create_demo_member(business, row)


def create_demo_business(owner: User) -> Business:
    first_notice = read_data_file("privacy_notice.txt")
    second_notice = f"{first_notice}\n\n{MINORS_PARAGRAPH}"
    created_at = build_timestamp(-BUSINESS_AGE_DAYS)
    business = Business.objects.create(
        owner=owner,
        name="Studio Danza Aurora",
        type=BusinessType.DANCE_SCHOOL,
        privacy_notice_text=second_notice,
        privacy_notice_version=2,
        trial_started_at=created_at,
        created_at=created_at,
    )
    business.privacy_notices.create(version=1, text=first_notice, created_at=created_at)
    business.privacy_notices.create(
        version=2, text=second_notice, created_at=build_timestamp(-SECOND_NOTICE_AGE_DAYS)
    )
    return business


def read_member_rows() -> list[Row]:
    return list(csv.DictReader(read_data_file("members.csv").splitlines()))


def read_data_file(name: str) -> str:
    return (DATA_DIRECTORY / name).read_text(encoding="utf-8").strip()
