from base64 import urlsafe_b64encode
from datetime import UTC, date, datetime, timedelta

import pytest

from seamline import clock
from seamline.clock import get_current_time
from seamline.enums import JobStatus
from tests.assertions import assert_error, read_json
from tests.job_requests import get_detail
from tests.product_requests import CHEST_TARGET, get_working_set_rows, search_ids


@pytest.fixture
def products_in_every_status(factory):
    yesterday = factory.today - timedelta(days=1)
    factory.create_product(id="UNASSIGNED")
    factory.create_product(id="LATE", due_date=yesterday)
    factory.create_job(factory.create_product(id="IN_PROGRESS"))
    factory.create_job(factory.create_product(id="PAUSED"), status=JobStatus.PAUSED)
    factory.create_job(
        factory.create_product(id="COMPLETED", due_date=yesterday), status=JobStatus.COMPLETED
    )
    for product_id, age in [("RECENT", timedelta(days=6.9)), ("OLD", timedelta(days=7.1))]:
        product = factory.create_product(id=product_id, due_date=yesterday)
        factory.create_job(product, status=JobStatus.APPROVED, approved_at=get_current_time() - age)
    factory.create_job(
        factory.create_product(id="CANCELLED", due_date=yesterday, cancelled_at=get_current_time())
    )


def read_all_pages(client, **parameters):
    pages = [read_json(client.get("/products", params=parameters))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(client.get("/products", params=parameters | {"cursor": cursor})))
    return [[row["id"] for row in page["rows"]] for page in pages]


@pytest.mark.usefixtures("products_in_every_status")
def test_working_set_holds_open_and_recently_approved_products(manager_client):
    working_set = read_json(manager_client.get("/working-set"))

    expected_ids = {"UNASSIGNED", "LATE", "IN_PROGRESS", "PAUSED", "COMPLETED", "RECENT"}
    assert set(working_set["products"]["id"]) == expected_ids
    assert working_set["timeZone"] == "Europe/Berlin"


@pytest.mark.usefixtures("products_in_every_status")
def test_working_set_rows_equal_the_validated_rows_of_other_routes(factory, manager_client):
    product = factory.create_product(instructions='32" hem\\\nفاطمة', targets=[CHEST_TARGET])
    whole_second = get_current_time().replace(microsecond=0)
    factory.create_job(product, factory.create_team(), assigned_at=whole_second)

    rows = get_working_set_rows(manager_client)

    assert rows == [get_detail(manager_client, row["id"])["row"] for row in rows]


@pytest.mark.usefixtures("products_in_every_status")
@pytest.mark.parametrize(
    ("status", "expected_ids"),
    [
        ("open", ["COMPLETED", "LATE", "IN_PROGRESS", "PAUSED", "UNASSIGNED"]),
        ("unassigned", ["LATE", "UNASSIGNED"]),
        ("in_progress", ["IN_PROGRESS"]),
        ("paused", ["PAUSED"]),
        ("completed", ["COMPLETED"]),
        ("approved", ["RECENT", "OLD"]),
        ("overdue", ["COMPLETED", "LATE"]),
        ("cancelled", ["CANCELLED"]),
    ],
)
def test_status_filter_selects_and_sorts_its_products(manager_client, status, expected_ids):
    assert search_ids(manager_client, status=status) == expected_ids
    assert search_ids(manager_client, status=status, query="customer") == expected_ids


@pytest.mark.parametrize(
    ("now", "expected_ids"),
    [
        (datetime(2040, 1, 10, 22, 59, 59, tzinfo=UTC), []),
        (datetime(2040, 1, 10, 23, 0, 0, tzinfo=UTC), ["A"]),
    ],
)
def test_work_is_overdue_from_the_workshops_midnight(
    factory, manager_client, monkeypatch, now, expected_ids
):
    factory.create_product(id="A", due_date=date(2040, 1, 10))
    monkeypatch.setattr(clock, "get_current_time", lambda: now)

    assert search_ids(manager_client, status="overdue") == expected_ids


@pytest.mark.parametrize("query", [" jk-77 ", "K-7", "2040/15", "muñoz", "MUÑOZ", "j", "20"])
def test_query_matches_id_order_number_and_customer(factory, manager_client, query):
    order = factory.create_order(order_number="2040/15", customer_ref="José Muñoz")
    factory.create_product(id="JK-77", order_id=order.id)
    factory.create_product(id="OTHER")

    assert search_ids(manager_client, query=query) == ["JK-77"]


