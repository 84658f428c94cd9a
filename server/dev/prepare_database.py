"""Create the database at DATABASE_URL if it is missing, and migrate it."""

import argparse
import os
import sys

import django
import psycopg
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command

from dev.databases import create_database_if_missing


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.prepare_database", description=__doc__)
    parser.add_argument("--demo", action="store_true", help="also load the demo register")
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    try:
        create_database_if_missing(settings.DATABASE_URL)
    except ImproperlyConfigured as error:
        sys.exit(str(error))
    except psycopg.Error as error:
        sys.exit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:port/iscrivo ({str(error).splitlines()[0]})"
        )

    django.setup()
    call_command("migrate", verbosity=0)
    if arguments.demo:
        # It imports models, which need django.setup().
        from dev.demo.register import DEMO_SIGN_IN_CODE, load_demo_register

        load_demo_register()
        print(f"Demo register sign-in code: {DEMO_SIGN_IN_CODE}")


if __name__ == "__main__":
    main()
