"""PDFium renders the PDF and ZXing reads the codes. Neither shares code with the server."""

import subprocess
import sys
from datetime import date
from uuid import uuid4

import pypdfium2
import pytest
import zxingcpp

from seamline.clock import get_current_time
from tests.assertions import assert_error

POINTS_PER_MM = 72 / 25.4
# The resolution of the cheapest thermal label printers.
RENDER_DPI = 203
LAYOUTS = ["a4", "letter", "roll"]
UNUSUAL_IDS = [
    "7",
    "007",
    "A/B #12 100%",
    "(X)\\<&>'\"?=+",
    "ÑANDÚ-É1",
    "ΦΟΡΕΜΑ-Ω3",
    "ПЛАТЬЕ-Ї7",
    "漢字",
    "🧵-1",
    "W" * 64,
    "Щ" * 64,
]


def fetch_pdf(client, **params):
    response = client.get("/labels", params=params)
    assert response.status_code == 200, response.text
    assert response.headers["Content-Type"] == "application/pdf"
    return pypdfium2.PdfDocument(response.content)


def read_codes(page):
    return zxingcpp.read_barcodes(page.render(scale=RENDER_DPI / 72).to_pil())


def read_ids(pdf):
    return sorted(code.text for page in pdf for code in read_codes(page))


def read_lines(page):
    return page.get_textpage().get_text_range().splitlines()


@pytest.mark.parametrize("layout", LAYOUTS)
def test_each_code_reads_back_to_its_id(manager_client, factory, layout):
    ids = UNUSUAL_IDS + [f"SU-2041-{number:02}" for number in range(1, 25)]
    for product_id in ids:
        factory.create_product(id=product_id)

    pdf = fetch_pdf(manager_client, orderId=factory.order.id, layout=layout)

    assert read_ids(pdf) == sorted(ids)


def test_label_shows_id_garment_order_and_due_date(manager_client, factory):
    order = factory.create_order(order_number="2041")
    factory.create_product(
        id="SU-01", order_id=order.id, garment_type="Jacket", due_date=date(2027, 3, 4)
    )
    factory.create_product(id="SU-02", order_id=order.id)

    (page,) = fetch_pdf(manager_client, productId=" su-01 ")

    assert read_lines(page) == ["SU-01", "Jacket", "Order 2041", "Due 4 Mar 2027"]


@pytest.mark.parametrize("garment_type", ["Płaszcz żółć", "Áo dài lễ", "Φόρεμα", "Сорочка їґ"])
def test_latin_greek_and_cyrillic_text_is_printed(manager_client, factory, garment_type):
    product = factory.create_product(garment_type=garment_type)

    (page,) = fetch_pdf(manager_client, productId=product.id)

    assert garment_type in read_lines(page)


def test_characters_without_a_glyph_are_marked(manager_client, factory):
    product = factory.create_product(id="A漢1")

    (page,) = fetch_pdf(manager_client, productId=product.id)

    assert read_lines(page)[0] == "A\ufffd1"


def test_combining_accents_are_composed(manager_client, factory):
    product = factory.create_product(garment_type="Pantalo\u0301n")

    (page,) = fetch_pdf(manager_client, productId=product.id)

    assert "Pantal\u00f3n" in read_lines(page)


@pytest.mark.parametrize(
    ("layout", "left_mm", "top_mm", "width_mm", "height_mm"),
    [("a4", 7.2, 15.1, 63.5, 38.1), ("letter", 4.8, 12.7, 66.7, 25.4), ("roll", 0, 0, 57.2, 31.8)],
)
def test_longest_text_stays_inside_the_label(
    manager_client, factory, layout, left_mm, top_mm, width_mm, height_mm
):
    order = factory.create_order(order_number="M" * 120)
    product = factory.create_product(id="W" * 64, order_id=order.id, garment_type="Ш" * 120)

    (page,) = fetch_pdf(manager_client, productId=product.id, layout=layout)

    for page_object in page.get_objects():
        left, bottom, right, top = (value / POINTS_PER_MM for value in page_object.get_bounds())
        label_top = page.get_height() / POINTS_PER_MM - top_mm
        assert left_mm + 2 < left < right < left_mm + width_mm - 2
        assert label_top - height_mm + 2 < bottom < top < label_top - 2
    *id_lines, garment_line, order_line, _ = read_lines(page)
    assert "".join(id_lines) == product.id
    assert garment_line.endswith("Ш…")
    assert order_line.endswith("M…")


@pytest.mark.parametrize(
    ("layout", "page_size_mm", "label_count", "pitch_mm"),
    [("a4", (210, 297), 21, (66.04, 38.1)), ("letter", (215.9, 279.4), 30, (69.85, 25.4))],
)
def test_sheet_matches_the_label_stock(
    manager_client, factory, layout, page_size_mm, label_count, pitch_mm
):
    ids = [factory.create_product().id for _ in range(label_count + 1)]

    first_page, second_page = fetch_pdf(manager_client, orderId=factory.order.id, layout=layout)

    assert [size / POINTS_PER_MM for size in first_page.get_size()] == pytest.approx(page_size_mm)
    assert [code.text for code in read_codes(second_page)] == ids[-1:]
    corners = {code.text: code.position.top_left for code in read_codes(first_page)}
    for index, product_id in enumerate(ids[:-1]):
        offset = (
            corners[product_id].x - corners[ids[0]].x,
            corners[product_id].y - corners[ids[0]].y,
        )
        assert [pixels * 25.4 / RENDER_DPI for pixels in offset] == pytest.approx(
            [index % 3 * pitch_mm[0], index // 3 * pitch_mm[1]], abs=0.3
        )


def test_roll_has_one_label_a_page(manager_client, factory):
    ids = [factory.create_product().id for _ in range(3)]

    pdf = fetch_pdf(manager_client, orderId=factory.order.id, layout="roll")

    assert [read_ids([page]) for page in pdf] == [[product_id] for product_id in ids]


def test_cancelled_products_are_left_out(manager_client, factory):
    product = factory.create_product()
    cancelled = factory.create_product(cancelled_at=get_current_time())

    assert read_ids(fetch_pdf(manager_client, orderId=factory.order.id)) == [product.id]
    response = manager_client.get("/labels", params={"productId": cancelled.id})
    assert_error(response, 404, "not_found")


def test_supervisor_gets_only_their_department(supervisor_client, factory):
    product = factory.create_product()
    other = factory.create_product(department_id=factory.create_department().id)

    assert read_ids(fetch_pdf(supervisor_client, orderId=factory.order.id)) == [product.id]
    assert_error(supervisor_client.get("/labels", params={"productId": other.id}), 404, "not_found")


def test_labels_need_sign_in(client):
    assert_error(client.get("/labels", params={"productId": "P-1"}), 401, "unauthenticated")


@pytest.mark.parametrize(
    "params",
    [
        {},
        {"productId": "P-1", "orderId": uuid4()},
        {"productId": "P-1", "layout": "a3"},
        {"productId": "P\x00"},
    ],
)
def test_invalid_query_is_refused(manager_client, params):
    assert_error(manager_client.get("/labels", params=params), 422, "invalid_input")


def test_starting_the_server_does_not_load_the_pdf_libraries():
    script = "import sys, seamline.main; print(sorted({'reportlab', 'segno'} & set(sys.modules)))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "[]\n"
