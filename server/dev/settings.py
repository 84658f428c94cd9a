"""Development settings: no secrets, Redis or TLS are needed. Serve them with one worker."""

from config import base_settings
from config.base_settings import *
from config.environment import build_database_settings, env

SECRET_KEY = "development-only-key-that-signs-no-production-token"
ALLOWED_HOSTS = ["*"]

DATABASE_URL = env.str("DATABASE_URL", default="") or "postgresql://localhost/iscrivo"
DATABASES = {"default": build_database_settings(DATABASE_URL)}

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

# Codes hashed with this salt, the demo register's included, match nothing in production.
SIGN_IN_CODE_SALT = "iscrivo-development"

PURCHASE_VERIFIER = "dev.purchase_verifier.FakePurchaseVerifier"

THROTTLE_RATES = {"account_creation": "10000/minute", "sign_in_code": "10000/minute"}

# The browser preview is served from another port. The phone app needs no CORS.
INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]

# The standard formatter keeps exception messages, which production omits.
LOGGING = {
    **base_settings.LOGGING,
    "formatters": {"default": {"format": "%(levelname)s %(message)s"}},
}