@pytest.mark.parametrize("query", ["uni 58", "mrs brien", "O'Brien", "O\u2019Brien"])
def test_query_matches_words_across_other_separators(factory, manager_client, query):
    order = factory.create_order(customer_ref="Mrs. O\u2019Brien")
    factory.create_product(id="UNI-058", order_id=order.id)
    factory.create_product(id="UNI-059")

    assert search_ids(manager_client, query=query) == ["UNI-058"]


def test_query_under_3_characters_matches_prefixes_only(factory, manager_client):
    factory.create_product(id="XY-1")
    factory.create_product(id="1-XY")

    assert search_ids(manager_client, query="xy") == ["XY-1"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "'"])
def test_like_wildcards_are_literal(factory, manager_client, character):
    product = factory.create_product(id=f"{character}A{character}")
    factory.create_product(id="XAX")

    assert search_ids(manager_client, query=character) == [product.id]
    assert search_ids(manager_client, query=product.id) == [product.id]


def test_employee_filter_includes_the_employees_teams(factory, manager_client):
    employee = factory.create_employee()
    factory.create_job(factory.create_product(id="OWN"), employee)
    factory.create_job(factory.create_product(id="TEAM"), factory.create_team([employee]))
    factory.create_job(assignee=factory.create_team([factory.create_employee()]))
    factory.create_product()

    assert search_ids(manager_client, employeeId=str(employee.id)) == ["OWN", "TEAM"]


def test_department_and_order_filters_combine(factory, manager_client):
    department, order = factory.create_department(), factory.create_order()
    factory.create_product(id="BOTH", department_id=department.id, order_id=order.id)
    factory.create_product(department_id=department.id)
    factory.create_product(order_id=order.id)

    ids = search_ids(manager_client, departmentId=str(department.id), orderId=str(order.id))

    assert ids == ["BOTH"]


def test_pages_of_a_search_hold_each_match_once_by_due_date(factory, manager_client):
    matching_order = factory.create_order(order_number="KIT-9")
    factory.create_product(id="KIT-B", due_date=date(2040, 1, 1), order_id=matching_order.id)
    factory.create_product(id="Z", due_date=date(2040, 1, 1), order_id=matching_order.id)
    factory.create_product(id="KIT-C", due_date=date(2040, 1, 1))
    factory.create_product(id="KIT-A", due_date=date(2040, 1, 2))
    factory.create_product(id="OTHER", due_date=date(2040, 1, 1))

    pages = read_all_pages(manager_client, query="kit", limit=2)

    assert pages == [["KIT-B", "KIT-C"], ["Z", "KIT-A"]]


def test_pages_of_approved_work_go_back_in_time(factory, manager_client):
    now = get_current_time()
    for product_id, age_days in [("A", 1), ("B", 30), ("C", 30), ("D", 400)]:
        factory.create_job(
            factory.create_product(id=product_id),
            status=JobStatus.APPROVED,
            approved_at=now - timedelta(days=age_days),
        )

    assert read_all_pages(manager_client, status="approved", limit=2) == [["A", "C"], ["B", "D"]]


@pytest.mark.parametrize("status", ["open", "approved"])
@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        "abc",
        urlsafe_b64encode(b'["2040-01-01", "\\u0000"]').decode(),
        urlsafe_b64encode(b'["0001-01-01T00:00:01+23:59", "A"]').decode(),
    ],
)
def test_malformed_cursor_is_refused(manager_client, status, cursor):
    response = manager_client.get("/products", params={"status": status, "cursor": cursor})

    assert_error(response, 422, "invalid_input", "cursor")


def test_search_pages_through_matches_that_its_sample_misses(factory, manager_client, monkeypatch):
    monkeypatch.setattr("seamline.products.search.SAMPLE_SIZE", 1)
    order = factory.create_order(customer_ref="Late Hotel")
    factory.create_product(id="FIRST", due_date=date(2040, 1, 1))
    factory.create_product(id="LATE-2", due_date=date(2040, 1, 4))
    factory.create_product(id="LATE-1", due_date=date(2040, 1, 2), order_id=order.id)
    factory.create_product(id="COAT", due_date=date(2040, 1, 3), order_id=order.id)

    first_page = read_json(manager_client.get("/products?query=late&limit=2"))

    assert [row["id"] for row in first_page["rows"]] == ["LATE-1", "COAT"]
    assert search_ids(manager_client, query="late", cursor=first_page["nextCursor"]) == ["LATE-2"]
