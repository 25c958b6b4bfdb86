"""Draws labels into a PDF: the QR code on the left, the text on the right."""

import re
from io import BytesIO

import segno
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from seamline.labels.schemas import Label, LabelLayout
from seamline.labels.stock import STOCK_BY_LAYOUT, LabelStock
from seamline.labels.text import REGULAR_FONT, fit_detail, fit_product_id

# Allows for the printer's feed error.
PADDING = 2.5 * mm
MAX_CODE_WIDTH_RATIO = 0.46
QUIET_ZONE_MODULE_COUNT = 4
DARK_MODULE_RUN = re.compile(b"\x01+")


def render_pdf(labels: list[Label], layout: LabelLayout) -> bytes:
    stock = STOCK_BY_LAYOUT[layout]
    origins = stock.list_label_origins()
    output = BytesIO()
    canvas = Canvas(output, pagesize=stock.page_size, initialFontName=REGULAR_FONT)
    canvas.setTitle("Labels")
    # A page that is scaled to fit the printer's margins no longer lines up with the stock.
    canvas.setViewerPreference("PrintScaling", "None")
    for start in range(0, len(labels), len(origins)):
        for label, origin in zip(labels[start : start + len(origins)], origins, strict=False):
            canvas.saveState()
            canvas.translate(*origin)
            _draw_label(canvas, label, stock)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def _draw_label(canvas: Canvas, label: Label, stock: LabelStock) -> None:
    code_size = min(stock.label_height, stock.label_width * MAX_CODE_WIDTH_RATIO)
    _draw_qr_code(canvas, label.product_id, code_size / 2, stock.label_height / 2, code_size)

    text_width = stock.label_width - code_size - PADDING
    due_text = f"Due {label.due_date.day} {label.due_date:%b %Y}"
    details = [
        fit_detail(text, text_width)
        for text in (label.garment_type, f"Order {label.order_number}", due_text)
    ]
    id_height = stock.label_height - 2 * PADDING - sum(line.height for line in details)
    lines = [*fit_product_id(label.product_id, text_width, id_height), *details]

    top = (stock.label_height + sum(line.height for line in lines)) / 2
    for line in lines:
        canvas.setFont(line.font_name, line.font_size)
        canvas.drawString(code_size, top - line.font_size, line.text)
        top -= line.height


def _draw_qr_code(
    canvas: Canvas, content: str, center_x: float, center_y: float, size: float
) -> None:
    """Draw a code that fills a square of `size` points, its quiet zone included."""
    matrix = segno.make_qr(
        content,
        error="m",
        # Without an ECI header, scanners guess the encoding of non-ASCII text.
        encoding=None if content.isascii() else "utf-8",
        mode=None if content.isascii() else "byte",
        eci=not content.isascii(),
        # Every mask is valid, and scoring all eight takes six times as long as the encoding.
        mask=0,
    ).matrix
    module_count = len(matrix)
    module_size = min(
        size / (module_count + 2 * QUIET_ZONE_MODULE_COUNT), (size - 2 * PADDING) / module_count
    )
    half_size = module_count * module_size / 2
    # Literal operators with integer coordinates, because ReportLab's number formatting would
    # take most of the rendering time.
    rectangles = " ".join(
        f"{run.start()} {row_index} {len(run[0])} 1 re"
        for row_index, row in enumerate(matrix)
        for run in DARK_MODULE_RUN.finditer(row)
    )
    canvas.saveState()
    canvas.transform(module_size, 0, 0, -module_size, center_x - half_size, center_y + half_size)
    canvas.addLiteral(f"{rectangles} f")
    canvas.restoreState()
