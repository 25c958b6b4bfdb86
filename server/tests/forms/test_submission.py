import json
from functools import partial

import pytest

from seamline.enums import JobStatus
from tests.api_client import create_key_header
from tests.assertions import assert_error, read_json
from tests.concurrency import run_concurrently
from tests.job_requests import assign_job, get_detail, list_moves, write_job

STATUS_BY_VALID_WRITE = {
    ("in_progress", "pause"): "paused",
    ("in_progress", "form"): "completed",
    ("paused", "resume"): "in_progress",
}
INVALID_WRITES = [
    (status, action)
    for status in ["in_progress", "paused", "completed", "approved"]
    for action in ["pause", "resume", "form"]
    if (status, action) not in STATUS_BY_VALID_WRITE
]


def write_as_worker(client, job_id, action, headers=None, **fields):
    path, body = f"/worker/jobs/{job_id}/{action}", {"baseVersion": 1} | fields
    if action == "form":
        return client.post(path, files={"form": (None, json.dumps(body))}, headers=headers)
    return client.post(path, json=body, headers=headers)


@pytest.fixture
def employee(factory):
    return factory.create_employee()


@pytest.fixture
def worker_client(create_client, employee):
    return create_client(employee)


@pytest.mark.parametrize(("status", "action"), STATUS_BY_VALID_WRITE)
def test_workers_move_is_recorded_under_their_name(
    factory, employee, worker_client, manager_client, status, action
):
    job = factory.create_job(assignee=employee, status=JobStatus(status))

    write_as_worker(worker_client, job.id, action)

    [event] = get_detail(manager_client, job.product_id)["events"]
    assert (event["from"], event["to"]) == (status, STATUS_BY_VALID_WRITE[status, action])
    assert event["actorName"] == employee.name


@pytest.mark.parametrize(("status", "action"), INVALID_WRITES)
def test_workers_invalid_move_conflicts_without_exposing_the_row(
    factory, employee, worker_client, status, action
):
    job = factory.create_job(assignee=employee, status=JobStatus(status))

    response = write_as_worker(worker_client, job.id, action)

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"] is None


def test_history_follows_a_garment_through_rework_to_approval(
    factory, employee, worker_client, manager_client
):
    product = factory.create_product()
    job_id = read_json(assign_job(manager_client, product, employee))["row"]["job"]["id"]

    for base_version, action in [(1, "reject"), (3, "approve")]:
        write_as_worker(worker_client, job_id, "form", baseVersion=base_version)
        job = get_detail(manager_client, product.id)["row"]["job"]
        review = {"baseVersion": job["version"], "formId": job["pendingFormId"], "comment": "Noted"}
        manager_client.post(f"/jobs/{job_id}/{action}", json=review)

    events = get_detail(manager_client, product.id)["events"]
    assert [(event["to"], event["attempt"]) for event in events] == [
        ("in_progress", None),
        ("completed", 1),
        ("rejected", 1),
        ("in_progress", None),
        ("completed", 2),
        ("approved", 2),
    ]


def test_stale_approval_does_not_approve_a_resubmitted_form(
    factory, employee, worker_client, manager_client, supervisor_client
):
    job = factory.create_job(assignee=employee, status=JobStatus.COMPLETED)
    write_job(manager_client, job, "reject")
    write_as_worker(worker_client, job.id, "form", baseVersion=2)

    response = write_job(supervisor_client, job, "approve")

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"]["job"]["status"] == "completed"


def test_first_of_a_teams_concurrent_submissions_wins(factory, create_client, manager_client):
    members = [factory.create_employee() for _ in range(3)]
    job = factory.create_job(assignee=factory.create_team(members))

    responses = run_concurrently(
        *(partial(write_as_worker, create_client(member), job.id, "form") for member in members)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert list_moves(manager_client, job.product_id) == [("in_progress", "completed")]


def test_repeated_submission_stores_one_form(factory, employee, worker_client, manager_client):
    job = factory.create_job(assignee=employee)
    submit = partial(write_as_worker, worker_client, job.id, "form", create_key_header())

    responses = run_concurrently(submit, submit)

    assert [response.status_code for response in responses] == [200, 200]
    assert list_moves(manager_client, job.product_id) == [("in_progress", "completed")]


def test_submission_credits_the_teams_active_members(factory, database, employee, worker_client):
    colleague, inactive = factory.create_employee(), factory.create_employee(active=False)
    job = factory.create_job(assignee=factory.create_team([employee, colleague, inactive]))

    write_as_worker(worker_client, job.id, "form")

    database.refresh(job)
    assert set(job.credited_employee_ids) == {employee.id, colleague.id}


@pytest.mark.parametrize(
    ("field", "item", "limit"),
    [
        ("measurements", {"name": "Hem", "value": 44.5, "unit": "cm"}, 100),
        ("alterations", "Taper", 50),
    ],
)
def test_form_lists_are_limited(factory, employee, worker_client, field, item, limit):
    submit = partial(
        write_as_worker, worker_client, factory.create_job(assignee=employee).id, "form"
    )

    assert_error(submit(**{field: [item] * (limit + 1)}), 422, "invalid_input", field)
    assert submit(**{field: [item] * limit}).status_code == 200
