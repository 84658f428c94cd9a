import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("businesses", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Member",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("surname", models.CharField(max_length=100)),
                ("normalized_surname", models.TextField()),
                ("given_names", models.CharField(blank=True, max_length=100)),
                ("birth_date", models.DateField(null=True)),
                ("birth_place", models.CharField(blank=True, max_length=100)),
                (
                    "sex",
                    models.CharField(
                        choices=[("M", "Male"), ("F", "Female"), ("X", "Unspecified")], max_length=1
                    ),
                ),
                ("tax_code", models.CharField(max_length=32, null=True)),
                ("nationality", models.CharField(max_length=3)),
                ("guardian_name", models.CharField(blank=True, max_length=100)),
                (
                    "status",
                    models.CharField(
                        choices=[("confirmed", "Confirmed"), ("deleted", "Deleted")],
                        default="confirmed",
                        max_length=20,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="members",
                        to="businesses.business",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Document",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                (
                    "type",
                    models.CharField(
                        choices=[("id_card", "Id Card"), ("passport", "Passport")], max_length=20
                    ),
                ),
                ("number", models.CharField(max_length=32)),
                ("issuing_country", models.CharField(max_length=3)),
                ("issue_date", models.DateField(null=True)),
                ("expiry_date", models.DateField()),
                ("current", models.BooleanField(default=True)),
                ("checks", models.JSONField()),
                ("overridden_flags", models.BooleanField()),
                ("verified_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("edited_at", models.DateTimeField(null=True)),
                (
                    "business",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="documents",
                        to="businesses.business",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="documents",
                        to="members.member",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Consent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("notice_version", models.PositiveIntegerField()),
                ("acknowledged_at", models.DateTimeField()),
                ("signature_png", models.BinaryField(null=True)),
                (
                    "has_signature",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Q(("signature_png__isnull", False)),
                        output_field=models.BooleanField(),
                    ),
                ),
                (
                    "member",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="consent",
                        to="members.member",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Verification",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "kind",
                    models.CharField(
                        choices=[("enrol", "Enrol"), ("renew", "Renew")], max_length=20
                    ),
                ),
                ("spent_trial", models.BooleanField()),
                ("at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="verifications",
                        to="businesses.business",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="verifications",
                        to="members.member",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="member",
            constraint=models.UniqueConstraint(
                fields=("business", "tax_code"), name="member_tax_code_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="member",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("birth_date__isnull", False),
                        ("sex__in", ["M", "F", "X"]),
                        ("status", "confirmed"),
                        models.Q(("surname", ""), _negated=True),
                        models.Q(("nationality", ""), _negated=True),
                    ),
                    models.Q(
                        ("birth_date", None),
                        ("birth_place", ""),
                        ("given_names", ""),
                        ("guardian_name", ""),
                        ("nationality", ""),
                        ("normalized_surname", ""),
                        ("sex", ""),
                        ("status", "deleted"),
                        ("surname", ""),
                        ("tax_code", None),
                    ),
                    _connector="OR",
                ),
                name="member_is_complete_or_erased",
            ),
        ),
        migrations.AddConstraint(
            model_name="document",
            constraint=models.UniqueConstraint(
                fields=("business", "number", "issuing_country"), name="document_number_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="document",
            constraint=models.UniqueConstraint(
                condition=models.Q(("current", True)),
                fields=("member",),
                name="document_one_current_per_member",
            ),
        ),
        migrations.AddConstraint(
            model_name="document",
            constraint=models.CheckConstraint(
                condition=models.Q(("type__in", ["id_card", "passport"])),
                name="document_type_is_known",
            ),
        ),
    ]
