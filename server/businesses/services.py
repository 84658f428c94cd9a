from django.db import transaction
from django.db.models import QuerySet

from accounts.models import Session
from accounts.services import lock_user, notify_other_sessions
from businesses.models import Business, PrivacyNotice
from common.errors import ApiError, ErrorCode
from events.publisher import EventType


def get_business(session: Session) -> Business:
    return get_owned_business(Business.objects.all(), session)


def lock_business(session: Session) -> Business:
    """Lock the Business row until the transaction ends.

    Every write to a business's data takes this lock first, so the writes run one at a time.
    """
    return get_owned_business(Business.objects.select_for_update(), session)


def get_owned_business(businesses: QuerySet[Business], session: Session) -> Business:
    try:
        return businesses.get(owner_id=session.user_id)
    except Business.DoesNotExist as error:
        raise ApiError(
            ErrorCode.BUSINESS_NOT_FOUND, "The account has no business; call PUT /business."
        ) from error


def get_privacy_notice(*, business: Business, version: int) -> PrivacyNotice:
    notice = business.privacy_notices.filter(version=version).first()
    if notice is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No privacy notice has version {version}.")
    return notice


@transaction.atomic
def save_business(
    *,
    session: Session,
    name: str,
    type: str,
    privacy_notice_text: str,
    warn_days: int | None = None,
) -> Business:
    """Create the business, which starts its trial, or update it."""
    # Before setup there is no Business row to lock, so the User row serializes its creation.
    owner = lock_user(session)
    business = Business.objects.select_for_update().filter(owner=owner).first()
    if business is None:
        business = Business(owner=owner, privacy_notice_version=0)

    has_new_notice = privacy_notice_text != business.privacy_notice_text
    if has_new_notice:
        business.privacy_notice_text = privacy_notice_text
        business.privacy_notice_version += 1
    business.name = name
    business.type = type
    if warn_days is not None:
        business.warn_days = warn_days
    business.save()

    if has_new_notice:
        business.privacy_notices.create(
            version=business.privacy_notice_version, text=privacy_notice_text
        )
    notify_other_sessions(session, EventType.BUSINESS_CHANGED)
    return business


@transaction.atomic
def delete_business(session: Session) -> None:
    """Delete the account, which cascades to its sessions, its business and all their data."""
    owner = lock_user(session)
    lock_business(session)
    notify_other_sessions(session, EventType.SESSION_ENDED)
    owner.delete()
