from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from businesses.models import Business
from common.errors import ApiError, ErrorCode
from members.models import Document, Member, MemberStatus
from members.normalization import fold_name, normalize_identifier

MIN_QUERY_LENGTH = 2


def count_members(business: Business) -> int:
    return select_members(business).count()


def list_members(business: Business) -> list[Member]:
    return fetch_members(select_members(business))


def search_members(*, business: Business, query: str) -> list[Member]:
    surname_prefix = fold_name(query)
    if len(surname_prefix) < MIN_QUERY_LENGTH:
        return []
    identifier = normalize_identifier(query)
    return fetch_members(
        select_members(business).filter(
            Q(normalized_surname__startswith=surname_prefix)
            | Q(tax_code=identifier)
            | Q(pk__in=business.documents.filter(number=identifier).values("member_id"))
        )
    )


def group_members_by_expiry(business: Business) -> dict[str, list[Member]]:
    """Return the `expired` and the `expiring` members, each by ascending expiry date."""
    today = timezone.localdate()
    members = fetch_members(
        select_members(business).filter(
            documents__business=business,
            documents__current=True,
            documents__expiry_date__lte=today + timedelta(days=business.warn_days),
        )
    )
    members.sort(key=lambda member: member.current_document.expiry_date)
    return {
        "expired": [member for member in members if member.current_document.expiry_date < today],
        "expiring": [member for member in members if member.current_document.expiry_date >= today],
    }


def get_member(*, business: Business, member_id: UUID) -> Member:
    """Return a confirmed member, with the signature loaded."""
    members = fetch_members(select_members(business).defer(None).filter(pk=member_id))
    if not members:
        raise build_not_found_error(member_id)
    return members[0]


def build_not_found_error(member_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"The business has no member with id {member_id}.")


def select_members(business: Business) -> QuerySet[Member]:
    return (
        Member.objects.filter(business=business, status=MemberStatus.CONFIRMED)
        .select_related("consent")
        .defer("consent__signature_png")
        .order_by("normalized_surname", "given_names", "id")
    )


def fetch_members(members: QuerySet[Member]) -> list[Member]:
    """Evaluate `members` with their `document_history`, in two queries."""
    rows = list(members)
    histories = defaultdict(list)
    for document in Document.objects.filter(member__in=members).order_by(
        "-current", "-verified_at"
    ):
        histories[document.member_id].append(document)
    for member in rows:
        member.document_history = histories[member.pk]
    # A member deleted between the two queries has no documents.
    return [member for member in rows if member.document_history]
