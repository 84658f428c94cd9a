from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session
from businesses.services import get_business
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, BUSINESS_ERRORS, describe_errors
from common.serializers import validate_input
from members import selectors, services
from members.serializers.requests import (
    EnrolmentSerializer,
    MemberUpdateSerializer,
    RenewalSerializer,
    SearchSerializer,
)
from members.serializers.responses import ExpirySerializer, MemberDetailSerializer, MemberSerializer

MEMBER_ERRORS = (*BUSINESS_ERRORS, ErrorCode.NOT_FOUND)
VERIFICATION_ERRORS = (ErrorCode.TRIAL_ENDED, ErrorCode.DUPLICATE_MEMBER, ErrorCode.ID_CONFLICT)


class MemberListView(APIView):
    @extend_schema(
        operation_id="listMembers",
        parameters=[SearchSerializer],
        responses={
            200: MemberSerializer(many=True),
            **describe_errors(*BUSINESS_ERRORS, ErrorCode.VALIDATION_ERROR),
        },
    )
    def get(self, request: Request) -> Response:
        """Return the register sorted by surname, or the members that match `q`."""
        business = get_business(get_session(request))
        if query := validate_input(SearchSerializer, request.query_params).get("query"):
            members = selectors.search_members(business=business, query=query)
        else:
            members = selectors.list_members(business)
        return Response(MemberSerializer(members, many=True).data)

    @extend_schema(
        operation_id="enrolMember",
        request=EnrolmentSerializer,
        responses={
            200: MemberSerializer,
            201: MemberSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *BUSINESS_ERRORS,
                *VERIFICATION_ERRORS,
                ErrorCode.MEMBER_CAP_REACHED,
                ErrorCode.MEMBER_DELETED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Enrol a member. A repeat with the same ids returns 200 and spends nothing."""
        enrolment = validate_input(EnrolmentSerializer, request.data)
        member, is_created = services.enrol_member(session=get_session(request), **enrolment)
        return Response(MemberSerializer(member).data, status=201 if is_created else 200)


class MemberView(APIView):
    @extend_schema(
        operation_id="getMember",
        responses={200: MemberDetailSerializer, **describe_errors(*MEMBER_ERRORS)},
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Return a member with the signature."""
        member = selectors.get_member(business=get_business(get_session(request)), member_id=id)
        return Response(MemberDetailSerializer(member).data)

    @extend_schema(
        operation_id="updateMember",
        request=MemberUpdateSerializer,
        responses={
            200: MemberSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *MEMBER_ERRORS,
                ErrorCode.DUPLICATE_MEMBER,
                ErrorCode.DOCUMENT_NOT_CURRENT,
                ErrorCode.DOCUMENT_ON_FILE,
            ),
        },
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Correct the person's fields or the current document's. It spends nothing."""
        changes = validate_input(MemberUpdateSerializer, request.data)
        member = services.update_member(session=get_session(request), member_id=id, **changes)
        return Response(MemberSerializer(member).data)

    @extend_schema(
        operation_id="deleteMember", responses={204: None, **describe_errors(*MEMBER_ERRORS)}
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Erase a member's personal data, documents and consent. A repeat also returns 204."""
        services.delete_member(session=get_session(request), member_id=id)
        return Response(status=204)


class RenewalView(APIView):
    @extend_schema(
        operation_id="renewMember",
        request=RenewalSerializer,
        responses={
            200: MemberSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *MEMBER_ERRORS,
                *VERIFICATION_ERRORS,
                ErrorCode.DOCUMENT_ON_FILE,
                ErrorCode.EARLIER_EXPIRY,
            ),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Add a current document. A repeat with the same `document.id` spends nothing."""
        renewal = validate_input(RenewalSerializer, request.data)
        member = services.renew_member(session=get_session(request), member_id=id, **renewal)
        return Response(MemberSerializer(member).data)


class ExpiryView(APIView):
    @extend_schema(
        operation_id="getExpiry",
        responses={200: ExpirySerializer, **describe_errors(*BUSINESS_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the members whose current document has expired or expires within `warnDays`."""
        groups = selectors.group_members_by_expiry(get_business(get_session(request)))
        return Response(ExpirySerializer(groups).data)
