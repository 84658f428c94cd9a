import uuid
from typing import Any

from django.db import models
from django.db.models import Q
from django.utils import timezone

from businesses.models import Business
from members.normalization import fold_name

MAX_NAME_LENGTH = 100
MAX_IDENTIFIER_LENGTH = 32

ERASED_PERSON_FIELDS = {
    "surname": "",
    "normalized_surname": "",
    "given_names": "",
    "birth_date": None,
    "birth_place": "",
    "sex": "",
    "tax_code": None,
    "nationality": "",
    "guardian_name": "",
}


class Sex(models.TextChoices):
    MALE = "M"
    FEMALE = "F"
    UNSPECIFIED = "X"


class MemberStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    DELETED = "deleted"


class DocumentType(models.TextChoices):
    ID_CARD = "id_card"
    PASSPORT = "passport"


class CheckCode(models.TextChoices):
    EXPIRED = "expired"
    EXPIRING = "expiring"
    TAXCODE_MISMATCH = "taxcode_mismatch"
    TAXCODE_INVALID = "taxcode_invalid"
    MRZ_CHECKSUM = "mrz_checksum"
    UNDERAGE = "underage"
    UNREADABLE_FIELD = "unreadable_field"


class CheckResult(models.TextChoices):
    PASS = "pass"
    WARN = "warn"
    FAIL = "fail"


class VerificationKind(models.TextChoices):
    ENROL = "enrol"
    RENEW = "renew"


class Member(models.Model):
    """A deleted member keeps its row, so that a delayed retry cannot enrol it again."""

    id = models.UUIDField(primary_key=True)
    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="members")
    surname = models.CharField(max_length=MAX_NAME_LENGTH)
    normalized_surname = models.TextField()
    given_names = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    birth_date = models.DateField(null=True)
    birth_place = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    sex = models.CharField(max_length=1, choices=Sex)
    # NULL rather than "", because NULLs never collide in the unique constraint.
    tax_code = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, null=True)  # noqa: DJ001
    nationality = models.CharField(max_length=3)
    guardian_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    status = models.CharField(max_length=20, choices=MemberStatus, default=MemberStatus.CONFIRMED)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    # Set by members.selectors.fetch_members, newest first.
    document_history: list["Document"]

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="member_tax_code_is_unique", fields=["business", "tax_code"]
            ),
            models.CheckConstraint(
                name="member_is_complete_or_erased",
                condition=(
                    Q(status=MemberStatus.CONFIRMED, birth_date__isnull=False, sex__in=Sex.values)
                    & ~Q(surname="")
                    & ~Q(nationality="")
                )
                | Q(status=MemberStatus.DELETED, **ERASED_PERSON_FIELDS),
            ),
        ]

    def save(self, **kwargs: Any) -> None:
        self.normalized_surname = fold_name(self.surname)
        super().save(**kwargs)

    @property
    def current_document(self) -> "Document":
        return self.document_history[0]


class Document(models.Model):
    id = models.UUIDField(primary_key=True)
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="documents")
    # Repeats member.business, because a unique constraint cannot span tables.
    business = models.ForeignKey(
        Business, on_delete=models.CASCADE, related_name="documents", db_index=False
    )
    type = models.CharField(max_length=20, choices=DocumentType)
    number = models.CharField(max_length=MAX_IDENTIFIER_LENGTH)
    issuing_country = models.CharField(max_length=3)
    issue_date = models.DateField(null=True)
    expiry_date = models.DateField()
    current = models.BooleanField(default=True)
    checks = models.JSONField()
    overridden_flags = models.BooleanField()
    verified_at = models.DateTimeField(default=timezone.now)
    edited_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="document_number_is_unique", fields=["business", "number", "issuing_country"]
            ),
            models.UniqueConstraint(
                name="document_one_current_per_member", fields=["member"], condition=Q(current=True)
            ),
            models.CheckConstraint(
                name="document_type_is_known", condition=Q(type__in=DocumentType.values)
            ),
        ]


class Consent(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    member = models.OneToOneField(Member, on_delete=models.CASCADE, related_name="consent")
    notice_version = models.PositiveIntegerField()
    acknowledged_at = models.DateTimeField()
    signature_png = models.BinaryField(null=True)
    # Lets the register be listed without loading any signature.
    has_signature = models.GeneratedField(
        expression=Q(signature_png__isnull=False),
        output_field=models.BooleanField(),
        db_persist=True,
    )


class Verification(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="verifications")
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="verifications")
    kind = models.CharField(max_length=20, choices=VerificationKind)
    spent_trial = models.BooleanField()
    at = models.DateTimeField(default=timezone.now)
