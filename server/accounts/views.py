from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts import services
from accounts.authentication import get_session
from accounts.serializers import (
    RefreshResultSerializer,
    RefreshSerializer,
    SignInCodeSerializer,
    SignInResultSerializer,
    SignInSerializer,
)
from accounts.throttles import AccountCreationThrottle, SignInCodeThrottle
from accounts.tokens import authenticate_token, issue_token
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, describe_errors
from common.serializers import validate_input
from common.views import PublicView


class SignInView(PublicView):
    def get_throttles(self) -> list[BaseThrottle]:
        has_code = isinstance(self.request.data, dict) and "signInCode" in self.request.data
        return [SignInCodeThrottle() if has_code else AccountCreationThrottle()]

    @extend_schema(
        operation_id="signIn",
        request=SignInSerializer,
        responses={
            200: SignInResultSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_SIGN_IN_CODE, ErrorCode.THROTTLED),
        },
    )
    def post(self, request: Request) -> Response:
        """Start a session with `signInCode`, or create an account if it is omitted."""
        credentials = validate_input(SignInSerializer, request.data)
        result = {}
        if "sign_in_code" in credentials:
            session = services.sign_in_with_code(**credentials)
        else:
            session, result["signInCode"] = services.create_account(**credentials)
        result["accessToken"] = issue_token(AccessToken, session)
        result["refreshToken"] = issue_token(RefreshToken, session)
        return Response(SignInResultSerializer(result).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshSerializer,
        responses={
            200: RefreshResultSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_SESSION),
        },
    )
    def post(self, request: Request) -> Response:
        """Issue an access token. The refresh token stays valid, so a retry is safe."""
        refresh_token = validate_input(RefreshSerializer, request.data)["refresh_token"]
        session = authenticate_token(RefreshToken, refresh_token)
        result = {"accessToken": issue_token(AccessToken, session)}
        return Response(RefreshResultSerializer(result).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="signOut",
        request=None,
        responses={204: None, **describe_errors(ErrorCode.INVALID_SESSION)},
    )
    def post(self, request: Request) -> Response:
        """End this session."""
        services.end_session(get_session(request))
        return Response(status=204)


class SignInCodeView(APIView):
    @extend_schema(
        operation_id="issueReplacementCode",
        request=None,
        responses={200: SignInCodeSerializer, **describe_errors(ErrorCode.INVALID_SESSION)},
    )
    def post(self, request: Request) -> Response:
        """Issue a replacement code. Its first sign-in ends the old code and all other sessions."""
        sign_in_code = services.issue_replacement_code(get_session(request))
        return Response(SignInCodeSerializer({"signInCode": sign_in_code}).data)
