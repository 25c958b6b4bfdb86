from uuid import uuid4

import pytest

from seamline.enums import JobStatus, Role
from tests.assertions import assert_error, read_json
from tests.job_requests import get_detail, list_moves, write_job
from tests.product_requests import (
    CHEST_TARGET,
    cancel_product,
    create_products,
    delete_product,
    search_ids,
    update_product,
)


def test_edits_from_one_base_version_merge_by_field(factory, manager_client):
    product = factory.create_product(instructions="Hem")
    first_row = read_json(update_product(manager_client, product.id, targets=[CHEST_TARGET]))

    row = read_json(update_product(manager_client, product.id, instructions=""))

    assert (row["targets"], row["instructions"], row["version"]) == ([CHEST_TARGET], "", 3)
    assert row["rowVersion"] > first_row["rowVersion"]


def test_product_moves_to_another_order(factory, manager_client):
    product, order = factory.create_product(), factory.create_order()

    row = read_json(update_product(manager_client, product.id, orderId=order.id))

    assert row["orderNumber"] == order.order_number


def test_product_id_never_changes(factory, manager_client):
    response = update_product(manager_client, factory.create_product().id, id="NEW")

    assert_error(response, 422, "invalid_input", "id")


@pytest.mark.parametrize("field", ["orderId", "departmentId"])
def test_edit_with_a_missing_reference_names_its_field(factory, manager_client, field):
    response = update_product(manager_client, factory.create_product().id, **{field: uuid4()})

    assert_error(response, 404, "not_found", field)


def test_product_with_an_open_job_cannot_change_department(factory, manager_client):
    job = factory.create_job(status=JobStatus.COMPLETED)

    response = update_product(
        manager_client, job.product_id, departmentId=factory.create_department().id
    )

    assert_error(response, 409, "has_open_jobs", "departmentId")


def test_job_and_form_stay_in_the_department_that_did_the_work(
    factory, create_client, manager_client, supervisor_client
):
    job, department = factory.create_job(status=JobStatus.COMPLETED), factory.create_department()
    new_supervisor = create_client(
        factory.create_user(Role.SUPERVISOR, department_id=department.id)
    )
    write_job(manager_client, job, "approve")

    update_product(manager_client, job.product_id, departmentId=department.id)

    form_path = f"/forms/{job.pending_form_id}"
    assert list_moves(new_supervisor, job.product_id) == []
    assert_error(new_supervisor.get(form_path), 404, "not_found")
    assert supervisor_client.get(form_path).status_code == 200
    assert_error(write_job(supervisor_client, job, "pause"), 404, "not_found")


def test_product_without_jobs_is_deleted(factory, manager_client):
    response = delete_product(manager_client, factory.create_product().id)

    assert response.status_code == 204
    assert search_ids(manager_client) == []


def test_product_that_had_a_job_cannot_be_deleted(factory, manager_client):
    job = factory.create_job(status=JobStatus.APPROVED)

    assert_error(delete_product(manager_client, job.product_id), 409, "product_has_jobs")


def test_row_version_rises_across_deletion_and_creation(factory, manager_client):
    product = factory.create_product()
    old_row = read_json(update_product(manager_client, product.id, priority="low"))
    delete_product(manager_client, product.id)

    [new_row] = read_json(create_products(manager_client, factory, [product.id]))["rows"]

    assert new_row["rowVersion"] > old_row["rowVersion"]


def test_cancellation_keeps_the_job_and_its_history(factory, manager_client):
    job = factory.create_job()
    paused_row = read_json(write_job(manager_client, job, "pause"))["row"]

    row = read_json(cancel_product(manager_client, job.product_id, " No longer needed "))

    assert row["cancelledAt"] is not None
    assert row["cancellationReason"] == "No longer needed"
    assert row["rowVersion"] > paused_row["rowVersion"]
    assert row["job"] == paused_row["job"]
    assert list_moves(manager_client, job.product_id) == [("in_progress", "paused")]


def test_repeated_cancellation_changes_nothing(factory, manager_client):
    product = factory.create_product()
    row = read_json(cancel_product(manager_client, product.id, "First"))

    assert read_json(cancel_product(manager_client, product.id, "Second")) == row


def test_cancellation_needs_a_reason(factory, manager_client):
    response = cancel_product(manager_client, factory.create_product().id, " ")

    assert_error(response, 422, "invalid_input", "reason")


def test_approved_product_cannot_be_cancelled(factory, manager_client):
    job = factory.create_job(status=JobStatus.APPROVED)

    assert_error(cancel_product(manager_client, job.product_id), 409, "product_approved")


def test_cancelled_product_cannot_be_edited(factory, manager_client):
    product = factory.create_product()
    row = read_json(cancel_product(manager_client, product.id))

    response = update_product(manager_client, product.id, priority="low")

    assert_error(response, 409, "product_cancelled")
    assert get_detail(manager_client, product.id)["row"] == row
