"""Who may call each product, order, job and form route."""

import pytest

from seamline.enums import JobStatus, Role
from tests.assertions import assert_error, read_json
from tests.job_requests import assign_job, write_job
from tests.product_requests import (
    cancel_product,
    create_products,
    delete_product,
    search_ids,
    update_product,
)

NEW_ORDER = {"orderNumber": "N-1", "customerRef": "", "dueDate": "2040-06-01"}
CANCELLATION = {"baseVersion": 1, "reason": "Withdrawn"}


def build_job_request(action, status):
    return lambda client, factory: write_job(client, factory.create_job(status=status), action)


def create_form_id(factory):
    return factory.create_form(factory.create_job()).id


# Each function sends a valid request about records of `factory.department`.
RECORD_REQUESTS = {
    "get_product": lambda client, factory: client.get(f"/product?id={factory.create_product().id}"),
    "get_order": lambda client, factory: client.get(f"/orders/{factory.create_product().order_id}"),
    "get_form": lambda client, factory: client.get(f"/forms/{create_form_id(factory)}"),
    "get_photo": lambda client, factory: client.get(
        f"/photos/{factory.create_photo(create_form_id(factory)).key}"
    ),
    "assign_job": lambda client, factory: assign_job(
        client, factory.create_product(), factory.create_employee()
    ),
    "reassign_job": build_job_request("reassign", JobStatus.IN_PROGRESS),
    "pause_job": build_job_request("pause", JobStatus.IN_PROGRESS),
    "resume_job": build_job_request("resume", JobStatus.PAUSED),
    "approve_job": build_job_request("approve", JobStatus.COMPLETED),
    "reject_job": build_job_request("reject", JobStatus.COMPLETED),
}
LIST_REQUESTS = {
    "get_working_set": lambda client, _: client.get("/working-set"),
    "search_products": lambda client, _: client.get("/products"),
    "list_orders": lambda client, _: client.get("/orders"),
}
MANAGER_REQUESTS = {
    "create_products": lambda client, factory: create_products(client, factory, ["A"]),
    "update_product": lambda client, factory: update_product(client, factory.create_product().id),
    "delete_product": lambda client, factory: delete_product(client, factory.create_product().id),
    "cancel_product": lambda client, factory: cancel_product(client, factory.create_product().id),
    "list_garment_types": lambda client, _: client.get("/garment-types"),
    "get_target_template": lambda client, _: client.get("/target-template?garmentType=Shirt"),
    "create_order": lambda client, _: client.post("/orders", json=NEW_ORDER),
    "update_order": lambda client, factory: client.patch(
        f"/orders/{factory.order.id}", json={"baseVersion": 1}
    ),
    "cancel_order": lambda client, factory: client.post(
        f"/orders/{factory.order.id}/cancel", json=CANCELLATION
    ),
}
REQUESTS = RECORD_REQUESTS | LIST_REQUESTS | MANAGER_REQUESTS


@pytest.fixture
def foreign_supervisor_client(factory, create_client):
    department = factory.create_department()
    return create_client(factory.create_user(Role.SUPERVISOR, department_id=department.id))


def test_every_route_has_a_request(app):
    operation_ids = {
        operation["operationId"]
        for operations in app.openapi()["paths"].values()
        for operation in operations.values()
        if {"products", "orders", "jobs", "forms"} & set(operation.get("tags", []))
    }

    assert operation_ids == REQUESTS.keys()


@pytest.mark.parametrize("role", [Role.MANAGER, Role.ADMIN])
@pytest.mark.parametrize("route", REQUESTS)
def test_managers_and_admins_act_in_every_department(factory, create_client, route, role):
    client = create_client(factory.create_user(role, department_id=factory.create_department().id))

    assert REQUESTS[route](client, factory).is_success


@pytest.mark.parametrize("route", RECORD_REQUESTS | LIST_REQUESTS)
def test_supervisor_acts_in_their_department(factory, supervisor_client, route):
    assert REQUESTS[route](supervisor_client, factory).is_success


@pytest.mark.parametrize("route", MANAGER_REQUESTS)
def test_supervisor_is_forbidden_manager_routes(factory, supervisor_client, route):
    assert_error(REQUESTS[route](supervisor_client, factory), 403, "forbidden")


@pytest.mark.parametrize("route", RECORD_REQUESTS)
def test_record_of_another_department_is_not_found(factory, foreign_supervisor_client, route):
    response = REQUESTS[route](foreign_supervisor_client, factory)

    assert_error(response, 404, "not_found")
    assert response.json()["current"] is None


def test_record_of_another_department_looks_like_a_missing_one(factory, foreign_supervisor_client):
    foreign = foreign_supervisor_client.get("/product", params={"id": factory.create_product().id})
    missing = foreign_supervisor_client.get("/product", params={"id": "MISSING"})

    assert foreign.json() == missing.json()


def test_lists_omit_other_departments(factory, foreign_supervisor_client):
    client, product = foreign_supervisor_client, factory.create_product()

    assert read_json(client.get("/working-set"))["products"]["id"] == []
    assert read_json(client.get("/orders"))["orders"] == []
    assert search_ids(client, query=product.id) == []
    assert search_ids(client, query=factory.order.order_number) == []
    assert search_ids(client, departmentId=str(product.department_id)) == []


@pytest.mark.parametrize("route", REQUESTS)
def test_request_without_a_manager_token_is_unauthenticated(factory, create_client, route):
    for client in (create_client(), create_client(factory.create_employee())):
        assert_error(REQUESTS[route](client, factory), 401, "unauthenticated")


@pytest.mark.parametrize("route", REQUESTS)
def test_inactive_user_and_user_without_a_role_have_no_access(factory, create_client, route):
    for user in (factory.create_user(active=False), factory.create_user(role=None)):
        assert_error(REQUESTS[route](create_client(user), factory), 403, "no_access")
