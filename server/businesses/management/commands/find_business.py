from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from businesses.models import Business


class Command(BaseCommand):
    help = "Print the id, setup date and name of each business whose name contains the text."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", nargs="+")

    def handle(self, *args: Any, **options: Any) -> None:
        name = " ".join(options["name"]).strip()
        businesses = Business.objects.filter(name__icontains=name).order_by("name", "created_at")
        if not businesses:
            raise CommandError(f"No business name contains {name!r}.")
        for business in businesses:
            setup_date = timezone.localdate(business.created_at)
            # repr escapes control characters, which a terminal would interpret.
            self.stdout.write(f"{business.pk}  {setup_date}  {business.name!r}")
