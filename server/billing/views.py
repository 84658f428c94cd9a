from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session
from billing import services
from billing.selectors import get_entitlement_summary
from billing.serializers import EntitlementSerializer, PurchaseSerializer
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, BUSINESS_ERRORS, describe_errors
from common.serializers import validate_input


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(*BUSINESS_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the plan, the trial counters and the member count, as this device sees them."""
        return build_entitlement_response(request)


class ClaimDeviceView(APIView):
    @extend_schema(
        operation_id="claimDevice",
        request=None,
        responses={
            200: EntitlementSerializer,
            **describe_errors(*BUSINESS_ERRORS, ErrorCode.NO_ACTIVE_PLAN),
        },
    )
    def post(self, request: Request) -> Response:
        """Move the plan to this device. Trial rules then apply to every other device."""
        services.claim_device(get_session(request))
        return build_entitlement_response(request)


class PurchaseView(APIView):
    @extend_schema(
        operation_id="recordPurchase",
        request=PurchaseSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(
                *BODY_ERRORS, *BUSINESS_ERRORS, ErrorCode.INVALID_RECEIPT, ErrorCode.RECEIPT_IN_USE
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Verify a receipt and record its state. This device takes the plan if none holds it."""
        purchase = validate_input(PurchaseSerializer, request.data)
        services.record_purchase(session=get_session(request), **purchase)
        return build_entitlement_response(request)


def build_entitlement_response(request: Request) -> Response:
    return Response(EntitlementSerializer(get_entitlement_summary(get_session(request))).data)
