from typing import Any
from uuid import UUID

from django.db import models


class ErrorCode(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    INVALID_RECEIPT = "invalid_receipt"
    INVALID_SESSION = "invalid_session"
    INVALID_SIGN_IN_CODE = "invalid_sign_in_code"
    TRIAL_ENDED = "trial_ended"
    NOT_FOUND = "not_found"
    BUSINESS_NOT_FOUND = "business_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_ACCEPTABLE = "not_acceptable"
    DOCUMENT_NOT_CURRENT = "document_not_current"
    DOCUMENT_ON_FILE = "document_on_file"
    DUPLICATE_MEMBER = "duplicate_member"
    EARLIER_EXPIRY = "earlier_expiry"
    ID_CONFLICT = "id_conflict"
    MEMBER_CAP_REACHED = "member_cap_reached"
    MEMBER_DELETED = "member_deleted"
    NO_ACTIVE_PLAN = "no_active_plan"
    RECEIPT_IN_USE = "receipt_in_use"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


HTTP_STATUS_BY_CODE = {
    ErrorCode.VALIDATION_ERROR: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.INVALID_SESSION: 401,
    ErrorCode.INVALID_SIGN_IN_CODE: 401,
    ErrorCode.TRIAL_ENDED: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.BUSINESS_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.NOT_ACCEPTABLE: 406,
    ErrorCode.DOCUMENT_NOT_CURRENT: 409,
    ErrorCode.DOCUMENT_ON_FILE: 409,
    ErrorCode.DUPLICATE_MEMBER: 409,
    ErrorCode.EARLIER_EXPIRY: 409,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.MEMBER_CAP_REACHED: 409,
    ErrorCode.MEMBER_DELETED: 409,
    ErrorCode.NO_ACTIVE_PLAN: 409,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.THROTTLED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """A refused request. `detail` is for developers and must not contain personal data."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        fields: dict[str, list[str]] | None = None,
        member_id: UUID | None = None,
    ) -> None:
        super().__init__(detail)
        self.status_code = HTTP_STATUS_BY_CODE[code]
        self.body: dict[str, Any] = {"code": code, "detail": detail}
        if fields is not None:
            self.body["fields"] = fields
        if member_id is not None:
            self.body["memberId"] = member_id
