from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from accounts.models import Session
from common.errors import ApiError, ErrorCode

SESSION_ID_CLAIM = "sid"


def issue_token(token_class: type[Token], session: Session) -> str:
    token = token_class()
    token[SESSION_ID_CLAIM] = str(session.pk)
    return str(token)


def authenticate_token(token_class: type[Token], raw_token: str) -> Session:
    """Return the active session that `raw_token` names, or raise `invalid_session`."""
    try:
        # simplejwt annotates the encoded token as Token.
        session_id = token_class(raw_token)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
        return Session.objects.filter_active().select_related("user").get(pk=session_id)
    except (TokenError, KeyError, UnicodeError, Session.DoesNotExist) as error:
        raise ApiError(
            ErrorCode.INVALID_SESSION,
            f"The {token_class.token_type} token is malformed, expired or revoked.",
        ) from error
