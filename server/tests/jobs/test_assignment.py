from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from seamline.clock import get_current_time
from seamline.enums import JobStatus
from tests.assertions import assert_error, read_json
from tests.job_requests import assign_job, describe_assignee, get_detail, write_job
from tests.product_requests import search_ids, update_product


def create_foreign_employee(factory):
    return factory.create_employee(department_id=factory.create_department().id)


def create_foreign_team(factory):
    member = create_foreign_employee(factory)
    return factory.create_team([member], department_id=member.department_id)


UNAVAILABLE_ASSIGNEES = {
    "inactive employee": lambda factory: factory.create_employee(active=False),
    "empty team": lambda factory: factory.create_team(),
    "inactive team": lambda factory: factory.create_team([factory.create_employee(active=False)]),
    "employee of another department": create_foreign_employee,
    "team of another department": create_foreign_team,
}


def test_assignment_starts_a_job_with_the_clients_id(factory, supervisor_client):
    product, employee, job_id = factory.create_product(), factory.create_employee(), uuid4()

    result = read_json(assign_job(supervisor_client, product, employee, jobId=job_id))

    [event] = get_detail(supervisor_client, product.id)["events"]
    assert (event["from"], event["to"]) == (None, "in_progress")
    assert event["assigneeName"] == employee.name
    assert result["jobVersion"] == 1
    assert result["row"]["job"] == {
        "id": str(job_id),
        "assigneeType": "employee",
        "assigneeId": str(employee.id),
        "status": "in_progress",
        "assignedAt": event["at"],
        "completedAt": None,
        "approvedAt": None,
        "reworkCount": 0,
        "version": 1,
        "statusVersion": 1,
        "pendingFormId": None,
        "pauseReason": None,
    }


def test_team_with_one_active_member_can_be_assigned(factory, supervisor_client):
    team = factory.create_team([factory.create_employee(active=False), factory.create_employee()])

    job = read_json(assign_job(supervisor_client, factory.create_product(), team))["row"]["job"]

    assert (job["assigneeType"], job["assigneeId"]) == ("team", str(team.id))


@pytest.mark.parametrize("kind", UNAVAILABLE_ASSIGNEES)
def test_unavailable_assignee_cannot_be_assigned(factory, manager_client, kind):
    product = factory.create_product()

    response = assign_job(manager_client, product, UNAVAILABLE_ASSIGNEES[kind](factory))

    assert_error(response, 422, "assignee_unavailable", "assigneeId")
    assert get_detail(manager_client, product.id)["row"]["job"] is None


@pytest.mark.parametrize("kind", UNAVAILABLE_ASSIGNEES)
def test_unavailable_assignee_cannot_take_a_job_over(factory, manager_client, kind):
    assignee = describe_assignee(UNAVAILABLE_ASSIGNEES[kind](factory))

    response = write_job(manager_client, factory.create_job(), "reassign", **assignee)

    assert_error(response, 422, "assignee_unavailable")


def test_supervisor_changes_due_date_and_priority_by_assigning(factory, supervisor_client):
    product, employee = factory.create_product(), factory.create_employee()

    response = assign_job(
        supervisor_client, product, employee, dueDate="2040-02-03", priority="urgent"
    )

    row = read_json(response)["row"]
    assert (row["dueDate"], row["priority"], row["version"]) == ("2040-02-03", "urgent", 2)


def test_reassignment_keeps_the_fields_that_it_does_not_send(factory, manager_client):
    job = factory.create_job()
    update_product(manager_client, job.product_id, dueDate="2040-02-03")

    row = read_json(write_job(manager_client, job, "reassign", priority="low"))["row"]

    assert (row["dueDate"], row["priority"]) == ("2040-02-03", "low")


def test_reassignment_changes_only_the_assignee_and_the_version(factory, manager_client):
    job = factory.create_job(status=JobStatus.PAUSED, rework_count=2, pause_reason="other")
    team = factory.create_team([factory.create_employee()])
    job_before = get_detail(manager_client, job.product_id)["row"]["job"]

    result = read_json(write_job(manager_client, job, "reassign", **describe_assignee(team)))

    changes = {"assigneeType": "team", "assigneeId": str(team.id), "version": 2}
    assert result["row"]["job"] == job_before | changes


def test_reassignment_records_the_old_and_the_new_assignee(factory, manager_client):
    employee = factory.create_employee()
    team = factory.create_team([factory.create_employee()])
    job = factory.create_job(assignee=employee)

    write_job(manager_client, job, "reassign", **describe_assignee(team))

    [event] = get_detail(manager_client, job.product_id)["events"]
    assert (event["previousAssigneeName"], event["assigneeName"]) == (employee.name, team.name)


@pytest.mark.parametrize("status", [JobStatus.IN_PROGRESS, JobStatus.PAUSED, JobStatus.COMPLETED])
def test_product_with_an_open_job_gets_no_second_job(factory, manager_client, status):
    product = factory.create_product()
    job = factory.create_job(product, status=status)

    response = assign_job(manager_client, product, factory.create_employee(), previousJobId=job.id)

    assert_error(response, 409, "job_conflict")


def test_database_refuses_a_second_open_job(factory):
    product = factory.create_product()
    factory.create_job(product)

    with pytest.raises(IntegrityError, match="uq_jobs_open_product"):
        factory.create_job(product)


def test_new_job_reopens_an_approved_product(factory, manager_client):
    product = factory.create_product()
    job = factory.create_job(product, status=JobStatus.APPROVED)

    assign_job(manager_client, product, factory.create_employee(), previousJobId=job.id)

    assert search_ids(manager_client, status="in_progress") == [product.id]
    assert search_ids(manager_client, status="approved") == []


def test_assignment_conflicts_if_the_client_missed_a_whole_job(factory, manager_client):
    product = factory.create_product()
    job = factory.create_job(product, status=JobStatus.APPROVED)

    response = assign_job(manager_client, product, factory.create_employee())

    assert_error(response, 409, "job_conflict")
    assert response.json()["current"]["job"]["id"] == str(job.id)


def test_cancelled_product_cannot_be_assigned(factory, manager_client):
    product = factory.create_product(cancelled_at=get_current_time())

    response = assign_job(manager_client, product, factory.create_employee())

    assert_error(response, 409, "product_cancelled")


def test_job_id_of_another_job_is_refused(factory, manager_client):
    product, employee = factory.create_product(), factory.create_employee()

    response = assign_job(manager_client, product, employee, jobId=factory.create_job().id)

    assert_error(response, 422, "invalid_input", "jobId")
