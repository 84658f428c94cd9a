from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import Session, User
from accounts.sign_in_codes import generate_sign_in_code, hash_sign_in_code
from common.errors import ApiError, ErrorCode
from events.publisher import EventType, publish_events


@transaction.atomic
def create_account(*, device_id: str) -> tuple[Session, str]:
    """Return the new account's first session and its sign-in code."""
    sign_in_code = generate_sign_in_code()
    user = User.objects.create(sign_in_code_hash=hash_sign_in_code(sign_in_code))
    return create_session(user=user, device_id=device_id), sign_in_code


@transaction.atomic
def sign_in_with_code(*, device_id: str, sign_in_code: str) -> Session:
    code_hash = hash_sign_in_code(sign_in_code)
    # The row lock keeps a sign-in with the old code from outliving a concurrent replacement.
    user = (
        User.objects.select_for_update()
        .filter(Q(sign_in_code_hash=code_hash) | Q(replacement_code_hash=code_hash))
        .first()
    )
    if user is None:
        raise ApiError(ErrorCode.INVALID_SIGN_IN_CODE, "signInCode matches no account.")
    if code_hash == user.replacement_code_hash:
        activate_code(user=user, code_hash=code_hash)
    return create_session(user=user, device_id=device_id)


def create_session(*, user: User, device_id: str) -> Session:
    expires_at = timezone.now() + settings.SESSION_LIFETIME
    return Session.objects.create(user=user, device_id=device_id, expires_at=expires_at)


@transaction.atomic
def end_session(session: Session) -> None:
    notify_other_sessions(session, EventType.SESSION_ENDED)
    session.delete()


@transaction.atomic
def issue_replacement_code(session: Session) -> str:
    """Return a code that takes effect at its first sign-in, so a lost response is harmless."""
    sign_in_code = generate_sign_in_code()
    user = lock_user(session)
    user.replacement_code_hash = hash_sign_in_code(sign_in_code)
    user.save(update_fields=["replacement_code_hash"])
    return sign_in_code


@transaction.atomic
def reset_sign_in_code(user_id: UUID) -> str:
    """Return a code that takes effect immediately."""
    sign_in_code = generate_sign_in_code()
    user = User.objects.select_for_update().get(pk=user_id)
    activate_code(user=user, code_hash=hash_sign_in_code(sign_in_code))
    return sign_in_code


def activate_code(*, user: User, code_hash: str) -> None:
    """Make `code_hash` the only credential of the locked `user`, and end every session."""
    user.sign_in_code_hash = code_hash
    user.replacement_code_hash = None
    user.save(update_fields=["sign_in_code_hash", "replacement_code_hash"])
    user.sessions.all().delete()
    publish_events(EventType.SESSION_ENDED, user_id=user.pk)


def lock_user(session: Session) -> User:
    """Lock the User row until the transaction ends. Take this lock before the Business lock."""
    user = User.objects.select_for_update().filter(pk=session.user_id).first()
    if user is None or not is_session_active(session):
        raise ApiError(ErrorCode.INVALID_SESSION, "The session ended during the request.")
    return user


def is_session_active(session: Session) -> bool:
    return Session.objects.filter_active().filter(pk=session.pk).exists()


def notify_other_sessions(session: Session, *event_types: EventType) -> None:
    publish_events(*event_types, user_id=session.user_id, origin_session_id=session.pk)
