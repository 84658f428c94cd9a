from config import base_settings
from config.environment import build_database_settings
from dev import settings as dev_settings
from dev.settings import *

# Tests run the production middleware and log configuration.
MIDDLEWARE = base_settings.MIDDLEWARE
LOGGING = base_settings.LOGGING

REST_FRAMEWORK = {**base_settings.REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}

# Without the pool, each thread of a concurrency test has a connection of its own.
DATABASES = {"default": build_database_settings(dev_settings.DATABASE_URL)}
DATABASES["default"]["OPTIONS"]["pool"] = False
