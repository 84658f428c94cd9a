from typing import Any

from accounts.services import reset_sign_in_code
from accounts.sign_in_codes import format_sign_in_code
from businesses.management.base import BusinessCommand


class Command(BusinessCommand):
    help = "Print a new sign-in code for a business. The old code and every session end at once."

    def handle(self, *args: Any, **options: Any) -> None:
        business = self.get_business(options["business_id"])
        self.stdout.write(format_sign_in_code(reset_sign_in_code(business.owner_id)))
