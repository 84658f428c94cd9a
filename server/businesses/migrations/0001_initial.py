import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Business",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=100)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("gym", "Gym"),
                            ("dance_school", "Dance School"),
                            ("association", "Association"),
                            ("sports_club", "Sports Club"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                    ),
                ),
                ("privacy_notice_text", models.TextField()),
                ("privacy_notice_version", models.PositiveIntegerField()),
                ("warn_days", models.PositiveSmallIntegerField(default=30)),
                ("trial_started_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("verifications_used", models.PositiveSmallIntegerField(default=0)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "owner",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="business",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PrivacyNotice",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("version", models.PositiveIntegerField()),
                ("text", models.TextField()),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="privacy_notices",
                        to="businesses.business",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="business",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("type__in", ["gym", "dance_school", "association", "sports_club", "other"])
                ),
                name="business_type_is_known",
            ),
        ),
        migrations.AddConstraint(
            model_name="business",
            constraint=models.CheckConstraint(
                condition=models.Q(("warn_days__range", (7, 90))),
                name="business_warn_days_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="business",
            constraint=models.CheckConstraint(
                condition=models.Q(("verifications_used__lte", 10)),
                name="business_verifications_within_limit",
            ),
        ),
        migrations.AddConstraint(
            model_name="privacynotice",
            constraint=models.UniqueConstraint(
                fields=("business", "version"), name="privacy_notice_version_is_unique"
            ),
        ),
    ]
