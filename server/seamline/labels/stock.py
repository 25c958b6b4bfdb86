"""The geometry of each label stock, in PDF points."""

from dataclasses import dataclass

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm

from seamline.labels.schemas import LabelLayout


@dataclass(frozen=True)
class LabelStock:
    """A grid of labels that is centred on the page, with no gap between its rows."""

    page_size: tuple[float, float]
    label_width: float
    label_height: float
    column_count: int = 1
    row_count: int = 1
    column_gap: float = 0

    def list_label_origins(self) -> list[tuple[float, float]]:
        """Return the lower left corner of each label on a page, in reading order."""
        page_width, page_height = self.page_size
        column_pitch = self.label_width + self.column_gap
        left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top = (page_height + self.row_count * self.label_height) / 2
        return [
            (left + column * column_pitch, top - (row + 1) * self.label_height)
            for row in range(self.row_count)
            for column in range(self.column_count)
        ]


STOCK_BY_LAYOUT = {
    # Avery L7160
    LabelLayout.A4: LabelStock(
        A4, 63.5 * mm, 38.1 * mm, column_count=3, row_count=7, column_gap=2.54 * mm
    ),
    # Avery 5160
    LabelLayout.LETTER: LabelStock(
        LETTER, 2.625 * inch, 1 * inch, column_count=3, row_count=10, column_gap=0.125 * inch
    ),
    # Dymo 30334, and the 2.25 x 1.25 inch rolls of Zebra printers
    LabelLayout.ROLL: LabelStock((2.25 * inch, 1.25 * inch), 2.25 * inch, 1.25 * inch),
}
