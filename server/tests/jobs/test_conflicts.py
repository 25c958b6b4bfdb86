from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import func, select

from seamline.enums import JobStatus
from seamline.locks import STAFF_LOCK_ID
from seamline.products.models import Product
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently, wait_for_blocked_queries
from tests.job_requests import assign_job, describe_assignee, get_detail, list_moves, write_job


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_write_conflicts_after_a_status_move(factory, manager_client, supervisor_client):
    job = factory.create_job()
    write_job(manager_client, job, "pause")

    response = write_job(supervisor_client, job, "reassign")

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"]["job"]["status"] == "paused"


def test_write_conflicts_after_moves_that_led_back_to_the_same_status(factory, manager_client):
    job = factory.create_job()
    write_job(manager_client, job, "pause")
    write_job(manager_client, job, "resume", baseVersion=2)

    assert_error(write_job(manager_client, job, "pause", baseVersion=1), 409, "job_conflict")


def test_write_conflicts_if_its_base_version_is_ahead_of_the_job(factory, manager_client):
    job = factory.create_job()

    response = write_job(manager_client, job, "pause", baseVersion=job.version + 1)

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"]["job"]["status"] == "in_progress"


def test_write_merges_with_a_reassignment(factory, manager_client, supervisor_client):
    job, employee = factory.create_job(), factory.create_employee()
    write_job(manager_client, job, "reassign", **describe_assignee(employee))

    merged = read_json(write_job(supervisor_client, job, "pause"))["row"]["job"]

    assert (merged["status"], merged["assigneeId"]) == ("paused", str(employee.id))
    assert (merged["version"], merged["statusVersion"]) == (3, 3)


def test_last_of_two_reassignments_wins(factory, manager_client):
    job, first, last = factory.create_job(), factory.create_employee(), factory.create_employee()
    write_job(manager_client, job, "reassign", **describe_assignee(first))

    result = read_json(write_job(manager_client, job, "reassign", **describe_assignee(last)))

    assert result["row"]["job"]["assigneeId"] == str(last.id)


def test_write_that_waited_for_the_lock_sees_the_other_write(
    factory, database, engine, manager_client
):
    job = factory.create_job()
    database.get(Product, job.product_id, with_for_update=True)

    with ThreadPoolExecutor() as executor:
        writes = [executor.submit(write_job, manager_client, job, "pause") for _ in range(2)]
        wait_for_blocked_queries(engine, 2)
        database.commit()

    assert count_status_codes(write.result() for write in writes) == {200: 1, 409: 1}
    assert list_moves(manager_client, job.product_id) == [("in_progress", "paused")]


def test_one_of_50_concurrent_decisions_wins(factory, manager_client):
    job = factory.create_job(status=JobStatus.COMPLETED)
    decisions = [
        partial(write_job, manager_client, job, action) for action in ("approve", "reject")
    ]

    responses = run_concurrently(*decisions * 25)

    assert count_status_codes(responses) == {200: 1, 409: 49}
    assert get_detail(manager_client, job.product_id)["row"]["job"]["version"] == 2


def test_concurrent_reassignments_each_produce_their_own_version(factory, manager_client):
    job = factory.create_job()

    responses = run_concurrently(*[partial(write_job, manager_client, job, "reassign")] * 8)

    results = sorted(map(read_json, responses), key=lambda result: result["row"]["rowVersion"])
    assert [result["jobVersion"] for result in results] == list(range(2, 10))


def test_second_of_two_phones_that_assign_one_product_conflicts(
    factory, manager_client, supervisor_client
):
    product, employee = factory.create_product(), factory.create_employee()

    responses = run_concurrently(
        partial(assign_job, manager_client, product, employee),
        partial(assign_job, supervisor_client, product, employee),
    )

    winner, loser = sorted(responses, key=lambda response: response.status_code)
    assert_error(loser, 409, "job_conflict")
    assert loser.json()["current"] == read_json(winner)["row"]


@pytest.mark.parametrize("column", ["active", "department_id"])
def test_assignment_waits_for_an_edit_of_its_assignee(
    factory, database, engine, manager_client, column
):
    product, employee = factory.create_product(), factory.create_employee()
    new_value = False if column == "active" else factory.create_department().id
    setattr(employee, column, new_value)
    database.execute(select(func.pg_advisory_xact_lock(STAFF_LOCK_ID)))

    with ThreadPoolExecutor() as executor:
        assignment = executor.submit(assign_job, manager_client, product, employee)
        wait_for_blocked_queries(engine)
        database.commit()

    assert_error(assignment.result(), 422, "assignee_unavailable")


def test_assigning_and_moving_an_employee_never_both_succeed(factory, admin_client):
    move = {"baseVersion": 1, "departmentId": factory.create_department().id}
    for _ in range(10):
        product, employee = factory.create_product(), factory.create_employee()

        responses = run_concurrently(
            partial(assign_job, admin_client, product, employee),
            partial(admin_client.patch, f"/employees/{employee.id}", json=move),
        )

        assert [response.status_code for response in responses] in ([200, 409], [422, 200])


def test_job_order_and_staff_writes_do_not_deadlock(factory, admin_client):
    employee = factory.create_employee()
    team = factory.create_team([employee])
    jobs = [factory.create_job(assignee=employee) for _ in range(8)]
    order_path = f"/orders/{factory.order.id}"
    edits = {
        order_path: {"customerRef": "Renamed"},
        f"/employees/{employee.id}": {"name": "Renamed"},
        f"/teams/{team.id}": {"name": "Renamed"},
        f"/product?id={jobs[0].product_id}": {"orderId": factory.order.id},
    }
    requests = [
        *(
            partial(write_job, admin_client, job, "reassign", **describe_assignee(team))
            for job in jobs
        ),
        *(
            partial(admin_client.patch, path, json={"baseVersion": 1} | edit)
            for path, edit in edits.items()
        ),
    ]
    cancellation = {"baseVersion": 1, "reason": "Withdrawn"}

    responses = run_concurrently(
        *requests * 3, partial(admin_client.post, f"{order_path}/cancel", json=cancellation)
    )

    assert {response.json().get("code") for response in responses} <= {None, "product_cancelled"}
