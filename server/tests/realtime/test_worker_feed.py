from uuid import uuid4

import pytest

from tests.assertions import read_json
from tests.sockets import receive_message


@pytest.fixture
def employee(factory):
    return factory.create_employee()


@pytest.fixture
def subscribe_worker(subscribe):
    """Return a function that opens an employee's socket and consumes the first job list."""

    def open_worker_socket(employee):
        socket = subscribe(employee)
        assert receive_message(socket)["type"] == "jobs"
        return socket

    return open_worker_socket


def receive_job_ids(socket):
    return [job["id"] for job in receive_message(socket)["jobs"]]


def assign_job(manager_client, product, assignee_type, assignee):
    body = {
        "jobId": str(uuid4()),
        "productId": product.id,
        "assigneeType": assignee_type,
        "assigneeId": assignee.id,
    }
    read_json(manager_client.post("/jobs", json=body))
    return body["jobId"]


def test_socket_starts_with_the_job_list(factory, subscribe, create_client, employee):
    factory.create_job(assignee=employee)

    message = receive_message(subscribe(employee))

    jobs = read_json(create_client(employee).get("/worker/jobs"))
    assert message == {"type": "jobs", "jobs": jobs}


def test_assignment_reaches_only_its_assignee(factory, subscribe_worker, manager_client, employee):
    colleague = factory.create_employee()
    socket, colleague_socket = subscribe_worker(employee), subscribe_worker(colleague)

    job_id = assign_job(manager_client, factory.create_product(), "employee", employee)
    assert receive_job_ids(socket) == [job_id]

    colleague_job_id = assign_job(manager_client, factory.create_product(), "employee", colleague)
    assert receive_job_ids(colleague_socket) == [colleague_job_id]


def test_team_assignment_reaches_every_member(factory, subscribe_worker, manager_client):
    members = [factory.create_employee(), factory.create_employee()]
    team = factory.create_team(members)
    sockets = [subscribe_worker(member) for member in members]

    job_id = assign_job(manager_client, factory.create_product(), "team", team)

    assert [receive_job_ids(socket) for socket in sockets] == [[job_id], [job_id]]


def test_reassignment_moves_the_job_between_lists(
    factory, subscribe_worker, manager_client, employee
):
    job, colleague = factory.create_job(assignee=employee), factory.create_employee()
    socket, colleague_socket = subscribe_worker(employee), subscribe_worker(colleague)
    body = {"baseVersion": 1, "assigneeType": "employee", "assigneeId": colleague.id}

    read_json(manager_client.post(f"/jobs/{job.id}/reassign", json=body))

    assert receive_job_ids(socket) == []
    assert receive_job_ids(colleague_socket) == [str(job.id)]


def test_cancellation_removes_the_job(factory, subscribe_worker, manager_client, employee):
    job = factory.create_job(assignee=employee)
    socket = subscribe_worker(employee)
    body = {"baseVersion": 1, "reason": "Withdrawn"}

    read_json(manager_client.post("/product/cancel", params={"id": job.product_id}, json=body))

    assert receive_job_ids(socket) == []


def test_team_edit_moves_its_jobs_between_lists(factory, subscribe_worker, admin_client, employee):
    team, new_member = factory.create_team([employee]), factory.create_employee()
    job = factory.create_job(assignee=team)
    socket, new_member_socket = subscribe_worker(employee), subscribe_worker(new_member)
    body = {"baseVersion": 1, "memberIds": [new_member.id]}

    read_json(admin_client.patch(f"/teams/{team.id}", json=body))

    assert receive_job_ids(socket) == []
    assert receive_job_ids(new_member_socket) == [str(job.id)]
