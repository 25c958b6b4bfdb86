"""Text that looks the same on screen is the same to the server."""

import pytest

from tests.assertions import assert_error, read_json
from tests.job_requests import get_detail
from tests.product_requests import create_products, search_ids, update_product

CLEAN_TEXT = "José 7-B"

with_pasted_text = pytest.mark.parametrize(
    "pasted_text",
    [
        pytest.param("Jose\u0301 7-B", id="combining accent"),
        pytest.param("José\u00a07-B", id="no-break space"),
        pytest.param("José \u202f7-B", id="two spaces"),
        pytest.param("José 7\u2011B", id="non-breaking hyphen"),
        pytest.param("Jo\u00adsé 7-\u200bB \u200b", id="soft hyphen and zero-width spaces"),
        pytest.param("\ufeffJosé 7-B", id="byte order mark"),
        pytest.param("\u202aJosé 7-B\u202c\u200e", id="direction marks"),
    ],
)


@with_pasted_text
def test_pasted_product_id_opens_its_product(factory, manager_client, pasted_text):
    create_products(manager_client, factory, [CLEAN_TEXT])

    assert get_detail(manager_client, pasted_text)["row"]["id"] == "JOSÉ 7-B"


@with_pasted_text
def test_pasted_product_id_creates_no_duplicate(factory, manager_client, pasted_text):
    create_products(manager_client, factory, [CLEAN_TEXT])

    assert_error(create_products(manager_client, factory, [pasted_text]), 409, "product_id_taken")


@with_pasted_text
def test_pasted_order_number_creates_no_duplicate(factory, manager_client, pasted_text):
    factory.create_order(order_number=CLEAN_TEXT)
    body = {"orderNumber": pasted_text, "customerRef": "", "dueDate": "2040-05-01"}

    assert_error(manager_client.post("/orders", json=body), 409, "order_number_taken")


@with_pasted_text
def test_pasted_query_finds_a_typed_customer(factory, manager_client, pasted_text):
    product = factory.create_product(order_id=factory.create_order(customer_ref=CLEAN_TEXT).id)

    assert search_ids(manager_client, query=pasted_text) == [product.id]


@with_pasted_text
def test_typed_query_finds_a_pasted_customer(factory, manager_client, pasted_text):
    product = factory.create_product()
    body = {"baseVersion": 1, "customerRef": pasted_text}
    read_json(manager_client.patch(f"/orders/{product.order_id}", json=body))

    assert search_ids(manager_client, query=CLEAN_TEXT) == [product.id]


@pytest.mark.parametrize("typed_id", ["straße-1", "kısa-1", "οδός-1"])
def test_query_finds_an_id_as_it_was_typed(factory, manager_client, typed_id):
    [row] = read_json(create_products(manager_client, factory, [typed_id]))["rows"]

    assert search_ids(manager_client, query=typed_id) == [row["id"]]


def test_name_keeps_the_joiners_that_spell_it(factory, manager_client):
    persian_name = "پیش\u200cبند"

    response = update_product(manager_client, factory.create_product().id, garmentType=persian_name)

    assert read_json(response)["garmentType"] == persian_name


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [("\u200b \ufeff", "blank"), ("\u0958" * 61, "120")],
    ids=["invisible", "longer when normalized"],
)
def test_name_is_checked_after_normalization(factory, manager_client, name, expected_text):
    response = update_product(manager_client, factory.create_product().id, garmentType=name)

    assert_error(response, 422, "invalid_input", "garmentType")
    assert expected_text in response.json()["message"]
