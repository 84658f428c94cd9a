from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string


class BillingConfig(AppConfig):
    name = "billing"

    def ready(self) -> None:
        """Fail at start-up rather than at a customer's first purchase."""
        try:
            import_string(settings.PURCHASE_VERIFIER)
        except ImportError as error:
            raise ImproperlyConfigured(
                f"PURCHASE_VERIFIER is {settings.PURCHASE_VERIFIER!r}, which cannot be imported."
            ) from error
