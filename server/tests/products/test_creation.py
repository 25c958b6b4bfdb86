from functools import partial
from uuid import uuid4

import pytest

from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently
from tests.job_requests import get_detail
from tests.product_requests import CHEST_TARGET, create_products, search_ids

NEW_ORDER = {"orderNumber": "N-1", "customerRef": "Hotel", "dueDate": "2040-06-01"}


def test_new_product_has_its_fields_and_no_job(factory, manager_client):
    response = create_products(
        manager_client, factory, ["j-1"], priority="high", targets=[CHEST_TARGET]
    )

    [row] = read_json(response)["rows"]
    assert row == {
        "id": "J-1",
        "rowVersion": row["rowVersion"],
        "version": 1,
        "orderId": str(factory.order.id),
        "orderNumber": factory.order.order_number,
        "customerRef": factory.order.customer_ref,
        "garmentType": "Jacket",
        "instructions": "Shorten the sleeves",
        "priority": "high",
        "dueDate": "2040-05-01",
        "departmentId": str(factory.department.id),
        "targets": [CHEST_TARGET],
        "cancelledAt": None,
        "cancellationReason": None,
        "job": None,
    }


def test_1000_products_are_created_in_the_requested_order(factory, manager_client):
    ids = [f"U-{number}" for number in range(1000)]

    rows = read_json(create_products(manager_client, factory, ids))["rows"]

    assert [row["id"] for row in rows] == ids


def test_order_is_created_in_place(factory, manager_client):
    response = create_products(manager_client, factory, ["A"], orderId=None, newOrder=NEW_ORDER)

    [row] = read_json(response)["rows"]
    assert (row["orderNumber"], row["customerRef"]) == ("N-1", "Hotel")


def test_one_taken_id_creates_neither_products_nor_the_order(factory, manager_client):
    factory.create_product(id="B")

    response = create_products(
        manager_client, factory, ["A", " b", "C"], orderId=None, newOrder=NEW_ORDER
    )

    assert_error(response, 409, "product_id_taken", "ids")
    assert response.json()["current"]["id"] == "B"
    assert search_ids(manager_client) == ["B"]
    assert len(read_json(manager_client.get("/orders"))["orders"]) == 1


