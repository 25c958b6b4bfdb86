"""Runs real Celery processes, on CELERY_BROKER_URL if it is set and on PostgreSQL otherwise."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import pytest
from kombu import Exchange, Queue
from pydantic import SecretStr
from sqlalchemy import select, text

from seamline.auth.models import UserSession
from seamline.broker import PURGE_TASK, create_celery_app
from seamline.clock import get_current_time
from seamline.database import parse_database_url
from seamline.main import create_app
from tests.api_client import ApiClient
from tests.assertions import read_json
from tests.concurrency import wait_until
from tests.live_server import run_server
from tests.sockets import open_subscription, receive_message
from tests.submissions import post_form

TIMEOUT_SECONDS = 90


@pytest.fixture
def celery_settings(settings, engine, relay):
    # The transport's tables go in a schema of their own, where the migration check ignores them.
    with engine.begin() as connection:
        connection.execute(text("CREATE SCHEMA IF NOT EXISTS broker"))
    url = parse_database_url(settings.database_url).update_query_dict(
        {"options": "-csearch_path=broker"}
    )
    broker_url = os.environ.get("CELERY_BROKER_URL") or f"sqla+{url.render_as_string(False)}"
    queue_name = f"seamline-test-{uuid4().hex}"
    celery_settings = settings.model_copy(
        update={"celery_broker_url": broker_url, "celery_queue": queue_name}
    )
    with create_celery_app(celery_settings).connection() as connection:
        queue = Queue(queue_name, Exchange(queue_name), queue_name, channel=connection)
        queue.declare()
        yield celery_settings
        queue.delete()


@contextmanager
def run_celery(settings, *arguments):
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    command = [sys.executable, "-m", "celery", "-A", "seamline.celery_app", *arguments]
    with subprocess.Popen(command, env=os.environ | environment) as process:
        try:
            yield
        finally:
            process.kill()


@pytest.fixture
def start_celery(celery_settings, database):
    """Depends on `database` so that the processes stop before it is emptied."""
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(run_celery(celery_settings, *arguments))


def test_api_has_the_worker_deliver_at_once_without_the_scheduler(
    celery_settings, start_celery, factory, manager_client, complete_job, assign_job, relay
):
    start_celery("worker", "--pool=solo")

    with (
        run_server(create_app(celery_settings)) as url,
        open_subscription(url, manager_client.token) as manager_socket,
    ):
        job = complete_job()
        assert receive_message(manager_socket)["type"] == "rows"
        assert receive_message(manager_socket)["notification"]["jobId"] == str(job.id)

        assignment = assign_job(factory.create_employee(push_tokens=["phone"]))
        wait_until(lambda: relay.requests, TIMEOUT_SECONDS)

    assert relay.requests[0]["body"]["jobId"] == assignment["jobId"]


def test_scheduler_delivers_what_was_submitted_while_the_broker_hung(
    settings, start_celery, factory, manager_client, tmp_path
):
    employee = factory.create_employee()
    jobs = [factory.create_job(assignee=employee) for _ in range(2)]
    with ExitStack() as stack:
        # This socket accepts connections and never answers.
        silent_broker = socket.create_server(("127.0.0.1", 0))
        broker_url = f"redis://127.0.0.1:{silent_broker.getsockname()[1]}"
        app = create_app(settings.model_copy(update={"celery_broker_url": broker_url}))
        url = stack.enter_context(run_server(app))
        stack.enter_context(silent_broker)
        worker_client = stack.enter_context(ApiClient(url, factory.create_token(employee)))
        for job in jobs:
            assert read_json(post_form(worker_client, job))["status"] == "completed"
    assert read_json(manager_client.get("/notifications")) == []

    start_celery("worker", "--pool=solo")
    start_celery("beat", f"--schedule={tmp_path / 'schedule'}")

    wait_until(lambda: read_json(manager_client.get("/notifications")), TIMEOUT_SECONDS)
    items = read_json(manager_client.get("/notifications"))
    assert {item["jobId"] for item in items} == {str(job.id) for job in jobs}


def test_worker_runs_the_purge_task(celery_settings, start_celery, factory, database):
    factory.save(UserSession(user_id=factory.create_user().id, expires_at=get_current_time()))
    start_celery("worker", "--pool=solo")

    create_celery_app(celery_settings).send_task(PURGE_TASK)

    wait_until(lambda: database.scalar(select(UserSession.id)) is None, TIMEOUT_SECONDS)
