from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from businesses.models import Business


class BusinessCommand(BaseCommand):
    """A support command whose first argument names a business."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("business_id", type=UUID, help="as printed by find_business")

    def get_business(self, business_id: UUID) -> Business:
        business = Business.objects.filter(pk=business_id).first()
        if business is None:
            raise CommandError(f"No business has business_id {business_id}.")
        return business
