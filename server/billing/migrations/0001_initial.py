import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("businesses", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Entitlement",
            fields=[
                (
                    "business",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="entitlement",
                        serialize=False,
                        to="businesses.business",
                    ),
                ),
                (
                    "plan",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("starter_monthly", "Starter Monthly"),
                            ("starter_yearly", "Starter Yearly"),
                        ],
                        default="none",
                        max_length=20,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("grace", "Grace"), ("expired", "Expired")],
                        default="expired",
                        max_length=20,
                    ),
                ),
                ("expires_at", models.DateTimeField(null=True)),
                ("active_device_id", models.CharField(blank=True, max_length=128)),
                ("device_claimed_at", models.DateTimeField(null=True)),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("plan", "none"), ("expires_at__isnull", False), _connector="OR"
                        ),
                        name="entitlement_paid_plan_has_expiry",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Subscription",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "source",
                    models.CharField(
                        choices=[("store", "Store"), ("invoice", "Invoice")], max_length=20
                    ),
                ),
                ("reference", models.TextField()),
                (
                    "plan",
                    models.CharField(
                        choices=[
                            ("starter_monthly", "Starter Monthly"),
                            ("starter_yearly", "Starter Yearly"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("grace", "Grace"), ("expired", "Expired")],
                        max_length=20,
                    ),
                ),
                ("expires_at", models.DateTimeField()),
                (
                    "business",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="subscriptions",
                        to="businesses.business",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("source", "reference"), name="subscription_has_one_business"
                    )
                ],
            },
        ),
    ]
