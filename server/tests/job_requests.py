"""Job writes over HTTP. Keyword arguments override fields of the request body."""

from uuid import uuid4

from seamline.staff.models import Team
from tests.assertions import read_json


def describe_assignee(assignee):
    assignee_type = "team" if isinstance(assignee, Team) else "employee"
    return {"assigneeType": assignee_type, "assigneeId": assignee.id}


def assign_job(client, product, assignee, headers=None, **fields):
    body = {"jobId": uuid4(), "productId": product.id, "previousJobId": None}
    return client.post("/jobs", json=body | describe_assignee(assignee) | fields, headers=headers)


def write_job(client, job, action, headers=None, **fields):
    """Send `action` as a client that last saw `job` when the factory created it."""
    form_id = job.pending_form_id or uuid4()
    body_by_action = {
        "reassign": {"assigneeType": "employee", "assigneeId": job.employee_id},
        "approve": {"formId": form_id},
        "reject": {"formId": form_id, "comment": "The hem is uneven", "reasons": []},
    }
    body = {"baseVersion": job.version} | body_by_action.get(action, {}) | fields
    return client.post(f"/jobs/{job.id}/{action}", json=body, headers=headers)


def get_detail(client, product_id):
    return read_json(client.get("/product", params={"id": product_id}))


def list_moves(client, product_id):
    return [(event["from"], event["to"]) for event in get_detail(client, product_id)["events"]]
