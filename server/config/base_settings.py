"""Settings that are the same in every environment."""

from datetime import timedelta
from typing import Any

from celery.schedules import crontab

DEBUG = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "businesses",
    "billing",
    "members",
]

MIDDLEWARE = [
    "common.middleware.log_requests",
    "common.middleware.disable_caching",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

TIME_ZONE = "Europe/Rome"
USE_I18N = False

SESSION_LIFETIME = timedelta(days=90)
UNUSED_ACCOUNT_LIFETIME = timedelta(days=30)

# Not a secret, and independent of SECRET_KEY. Changing it invalidates every sign-in code.
SIGN_IN_CODE_SALT = "iscrivo"

PURCHASE_VERIFIER = "billing.verifiers.RejectingPurchaseVerifier"

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    # uvicorn resolves X-Forwarded-For into REMOTE_ADDR, and only for FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
    # A validation message can quote a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": SESSION_LIFETIME,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Iscrivo API",
    "DESCRIPTION": "The member register behind the Iscrivo app.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "BusinessType": "businesses.models.BusinessType",
        "CheckCode": "members.models.CheckCode",
        "CheckResult": "members.models.CheckResult",
        "DocumentType": "members.models.DocumentType",
        "EntitlementStatus": "billing.models.EntitlementStatus",
        "ErrorCode": "common.errors.ErrorCode",
        "MemberStatus": "members.models.MemberStatus",
        "Plan": "billing.models.Plan",
        "ProductId": "billing.models.PAID_PLAN_CHOICES",
        "Sex": "members.models.Sex",
    },
}

CELERY_TIMEZONE = TIME_ZONE
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "purge-expired-records": {
        "task": "accounts.tasks.purge_expired_records",
        "schedule": crontab(hour=4, minute=0),
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "common.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "filters": {"handshake": {"()": "common.log_redaction.HandshakeFilter"}},
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "formatter": "default",
            "stream": "ext://sys.stdout",
        },
    },
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        "django": {"handlers": [], "propagate": True},
        "uvicorn": {"handlers": [], "propagate": True},
        # These three quote the request's URL, which can hold a search term.
        "django.request": {"level": "ERROR"},
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn.error": {"filters": ["handshake"]},
    },
}
