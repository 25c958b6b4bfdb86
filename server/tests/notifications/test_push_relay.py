from functools import partial

import pytest
from sqlalchemy import select, update

from seamline.clock import get_current_time
from seamline.notifications.models import OutboxMessage
from seamline.notifications.push_relay import MAX_ATTEMPTS, push_next_assignment
from tests.assertions import read_json
from tests.transactions import run_in_transaction


@pytest.fixture
def deliver_push(settings):
    return partial(run_in_transaction, settings, push_next_assignment, settings)


@pytest.fixture
def employee(factory):
    return factory.create_employee(push_tokens=["phone", "tablet"])


def make_retries_due(database):
    database.execute(update(OutboxMessage).values(next_attempt_at=get_current_time()))
    database.commit()


def test_assignment_is_posted_once_with_the_push_tokens(relay, assign_job, employee, deliver_push):
    assignment = assign_job(employee)

    assert [deliver_push(), deliver_push()] == [True, False]

    assert [request["body"] for request in relay.requests] == [
        {
            "type": "job_assigned",
            "jobId": assignment["jobId"],
            "productId": assignment["productId"],
            "garmentType": "Shirt",
            "pushTokens": ["phone", "tablet"],
        }
    ]


def test_team_assignment_holds_the_tokens_of_all_members(
    relay, factory, assign_job, employee, deliver_push
):
    factory.create_employee(push_tokens=["outsider"])
    colleague = factory.create_employee(push_tokens=["colleague"])
    assign_job(factory.create_team([employee, colleague]), "team")

    deliver_push()

    assert relay.requests[0]["body"]["pushTokens"] == ["colleague", "phone", "tablet"]


def test_reassignment_is_posted_for_the_new_assignee(
    relay, factory, manager_client, employee, deliver_push
):
    job = factory.create_job(assignee=factory.create_employee(push_tokens=["previous"]))
    body = {"baseVersion": 1, "assigneeType": "employee", "assigneeId": employee.id}
    read_json(manager_client.post(f"/jobs/{job.id}/reassign", json=body))

    deliver_push()

    assert relay.requests[0]["body"]["pushTokens"] == ["phone", "tablet"]


def test_assignee_without_push_tokens_causes_no_request(relay, factory, assign_job, deliver_push):
    assign_job(factory.create_employee())

    assert [deliver_push(), deliver_push()] == [True, False]
    assert relay.requests == []


def test_no_message_is_recorded_without_a_relay(database, assign_job, employee):
    assign_job(employee)

    assert database.scalar(select(OutboxMessage)) is None


def test_refused_push_is_retried_later_with_the_same_key(
    relay, database, assign_job, employee, deliver_push, caplog
):
    assign_job(employee)
    relay.status_code = 503
    deliver_push()
    deliver_push()
    assert len(relay.requests) == 1

    relay.status_code = 204
    make_retries_due(database)

    assert deliver_push() is True
    assert relay.requests[1] == relay.requests[0]
    assert "relay-secret" not in caplog.text


def test_unreachable_relay_keeps_the_message(relay, database, assign_job, employee, deliver_push):
    assign_job(employee)
    relay.shutdown()
    relay.server_close()

    deliver_push()

    message = database.scalar(select(OutboxMessage))
    assert (message.failed_attempt_count, message.sent_at) == (1, None)


def test_push_is_abandoned_after_the_last_attempt(
    relay, database, assign_job, employee, deliver_push
):
    assign_job(employee)
    relay.status_code = 500

    for _ in range(MAX_ATTEMPTS + 1):
        deliver_push()
        make_retries_due(database)

    assert len(relay.requests) == MAX_ATTEMPTS
