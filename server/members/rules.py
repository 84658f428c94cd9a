"""Preconditions of writes to the register. The caller must hold the Business lock."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import IntegrityError
from psycopg.errors import UniqueViolation

from billing.models import MEMBER_CAP
from businesses.models import Business
from common.errors import ApiError, ErrorCode
from members.models import Document, Member
from members.selectors import count_members


def require_unique_document(document: Document) -> None:
    holder_id = (
        Document.objects.filter(
            business_id=document.business_id,
            number=document.number,
            issuing_country=document.issuing_country,
        )
        .exclude(pk=document.pk, member_id=document.member_id)
        .values_list("member_id", flat=True)
        .first()
    )
    if holder_id == document.member_id:
        raise ApiError(
            ErrorCode.DOCUMENT_ON_FILE,
            "The member already has a document with this number and issuingCountry.",
        )
    if holder_id is not None:
        raise ApiError(
            ErrorCode.DUPLICATE_MEMBER,
            "Another member has a document with this number and issuingCountry.",
            member_id=holder_id,
        )


def require_unique_tax_code(member: Member) -> None:
    if member.tax_code is None:
        return
    holder = (
        Member.objects.filter(business_id=member.business_id, tax_code=member.tax_code)
        .exclude(pk=member.pk)
        .first()
    )
    if holder is not None:
        raise ApiError(
            ErrorCode.DUPLICATE_MEMBER, "Another member has this taxCode.", member_id=holder.pk
        )


def require_member_capacity(business: Business) -> None:
    if count_members(business) >= MEMBER_CAP:
        raise ApiError(
            ErrorCode.MEMBER_CAP_REACHED, f"The business has reached its {MEMBER_CAP} members."
        )


def require_notice_version(*, business: Business, version: int) -> None:
    if version > business.privacy_notice_version:
        message = f"noticeVersion is {version}; the latest is {business.privacy_notice_version}."
        raise ApiError(
            ErrorCode.VALIDATION_ERROR, message, fields={"consent.noticeVersion": [message]}
        )


@contextmanager
def require_unused_ids() -> Iterator[None]:
    """Report a primary key violation as `id_conflict`.

    Clients choose the ids, and the Business lock does not cover another business's inserts.
    """
    try:
        yield
    except IntegrityError as error:
        cause = error.__cause__
        if isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).endswith("_pkey"):
            raise ApiError(ErrorCode.ID_CONFLICT, "id or document.id is already in use.") from error
        raise
