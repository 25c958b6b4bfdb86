from datetime import datetime
from types import SimpleNamespace
from uuid import uuid4

from seamline.staff.models import Team
from tests.assertions import read_json


def describe_assignee(assignee):
    assignee_type = "team" if isinstance(assignee, Team) else "employee"
    return {"assigneeType": assignee_type, "assigneeId": assignee.id}


class Workshop:
    """Builds a history through the API, with the server's clock set to each write's time.

    `at` is a time in the workshop's zone (Europe/Berlin). A job is its product's latest row.
    """

    def __init__(self, factory, create_client, manager_client, monkeypatch):
        self.factory = factory
        self.create_client = create_client
        self.manager_client = manager_client
        self.monkeypatch = monkeypatch

    def assign(self, assignee, at, product=None, previous_job_id=None):
        product = product or self.factory.create_product(department_id=assignee.department_id)
        body = {"jobId": uuid4(), "productId": product.id, "previousJobId": previous_job_id}
        body |= describe_assignee(assignee)
        return self._post(self.manager_client, "/jobs", at, json=body)["row"]

    def reassign(self, job, assignee, at):
        self._write(job, "reassign", at, **describe_assignee(assignee))

    def pause(self, job, at):
        self._write(job, "pause", at)

    def resume(self, job, at):
        self._write(job, "resume", at)

    def submit(self, job, employee, at):
        form = f'{{"baseVersion": {job["job"]["version"]}, "measurements": [], "alterations": []}}'
        path = f"/worker/jobs/{job['job']['id']}/form"
        self._post(self.create_client(employee), path, at, files={"form": (None, form)})
        job.update(read_json(self.manager_client.get("/product", params={"id": job["id"]}))["row"])

    def approve(self, job, at):
        self._write(job, "approve", at, formId=job["job"]["pendingFormId"])

    def reject(self, job, at, reasons=()):
        form_id = job["job"]["pendingFormId"]
        self._write(job, "reject", at, formId=form_id, comment="Redo the hem", reasons=reasons)

    def cancel(self, job, at):
        body = {"baseVersion": job["version"], "reason": "Withdrawn"}
        self._post(self.manager_client, "/product/cancel", at, params={"id": job["id"]}, json=body)

    def finish_job(self, employee, approved_at, assigned_at=None, team=None, rejections=()):
        """Take a new product to approval. `rejections` holds the reasons of each rejection."""
        job = self.assign(team or employee, assigned_at or approved_at)
        for reasons in rejections:
            self.submit(job, employee, approved_at)
            self.reject(job, approved_at, reasons)
        self.submit(job, employee, approved_at)
        self.approve(job, approved_at)
        return job

    def get_report(self, name, start_date="2025-03-01", end_date="2025-03-31", **params):
        params |= {"startDate": start_date, "endDate": end_date}
        return read_json(self.manager_client.get(f"/reports/{name}", params=params))

    def _write(self, job, action, at, **values):
        body = {"baseVersion": job["job"]["version"], **values}
        path = f"/jobs/{job['job']['id']}/{action}"
        job.update(self._post(self.manager_client, path, at, json=body)["row"])

    def _post(self, client, path, at, **options):
        time = datetime.fromisoformat(at).replace(tzinfo=self.factory.settings.workshop_time_zone)
        with self.monkeypatch.context() as patch:
            patch.setattr("seamline.clock.datetime", SimpleNamespace(now=time.astimezone))
            return read_json(client.post(path, **options))
