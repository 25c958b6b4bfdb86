from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from seamline.clock import get_current_time
from seamline.enums import JobStatus, Role
from seamline.notifications import completions
from seamline.notifications.completions import notify_completions
from seamline.notifications.models import Notification
from tests.assertions import read_json
from tests.concurrency import run_concurrently
from tests.transactions import run_in_transaction


@pytest.fixture
def deliver_completions(settings):
    return partial(run_in_transaction, settings, notify_completions)


def list_notifications(client):
    return read_json(client.get("/notifications"))


def test_completion_notifies_every_active_user_whose_scope_covers_it(
    factory, database, complete_job, deliver_completions
):
    other_department_id = factory.create_department().id
    recipients = [factory.create_user(role=role) for role in Role]
    recipients.append(factory.create_user(role=Role.MANAGER, department_id=other_department_id))
    factory.create_user(role=Role.SUPERVISOR, department_id=other_department_id)
    factory.create_user(active=False)
    factory.create_user(role=None, department_id=factory.department.id)
    complete_job()

    deliver_completions()

    notified_ids = database.scalars(select(Notification.user_id))
    assert sorted(notified_ids) == sorted(user.id for user in recipients)


@pytest.mark.parametrize("role", list(Role))
def test_item_describes_the_submission(
    factory, create_client, complete_job, deliver_completions, role
):
    user_client = create_client(factory.create_user(role=role))
    job = complete_job()
    deliver_completions()

    [item] = list_notifications(user_client)

    assert item == {
        "id": item["id"],
        "type": "job_completed",
        "jobId": str(job.id),
        "productId": job.product_id,
        "formId": str(job.pending_form_id),
        "garmentType": "Shirt",
        "employeeName": "Ines",
        "read": False,
        "handled": False,
        "at": item["at"],
    }


def test_concurrent_and_repeated_deliveries_never_double_an_item(
    manager_client, complete_job, deliver_completions
):
    job_ids = [str(complete_job().id) for _ in range(3)]

    run_concurrently(*[deliver_completions] * 4)
    deliver_completions()

    assert [item["jobId"] for item in list_notifications(manager_client)] == job_ids[::-1]


def test_failed_delivery_loses_nothing(
    manager_client, complete_job, deliver_completions, monkeypatch
):
    async def fail_to_publish(session, notification_ids):
        raise RuntimeError("Injected failure")

    complete_job()
    with monkeypatch.context() as patch:
        patch.setattr(completions, "publish_notifications", fail_to_publish)
        with pytest.raises(RuntimeError, match="Injected"):
            deliver_completions()

    deliver_completions()

    assert len(list_notifications(manager_client)) == 1


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_item_is_handled_once_anyone_reviews_the_form(
    manager_client, supervisor_client, complete_job, deliver_completions, decision
):
    job = complete_job()
    deliver_completions()
    body = {"baseVersion": job.version, "formId": job.pending_form_id, "comment": "Checked"}

    read_json(supervisor_client.post(f"/jobs/{job.id}/{decision}", json=body))

    [item] = list_notifications(manager_client)
    assert (item["handled"], item["read"]) == (True, False)


def test_item_is_handled_once_its_product_is_cancelled(
    manager_client, complete_job, deliver_completions
):
    job = complete_job()
    deliver_completions()
    body = {"baseVersion": 1, "reason": "Withdrawn"}

    read_json(manager_client.post("/product/cancel", params={"id": job.product_id}, json=body))

    assert list_notifications(manager_client)[0]["handled"] is True


def test_user_marks_only_their_own_items_as_read(
    supervisor_client, manager_client, complete_job, deliver_completions
):
    complete_job()
    deliver_completions()
    clients = [supervisor_client, manager_client]
    ids = [list_notifications(client)[0]["id"] for client in clients]

    assert supervisor_client.post("/notifications/read", json={"ids": ids}).status_code == 204

    assert [list_notifications(client)[0]["read"] for client in clients] == [True, False]


def test_items_of_a_former_department_are_hidden(
    factory, create_client, complete_job, deliver_completions
):
    user = factory.create_user(role=Role.SUPERVISOR)
    complete_job()
    deliver_completions()

    user.department_id = factory.create_department().id
    factory.save(user)

    assert list_notifications(create_client(user)) == []


def test_inbox_holds_the_newest_200_items(factory, create_client):
    user, job = factory.create_user(), factory.create_job(status=JobStatus.COMPLETED)
    form_ids = [factory.create_form(job, attempt=index + 2).id for index in range(201)]
    for index, form_id in enumerate(form_ids):
        at = get_current_time() - timedelta(hours=index)
        factory.save(Notification(user_id=user.id, job_id=job.id, form_id=form_id, at=at))

    items = list_notifications(create_client(user))

    assert [item["formId"] for item in items] == [str(form_id) for form_id in form_ids[:200]]
