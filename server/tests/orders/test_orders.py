from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from seamline.clock import get_current_time
from seamline.enums import JobStatus
from seamline.orders.models import Order
from tests.assertions import assert_error, read_json
from tests.concurrency import wait_for_blocked_queries
from tests.job_requests import get_detail
from tests.product_requests import create_products, search_ids

NEW_ORDER = {"orderNumber": "N-1", "customerRef": "Hotel", "dueDate": "2040-06-01"}


def update_order(client, order, **fields):
    return client.patch(f"/orders/{order.id}", json={"baseVersion": 1} | fields)


def list_order_numbers(client, **parameters):
    page = read_json(client.get("/orders", params=parameters))
    return [order["orderNumber"] for order in page["orders"]]


def test_new_order_has_its_fields_and_no_products(manager_client):
    order = read_json(manager_client.post("/orders", json=NEW_ORDER))

    assert order.items() >= NEW_ORDER.items()
    assert set(order["counts"].values()) == {0}


def test_order_number_is_unique_whatever_its_case(factory, manager_client):
    factory.create_order(order_number="n-1")

    creation = manager_client.post("/orders", json=NEW_ORDER)
    edit = update_order(manager_client, factory.create_order(), orderNumber=" N-1 ")

    assert_error(creation, 409, "order_number_taken", "orderNumber")
    assert_error(edit, 409, "order_number_taken", "orderNumber")


def test_counts_cover_every_status(factory, manager_client):
    yesterday = factory.today - timedelta(days=1)
    factory.create_product(due_date=yesterday)
    factory.create_product(due_date=factory.today)
    factory.create_job(status=JobStatus.PAUSED)
    factory.create_job(factory.create_product(due_date=yesterday), status=JobStatus.COMPLETED)
    factory.create_job(factory.create_product(due_date=yesterday), status=JobStatus.APPROVED)
    factory.create_job(factory.create_product(due_date=yesterday, cancelled_at=get_current_time()))
    reopened_product = factory.create_product()
    factory.create_job(reopened_product, status=JobStatus.APPROVED)
    factory.create_job(reopened_product)
    factory.create_product(order_id=factory.create_order().id)

    assert read_json(manager_client.get(f"/orders/{factory.order.id}"))["counts"] == {
        "total": 6,
        "unassigned": 2,
        "inProgress": 1,
        "paused": 1,
        "needsReview": 1,
        "approved": 1,
        "overdue": 2,
        "cancelled": 1,
    }


def test_supervisor_counts_only_their_departments_products(
    factory, supervisor_client, manager_client
):
    factory.create_product()
    factory.create_job(factory.create_product(department_id=factory.create_department().id))
    path = f"/orders/{factory.order.id}"

    order = read_json(supervisor_client.get(path))

    assert (order["counts"]["total"], order["counts"]["inProgress"]) == (1, 0)
    assert read_json(supervisor_client.get("/orders"))["orders"] == [order]
    assert read_json(manager_client.get(path))["counts"]["total"] == 2


@pytest.mark.parametrize("query", ["a-1", "100%", "WOOL", "a"])
def test_query_matches_number_and_customer(factory, manager_client, query):
    factory.create_order(order_number="A-1", customer_ref="100% Wool")
    factory.create_order(order_number="B-1", customer_ref="1000 Threads")

    assert list_order_numbers(manager_client, query=query) == ["A-1"]


@pytest.mark.parametrize(
    ("customer_ref", "query"),
    [("José Muñoz", "munoz"), ("Jose Munoz", "MUÑOZ"), ("Łukasz Wójcik", "lukasz wojcik")],
)
def test_customer_search_ignores_accents(factory, manager_client, customer_ref, query):
    factory.create_order(order_number="A-1", customer_ref=customer_ref)

    assert list_order_numbers(manager_client, query=query) == ["A-1"]


def test_pages_hold_each_order_once_newest_first(factory, manager_client):
    now = get_current_time()
    for age in range(52):
        factory.create_order(order_number=str(age), created_at=now - timedelta(hours=age))

    first_page = read_json(manager_client.get("/orders"))

    assert [int(order["orderNumber"]) for order in first_page["orders"]] == list(range(50))
    assert list_order_numbers(manager_client, cursor=first_page["nextCursor"]) == ["50", "51"]


def test_order_edits_merge_by_field(factory, manager_client):
    update_order(manager_client, factory.order, customerRef="Theatre")

    order = read_json(update_order(manager_client, factory.order, dueDate="2041-01-01"))

    assert (order["customerRef"], order["dueDate"], order["version"]) == (
        "Theatre",
        "2041-01-01",
        3,
    )


def test_order_edit_raises_the_row_versions_of_its_products(factory, manager_client):
    product = factory.create_product()
    row_before = get_detail(manager_client, product.id)["row"]

    update_order(manager_client, factory.order, orderNumber="NEW")

    row = get_detail(manager_client, product.id)["row"]
    assert row["orderNumber"] == "NEW"
    assert row["rowVersion"] > row_before["rowVersion"]


def test_product_created_during_an_order_edit_shows_the_edit(
    factory, database, engine, manager_client
):
    factory.create_product()
    database.get_one(Order, factory.order.id).customer_ref = "Renamed"
    database.flush()

    with ThreadPoolExecutor() as executor:
        creation = executor.submit(create_products, manager_client, factory, ["A"])
        wait_for_blocked_queries(engine)
        database.commit()

    assert read_json(creation.result())["rows"][0]["customerRef"] == "Renamed"


def test_cancelling_an_order_cancels_its_products_that_are_not_approved(factory, manager_client):
    factory.create_product(id="A")
    factory.create_job(factory.create_product(id="B"), status=JobStatus.COMPLETED)
    factory.create_job(status=JobStatus.APPROVED)
    factory.create_product(order_id=factory.create_order().id)

    response = manager_client.post(
        f"/orders/{factory.order.id}/cancel", json={"baseVersion": 1, "reason": "Event called off"}
    )

    counts = read_json(response)["counts"]
    assert (counts["total"], counts["approved"], counts["cancelled"]) == (1, 1, 2)
    assert search_ids(manager_client, status="cancelled") == ["A", "B"]
    assert get_detail(manager_client, "B")["row"]["cancellationReason"] == "Event called off"
