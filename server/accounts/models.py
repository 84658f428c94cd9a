import uuid
from typing import Self

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

MAX_DEVICE_ID_LENGTH = 128


class User(AbstractBaseUser):
    """An anonymous account, whose only credential is its sign-in code."""

    USERNAME_FIELD = "id"

    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    sign_in_code_hash = models.CharField(max_length=64, unique=True)
    replacement_code_hash = models.CharField(max_length=64, unique=True, null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)


class SessionQuerySet(models.QuerySet["Session"]):
    def filter_active(self) -> Self:
        return self.filter(expires_at__gt=timezone.now())


class Session(models.Model):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    device_id = models.CharField(max_length=MAX_DEVICE_ID_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()

    objects = SessionQuerySet.as_manager()
