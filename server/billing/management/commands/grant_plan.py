from argparse import ArgumentTypeError
from datetime import date, datetime, time
from typing import Any

from django.core.management.base import CommandParser
from django.utils import timezone

from billing.models import PAID_PLAN_CHOICES, Plan
from billing.services import grant_plan
from businesses.management.base import BusinessCommand


class Command(BusinessCommand):
    help = "Grant a plan paid by invoice. It replaces the previous grant; a past date revokes it."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("plan", choices=dict(PAID_PLAN_CHOICES))
        parser.add_argument("last_day", type=parse_iso_date, help="YYYY-MM-DD, in Europe/Rome")

    def handle(self, *args: Any, **options: Any) -> None:
        business = self.get_business(options["business_id"])
        entitlement = grant_plan(
            business_id=business.pk,
            plan=Plan(options["plan"]),
            expires_at=timezone.make_aware(datetime.combine(options["last_day"], time.max)),
        )
        self.stdout.write(
            f"{business.name!r}: {entitlement.plan}, {entitlement.current_status}, "
            f"last day {timezone.localdate(entitlement.expires_at)}"
        )


def parse_iso_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError as error:
        raise ArgumentTypeError(f"{text!r} is not a date in the form YYYY-MM-DD") from error
