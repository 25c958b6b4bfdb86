from functools import partial
from uuid import uuid4

import pytest

from seamline.enums import JobStatus, Role
from tests.api_client import create_key_header
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently
from tests.job_requests import assign_job, get_detail, list_moves, write_job
from tests.product_requests import cancel_product, create_products

STATUS_BY_ACTION = {
    "reassign": JobStatus.IN_PROGRESS,
    "pause": JobStatus.IN_PROGRESS,
    "resume": JobStatus.PAUSED,
    "approve": JobStatus.COMPLETED,
    "reject": JobStatus.COMPLETED,
}
NEW_ORDER = {"orderNumber": "N-1", "customerRef": "", "dueDate": "2040-05-01"}


@pytest.fixture(params=[*STATUS_BY_ACTION, "assign", "create_products", "create_order"])
def send_write(request, factory, manager_client):
    """A function that sends the same write, with the same key, each time it is called."""
    client, key = manager_client, create_key_header()
    match request.param:
        case "assign":
            product, employee = factory.create_product(), factory.create_employee()
            return partial(assign_job, client, product, employee, key, jobId=uuid4())
        case "create_products":
            factory.create_product()
            fields = {"orderId": None, "newOrder": NEW_ORDER}
            return partial(create_products, client, factory, ["B", "A"], key, **fields)
        case "create_order":
            return partial(client.post, "/orders", json=NEW_ORDER, headers=key)
        case action:
            job = factory.create_job(status=STATUS_BY_ACTION[action])
            return partial(write_job, client, job, action, key)


def test_repeat_gets_the_result_of_the_first_request(send_write):
    assert read_json(send_write()) == read_json(send_write())


def test_concurrent_repeats_all_get_one_result(send_write):
    results = [read_json(response) for response in run_concurrently(*[send_write] * 6)]

    assert results == [results[0]] * 6


def test_repeat_returns_the_current_row_and_the_original_job_version(factory, manager_client):
    job, key = factory.create_job(), create_key_header()
    write_job(manager_client, job, "pause", key)
    write_job(manager_client, job, "resume", baseVersion=2)

    result = read_json(write_job(manager_client, job, "pause", key))

    assert result["jobVersion"] == 2
    assert result["row"] == get_detail(manager_client, job.product_id)["row"]
    assert len(list_moves(manager_client, job.product_id)) == 2


def test_repeat_succeeds_after_the_product_is_cancelled(factory, manager_client):
    job, key = factory.create_job(), create_key_header()
    write_job(manager_client, job, "pause", key)
    cancel_product(manager_client, job.product_id)

    assert read_json(write_job(manager_client, job, "pause", key))["row"]["cancelledAt"]


def test_failure_is_not_recorded(factory, manager_client):
    product, employee = factory.create_product(), factory.create_employee(active=False)
    send = partial(
        assign_job, manager_client, product, employee, create_key_header(), jobId=uuid4()
    )
    assert_error(send(), 422, "assignee_unavailable")
    employee.active = True
    factory.save(employee)

    assert read_json(send())["row"]["job"]["status"] == "in_progress"


def test_repeat_is_authorized_as_usual(factory, create_client):
    supervisor = factory.create_user(role=Role.SUPERVISOR)
    client, job, key = create_client(supervisor), factory.create_job(), create_key_header()
    write_job(client, job, "pause", key)
    supervisor.department_id = factory.create_department().id
    factory.save(supervisor)

    assert_error(write_job(client, job, "pause", key), 404, "not_found")


def test_key_belongs_to_one_actor(factory, manager_client, supervisor_client):
    job, key = factory.create_job(), create_key_header()
    write_job(manager_client, job, "pause", key)

    assert_error(write_job(supervisor_client, job, "pause", key), 409, "job_conflict")


def test_key_of_a_different_write_is_refused(factory, manager_client):
    key = create_key_header()
    write_job(manager_client, factory.create_job(), "pause", key)

    response = write_job(manager_client, factory.create_job(), "pause", key)

    assert_error(response, 422, "idempotency_key_reused")


def test_key_must_be_a_uuid(factory, manager_client):
    response = write_job(manager_client, factory.create_job(), "pause", {"Idempotency-Key": "1"})

    assert_error(response, 422, "invalid_input", "Idempotency-Key")
