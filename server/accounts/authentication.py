from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User
from accounts.tokens import authenticate_token


class SessionTokenAuthentication(BaseAuthentication):
    """Checks the Bearer token's session on every request, and sets it as `request.auth`."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, raw_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = authenticate_token(AccessToken, raw_token.strip())
        return session.user, session


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = SessionTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_session(request: Request) -> Session:
    return cast(Session, request.auth)
