"""Registers the fonts and fits text into a label."""

import unicodedata
from importlib.resources import files
from itertools import count
from typing import NamedTuple

from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

# Roboto covers the Latin, Greek and Cyrillic scripts. The standard PDF fonts do not.
REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"
LINE_SPACING = 1.25
MAX_ID_FONT_SIZE = 13
MIN_UNWRAPPED_ID_FONT_SIZE = 8
MAX_DETAIL_FONT_SIZE = 8.5
MIN_DETAIL_FONT_SIZE = 6.5
FONT_SIZE_STEP = 0.95
ELLIPSIS = "…"
REPLACEMENT_CHARACTER = "\ufffd"


def _register_font(font_name: str) -> set[int]:
    """Return the code points that the font has glyphs for."""
    font = TTFont(font_name, str(files("font_roboto") / "files" / f"{font_name}.ttf"))
    registerFont(font)
    return set(font.face.charToGlyph)


_PRINTABLE_CODE_POINTS = _register_font(REGULAR_FONT) & _register_font(BOLD_FONT)


class TextLine(NamedTuple):
    text: str
    font_name: str
    font_size: float

    @property
    def height(self) -> float:
        return self.font_size * LINE_SPACING


def fit_product_id(product_id: str, width: float, height: float) -> list[TextLine]:
    """Shrink and wrap the ID. It is never truncated, because people type it when a scan fails."""
    text = _make_printable(product_id)
    unwrapped_size = _find_font_size(text, BOLD_FONT, width, MAX_ID_FONT_SIZE)
    if unwrapped_size >= MIN_UNWRAPPED_ID_FONT_SIZE:
        return [TextLine(text, BOLD_FONT, unwrapped_size)]
    font_sizes = (MIN_UNWRAPPED_ID_FONT_SIZE * FONT_SIZE_STEP**step for step in count())
    candidates = (_wrap_text(text, BOLD_FONT, font_size, width) for font_size in font_sizes)
    return next(lines for lines in candidates if sum(line.height for line in lines) <= height)


def fit_detail(detail: str, width: float) -> TextLine:
    """Shrink `detail` to one line, and truncate it if that would make it too small to read."""
    text = _make_printable(detail)
    font_size = _find_font_size(text, REGULAR_FONT, width, MAX_DETAIL_FONT_SIZE)
    if font_size >= MIN_DETAIL_FONT_SIZE:
        return TextLine(text, REGULAR_FONT, font_size)
    remaining_width = width - stringWidth(ELLIPSIS, REGULAR_FONT, MIN_DETAIL_FONT_SIZE)
    line = _wrap_text(text, REGULAR_FONT, MIN_DETAIL_FONT_SIZE, remaining_width)[0]
    return line._replace(text=line.text.rstrip() + ELLIPSIS)


def _make_printable(text: str) -> str:
    """Compose accents, which ReportLab cannot position, and mark characters without a glyph.

    Left blank, such characters would make an ID read like a different one.
    """
    return "".join(
        character if ord(character) in _PRINTABLE_CODE_POINTS else REPLACEMENT_CHARACTER
        for character in unicodedata.normalize("NFC", text)
    )


def _find_font_size(text: str, font_name: str, width: float, max_font_size: float) -> float:
    text_width = stringWidth(text, font_name, max_font_size)
    return max_font_size if text_width <= width else max_font_size * width / text_width


def _wrap_text(text: str, font_name: str, font_size: float, width: float) -> list[TextLine]:
    """Break between any two characters, since an ID may have no spaces."""
    lines = [""]
    line_width = 0.0
    for character in text:
        character_width = stringWidth(character, font_name, font_size)
        if line_width + character_width > width:
            lines.append("")
            line_width = 0
        lines[-1] += character
        line_width += character_width
    return [TextLine(line, font_name, font_size) for line in lines]
