"""Production settings, which are the default. docs/deployment.md lists the variables."""

from config import base_settings
from config.base_settings import *
from config.environment import (
    build_database_settings,
    env,
    get_rate_variable,
    get_required_variable,
)

SECRET_KEY = get_required_variable("SECRET_KEY", min_length=50)
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}
REDIS_URL = get_required_variable("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="iscrivo")

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    },
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5 s blocking read, or idle sockets drop.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15}],
            "prefix": f"{REDIS_KEY_PREFIX}:events",
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:jobs:"}

PURCHASE_VERIFIER = env.str("PURCHASE_VERIFIER", default=base_settings.PURCHASE_VERIFIER)

THROTTLE_RATES = {
    "account_creation": get_rate_variable("ACCOUNT_CREATION_RATE", default="10/hour"),
    "sign_in_code": get_rate_variable("SIGN_IN_CODE_RATE", default="30/hour"),
}

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
