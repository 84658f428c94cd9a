"""Text normalization. The app applies the same rules; test/search-vectors.json tests both."""

import unicodedata

# Letters that NFD does not decompose into a base letter and marks.
LETTER_REPLACEMENTS = str.maketrans(
    {
        "ł": "l",
        "ø": "o",
        "đ": "d",
        "ð": "d",
        "ß": "ss",
        "æ": "ae",
        "œ": "oe",
        "ı": "i",
        "þ": "th",
        "ħ": "h",
    }
)


def fold_name(name: str) -> str:
    """Reduce `name` to lower-case letters and digits without accents: D’Angelò gives dangelo."""
    decomposed_name = unicodedata.normalize("NFD", name.lower())
    return "".join(filter(str.isalnum, decomposed_name.translate(LETTER_REPLACEMENTS)))


def normalize_identifier(identifier: str) -> str:
    return "".join(identifier.split()).upper()
