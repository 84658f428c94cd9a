"""Writes to the register. `person`, `document` and `consent` hold validated model fields."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone

from accounts.models import Session
from accounts.services import notify_other_sessions
from billing.services import charge_verification
from businesses.services import lock_business
from common.errors import ApiError, ErrorCode
from events.publisher import EventType
from members import rules
from members.models import (
    ERASED_PERSON_FIELDS,
    Consent,
    Document,
    Member,
    MemberStatus,
    Verification,
    VerificationKind,
)
from members.selectors import build_not_found_error, get_member

Fields = Mapping[str, Any]

# Some documents do not print these, so an empty value in a renewal keeps the stored one.
FIELDS_KEPT_WHEN_EMPTY = ("tax_code", "birth_place")


@transaction.atomic
def enrol_member(
    *, session: Session, member_id: UUID, document: Fields, consent: Fields, **person: Any
) -> tuple[Member, bool]:
    """Return the member and whether it was created. A repeated request changes nothing."""
    business = lock_business(session)
    if business.documents.filter(pk=document["id"], member_id=member_id).exists():
        return get_member(business=business, member_id=member_id), False
    if business.members.filter(pk=member_id, status=MemberStatus.DELETED).exists():
        raise ApiError(ErrorCode.MEMBER_DELETED, f"The member with id {member_id} was deleted.")

    member = Member(id=member_id, business=business, **person)
    new_document = Document(member=member, business=business, **document)
    rules.require_notice_version(business=business, version=consent["notice_version"])
    rules.require_unique_document(new_document)
    rules.require_unique_tax_code(member)
    rules.require_member_capacity(business)

    with rules.require_unused_ids():
        member.save(force_insert=True)
        new_document.save(force_insert=True)
    Consent.objects.create(member=member, **consent)
    record_verification(session=session, document=new_document, kind=VerificationKind.ENROL)
    return get_member(business=business, member_id=member_id), True


@transaction.atomic
def renew_member(
    *,
    session: Session,
    member_id: UUID,
    document: Fields,
    allow_earlier_expiry: bool = False,
    **person: Any,
) -> Member:
    """Make `document` the member's current one. A repeated request changes nothing."""
    business = lock_business(session)
    member = get_member(business=business, member_id=member_id)
    if any(stored.pk == document["id"] for stored in member.document_history):
        return member

    kept_fields = {name: person[name] or getattr(member, name) for name in FIELDS_KEPT_WHEN_EMPTY}
    assign_fields(member, person | kept_fields)
    new_document = Document(member=member, business=business, **document)
    rules.require_unique_document(new_document)
    rules.require_unique_tax_code(member)
    if new_document.expiry_date < member.current_document.expiry_date and not allow_earlier_expiry:
        raise ApiError(
            ErrorCode.EARLIER_EXPIRY,
            "document.expiryDate precedes the current document's; set allowEarlierExpiry.",
        )

    member.save()
    member.documents.filter(current=True).update(current=False)
    with rules.require_unused_ids():
        new_document.save(force_insert=True)
    record_verification(session=session, document=new_document, kind=VerificationKind.RENEW)
    return get_member(business=business, member_id=member_id)


@transaction.atomic
def update_member(
    *, session: Session, member_id: UUID, document: Fields | None = None, **person: Any
) -> Member:
    member = get_member(business=lock_business(session), member_id=member_id)
    is_document_changed = document is not None and correct_document(member, document)
    is_person_changed = assign_fields(member, person)
    if is_person_changed or is_document_changed:
        rules.require_unique_tax_code(member)
        member.save()
        notify_other_sessions(session, EventType.MEMBERS_CHANGED)
    return member


@transaction.atomic
def delete_member(*, session: Session, member_id: UUID) -> None:
    member = lock_business(session).members.filter(pk=member_id).first()
    if member is None:
        raise build_not_found_error(member_id)
    if member.status == MemberStatus.DELETED:
        return

    Document.objects.filter(member=member).delete()
    Consent.objects.filter(member=member).delete()
    assign_fields(member, {**ERASED_PERSON_FIELDS, "status": MemberStatus.DELETED})
    member.save()
    notify_other_sessions(session, EventType.MEMBERS_CHANGED, EventType.ENTITLEMENT_CHANGED)


def record_verification(*, session: Session, document: Document, kind: VerificationKind) -> None:
    """Charge for `document`, or raise `trial_ended`, which rolls the transaction back."""
    spent_trial = charge_verification(business=document.business, device_id=session.device_id)
    Verification.objects.create(
        business=document.business, member=document.member, kind=kind, spent_trial=spent_trial
    )
    notify_other_sessions(session, EventType.MEMBERS_CHANGED, EventType.ENTITLEMENT_CHANGED)


def correct_document(member: Member, fields: Fields) -> bool:
    """Apply `fields` to the member's current document. Return whether a value changed."""
    document = member.current_document
    if fields["id"] != document.pk:
        raise ApiError(
            ErrorCode.DOCUMENT_NOT_CURRENT,
            f"document.id is {fields['id']}; the current document is {document.pk}.",
        )
    if not assign_fields(document, fields):
        return False
    rules.require_unique_document(document)
    document.edited_at = timezone.now()
    document.save()
    return True


def assign_fields(instance: models.Model, fields: Fields) -> bool:
    """Set `fields` on `instance` without saving it. Return whether a value changed."""
    changes = {name: value for name, value in fields.items() if getattr(instance, name) != value}
    for name, value in changes.items():
        setattr(instance, name, value)
    return bool(changes)
