"""Turns a row of members.csv into a member. The row's age and expiries count from today."""

from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID, uuid5

from django.utils import timezone
from stdnum.it.codicefiscale import calc_check_digit

from businesses.models import Business
from dev.demo.signatures import draw_signature
from members.models import (
    CheckCode,
    CheckResult,
    Consent,
    Document,
    DocumentType,
    Member,
    Sex,
    VerificationKind,
)

ADULT_AGE = 18
SECOND_NOTICE_AGE_DAYS = 340
NO_EXPIRY_DATE = date(9999, 1, 1)
TAX_CODE_MONTH_LETTERS = "ABCDEHLMPRST"
CADASTRAL_CODES = {
    "Bari": "A662",
    "Bologna": "A944",
    "Cagliari": "B354",
    "Catania": "C351",
    "Firenze": "D612",
    "Genova": "D969",
    "Milano": "F205",
    "Modena": "F257",
    "Napoli": "F839",
    "Palermo": "G273",
    "Parma": "G337",
    "Roma": "H501",
    "Torino": "L219",
    "Venezia": "L736",
}

Row = dict[str, str]


def derive_member_id(business: Business, row: Row) -> UUID:
    return uuid5(business.pk, row["surname"])


def create_demo_member(business: Business, row: Row) -> None:
    """Create the member with the same ids at every load, and with `updated_at == created_at`."""
    random = Random(row["surname"])
    # Enrolments are 100 to 395 days old, and those that were later renewed at least 250.
    min_age_days = 250 if row["old_days_to_expiry"] else 100
    enrolment_age_days = random.randint(min_age_days, 395)
    enrolled_at = build_timestamp(-enrolment_age_days)
    birth_date = add_days_to_today(-round(int(row["age"]) * 365.25) - random.randint(5, 300))
    member = business.members.create(
        id=derive_member_id(business, row),
        surname=row["surname"],
        given_names=row["given_names"],
        birth_date=birth_date,
        birth_place=row["birth_place"],
        sex=row["sex"],
        tax_code=build_tax_code(row, birth_date),
        nationality=row["country"],
        guardian_name=row["guardian_name"],
        created_at=enrolled_at,
    )
    # create() ignores a value for an auto_now field.
    business.members.filter(pk=member.pk).update(updated_at=enrolled_at)
    Consent.objects.create(
        id=uuid5(member.pk, "consent"),
        member=member,
        notice_version=1 if enrolment_age_days > SECOND_NOTICE_AGE_DAYS else 2,
        acknowledged_at=enrolled_at,
        signature_png=draw_signature(row["surname"]) if random.random() < 0.75 else None,
    )
    create_documents(member, row)


def create_documents(member: Member, row: Row) -> None:
    days_to_expiry = row["days_to_expiry"]
    current_expiry = add_days_to_today(int(days_to_expiry)) if days_to_expiry else NO_EXPIRY_DATE
    history = [(VerificationKind.ENROL, member.created_at, current_expiry)]
    if row["old_days_to_expiry"]:
        old_days = int(row["old_days_to_expiry"])
        history = [
            (VerificationKind.ENROL, member.created_at, add_days_to_today(old_days)),
            (VerificationKind.RENEW, build_timestamp(old_days), current_expiry),
        ]

    for kind, verified_at, expiry_date in history:
        random = Random(f"{row['surname']} {kind}")
        checks = build_checks(row, expiry_date, verified_at)
        Document.objects.create(
            id=uuid5(member.pk, kind),
            member=member,
            business=member.business,
            type=row["document_type"],
            number=generate_document_number(row["document_type"], random),
            issuing_country=row["country"],
            issue_date=estimate_issue_date(row, expiry_date, verified_at),
            expiry_date=expiry_date,
            current=expiry_date == current_expiry,
            checks=checks,
            overridden_flags=any(check["result"] != CheckResult.PASS for check in checks),
            verified_at=verified_at,
        )
        member.verifications.create(
            business=member.business, kind=kind, spent_trial=False, at=verified_at
        )


def build_checks(row: Row, expiry_date: date, verified_at: datetime) -> list[dict[str, str]]:
    """Return the checks that the app would have stored at `verified_at`."""
    remaining_days = (expiry_date - verified_at.date()).days
    checks = [(CheckCode.EXPIRED, "fail" if remaining_days < 0 else "pass", str(expiry_date))]
    if remaining_days >= 0:
        result = "warn" if remaining_days <= 30 else "pass"
        checks.append((CheckCode.EXPIRING, result, str(expiry_date)))

    if row["tax_code_prefix"]:
        checks.append((CheckCode.TAXCODE_INVALID, "pass", ""))
        checks.append((CheckCode.TAXCODE_MISMATCH, "pass", ""))
    elif row["country"] == "ITA":
        checks.append((CheckCode.TAXCODE_INVALID, "warn", "missing"))

    checks.append((CheckCode.MRZ_CHECKSUM, "pass", ""))
    if row["guardian_name"]:
        checks.append((CheckCode.UNDERAGE, "pass", "guardian_recorded"))
    else:
        checks.append((CheckCode.UNDERAGE, "warn" if int(row["age"]) < ADULT_AGE else "pass", ""))
    checks.append((CheckCode.UNREADABLE_FIELD, "pass", ""))
    return [{"code": code, "result": result, "detail": detail} for code, result, detail in checks]


def build_tax_code(row: Row, birth_date: date) -> str | None:
    if not row["tax_code_prefix"]:
        return None
    month_letter = TAX_CODE_MONTH_LETTERS[birth_date.month - 1]
    day = birth_date.day + (40 if row["sex"] == Sex.FEMALE else 0)
    cadastral_code = CADASTRAL_CODES[row["birth_place"]]
    code = f"{row['tax_code_prefix']}{birth_date:%y}{month_letter}{day:02}{cadastral_code}"
    return code + calc_check_digit(code)


def generate_document_number(document_type: str, random: Random) -> str:
    if document_type == DocumentType.PASSPORT:
        return f"YB{random.randrange(10**7):07}"
    return f"CA{random.randrange(10**5):05}{''.join(random.choices('ABCDEFGHLMNP', k=2))}"


def estimate_issue_date(row: Row, expiry_date: date, verified_at: datetime) -> date:
    validity_years = 5 if int(row["age"]) < ADULT_AGE else 10
    issue_date = expiry_date - timedelta(days=round(validity_years * 365.25))
    return min(issue_date, verified_at.date() - timedelta(days=7))


def build_timestamp(day_count: int) -> datetime:
    """Return 18:00 on the date `day_count` days from today."""
    return timezone.make_aware(datetime.combine(add_days_to_today(day_count), time(18)))


def add_days_to_today(day_count: int) -> date:
    return timezone.localdate() + timedelta(days=day_count)