def test_one_of_two_concurrent_overlapping_creations_succeeds(factory, manager_client):
    factory.create_product()
    ids = [f"U-{number}" for number in range(300)]

    responses = run_concurrently(
        partial(create_products, manager_client, factory, ids),
        partial(create_products, manager_client, factory, ids[::-1]),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_taken_order_number_names_the_nested_field(factory, manager_client):
    factory.create_order(order_number="n-1")

    response = create_products(manager_client, factory, ["A"], orderId=None, newOrder=NEW_ORDER)

    assert_error(response, 409, "order_number_taken", "newOrder.orderNumber")


@pytest.mark.parametrize("fields", [{"orderId": None}, {"newOrder": NEW_ORDER}])
def test_exactly_one_order_is_required(factory, manager_client, fields):
    assert_error(create_products(manager_client, factory, ["A"], **fields), 422, "invalid_input")


@pytest.mark.parametrize("field", ["orderId", "departmentId"])
def test_missing_reference_names_its_field(factory, manager_client, field):
    response = create_products(manager_client, factory, ["A"], **{field: uuid4()})

    assert_error(response, 404, "not_found", field)


@pytest.mark.parametrize(
    ("typed_id", "expected_id"),
    [
        (" ab-1\r\n", "AB-1"),
        ("\u00a0a\u00a0", "A"),
        ("a/b#c%2F d?&+", "A/B#C%2F D?&+"),
        ('{"a",null}\\', '{"A",NULL}\\'),
        ("null", "NULL"),
        ("../..", "../.."),
        ("straße-é", "STRASSE-É"),
        ("🧵" * 64, "🧵" * 64),
    ],
)
def test_product_id_is_normalized_wherever_it_enters(
    factory, manager_client, typed_id, expected_id
):
    [row] = read_json(create_products(manager_client, factory, [typed_id]))["rows"]

    assert row["id"] == expected_id
    assert get_detail(manager_client, typed_id)["row"] == row


@pytest.mark.parametrize("product_id", ["", "  ", "A" * 65, "ß" * 33, "A\nB", "\u200b", "\0", 7])
def test_invalid_product_id_is_refused(factory, manager_client, product_id):
    response = create_products(manager_client, factory, ["A", product_id])

    assert_error(response, 422, "invalid_input", "ids.1")


@pytest.mark.parametrize(
    ("fields", "expected_field", "expected_text"),
    [
        ({"ids": []}, "ids", "at least 1"),
        ({"ids": [str(number) for number in range(1001)]}, "ids", "1000"),
        ({"ids": ["a", "A "]}, "ids", "more than once"),
        ({"garmentType": "x" * 121}, "garmentType", "120"),
        ({"garmentType": " "}, "garmentType", "at least 1"),
        ({"instructions": "x" * 5001}, "instructions", "5000"),
        ({"dueDate": "2040-02-30"}, "dueDate", "valid date"),
        ({"dueDate": 20400201}, "dueDate", "valid date"),
        ({"dueDate": "9999-12-31"}, "dueDate", "2099"),
        ({"targets": [CHEST_TARGET] * 101}, "targets", "100"),
        ({"targets": [CHEST_TARGET, CHEST_TARGET | {"name": "CHEST"}]}, "targets", "more than"),
        ({"targets": [CHEST_TARGET | {"value": 1.00001}]}, "targets.0.value", "4 decimal"),
        ({"targets": [CHEST_TARGET | {"value": 1e300}]}, "targets.0.value", "100000"),
        ({"targets": [CHEST_TARGET | {"value": True}]}, "targets.0.value", "number"),
        ({"targets": [CHEST_TARGET | {"tolerance": -1}]}, "targets.0.tolerance", "0"),
        ({"garment": "Shirt"}, "garment", "not permitted"),
    ],
)
def test_invalid_field_is_named_with_its_limit(
    factory, manager_client, fields, expected_field, expected_text
):
    response = create_products(manager_client, factory, **{"ids": ["A"]} | fields)

    assert_error(response, 422, "invalid_input", expected_field)
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize("value", [15.0625, 40.7, 0.0001, 40, 99999.9999])
def test_target_value_round_trips_exactly(factory, manager_client, value):
    create_products(manager_client, factory, ["A"], targets=[CHEST_TARGET | {"value": value}])

    assert get_detail(manager_client, "A")["row"]["targets"][0]["value"] == value


def test_template_has_names_and_tolerances_of_the_last_product_of_the_type(factory, manager_client):
    create_products(manager_client, factory, ["A"], targets=[CHEST_TARGET | {"name": "Old"}])
    create_products(manager_client, factory, ["B"], targets=[CHEST_TARGET])
    create_products(manager_client, factory, ["C"], garmentType="Dress")

    response = manager_client.get("/target-template", params={"garmentType": " jacket "})

    assert read_json(response) == [{"name": "Chest", "tolerance": 0.6, "unit": "cm"}]


def test_template_skips_later_products_without_targets(factory, manager_client):
    create_products(manager_client, factory, ["A"], targets=[CHEST_TARGET])
    create_products(manager_client, factory, ["B"])

    response = manager_client.get("/target-template", params={"garmentType": "Jacket"})

    assert [target["name"] for target in read_json(response)] == ["Chest"]


def test_template_of_an_unknown_type_is_empty(manager_client):
    assert read_json(manager_client.get("/target-template", params={"garmentType": "Cape"})) == []


def test_garment_types_are_listed_once_in_their_first_spelling(factory, manager_client):
    assert read_json(manager_client.get("/garment-types")) == []
    for garment_type in ["Shirt", "dress", "SHIRT", "Jacket"]:
        factory.create_product(garment_type=garment_type)

    assert read_json(manager_client.get("/garment-types")) == ["dress", "Jacket", "Shirt"]
