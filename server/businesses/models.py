import uuid
from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User

MAX_BUSINESS_NAME_LENGTH = 100
MIN_WARN_DAYS = 7
MAX_WARN_DAYS = 90
TRIAL_VERIFICATION_LIMIT = 10
TRIAL_DURATION = timedelta(days=30)


class BusinessType(models.TextChoices):
    GYM = "gym"
    DANCE_SCHOOL = "dance_school"
    ASSOCIATION = "association"
    SPORTS_CLUB = "sports_club"
    OTHER = "other"


class Business(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.OneToOneField(User, on_delete=models.CASCADE, related_name="business")
    name = models.CharField(max_length=MAX_BUSINESS_NAME_LENGTH)
    type = models.CharField(max_length=20, choices=BusinessType)
    privacy_notice_text = models.TextField()
    privacy_notice_version = models.PositiveIntegerField()
    warn_days = models.PositiveSmallIntegerField(default=30)
    trial_started_at = models.DateTimeField(default=timezone.now)
    verifications_used = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="business_type_is_known", condition=Q(type__in=BusinessType.values)
            ),
            models.CheckConstraint(
                name="business_warn_days_in_range",
                condition=Q(warn_days__range=(MIN_WARN_DAYS, MAX_WARN_DAYS)),
            ),
            models.CheckConstraint(
                name="business_verifications_within_limit",
                condition=Q(verifications_used__lte=TRIAL_VERIFICATION_LIMIT),
            ),
        ]

    @property
    def trial_ends_at(self) -> datetime:
        return self.trial_started_at + TRIAL_DURATION

    @property
    def verifications_left(self) -> int:
        return TRIAL_VERIFICATION_LIMIT - self.verifications_used


class PrivacyNotice(models.Model):
    """The immutable text of one notice version, the current one included."""

    business = models.ForeignKey(
        Business, on_delete=models.CASCADE, related_name="privacy_notices", db_index=False
    )
    version = models.PositiveIntegerField()
    text = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="privacy_notice_version_is_unique", fields=["business", "version"]
            ),
        ]
