"""Turns every failure, inside or outside a view, into the API's JSON error."""

import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions
from rest_framework.settings import api_settings

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected exception, which Django logs and passes to handler500."""
    error = convert_exception(exception)
    if error is None:
        return None
    if error.status_code >= 500:
        logger.error("A service that the API depends on failed.", exc_info=exception)

    response = build_error_response(error)
    if retry_after_seconds := getattr(exception, "wait", None):
        response["Retry-After"] = retry_after_seconds
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = f"The request was refused with {type(exception).__name__}."
    return build_error_response(ApiError(ErrorCode.VALIDATION_ERROR, detail))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    detail = "No route matches the path. Routes have no trailing slash, and ids are UUIDs."
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, detail))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR, "An unexpected error occurred."))


def build_error_response(error: ApiError) -> JsonResponse:
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else {}
    return JsonResponse(error.body, status=error.status_code, headers=headers)


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            fields = flatten_field_errors(exception.detail)
            detail = f"Invalid fields: {', '.join(fields)}."
            return ApiError(ErrorCode.VALIDATION_ERROR, detail, fields=fields)
        case exceptions.ParseError():
            return ApiError(ErrorCode.VALIDATION_ERROR, str(exception))
        case exceptions.NotAuthenticated():
            return ApiError(ErrorCode.INVALID_SESSION, "Authorization has no Bearer token.")
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception))
        case exceptions.NotAcceptable():
            return ApiError(ErrorCode.NOT_ACCEPTABLE, "Accept must allow application/json.")
        case exceptions.UnsupportedMediaType():
            detail = "Content-Type must be application/json."
            return ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, detail)
        case exceptions.Throttled():
            return ApiError(ErrorCode.THROTTLED, str(exception))
        case RequestDataTooBig():
            detail = f"The body exceeds the limit of {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
            return ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail)
        case OperationalError() | InterfaceError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        case RedisError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
        case _:
            return None


def flatten_field_errors(errors: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Key nested serializer errors by dotted path, such as `document.checks.0.code`."""
    if isinstance(errors, list) and all(isinstance(message, str) for message in errors):
        return {".".join(path) or "body": errors}

    fields: dict[str, list[str]] = {}
    for key, child_errors in errors.items() if isinstance(errors, dict) else enumerate(errors):
        child_path = path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key))
        fields |= flatten_field_errors(child_errors, child_path)
    return fields
