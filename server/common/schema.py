"""Describes error responses in the OpenAPI file."""

from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse, inline_serializer
from rest_framework import serializers

from common.errors import HTTP_STATUS_BY_CODE, ErrorCode

BODY_ERRORS = (
    ErrorCode.VALIDATION_ERROR,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)
BUSINESS_ERRORS = (ErrorCode.INVALID_SESSION, ErrorCode.BUSINESS_NOT_FOUND)

error_serializer = inline_serializer(
    "Error",
    {
        "code": serializers.ChoiceField(ErrorCode.choices),
        "detail": serializers.CharField(help_text="For developers. Clients translate `code`."),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="With `validation_error`: messages by dotted field path.",
        ),
        "memberId": serializers.UUIDField(
            required=False, help_text="With `duplicate_member`: the existing member."
        ),
    },
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return responses by HTTP status for `codes` and for the failures that any route can have."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.SERVER_ERROR, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[HTTP_STATUS_BY_CODE[code]].append(f"`{code}`")
    return {
        status: OpenApiResponse(error_serializer, description=", ".join(status_codes))
        for status, status_codes in sorted(codes_by_status.items())
    }
