from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session
from businesses import services
from businesses.serializers import (
    BusinessInputSerializer,
    BusinessSerializer,
    PrivacyNoticeSerializer,
)
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, BUSINESS_ERRORS, describe_errors
from common.serializers import validate_input


class BusinessView(APIView):
    @extend_schema(
        operation_id="getBusiness",
        responses={200: BusinessSerializer, **describe_errors(*BUSINESS_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the account's business."""
        return Response(BusinessSerializer(services.get_business(get_session(request))).data)

    @extend_schema(
        operation_id="saveBusiness",
        request=BusinessInputSerializer,
        responses={
            200: BusinessSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_SESSION),
        },
    )
    def put(self, request: Request) -> Response:
        """Create the business and start its trial, or update it."""
        fields = validate_input(BusinessInputSerializer, request.data)
        business = services.save_business(session=get_session(request), **fields)
        return Response(BusinessSerializer(business).data)

    @extend_schema(
        operation_id="deleteBusiness", responses={204: None, **describe_errors(*BUSINESS_ERRORS)}
    )
    def delete(self, request: Request) -> Response:
        """Delete the business, its register and the account."""
        services.delete_business(get_session(request))
        return Response(status=204)


class PrivacyNoticeView(APIView):
    @extend_schema(
        operation_id="getPrivacyNotice",
        responses={
            200: PrivacyNoticeSerializer,
            **describe_errors(*BUSINESS_ERRORS, ErrorCode.NOT_FOUND),
        },
    )
    def get(self, request: Request, version: int) -> Response:
        """Return the text of one version of the privacy notice."""
        business = services.get_business(get_session(request))
        notice = services.get_privacy_notice(business=business, version=version)
        return Response(PrivacyNoticeSerializer(notice).data)
