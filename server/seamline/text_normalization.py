"""Gives one spelling to single-line texts that look the same, so that they compare as equal."""

import re
import unicodedata

# Soft hyphens, zero-width spaces, direction marks and the byte order mark, which a paste brings
# along. The joiners U+200C and U+200D stay, because they spell Persian words and emoji.
_INVISIBLE_CHARACTERS = re.compile(
    r"[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)
_SPACES = re.compile(r"[ \u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]+")
_HYPHENS = re.compile(r"[\u2010\u2011]")


def normalize_characters(text: str) -> str:
    """Remove invisible characters, unify spaces and hyphens, trim, and compose accents (NFC)."""
    text = _INVISIBLE_CHARACTERS.sub("", text)
    text = _HYPHENS.sub("-", _SPACES.sub(" ", text))
    return unicodedata.normalize("NFC", text.strip())


def normalize_line(text: str) -> str:
    """Apply `normalize_characters`, and replace tabs and line breaks with a space."""
    return " ".join(normalize_characters(text).split())


def normalize_product_id(text: str) -> str:
    """Must agree with the app's `normalizeProductId`, which looks IDs up offline."""
    # Upper-casing decomposes some letters, such as U+0390.
    return unicodedata.normalize("NFC", normalize_characters(text).upper())
