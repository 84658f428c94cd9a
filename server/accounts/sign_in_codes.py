import hashlib
import textwrap

from django.conf import settings
from django.utils.crypto import get_random_string

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CROCKFORD_ALIASES = str.maketrans("OIL", "011")
CODE_LENGTH = 24


def generate_sign_in_code() -> str:
    return get_random_string(CODE_LENGTH, CROCKFORD_ALPHABET)


def format_sign_in_code(code: str) -> str:
    return "-".join(textwrap.wrap(code, width=4))


def hash_sign_in_code(code: str) -> str:
    """Hash `code`, ignoring case, separators, O/0 and I/L/1.

    A code has 120 random bits, so it needs neither a slow hash nor a salt of its own.
    """
    normalized_code = "".join(filter(str.isalnum, code)).upper().translate(CROCKFORD_ALIASES)
    return hashlib.sha256(f"{settings.SIGN_IN_CODE_SALT}:{normalized_code}".encode()).hexdigest()
