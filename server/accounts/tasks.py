import logging

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import Session, User

logger = logging.getLogger(__name__)


@shared_task
def purge_expired_records() -> None:
    session_count, _ = Session.objects.filter(expires_at__lte=timezone.now()).delete()
    account_count = delete_unused_accounts()
    logger.info("Purged session_count=%d account_count=%d", session_count, account_count)


@transaction.atomic
def delete_unused_accounts() -> int:
    unused_accounts = User.objects.filter(
        business__isnull=True, created_at__lt=timezone.now() - settings.UNUSED_ACCOUNT_LIFETIME
    )
    # Setup takes the same lock, so the second filter excludes an account set up concurrently.
    locked_ids = list(unused_accounts.select_for_update(of=["self"]).values_list("pk", flat=True))
    _, row_counts = unused_accounts.filter(pk__in=locked_ids).delete()
    return row_counts.get(User._meta.label, 0)
