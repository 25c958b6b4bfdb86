import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from uuid import uuid4

import pytest

from tests.assertions import read_json
from tests.submissions import post_form


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"key": self.headers["Idempotency-Key"], "body": body})
        self.send_response(self.server.status_code)
        self.end_headers()

    def log_message(self, *arguments):
        """Keep the access log out of the test output."""


@pytest.fixture
def relay(settings, monkeypatch):
    """A fake push relay that records `requests` and answers with `status_code`."""
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.requests = []
        server.status_code = 204
        url = f"http://127.0.0.1:{server.server_port}/push?key=relay-secret"
        monkeypatch.setattr(settings, "push_relay_url", url)
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def complete_job(factory, create_client, database):
    """Return a function that submits a form for a new job and returns the job."""

    def complete():
        employee = factory.create_employee(name="Ines")
        job = factory.create_job(assignee=employee)
        read_json(post_form(create_client(employee), job))
        database.refresh(job)
        return job

    return complete


@pytest.fixture
def assign_job(factory, manager_client):
    """Return a function that assigns a new product and returns the request body."""

    def assign(assignee, assignee_type="employee"):
        body = {
            "jobId": str(uuid4()),
            "productId": factory.create_product().id,
            "assigneeType": assignee_type,
            "assigneeId": assignee.id,
        }
        read_json(manager_client.post("/jobs", json=body))
        return body

    return assign
