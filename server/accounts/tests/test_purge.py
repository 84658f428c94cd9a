from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Session, User
from accounts.tasks import purge_expired_records
from config.celery import app


def test_purge_deletes_only_expired_sessions(api_client, second_device_client):
    Session.objects.filter(device_id="first-device").update(expires_at=timezone.now())

    purge_expired_records()

    assert Session.objects.get().device_id == "second-device"


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_account_without_business_is_kept_30_days(new_account_client, age_days, expected_count):
    User.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    purge_expired_records()

    assert User.objects.count() == expected_count


def test_purge_keeps_an_old_account_with_a_business(business, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=1000))

    purge_expired_records()

    assert User.objects.get().business == business


def test_beat_schedules_the_purge():
    scheduled_tasks = [entry["task"] for entry in app.conf.beat_schedule.values()]

    assert scheduled_tasks == [purge_expired_records.name]
